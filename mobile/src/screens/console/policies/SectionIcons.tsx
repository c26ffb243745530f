import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/icons/IconTile';
import { AppText } from '../../../components/text/AppText';
import { spacing } from '../../../theme';
import { listEnabledSections } from './policySections';

const TILE_SIZE = 28;

export function SectionIcons({ policy }: { policy: Policy }): ReactNode {
  const sections = listEnabledSections(policy);
  return (
    <View style={styles.icons}>
      {sections.map(({ label, icon }) => (
        <View key={label} role="img" aria-label={label}>
          <IconTile icon={icon} size={TILE_SIZE} />
        </View>
      ))}
      {sections.length === 0 && (
        <AppText variant="caption" color="muted">
          No settings yet
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icons: {
    minHeight: TILE_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
  },
});
