import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { radii, useStyles, type Palette } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_SIZE = 25;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({
  isOn,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const translateX = useAnimatedNumber(isOn ? THUMB_TRAVEL : 0);

  function toggleSwitch(): void {
    haptics.triggerFeedback('selection');
    onChange(!isOn);
  }

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={isOn}
      feedback="highlight"
      onPress={toggleSwitch}
    >
      <RowContent
        {...contentProps}
        control={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View
              style={[
                styles.thumb,
                isOn && styles.activeThumb,
                { transform: [{ translateX }] },
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    track: {
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
      padding: THUMB_INSET,
      borderRadius: radii.pill,
      backgroundColor: palette.controlBorder,
    },
    activeTrack: { backgroundColor: palette.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.pill,
      backgroundColor: palette.switchThumb,
    },
    activeThumb: { backgroundColor: palette.text.inverse },
  });
}
