import {
  buildPageSchema,
  messageRecipientSchema,
  sentMessageSchema,
  type MessageRecipient,
  type NewMessage,
  type Page,
  type PageQuery,
  type RecipientListQuery,
  type SentMessage,
} from '@tabard/contract';
import { BULK_REQUEST_TIMEOUT_MS, type ApiClient } from './client';
import { assertNoContent, parseBody } from './responses';

export async function listSentMessages(
  api: ApiClient,
  params: Partial<PageQuery>,
): Promise<Page<SentMessage>> {
  const response = await api.get('/messages', { params });
  return parseBody(buildPageSchema(sentMessageSchema), response);
}

export async function listMessageRecipients(
  api: ApiClient,
  messageId: string,
  params: Partial<RecipientListQuery>,
): Promise<Page<MessageRecipient>> {
  const response = await api.get(`/messages/${messageId}/recipients`, {
    params,
  });
  return parseBody(buildPageSchema(messageRecipientSchema), response);
}

export async function sendMessage(
  api: ApiClient,
  message: NewMessage,
): Promise<SentMessage> {
  const response = await api.post('/messages', message, {
    timeout: BULK_REQUEST_TIMEOUT_MS,
  });
  return parseBody(sentMessageSchema, response);
}

export async function sendReadReceipt(
  api: ApiClient,
  messageId: string,
): Promise<void> {
  const response = await api.post(`/messages/${messageId}/read`);
  assertNoContent(response);
}
