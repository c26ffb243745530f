import { newMemberSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useToast } from '../../../context/ToastContext';
import { FormSheet } from '../../../forms/FormSheet';
import { TextField } from '../../../forms/TextField';
import { useEditSubmit } from '../../../forms/useEditSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useUpdateMember } from '../../../queries/members';
import { EMAIL_FIELD_PROPS, NAME_FIELD_PROPS } from './memberFields';
import type { MemberOverlayProps } from './MemberOverlayProps';

const editFormSchema = newMemberSchema.pick({
  display_name: true,
  email: true,
});

export function EditMemberSheet({
  member,
  onClose,
}: MemberOverlayProps): ReactNode {
  const { showToast } = useToast();
  const updateMember = useUpdateMember(member.user_id);
  const form = useSchemaForm(editFormSchema, {
    display_name: member.display_name,
    email: member.email,
  });
  const submitForm = useEditSubmit(
    form,
    member,
    async edit => {
      await updateMember(edit);
      showToast({ message: 'Member saved', tone: 'success' });
    },
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title="Edit member"
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField form={form} {...NAME_FIELD_PROPS} nextField="email" />
      <TextField
        form={form}
        {...EMAIL_FIELD_PROPS}
        hint="This address is used to sign in."
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
