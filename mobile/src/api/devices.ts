import {
  assetStateResultSchema,
  buildPageSchema,
  deviceCountSchema,
  deviceDetailSchema,
  deviceIdsSchema,
  deviceListItemSchema,
  fleetSummarySchema,
  targetPreviewSchema,
  usageSchema,
  type AssetLink,
  type AssetStateChange,
  type AssetStateResult,
  type DeviceCount,
  type DeviceDetail,
  type DeviceFilter,
  type DeviceIds,
  type DeviceListItem,
  type DeviceListQuery,
  type DeviceTarget,
  type DeviceUpdate,
  type FleetSummary,
  type Page,
  type TargetPreview,
  type Usage,
  type UsageTotals,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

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

export async function listDeviceIds(
  api: ApiClient,
  filter: DeviceFilter,
): Promise<DeviceIds> {
  const response = await api.get('/devices/ids', { params: filter });
  return parseBody(deviceIdsSchema, response);
}

export async function previewTarget(
  api: ApiClient,
  target: DeviceTarget,
): Promise<TargetPreview> {
  const response = await api.post('/devices/target-preview', target);
  return parseBody(targetPreviewSchema, response);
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

export async function linkAsset(
  api: ApiClient,
  deviceId: string,
  link: AssetLink,
): Promise<DeviceDetail> {
  const response = await api.post(`/devices/${deviceId}/asset-link`, link);
  return parseBody(deviceDetailSchema, response);
}

export async function changeAssetState(
  api: ApiClient,
  change: AssetStateChange,
): Promise<AssetStateResult> {
  const response = await api.post('/asset-state-changes', change, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(assetStateResultSchema, response);
}

export async function setDeviceUsage(
  api: ApiClient,
  deviceId: string,
  totals: UsageTotals,
  requestId: string,
): Promise<Usage> {
  const response = await api.put(`/devices/${deviceId}/usage`, {
    ...totals,
    request_id: requestId,
  });
  return parseBody(usageSchema, response);
}

export async function declineUnenrollment(
  api: ApiClient,
  deviceId: string,
  requestId: string,
): Promise<void> {
  const response = await api.delete(`/devices/${deviceId}/unenroll-request`, {
    data: { request_id: requestId },
  });
  assertNoContent(response);
}
