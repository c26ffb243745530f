import type { ActionItem, ComplianceReason, Device } from '@tabard/contract';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/rows/Divider';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { getCardStyle, useStyles, type Palette } from '../../../theme';
import { ReasonRow } from './ReasonRow';
import { StatusSummary } from './StatusSummary';

// With more rows, the large summary would make the card taller than the column beside it.
const MAX_ROWS_BELOW_LARGE_SUMMARY = 2;

interface StatusCardProps {
  device: Device;
  items: ActionItem[];
}

/** Keeps the check-in on a phone's first screen. Actions lists the omitted items. */
function omitLaterPendingReasons(
  reasons: ComplianceReason[],
): ComplianceReason[] {
  const firstPending = reasons.find(({ code }) => code === 'action_pending');
  return reasons.filter(
    reason => reason.code !== 'action_pending' || reason === firstPending,
  );
}

export function StatusCard({ device, items }: StatusCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isNarrow, isWide } = useWindowLayout();
  const reasons = isWide
    ? device.compliance_details
    : omitLaterPendingReasons(device.compliance_details);
  const maxRowCount = isWide ? MAX_ROWS_BELOW_LARGE_SUMMARY : 0;
  return (
    <View style={styles.card}>
      <StatusSummary
        device={device}
        installedCount={items.filter(item => item.state === 'installed').length}
        isCompact={isNarrow || reasons.length > maxRowCount}
      />
      {reasons.map(reason => (
        <Fragment key={reason.action_item_id ?? reason.code}>
          <Divider />
          <ReasonRow
            reason={reason}
            item={items.find(({ id }) => id === reason.action_item_id)}
          />
        </Fragment>
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), flexGrow: 1, overflow: 'hidden' },
  });
}
