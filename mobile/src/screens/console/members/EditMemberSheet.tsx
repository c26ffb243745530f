import { newMemberSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { FormSheet } from '../../../forms/FormSheet';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { EMAIL_FIELD_PROPS, NAME_FIELD_PROPS } from './memberFields';
import type { MemberOverlayProps } from './MemberOverlayProps';
import { useMemberUpdate } from './useMemberUpdate';

const editFormSchema = newMemberSchema.pick({
  display_name: true,
  email: true,
});

export function EditMemberSheet({
  member,
  onClose,
}: MemberOverlayProps): ReactNode {
  const saveUpdate = useMemberUpdate(member);
  const form = useSchemaForm(editFormSchema, {
    display_name: member.display_name,
    email: member.email,
  });
  const submitForm = useFormSubmit(form, async update => {
    await saveUpdate(update, 'Member saved');
    onClose();
  });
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
