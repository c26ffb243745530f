import type { Usage } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatLimit,
  listNetworkUsage,
  type NetworkUsage,
} from '../../../components/device/summarizeUsage';
import { Divider } from '../../../components/rows/Divider';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatTime';
import { TabCard } from './TabCard';

function NetworkMeter({ title, limitMb, summary }: NetworkUsage): ReactNode {
  return (
    <View style={styles.meter}>
      <View style={styles.line}>
        <AppText variant="row">{title}</AppText>
        {summary ? (
          <AppText variant="title">{summary.headline}</AppText>
        ) : (
          <AppText color="muted">{formatLimit(limitMb)}</AppText>
        )}
      </View>
      {summary && summary.percent !== null && (
        <ProgressBar
          label={title}
          percent={summary.percent}
          tone={summary.badge?.tone}
        />
      )}
      <AppText variant="caption" color="muted">
        {summary === null && 'No usage data yet'}
        {summary && (limitMb ? summary.description : formatLimit(limitMb))}
      </AppText>
    </View>
  );
}

export function DataUseCard({ usage }: { usage: Usage }): ReactNode {
  const navigation = useAppNavigation();
  const [home, roaming] = listNetworkUsage(usage);
  return (
    <TabCard
      icon="cellular-outline"
      title="Mobile data"
      subtitle={`Since ${formatDate(usage.period_start)}`}
      onPress={() => navigation.navigate('DataUseTab')}
    >
      <NetworkMeter {...home} />
      <Divider />
      <NetworkMeter {...roaming} />
    </TabCard>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
