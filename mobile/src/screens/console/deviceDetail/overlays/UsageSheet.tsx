import {
  usageTotalsSchema,
  usedMegabytesSchema,
  type UsageTotals,
} from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../../components/status/Banner';
import { AppText } from '../../../../components/text/AppText';
import { useToast } from '../../../../context/ToastContext';
import { FormSheet } from '../../../../forms/FormSheet';
import { NumberField } from '../../../../forms/NumberField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import { useSetDeviceUsage } from '../../../../queries/devices';
import { formatDate } from '../../../../utils/formatTime';
import type { DeviceSheetProps } from './DeviceSectionProps';

const usageFormSchema = usageTotalsSchema.extend({
  roaming_mb: usedMegabytesSchema.nullable().transform(usedMb => usedMb ?? 0),
});

export function UsageSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { usage } = device;
  const { showToast } = useToast();
  const form = useSchemaForm(usageFormSchema, {
    home_mb: usage.home_mb ?? undefined,
    roaming_mb: usage.roaming_mb,
  });
  const setDeviceUsage = useSetDeviceUsage(device.id);
  const submitForm = useFormSubmit(form, saveTotals, onClose);

  async function saveTotals(totals: UsageTotals): Promise<void> {
    await setDeviceUsage(totals);
    showToast({ message: 'Data use saved', tone: 'success' });
  }

  return (
    <FormSheet
      form={form}
      title="Enter data use"
      submitLabel="Save"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="secondary">
        The totals since {formatDate(usage.period_start)}, such as from your
        carrier. The user sees them too.
      </AppText>
      {usage.source === 'device' && (
        <Banner
          tone="info"
          message="This tablet measures its own data use, and will replace your figures with its own."
        />
      )}
      <NumberField
        form={form}
        name="home_mb"
        label="Used at home"
        unit="MB"
        nextField="roaming_mb"
      />
      <NumberField
        form={form}
        name="roaming_mb"
        label="Used while roaming"
        unit="MB"
        placeholder="0"
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
