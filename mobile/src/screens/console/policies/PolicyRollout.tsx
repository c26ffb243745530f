import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListRow } from '../../../components/rows/ListRow';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { AppText } from '../../../components/text/AppText';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { openPolicyDevices } from './openPolicyDevices';

interface PolicyRolloutProps {
  policy: Policy;
  /** Offered in place of the device list while the policy has no devices. */
  onAssign: () => void;
}

export function PolicyRollout({
  policy,
  onAssign,
}: PolicyRolloutProps): ReactNode {
  const navigation = useAppNavigation();
  const { installed, pending, failed } = policy.rollout;
  if (policy.device_count === 0) {
    return (
      <View style={styles.unassigned}>
        <View>
          <AppText variant="row">Not assigned</AppText>
          <AppText variant="caption" color="muted">
            No device has this policy yet.
          </AppText>
        </View>
        <Button
          label="Assign to devices"
          variant="secondary"
          isCompact
          onPress={onAssign}
        />
      </View>
    );
  }
  return (
    <View>
      <ListRow
        title={formatCount(policy.device_count, 'device')}
        onPress={() => openPolicyDevices(navigation, policy)}
      />
      <View style={styles.bar}>
        <SegmentedBar
          segments={[
            { label: 'Installed', count: installed, tone: 'success' },
            { label: 'Pending', count: pending, tone: 'neutral' },
            { label: 'Failed', count: failed, tone: 'danger' },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unassigned: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  bar: { padding: spacing.lg, paddingTop: 0 },
});
