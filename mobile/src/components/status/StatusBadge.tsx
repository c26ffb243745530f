import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, usePalette, type Tone } from '../../theme';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { TONE_ICONS } from './toneIcons';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  isLarge?: boolean;
}

export function StatusBadge({
  label,
  tone,
  icon = TONE_ICONS[tone],
  isLarge,
}: StatusBadgeProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          isLarge && styles.largeBadge,
          { backgroundColor },
        ]}
      >
        <Icon name={icon} size={isLarge ? 18 : 13} color={tone} />
        <AppText
          variant={isLarge ? 'section' : 'badge'}
          color={tone}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column, without overriding a row's alignment.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  largeBadge: {
    paddingVertical: 6,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  label: { flexShrink: 1 },
});
