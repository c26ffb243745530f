import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/status/ProgressBar';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { spacing, type Tone } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';

interface RolloutSegment {
  state: keyof Policy['rollout'];
  label: string;
  tone: Tone;
}

const ROLLOUT_SEGMENTS: RolloutSegment[] = [
  { state: 'installed', label: 'Installed', tone: 'success' },
  { state: 'pending', label: 'Pending', tone: 'neutral' },
  { state: 'failed', label: 'Failed', tone: 'danger' },
];

/** The counts are out of date until the server has applied a change to every device, so progress replaces them. */
export function PolicyRollout({ policy }: { policy: Policy }): ReactNode {
  return policy.queued_device_count > 0 ? (
    <ChangeProgress policy={policy} />
  ) : (
    <RolloutCounts policy={policy} />
  );
}

function RolloutCounts({ policy }: { policy: Policy }): ReactNode {
  const navigation = useAppNavigation();

  function openDevices({ state, label }: RolloutSegment): void {
    navigation.push('DeviceList', {
      filter: { policy_id: policy.id, rollout_state: state },
      title: `${label} · ${policy.name}`,
    });
  }

  return (
    <SegmentedBar
      segments={ROLLOUT_SEGMENTS.map(segment => {
        const count = policy.rollout[segment.state];
        const onPress = count > 0 ? () => openDevices(segment) : undefined;
        return { ...segment, count, onPress, hasChevron: count > 0 };
      })}
    />
  );
}

function ChangeProgress({ policy }: { policy: Policy }): ReactNode {
  const { device_count, queued_device_count } = policy;
  // device_count moves while an assignment is applied, so the highest count seen is the total.
  const [totalCount, setTotalCount] = useState(
    Math.max(device_count, queued_device_count),
  );
  if (queued_device_count > totalCount) {
    setTotalCount(queued_device_count);
  }
  return (
    <View style={styles.progress}>
      <ProgressBar
        label="Applying the change"
        tone="info"
        percent={(1 - queued_device_count / totalCount) * 100}
      />
      <View>
        <AppText variant="cardTitle">Applying the change</AppText>
        <AppText variant="caption" color="muted">
          {formatCount(queued_device_count, 'device')} to go
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
});
