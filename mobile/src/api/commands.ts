import {
  buildPageSchema,
  commandCreationSchema,
  commandSchema,
  retirementPreviewSchema,
  type Command,
  type CommandCreation,
  type CommandListQuery,
  type DeviceTarget,
  type NewCommand,
  type Page,
  type RetirementPreview,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { parseBody } from './responses';

export async function listDeviceCommands(
  api: ApiClient,
  deviceId: string,
  params: Partial<CommandListQuery>,
): Promise<Page<Command>> {
  const response = await api.get(`/devices/${deviceId}/commands`, { params });
  return parseBody(buildPageSchema(commandSchema), response);
}

export async function createCommands(
  api: ApiClient,
  command: NewCommand,
): Promise<CommandCreation> {
  const response = await api.post('/commands', command, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(commandCreationSchema, response);
}

export async function cancelCommand(
  api: ApiClient,
  commandId: string,
): Promise<Command> {
  const response = await api.post(`/commands/${commandId}/cancel`);
  return parseBody(commandSchema, response);
}

export async function resendCommand(
  api: ApiClient,
  commandId: string,
  requestId: string,
): Promise<Command> {
  const response = await api.post(`/commands/${commandId}/resend`, {
    request_id: requestId,
  });
  return parseBody(commandSchema, response);
}

export async function previewRetirement(
  api: ApiClient,
  target: DeviceTarget,
): Promise<RetirementPreview> {
  const response = await api.post('/devices/retirement-preview', target, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(retirementPreviewSchema, response);
}
