import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { usePalette } from '../../theme';

interface EdgeFadeProps {
  edge: 'top' | 'bottom';
  height: number;
}

/** Fades scrolling content into the canvas at one edge of its parent. */
export function EdgeFade({ edge, height }: EdgeFadeProps): ReactNode {
  const { canvas } = usePalette();
  const gradientId = useId();
  return (
    <View style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={canvas}
              stopOpacity={edge === 'top' ? 1 : 0}
            />
            <Stop offset="0.5" stopColor={canvas} stopOpacity={0.94} />
            <Stop
              offset="1"
              stopColor={canvas}
              stopOpacity={edge === 'top' ? 0 : 1}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
