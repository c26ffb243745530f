import type { Device } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPLIANCE_TONES,
  ComplianceBadge,
} from '../../../components/status/ComplianceBadge';
import { AppText } from '../../../components/text/AppText';
import { useSignedInSession } from '../../../context/SessionContext';
import { spacing } from '../../../theme';
import { describeCompliance } from './describeCompliance';
import { StatusRing } from './StatusRing';

interface StatusSummaryProps {
  device: Device;
  installedCount: number;
  /** A small ring beside the texts, in place of a large one above them. */
  isCompact: boolean;
}

export function StatusSummary({
  device,
  installedCount,
  isCompact,
}: StatusSummaryProps): ReactNode {
  const { account } = useSignedInSession();
  const { icon, headline, description } = describeCompliance(
    device,
    account.organisation.name,
  );
  const reasonCount = device.compliance_details.length;
  const align = isCompact ? undefined : 'center';
  return (
    <View style={isCompact ? styles.compact : styles.centered}>
      <StatusRing
        icon={icon}
        tone={COMPLIANCE_TONES[device.compliance]}
        size={isCompact ? 76 : 132}
        progress={
          reasonCount > 0 ? installedCount / (installedCount + reasonCount) : 1
        }
      />
      <View style={isCompact ? styles.compactTexts : styles.centeredTexts}>
        <ComplianceBadge compliance={device.compliance} isLarge />
        <AppText variant={isCompact ? 'title' : 'display'} align={align}>
          {headline}
        </AppText>
        <AppText color="muted" align={align}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  compactTexts: { flex: 1, gap: spacing.xs },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  centeredTexts: { alignItems: 'center', gap: spacing.sm },
});
