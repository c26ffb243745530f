import type { ActionItem, Device } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/rows/RowGroup';
import {
  COMPLIANCE_TONES,
  ComplianceBadge,
} from '../../../components/status/ComplianceBadge';
import { AppText } from '../../../components/text/AppText';
import { useSignedInSession } from '../../../context/SessionContext';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { spacing } from '../../../theme';
import { describeCompliance } from './describeCompliance';
import { ReasonRow } from './ReasonRow';
import { StatusRing } from './StatusRing';

interface StatusCardProps {
  device: Device;
  items: ActionItem[];
}

export function StatusCard({ device, items }: StatusCardProps): ReactNode {
  const { account } = useSignedInSession();
  const { isWide } = useWindowLayout();
  const { compliance, compliance_details: reasons } = device;
  const { icon, headline, description } = describeCompliance(
    device,
    account.organisation.name,
  );
  const installedCount = items.filter(
    item => item.state === 'installed',
  ).length;
  const hasReasons = reasons.length > 0;
  // A phone gives the room to the reasons when there are any.
  const isCompact = !isWide && hasReasons;
  const isStacked = !isWide && !hasReasons;
  const align = isStacked ? 'center' : undefined;

  return (
    <RowGroup>
      <View
        style={[
          styles.summary,
          isWide && styles.wideSummary,
          isStacked && styles.stackedSummary,
        ]}
      >
        <StatusRing
          icon={icon}
          tone={COMPLIANCE_TONES[compliance]}
          size={isCompact ? 76 : 132}
          progress={
            hasReasons ? installedCount / (installedCount + reasons.length) : 1
          }
        />
        <View style={isStacked ? styles.stackedTexts : styles.texts}>
          <ComplianceBadge compliance={compliance} isLarge />
          <AppText variant={isCompact ? 'title' : 'display'} align={align}>
            {headline}
          </AppText>
          <AppText color="muted" align={align}>
            {description}
          </AppText>
        </View>
      </View>
      {reasons.map(reason => (
        <ReasonRow
          key={reason.action_item_id ?? reason.code}
          reason={reason}
          item={items.find(({ id }) => id === reason.action_item_id)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  wideSummary: { gap: spacing.xxl, padding: spacing.xxl },
  stackedSummary: { flexDirection: 'column', paddingVertical: spacing.xl },
  texts: { flex: 1, gap: spacing.xs },
  stackedTexts: { alignItems: 'center', gap: spacing.sm },
});
