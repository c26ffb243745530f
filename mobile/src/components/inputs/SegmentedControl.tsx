import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import {
  FITTED_TEXT_PROPS,
  radii,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '../../theme';
import type { Action } from '../buttons/Action';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../text/AppText';
import type { Option } from './Option';

const MAX_SEGMENT_WIDTH = 280;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) {
      haptics.triggerFeedback('selection');
      onChange(nextValue);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.track, { maxWidth: options.length * MAX_SEGMENT_WIDTH }]}
    >
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({
  label,
  isSelected,
  onPress,
}: Action & { isSelected: boolean }): ReactNode {
  const styles = useStyles(createStyles);
  const scale = useAnimatedNumber(isSelected ? 1 : 0.9);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.segment}
    >
      <Animated.View
        style={[
          styles.thumb,
          isSelected && styles.selectedThumb,
          { transform: [{ scale }] },
        ]}
      />
      <AppText
        {...FITTED_TEXT_PROPS}
        variant="label"
        color={isSelected ? 'inverse' : 'secondary'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      flexDirection: 'row',
      paddingHorizontal: 3,
      borderRadius: radii.pill,
      backgroundColor: palette.pressed,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      height: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    thumb: {
      position: 'absolute',
      top: 3,
      bottom: 3,
      left: 0,
      right: 0,
      borderRadius: radii.pill,
    },
    selectedThumb: { backgroundColor: palette.primary },
  });
}
