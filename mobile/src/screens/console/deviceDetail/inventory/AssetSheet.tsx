import {
  deviceUpdateSchema,
  MAX_DEVICE_NOTES_LENGTH,
  type DeviceUpdate,
} from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { updateDevice } from '../../../../api/devices';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import { CountedTextField } from '../../../../forms/CountedTextField';
import { FormSheet } from '../../../../forms/FormSheet';
import { TextField } from '../../../../forms/TextField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import type { DeviceSheetProps } from '../DeviceSectionProps';

export function AssetSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const api = useApi();
  const { showToast } = useToast();
  const form = useSchemaForm(deviceUpdateSchema, {
    name: device.name,
    asset_tag: device.asset_tag ?? '',
    notes: device.notes ?? '',
  });
  const { dirtyFields } = form.formState;
  const update = useMutation({
    // Only edited fields are sent: a saved name stops following the one that the tablet reports.
    mutationFn: ({ name, asset_tag, notes }: DeviceUpdate) =>
      updateDevice(api, device.id, {
        name: dirtyFields.name ? name : undefined,
        asset_tag: dirtyFields.asset_tag ? asset_tag : undefined,
        notes: dirtyFields.notes ? notes : undefined,
      }),
    onSuccess() {
      showToast({ message: 'Asset details saved', tone: 'success' });
      onClose();
    },
  });
  const submitForm = useFormSubmit(form, update.mutateAsync);
  return (
    <FormSheet
      form={form}
      title="Asset details"
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="Leave it empty to use the tablet's own name."
        nextField="asset_tag"
      />
      <TextField
        form={form}
        name="asset_tag"
        label="Asset tag"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="notes"
      />
      <CountedTextField
        form={form}
        name="notes"
        label="Notes"
        hint="Only administrators see notes."
        maxLength={MAX_DEVICE_NOTES_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
