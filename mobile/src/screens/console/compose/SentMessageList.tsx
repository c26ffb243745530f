import { useState, type ReactNode } from 'react';
import { listSentMessages } from '../../../api/messages';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import { queryKeys } from '../../../queries/queryKeys';
import { usePagedList } from '../../../queries/usePagedList';
import { useLiveInterval } from '../../../queries/useLiveInterval';
import { SentMessageRow } from './SentMessageRow';
import { SentMessageSheet } from './SentMessageSheet';

export function SentMessageList({ header }: { header: ReactNode }): ReactNode {
  const api = useApi();
  const list = usePagedList(
    queryKeys.sentMessageList,
    cursor => listSentMessages(api, { cursor }),
    { refetchInterval: useLiveInterval() },
  );
  const [openMessageId, setOpenMessageId] = useState<string | null>(null);
  const openMessage = list.items.find(({ id }) => id === openMessageId);
  return (
    <>
      <PagedItemList
        list={list}
        header={header}
        getKey={message => message.id}
        renderItem={message => (
          <SentMessageRow message={message} onPress={setOpenMessageId} />
        )}
        emptyState={
          <EmptyState
            icon="paper-plane-outline"
            title="Nothing sent yet"
            description="Messages appear here, with how many tablets received and read them."
          />
        }
      />
      {openMessage && (
        <SentMessageSheet
          message={openMessage}
          onClose={() => setOpenMessageId(null)}
        />
      )}
    </>
  );
}
