import { newMemberSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { useToast } from '../../../context/ToastContext';
import { FormSheet } from '../../../forms/FormSheet';
import { PasswordField } from '../../../forms/PasswordField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useUpdateMember } from '../../../queries/members';
import { PASSWORD_FIELD_PROPS } from './memberFields';
import type { MemberOverlayProps } from './MemberOverlayProps';

const resetFormSchema = newMemberSchema.pick({ password: true });

export function ResetPasswordSheet({
  member,
  onClose,
}: MemberOverlayProps): ReactNode {
  const { showToast } = useToast();
  const updateMember = useUpdateMember(member.user_id);
  const form = useSchemaForm(resetFormSchema, { password: '' });
  const submitForm = useFormSubmit(
    form,
    async update => {
      await updateMember(update);
      showToast({ message: 'Password reset', tone: 'success' });
    },
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title="Reset password"
      submitLabel="Reset password"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        message={`This signs ${member.display_name} out everywhere. Their tablets stop checking in until they sign in again.`}
      />
      <PasswordField
        form={form}
        {...PASSWORD_FIELD_PROPS}
        label="New password"
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
