import {
  checkinResponseSchema,
  type CheckinRequest,
  type CheckinResponse,
} from '@tabard/contract';
import { getLockWaitTimeoutMs, type ApiClient } from './client';
import { parseBody } from './responses';

export async function sendCheckin(
  api: ApiClient,
  request: CheckinRequest,
): Promise<CheckinResponse> {
  const response = await api.post('/checkin', request, {
    timeout: getLockWaitTimeoutMs(api),
  });
  return parseBody(checkinResponseSchema, response);
}
