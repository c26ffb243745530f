import { useState, type ReactNode } from 'react';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useSentMessageList } from '../../../queries/messages';
import { SentMessageRow } from './SentMessageRow';
import { SentMessageSheet } from './SentMessageSheet';

export function SentMessageList({ header }: { header: ReactNode }): ReactNode {
  const list = useSentMessageList();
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
