import {
  actionItemSchema,
  type ActionItem,
  type ActionStateUpdate,
} from '@tabard/contract';
import type { ApiClient } from './client';
import { parseBody } from './responses';

export async function updateActionState(
  api: ApiClient,
  itemId: string,
  update: ActionStateUpdate,
): Promise<ActionItem> {
  const response = await api.post(`/actions/${itemId}/state`, update);
  return parseBody(actionItemSchema, response);
}
