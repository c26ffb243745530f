import type {
  DeviceTarget,
  MessageRecipient,
  NewMessage,
  SentMessage,
  TargetPreview,
} from '@tabard/contract';
import { previewTarget } from '../api/devices';
import {
  listMessageRecipients,
  listSentMessages,
  sendMessage,
} from '../api/messages';
import { useApi } from '../context/SessionContext';
import { usePagedList, type PagedList } from './usePagedList';
import { useWrite, type Write } from './useWrite';

export function useSentMessageList(): PagedList<SentMessage> {
  const api = useApi();
  return usePagedList(['sentMessageList'], cursor =>
    listSentMessages(api, { cursor }),
  );
}

export function useRecipientList(
  messageId: string,
  isRead: boolean,
): PagedList<MessageRecipient> {
  const api = useApi();
  return usePagedList(['recipientList', messageId, isRead], cursor =>
    listMessageRecipients(api, messageId, { is_read: isRead, cursor }),
  );
}

/** Returns a function that fetches a target's current devices, bypassing the cache. */
export function useFetchRecipients(): (
  target: DeviceTarget,
) => Promise<TargetPreview> {
  const api = useApi();
  return target => previewTarget(api, target);
}

export function useSendMessage(): Write<NewMessage, SentMessage> {
  return useWrite((api, message, requestId) =>
    sendMessage(api, { ...message, request_id: requestId }),
  );
}
