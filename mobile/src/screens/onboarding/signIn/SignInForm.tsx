import { loginRequestSchema } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { IconButton } from '../../../components/buttons/IconButton';
import { useSessionActions } from '../../../context/SessionContext';
import { PasswordField } from '../../../forms/PasswordField';
import { SubmitButton } from '../../../forms/SubmitButton';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import type { CodeParams } from '../../../routing/routes';
import { codeFormSchema } from '../codeFormSchema';
import { EnrollmentCodeField } from '../EnrollmentCodeField';
import { useCodeParams } from '../useCodeParams';

// An admin, and the member whose tablet is already enrolled, leave the code blank.
const signInFormSchema = loginRequestSchema
  .pick({ email: true, password: true })
  .extend({
    code: z
      .string()
      .transform(code => code || null)
      .pipe(codeFormSchema.shape.code.nullable()),
  });

interface SignInFormProps {
  serverUrl: string;
  initialCode?: string;
  codeParams: CodeParams | undefined;
  onScan: () => void;
}

export function SignInForm({
  serverUrl,
  initialCode = '',
  codeParams,
  onScan,
}: SignInFormProps): ReactNode {
  const { signIn } = useSessionActions();
  const form = useSchemaForm(signInFormSchema, {
    email: '',
    password: '',
    code: initialCode,
  });
  useCodeParams(form, 'code', codeParams);
  const submitForm = useFormSubmit(form, values =>
    signIn({ ...values, serverUrl }),
  );

  // The code field appears with its first error, and stays while it is corrected.
  const [hasCodeField, setHasCodeField] = useState(false);
  if (form.formState.errors.code && !hasCodeField) {
    setHasCodeField(true);
  }

  return (
    <>
      <TextField
        form={form}
        name="email"
        label="Work e-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="password"
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        onSubmit={submitForm}
      />
      {hasCodeField && (
        <EnrollmentCodeField
          form={form}
          name="code"
          label="Enrollment code"
          autoFocus
          accessory={
            <IconButton
              icon="qr-code-outline"
              label="Scan enrollment code"
              onPress={onScan}
            />
          }
          onSubmit={submitForm}
        />
      )}
      <SubmitButton form={form} label="Sign in" onPress={submitForm} />
    </>
  );
}
