import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/rows/Divider';
import {
  COMPLIANCE_TONES,
  ComplianceBadge,
} from '../../../components/status/ComplianceBadge';
import { AppText } from '../../../components/text/AppText';
import { useSignedInSession } from '../../../context/SessionContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import type { AgentView } from '../../../sync/agentView';
import { getCardStyle, spacing, useStyles, type Palette } from '../../../theme';
import { describeStatus } from './describeStatus';
import { ReasonRow } from './ReasonRow';
import { StatusActions } from './StatusActions';
import { StatusRing } from './StatusRing';

function getProgress({ device, action_items: items }: AgentView): number {
  const reasonCount = device.compliance_details.length;
  const installedCount = items.filter(
    item => item.state === 'installed',
  ).length;
  return reasonCount > 0 ? installedCount / (installedCount + reasonCount) : 1;
}

function StatusSummary({ view }: { view: AgentView }): ReactNode {
  const styles = useStyles(createStyles);
  const { account } = useSignedInSession();
  const { isWide, hasSidebar } = useWindowLayout();
  const hasLargeText = useHasLargeText();
  const { icon, headline, description } = describeStatus(
    view,
    account.organisation.name,
  );
  const { compliance } = view.device;
  const isStacked = !hasSidebar && (isWide || hasLargeText);
  const align = isStacked ? 'center' : undefined;
  return (
    <View
      style={[
        styles.summary,
        isWide && styles.wideSummary,
        isStacked && styles.stackedSummary,
      ]}
    >
      <StatusRing
        icon={icon}
        tone={COMPLIANCE_TONES[compliance] ?? 'neutral'}
        size={isWide ? 120 : 76}
        progress={getProgress(view)}
      />
      <View style={isStacked ? styles.stackedTexts : styles.texts}>
        <ComplianceBadge compliance={compliance} isLarge />
        <AppText variant={isWide ? 'display' : 'title'} align={align}>
          {headline}
        </AppText>
        <AppText color="muted" align={align}>
          {description}
        </AppText>
      </View>
    </View>
  );
}

/** The status, its violations and the next step. It takes the height that the other cards leave. */
export function StatusCard({ view }: { view: AgentView }): ReactNode {
  const styles = useStyles(createStyles);
  const violations = view.device.compliance_details.filter(
    ({ code }) => code !== 'action_pending',
  );
  return (
    <View style={styles.card}>
      <StatusSummary view={view} />
      {violations.map(reason => (
        <Fragment key={`${reason.action_item_id} ${reason.message}`}>
          <Divider />
          <ReasonRow reason={reason} view={view} />
        </Fragment>
      ))}
      <Divider />
      <StatusActions view={view} />
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), flexGrow: 1, overflow: 'hidden' },
    summary: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      padding: spacing.lg,
    },
    wideSummary: { gap: spacing.xl, padding: spacing.xl },
    stackedSummary: { flexDirection: 'column', justifyContent: 'center' },
    texts: { flex: 1, gap: spacing.xs },
    stackedTexts: { alignItems: 'center', gap: spacing.sm },
  });
}
