import type { AuditFilter } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchState } from '../../../components/states/NoMatchState';
import { AppText } from '../../../components/text/AppText';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import { useSubmission } from '../../../hooks/useSubmission';
import { useToday } from '../../../hooks/useToday';
import {
  useAuditEventList,
  useExportAuditEvents,
} from '../../../queries/auditEvents';
import type { ScreenProps } from '../../../routing/routes';
import { ActivityFilters, NO_CHOICES } from './ActivityFilters';
import { AuditEntry } from './AuditEntry';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactNode {
  const subject = route.params?.subject;
  const today = useToday();
  const [choices, setChoices] = useState(NO_CHOICES);
  const filter: AuditFilter = {
    subject_id: subject?.id,
    actor_id: choices.person?.user_id,
    kind: choices.kind ?? undefined,
    from: choices.range?.from,
    to: choices.range?.to,
  };
  const list = useAuditEventList(filter);
  const csvExport = useSubmission(
    useExportAuditEvents(filter, `activity-${today}.csv`),
  );
  return (
    <Screen
      title="Activity"
      actions={[
        {
          icon: 'download-outline',
          label: 'Export as CSV',
          isLoading: csvExport.isPending,
          isDisabled: list.items.length === 0,
          onPress: csvExport.submitInput,
        },
      ]}
    >
      <PagedItemList
        list={list}
        layout="timeline"
        getKey={event => String(event.id)}
        header={
          <>
            {subject && (
              <AppText role="heading" variant="title">
                Changes to {subject.name}
              </AppText>
            )}
            <ActivityFilters choices={choices} onChange={setChoices} />
          </>
        }
        renderItem={(event, index) => (
          <TimelineRow
            timestamp={event.created_at}
            previousTimestamp={list.items[index - 1]?.created_at}
            nextTimestamp={list.items[index + 1]?.created_at}
          >
            <AuditEntry event={event} />
          </TimelineRow>
        )}
        emptyState={
          Object.values(choices).some(Boolean) ? (
            <NoMatchState onClear={() => setChoices(NO_CHOICES)} />
          ) : (
            <EmptyState
              icon="time-outline"
              title="No activity yet"
              description="Every change that an administrator makes appears here, with its old and new values."
            />
          )
        }
      />
    </Screen>
  );
}
