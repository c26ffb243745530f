import {
  AUDIT_ACTION_LABELS,
  type AuditEvent,
  type CommandCounts,
} from '@tabard/contract';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/inputs/Chip';
import { StatusBadge } from '../../../components/status/StatusBadge';
import { formatEntryTime } from '../../../components/timeline/formatTimelineTime';
import { TimelineEntry } from '../../../components/timeline/TimelineEntry';
import { ValueChange } from '../../../components/timeline/ValueChange';
import { spacing, type Tone } from '../../../theme';
import { formatCode } from '../../../utils/formatCode';
import { formatNumber } from '../../../utils/formatNumber';
import { AUDIT_KINDS } from './auditKinds';
import { describeChange, isZeroImportCount } from './describeChange';

const COLLAPSED_CHANGE_COUNT = 3;

const COMMAND_STATE_TONES: [keyof CommandCounts, Tone][] = [
  ['done', 'success'],
  ['delivered', 'info'],
  ['queued', 'neutral'],
  ['failed', 'danger'],
  ['cancelled', 'warning'],
];

function CommandCountBadges({ counts }: { counts: CommandCounts }): ReactNode {
  return COMMAND_STATE_TONES.filter(([state]) => counts[state] > 0).map(
    ([state, tone]) => (
      <StatusBadge
        key={state}
        tone={tone}
        label={`${formatNumber(counts[state])} ${state}`}
      />
    ),
  );
}

function EventDetails({ event }: { event: AuditEvent }): ReactNode {
  const { action, command_counts } = event;
  const changes = event.changes.filter(change => !isZeroImportCount(change));
  // A member import lists its access changes last. A chip that hid one change would be as high as the change.
  const [isExpanded, setIsExpanded] = useState(
    action === 'member.import' || changes.length <= COLLAPSED_CHANGE_COUNT + 1,
  );
  const shownChanges = isExpanded
    ? changes
    : changes.slice(0, COLLAPSED_CHANGE_COUNT);
  return (
    <View style={styles.details}>
      {command_counts && <CommandCountBadges counts={command_counts} />}
      {shownChanges.map((change, index) => (
        <ValueChange key={index} {...describeChange(change)} hasLabel />
      ))}
      {!isExpanded && (
        <View style={styles.ownLine}>
          <Chip
            label={`Show ${changes.length - shownChanges.length} more`}
            trailingIcon="chevron-down"
            onPress={() => setIsExpanded(true)}
          />
        </View>
      )}
    </View>
  );
}

export const AuditEntry = memo(function AuditEntryView({
  event,
}: {
  event: AuditEvent;
}): ReactNode {
  // A newer server can have further kinds and actions.
  const icon = AUDIT_KINDS[event.kind]?.icon ?? 'create-outline';
  const actionLabel =
    AUDIT_ACTION_LABELS[event.action] ?? formatCode(event.action);
  const hasDetails = event.changes.length > 0 || event.command_counts !== null;
  return (
    <TimelineEntry
      icon={icon}
      title={`${actionLabel}:`}
      subject={event.subject.name}
      caption={`${formatEntryTime(event.created_at)} · ${event.actor?.display_name ?? 'Command line'}`}
    >
      {hasDetails && <EventDetails event={event} />}
    </TimelineEntry>
  );
});

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  ownLine: { width: '100%', alignItems: 'flex-start' },
});
