import type { PayloadType } from '@tabard/contract';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { PasswordField } from '../../../forms/PasswordField';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Installation } from '../../../payloads/useInstallation';

const loginSchema = z.object({
  username: z.string().trim().min(1, 'Enter your user name'),
  password: z.string().min(1, 'Enter the password'),
});
const certificatePasswordSchema = loginSchema.extend({ username: z.string() });

interface CredentialsFormProps {
  payloadType: PayloadType;
  installation: Installation;
}

export function CredentialsForm({
  payloadType,
  installation,
}: CredentialsFormProps): ReactNode {
  const isOnline = useIsOnline();
  const isLogin = installation.credentialRequest === 'needs_login';
  const networkLabel = payloadType === 'vpn' ? 'VPN' : 'Wi-Fi';
  const form = useSchemaForm(
    isLogin ? loginSchema : certificatePasswordSchema,
    { username: '', password: '' },
  );
  const submitForm = useFormSubmit(
    form,
    credentials => installation.startAttempt({ credentials }),
    result => {
      if (result === 'wrong_password') {
        form.setError('password', {
          message: 'This password does not open the certificate',
        });
      }
    },
  );
  return (
    <Card
      title={
        isLogin
          ? `Your ${networkLabel} sign-in`
          : `Unlock the ${networkLabel} certificate`
      }
      subtitle="The password stays on this tablet. Tabard does not store or send it."
    >
      {isLogin && (
        <TextField
          form={form}
          name="username"
          label={`${networkLabel} user name`}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          nextField="password"
        />
      )}
      <PasswordField
        form={form}
        name="password"
        label={isLogin ? `${networkLabel} password` : 'Certificate password'}
        autoComplete={isLogin ? 'current-password' : 'off'}
        onSubmit={isOnline ? submitForm : undefined}
      />
      <Button
        label={`Set up ${networkLabel}`}
        isLoading={installation.isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </Card>
  );
}
