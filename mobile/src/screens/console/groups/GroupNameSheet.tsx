import { groupInputSchema, type Group } from '@tabard/contract';
import type { ReactNode } from 'react';
import { FormSheet } from '../../../forms/FormSheet';
import { TextField } from '../../../forms/TextField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useSaveGroup } from '../../../queries/groups';

interface GroupNameSheetProps {
  /** The group to rename. Without it, the sheet creates one. */
  group?: Group;
  onSaved?: (group: Group) => void;
  onClose: () => void;
}

export function GroupNameSheet({
  group,
  onSaved,
  onClose,
}: GroupNameSheetProps): ReactNode {
  const form = useSchemaForm(groupInputSchema, { name: group?.name ?? '' });
  const saveGroup = useSaveGroup(group?.id);
  const submitForm = useFormSubmit(form, saveGroup, savedGroup => {
    onClose();
    onSaved?.(savedGroup);
  });
  return (
    <FormSheet
      form={form}
      title={group ? 'Rename group' : 'New group'}
      submitLabel={group ? 'Save' : 'Create group'}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Group name"
        hint="A site or a team. Each tablet is in at most one group."
        autoFocus
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
