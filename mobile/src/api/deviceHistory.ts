import {
  buildPageSchema,
  complianceHistoryEntrySchema,
  deviceEnrollmentSchema,
  deviceEventSchema,
  type ComplianceHistoryEntry,
  type DeviceEnrollment,
  type DeviceEvent,
  type Page,
  type PageQuery,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

export async function listDeviceEvents(
  api: ApiClient,
  deviceId: string,
  params: Partial<PageQuery>,
): Promise<Page<DeviceEvent>> {
  const response = await api.get(`/devices/${deviceId}/events`, { params });
  return parseBody(buildPageSchema(deviceEventSchema), response);
}

export async function listComplianceHistory(
  api: ApiClient,
  deviceId: string,
  params: Partial<PageQuery>,
): Promise<Page<ComplianceHistoryEntry>> {
  const response = await api.get(`/devices/${deviceId}/compliance-history`, {
    params,
  });
  return parseBody(buildPageSchema(complianceHistoryEntrySchema), response);
}

export async function listDeviceEnrollments(
  api: ApiClient,
  deviceId: string,
  params: Partial<PageQuery>,
): Promise<Page<DeviceEnrollment>> {
  const response = await api.get(`/devices/${deviceId}/enrollments`, {
    params,
  });
  return parseBody(buildPageSchema(deviceEnrollmentSchema), response);
}
