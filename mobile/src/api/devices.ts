import {
  buildPageSchema,
  deviceCountSchema,
  deviceDetailSchema,
  deviceListItemSchema,
  fleetSummarySchema,
  usageSchema,
  type DeviceCount,
  type DeviceDetail,
  type DeviceExportQuery,
  type DeviceFilter,
  type DeviceListItem,
  type DeviceListQuery,
  type DeviceUpdate,
  type FleetSummary,
  type Page,
  type Usage,
  type UsageTotals,
} from '@tabard/contract';
import type { FileDownloader } from '../services/FileDownloader';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { downloadFile } from './downloadFile';
import { parseBody } from './responses';

export async function listDevices(
  api: ApiClient,
  params: Partial<DeviceListQuery>,
): Promise<Page<DeviceListItem>> {
  const response = await api.get('/devices', { params });
  return parseBody(buildPageSchema(deviceListItemSchema), response);
}

export async function countDevices(
  api: ApiClient,
  filter: DeviceFilter,
): Promise<DeviceCount> {
  const response = await api.get('/devices/count', { params: filter });
  return parseBody(deviceCountSchema, response);
}

export async function getFleetSummary(api: ApiClient): Promise<FleetSummary> {
  const response = await api.get('/devices/summary');
  return parseBody(fleetSummarySchema, response);
}

export async function getDevice(
  api: ApiClient,
  deviceId: string,
): Promise<DeviceDetail> {
  const response = await api.get(`/devices/${deviceId}`);
  return parseBody(deviceDetailSchema, response);
}

export async function updateDevice(
  api: ApiClient,
  deviceId: string,
  update: DeviceUpdate,
): Promise<DeviceDetail> {
  const response = await api.patch(`/devices/${deviceId}`, update);
  return parseBody(deviceDetailSchema, response);
}

export async function setDeviceUsage(
  api: ApiClient,
  deviceId: string,
  totals: UsageTotals,
): Promise<Usage> {
  const response = await api.put(`/devices/${deviceId}/usage`, totals);
  return parseBody(usageSchema, response);
}

/** Returns the path of the CSV file. */
export function downloadDeviceExport(
  api: ApiClient,
  fileDownloader: FileDownloader,
  params: Partial<DeviceExportQuery>,
  fileName: string,
): Promise<string> {
  return downloadFile(api, fileDownloader, {
    url: '/devices/export',
    params,
    fileName,
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
}
