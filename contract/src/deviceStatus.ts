import * as z from 'zod';

export const deviceStatusSchema = z.enum([
  'enrolled',
  'retire_requested',
  'retired',
]);
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

export const DEVICE_STATUS_LABELS: Record<DeviceStatus, string> = {
  enrolled: 'Enrolled',
  retire_requested: 'Unenroll requested',
  retired: 'Retired',
};
