import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { PasswordField } from '../../../forms/PasswordField';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { vpnLoginSchema, type VpnLogin } from '../../../payloads/vpnLogin';

interface VpnLoginFormProps {
  isSubmitting: boolean;
  onSubmit: (login: VpnLogin) => void;
}

export function VpnLoginForm({
  isSubmitting,
  onSubmit,
}: VpnLoginFormProps): ReactNode {
  const form = useSchemaForm(vpnLoginSchema, { username: '', password: '' });
  const submitForm = useFormSubmit(form, onSubmit);
  const isOnline = useIsOnline();
  return (
    <Card
      title="Your VPN sign-in"
      subtitle="Android keeps it. Tabard does not store it."
    >
      <TextField
        form={form}
        name="username"
        label="VPN user name"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        nextField="password"
      />
      <PasswordField
        form={form}
        name="password"
        label="VPN password"
        autoComplete="current-password"
        onSubmit={isOnline && !isSubmitting ? submitForm : undefined}
      />
      <Button
        label="Set up VPN"
        isLoading={isSubmitting}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </Card>
  );
}
