import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/text/AppText';
import { useToast } from '../../context/ToastContext';
import { FormSheet } from '../../forms/FormSheet';
import { PasswordField } from '../../forms/PasswordField';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useChangePassword } from '../../queries/account';

export function ChangePasswordSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const changePassword = useChangePassword();
  const { showToast } = useToast();
  const form = useSchemaForm(passwordChangeSchema, {
    current_password: '',
    new_password: '',
  });
  const submitForm = useFormSubmit(
    form,
    async change => {
      await changePassword(change);
      showToast({ message: 'Password changed', tone: 'success' });
    },
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title="Change password"
      submitLabel="Save password"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="secondary">
        You stay signed in here. Your other tablets stop checking in until you
        sign in on them again.
      </AppText>
      <PasswordField
        form={form}
        name="current_password"
        label="Current password"
        autoComplete="current-password"
        nextField="new_password"
      />
      <PasswordField
        form={form}
        name="new_password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
