import type { Policy } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../../components/rows/Divider';
import { ListRow } from '../../../components/rows/ListRow';
import { RelativeTime } from '../../../components/text/RelativeTime';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getCardStyle, useStyles, type Palette } from '../../../theme';
import { PolicyRollout } from './PolicyRollout';
import { SectionIcons } from './SectionIcons';

interface PolicyCardProps {
  policy: Policy;
  onAssign: (policy: Policy) => void;
}

export const PolicyCard = memo(function PolicyCardView({
  policy,
  onAssign,
}: PolicyCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { isWide } = useWindowLayout();
  return (
    <View style={styles.card}>
      <ListRow
        title={policy.name}
        subtitle={
          <>
            Version {policy.version} · Saved{' '}
            <RelativeTime timestamp={policy.updated_at} />
          </>
        }
        // Aligns the dividers of the cards in one row.
        numberOfLines={isWide ? 1 : undefined}
        isEmphasized
        onPress={() => navigation.push('PolicyEditor', { policyId: policy.id })}
      >
        <SectionIcons policy={policy} />
      </ListRow>
      <Divider />
      <PolicyRollout policy={policy} onAssign={() => onAssign(policy)} />
    </View>
  );
});

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), flexGrow: 1, overflow: 'hidden' },
  });
}
