import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, usePalette, type Tone } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { FirstLineIcon } from '../icons/FirstLineIcon';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { TONE_ICONS } from './toneIcons';

interface BannerProps {
  tone: Tone;
  title?: string;
  message: ReactNode;
  icon?: IconName;
  onPress?: () => void;
}

export function Banner({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  onPress,
}: BannerProps): ReactNode {
  const backgroundColor = usePalette().tones[tone].tint;
  const staticRole = tone === 'danger' ? 'alert' : 'status';
  return (
    <Touchable
      accessible
      role={onPress ? 'button' : staticRole}
      onPress={onPress}
      style={[styles.banner, { backgroundColor }]}
    >
      <FirstLineIcon name={icon} color={tone} textVariant="section" />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="section" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
