import { usageTotalsSchema, type UsageTotals } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { setDeviceUsage } from '../../../../api/devices';
import { Banner } from '../../../../components/status/Banner';
import { AppText } from '../../../../components/text/AppText';
import { useApi } from '../../../../context/SessionContext';
import { useToast } from '../../../../context/ToastContext';
import { FormSheet } from '../../../../forms/FormSheet';
import { NumberField } from '../../../../forms/NumberField';
import { useFormSubmit } from '../../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../../forms/useSchemaForm';
import { formatDate } from '../../../../utils/formatTime';
import type { DeviceSheetProps } from '../DeviceSectionProps';

export function UsageSheet({ device, onClose }: DeviceSheetProps): ReactNode {
  const { usage } = device;
  const api = useApi();
  const { showToast } = useToast();
  const form = useSchemaForm(usageTotalsSchema, {
    home_mb: usage.home_mb ?? undefined,
    roaming_mb: usage.roaming_mb ?? undefined,
  });
  const update = useMutation({
    mutationFn: (totals: UsageTotals) => setDeviceUsage(api, device.id, totals),
    onSuccess() {
      showToast({ message: 'Data use saved', tone: 'success' });
      onClose();
    },
  });
  const submitForm = useFormSubmit(form, update.mutateAsync);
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
        onSubmit={submitForm}
      />
    </FormSheet>
  );
}
