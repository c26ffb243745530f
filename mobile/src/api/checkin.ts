import { checkinResponseSchema, type CheckinRequest } from '@tabard/contract';
import * as z from 'zod';
import type { ApiClient } from './client';
import { parseBody } from './responses';

// An app store can update the app before the company updates its server, and 1.0 sends no cursor.
const OPTIONAL_CURSOR = { inbox_cursor: z.string().nullish() };
const [unchangedSchema, changedSchema] = checkinResponseSchema.options;
const checkinResultSchema = z.discriminatedUnion('is_unchanged', [
  unchangedSchema.extend(OPTIONAL_CURSOR),
  changedSchema.extend(OPTIONAL_CURSOR),
]);
export type CheckinResult = z.infer<typeof checkinResultSchema>;

export async function sendCheckin(
  api: ApiClient,
  request: CheckinRequest,
): Promise<CheckinResult> {
  const response = await api.post('/checkin', request);
  return parseBody(checkinResultSchema, response);
}
