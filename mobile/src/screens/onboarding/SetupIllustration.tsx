import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Icon, type IconName } from '../../components/icons/Icon';
import {
  getFloatingStyle,
  usePalette,
  useStyles,
  type Palette,
} from '../../theme';

const VIEW_BOX = { width: 340, height: 190 };
const BADGE_DIAMETER = 42;
const BADGES: { icon: IconName; x: number; y: number }[] = [
  { icon: 'wifi-outline', x: 48, y: 42 },
  { icon: 'mail-outline', x: 34, y: 132 },
  { icon: 'lock-closed-outline', x: 306, y: 58 },
  { icon: 'ribbon-outline', x: 292, y: 148 },
];
const CHECKLIST_ROWS = [
  { y: 53, textWidth: 52 },
  { y: 83, textWidth: 38 },
  { y: 113, textWidth: 46 },
];

/** A tablet with a finished checklist, circled by what a company sets up on it. */
export function SetupIllustration({ width }: { width: number }): ReactNode {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const scale = width / VIEW_BOX.width;
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Ellipse
            cx={170}
            cy={95}
            rx={148}
            ry={92}
            stroke={palette.controlBorder}
            strokeWidth={1.2}
            strokeDasharray="1 5"
          />
          <Rect
            x={82}
            y={34}
            width={176}
            height={122}
            rx={15}
            fill={palette.surface}
            stroke={palette.primary}
            strokeWidth={6}
          />
          <Path d="M98 57h14" stroke={palette.primary} strokeWidth={5} />
          <Path
            d="M98 71h14M98 85h10M98 99h14"
            stroke={palette.border}
            strokeWidth={5}
          />
          {CHECKLIST_ROWS.map(({ y, textWidth }) => (
            <G key={y} transform={`translate(126 ${y})`}>
              <Rect
                width={118}
                height={24}
                rx={7}
                fill={palette.mutedSurface}
              />
              <Path
                d={`M30 12h${textWidth}`}
                stroke={palette.controlBorder}
                strokeWidth={4}
              />
              <Circle cx={14} cy={12} r={7} fill={palette.tones.success.fill} />
              <Path
                d="M11 12.2l2.2 2.2 4-4.6"
                stroke={palette.surface}
                strokeWidth={1.6}
              />
            </G>
          ))}
        </G>
      </Svg>
      {BADGES.map(({ icon, x, y }) => (
        <View
          key={icon}
          style={[
            styles.badge,
            {
              left: (x - BADGE_DIAMETER / 2) * scale,
              top: (y - BADGE_DIAMETER / 2) * scale,
              width: BADGE_DIAMETER * scale,
              height: BADGE_DIAMETER * scale,
            },
          ]}
        >
          <Icon name={icon} size={Math.round(20 * scale)} />
        </View>
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    illustration: { alignSelf: 'center' },
    badge: {
      ...getFloatingStyle(palette),
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
