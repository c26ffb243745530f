import { USAGE_WARNING_PERCENT } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../cards/Card';
import { ProgressBar } from '../status/ProgressBar';
import { StatusBadge } from '../status/StatusBadge';
import { AppText } from '../text/AppText';
import { formatLimit, type NetworkUsage } from './summarizeUsage';

interface UsageCardProps extends NetworkUsage {
  /** The policy that sets `limitMb`. */
  policyName: string | undefined;
}

export function UsageCard({
  title,
  icon,
  limitMb,
  summary,
  policyName,
}: UsageCardProps): ReactNode {
  const subtitle = [formatLimit(limitMb), policyName]
    .filter(Boolean)
    .join(' · ');
  if (summary === null) {
    return (
      <Card title={title} icon={icon} subtitle={subtitle} isStretched>
        <AppText color="muted">No usage data yet</AppText>
      </Card>
    );
  }

  const { percent, headline, description, badge } = summary;
  const hasWarningMark = limitMb !== 0;
  return (
    <Card title={title} icon={icon} subtitle={subtitle} isStretched>
      <View style={styles.figures}>
        <View>
          <AppText variant="display">{headline}</AppText>
          <AppText color="muted">{description}</AppText>
        </View>
        {badge && <StatusBadge {...badge} isLarge />}
      </View>
      {percent !== null && (
        <View style={styles.bar}>
          <ProgressBar
            label={title}
            percent={percent}
            tone={badge?.tone}
            markPercent={hasWarningMark ? USAGE_WARNING_PERCENT : undefined}
          />
          {hasWarningMark && (
            <AppText
              aria-hidden
              variant="badge"
              color="muted"
              align="center"
              style={styles.markLabel}
            >
              {USAGE_WARNING_PERCENT}%
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  bar: { gap: spacing.xs },
  // Twice the distance from the mark to the end of the bar, which centres the label below the mark.
  markLabel: {
    alignSelf: 'flex-end',
    width: `${2 * (100 - USAGE_WARNING_PERCENT)}%`,
  },
});
