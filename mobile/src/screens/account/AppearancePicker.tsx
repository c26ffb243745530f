import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { AppText } from '../../components/text/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import {
  darkPalette,
  FITTED_TEXT_PROPS,
  lightPalette,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';

const OPTIONS = [
  { value: 'system', label: 'System', palettes: [lightPalette, darkPalette] },
  { value: 'light', label: 'Light', palettes: [lightPalette] },
  { value: 'dark', label: 'Dark', palettes: [darkPalette] },
] as const;

const THUMBNAIL = { width: 96, height: 56 };

/** A miniature screen, in one vertical slice per palette. */
function ThumbnailSlices({
  palettes,
}: {
  palettes: readonly Palette[];
}): ReactNode {
  const sliceWidth = THUMBNAIL.width / palettes.length;
  return palettes.map((palette, index) => (
    <Svg
      key={palette.scheme}
      width={`${100 / palettes.length}%`}
      height="100%"
      viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${THUMBNAIL.height}`}
      preserveAspectRatio="none"
    >
      <Rect {...THUMBNAIL} fill={palette.sidebar} />
      <Rect x={12} y={9} width={72} height={38} rx={5} fill={palette.surface} />
      <Path
        d="M20 18h44M20 25h32"
        stroke={palette.controlBorder}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect x={18} y={33} width={60} height={8} rx={3} fill={palette.primary} />
    </Svg>
  ));
}

export function AppearancePicker(): ReactNode {
  const styles = useStyles(createStyles);
  const { preference, setPreference } = useAppearance();
  return (
    <Card>
      <View role="radiogroup" aria-label="Appearance" style={styles.options}>
        {OPTIONS.map(({ value, label, palettes }) => {
          const isSelected = value === preference;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setPreference(value)}
              style={styles.option}
            >
              <View style={[styles.ring, isSelected && styles.selectedRing]}>
                <View style={styles.thumbnail}>
                  <ThumbnailSlices palettes={palettes} />
                </View>
              </View>
              <AppText
                {...FITTED_TEXT_PROPS}
                variant="section"
                color={isSelected ? 'default' : 'muted'}
                align="center"
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    options: {
      flexDirection: 'row',
      justifyContent: 'space-evenly',
      gap: spacing.sm,
    },
    option: { flex: 1, maxWidth: 152, gap: spacing.xs },
    ring: {
      padding: spacing.xxs,
      borderWidth: 2,
      borderColor: 'transparent',
      borderRadius: radii.card,
    },
    selectedRing: { borderColor: palette.primary },
    thumbnail: {
      flexDirection: 'row',
      aspectRatio: THUMBNAIL.width / THUMBNAIL.height,
      overflow: 'hidden',
      borderRadius: radii.input,
    },
  });
}
