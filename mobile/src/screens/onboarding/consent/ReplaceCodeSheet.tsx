import type { ReactNode } from 'react';
import { AppText } from '../../../components/text/AppText';
import { useSessionActions } from '../../../context/SessionContext';
import { FormSheet } from '../../../forms/FormSheet';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { codeFormSchema } from '../codeFormSchema';
import { EnrollmentCodeField } from '../EnrollmentCodeField';

/** Returns to Consent without accepting, because the new code can ask for location. */
export function ReplaceCodeSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { startEnrollment } = useSessionActions();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const submitForm = useFormSubmit(
    form,
    ({ code }) => startEnrollment(code),
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title="Code invalid or expired"
      submitLabel="Use this code"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="secondary">
        Your code stopped working after you signed in. Ask your IT administrator
        for a new one.
      </AppText>
      <EnrollmentCodeField
        form={form}
        name="code"
        label="Enrollment code"
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
