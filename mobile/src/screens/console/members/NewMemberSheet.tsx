import { newMemberSchema, roleSchema } from '@tabard/contract';
import type { ReactNode } from 'react';
import { useToast } from '../../../context/ToastContext';
import { ChoiceField } from '../../../forms/ChoiceField';
import { FormSheet } from '../../../forms/FormSheet';
import { PasswordField } from '../../../forms/PasswordField';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useCreateMember } from '../../../queries/members';
import { ROLE_LABELS } from '../../../utils/roleLabels';
import {
  EMAIL_FIELD_PROPS,
  NAME_FIELD_PROPS,
  PASSWORD_FIELD_PROPS,
} from './memberFields';

const ROLE_OPTIONS = roleSchema.options.map(value => ({
  value,
  label: ROLE_LABELS[value],
}));

export function NewMemberSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { showToast } = useToast();
  const createMember = useCreateMember();
  const form = useSchemaForm(newMemberSchema, {
    display_name: '',
    email: '',
    password: '',
    role: 'employee',
  });
  const submitForm = useFormSubmit(
    form,
    async member => {
      await createMember(member);
      showToast({ message: `${member.display_name} added`, tone: 'success' });
    },
    onClose,
  );
  return (
    <FormSheet
      form={form}
      title="New member"
      submitLabel="Add member"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField form={form} {...NAME_FIELD_PROPS} nextField="email" />
      <TextField form={form} {...EMAIL_FIELD_PROPS} nextField="password" />
      <PasswordField form={form} {...PASSWORD_FIELD_PROPS} label="Password" />
      <ChoiceField
        form={form}
        name="role"
        label="Role"
        hint="Administrators manage every tablet, policy and member."
        options={ROLE_OPTIONS}
      />
    </FormSheet>
  );
}
