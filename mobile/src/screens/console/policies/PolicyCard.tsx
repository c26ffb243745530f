import type { Policy } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Divider } from '../../../components/rows/Divider';
import { ListRow } from '../../../components/rows/ListRow';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { getCardStyle, spacing, useStyles, type Palette } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { describeScope, openPolicyDevices } from './assignment/policyScope';
import { ValidityWarning } from './certificates/ValidityWarning';
import { PolicyRollout } from './PolicyRollout';
import { SectionIcons } from './SectionIcons';

interface PolicyCardProps {
  policy: Policy;
  onAssign: (policyId: string) => void;
}

export const PolicyCard = memo(function PolicyCardView({
  policy,
  onAssign,
}: PolicyCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const hasDevices = policy.device_count > 0;
  const problemCertificates = policy.certificates.filter(
    certificate => certificate.validity !== 'valid',
  );
  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <ListRow
          title={policy.name}
          subtitle={
            <>
              Version {policy.version} · Saved{' '}
              <RelativeTime timestamp={policy.updated_at} />
            </>
          }
          isEmphasized
          onPress={() =>
            navigation.push('PolicyEditor', { policyId: policy.id })
          }
        >
          <SectionIcons policy={policy} />
        </ListRow>
        {problemCertificates.map(certificate => (
          <View key={certificate.id} style={styles.inset}>
            <ValidityWarning
              certificate={certificate}
              onPress={() =>
                navigation.setParams({
                  segment: 'certificates',
                  certificateId: certificate.id,
                })
              }
            />
          </View>
        ))}
      </View>
      <Divider />
      <View style={styles.assignment}>
        <View style={styles.devices}>
          <ListRow
            title={
              hasDevices
                ? formatCount(policy.device_count, 'device')
                : 'No devices'
            }
            subtitle={describeScope(policy)}
            hasChevron={false}
            onPress={
              hasDevices
                ? () => openPolicyDevices(navigation, policy)
                : undefined
            }
          />
        </View>
        <Button
          label="Assign"
          variant="secondary"
          isCompact
          onPress={() => onAssign(policy.id)}
        />
      </View>
      {(hasDevices || policy.queued_device_count > 0) && (
        <View style={styles.inset}>
          <PolicyRollout policy={policy} />
        </View>
      )}
    </View>
  );
});

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), flexGrow: 1, overflow: 'hidden' },
    // Aligns the lower parts of the cards in one row, however their names wrap.
    summary: { flexGrow: 1 },
    assignment: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.lg,
    },
    devices: { flex: 1 },
    inset: { padding: spacing.lg, paddingTop: 0 },
  });
}
