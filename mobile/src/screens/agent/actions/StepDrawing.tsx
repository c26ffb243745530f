import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import type { InstallStep, StepScene } from '../../../payloads/InstallGuide';
import { usePalette } from '../../../theme';

const VIEW_BOX = { width: 200, height: 120 };
const TARGET_HEIGHT = 24;

interface SceneShapes {
  /** The dialog, sheet or pane that holds the target. */
  panel: { x: number; y: number; width: number; height: number };
  /** SVG path of thin strokes that represent text. */
  textPath: string;
  /** SVG path of thick strokes that represent other controls. */
  controlPath: string;
  target: { x: number; y: number; width: number };
}

const FULL_PANEL = { x: 16, y: 12, width: 168, height: 96 };

const SCENES: Record<StepScene, SceneShapes> = {
  dialog: {
    panel: { x: 32, y: 22, width: 136, height: 76 },
    textPath: 'M62 38h76M74 49h52',
    controlPath: 'M50 76h36',
    target: { x: 102, y: 64, width: 58 },
  },
  sheet: {
    panel: { x: 28, y: 12, width: 144, height: 96 },
    textPath: 'M42 32h22M68 57h58M68 67h36M42 84h116M42 95h80',
    controlPath: 'M49 62h.1',
    target: { x: 106, y: 20, width: 58 },
  },
  sidebar: {
    panel: { x: 9, y: 10, width: 154, height: 100 },
    textPath:
      'M46 24h52M46 33h32M22 84h64M22 98h84M172 26h16M172 42h10M172 84h16M172 98h10',
    controlPath: 'M28 28h.1',
    target: { x: 13, y: 46, width: 146 },
  },
  list: {
    panel: FULL_PANEL,
    textPath: 'M32 26h70M32 39h104M32 85h88M32 97h56',
    controlPath: '',
    target: { x: 24, y: 50, width: 152 },
  },
  switch: {
    panel: FULL_PANEL,
    textPath: 'M32 26h70M32 39h120M32 85h110M32 97h56',
    controlPath: '',
    target: { x: 24, y: 50, width: 152 },
  },
  form: {
    panel: { x: 28, y: 12, width: 144, height: 96 },
    textPath: 'M42 26h60',
    controlPath: 'M48 86h104',
    target: { x: 38, y: 40, width: 124 },
  },
  keypad: {
    panel: { x: 36, y: 12, width: 128, height: 96 },
    textPath: '',
    controlPath: 'M74 65h.1M100 65h.1M126 65h.1M74 90h.1M100 90h.1M126 90h.1',
    target: { x: 44, y: 21, width: 112 },
  },
  app: {
    panel: { x: 16, y: 12, width: 168, height: 62 },
    textPath: 'M54 25h90M54 34h56M54 52h76M54 61h44',
    controlPath: 'M35 30h.1M35 56h.1M26 94h34',
    target: { x: 78, y: 82, width: 106 },
  },
};

interface StepDrawingProps extends Pick<InstallStep, 'scene' | 'target'> {
  width: number;
}

/** A tablet's screen with the step's control highlighted. Screen readers get the step's text instead. */
export function StepDrawing({
  scene,
  target: targetLabel,
  width,
}: StepDrawingProps): ReactNode {
  const palette = usePalette();
  const { panel, textPath, controlPath, target } = SCENES[scene];
  const targetRight = target.x + target.width;
  const touchPoint = { cx: targetRight - 8, cy: target.y + TARGET_HEIGHT };
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
        strokeLinecap="round"
      >
        <Rect
          x={1.5}
          y={1.5}
          width={VIEW_BOX.width - 3}
          height={VIEW_BOX.height - 3}
          rx={13}
          fill={palette.mutedSurface}
          stroke={palette.controlBorder}
          strokeWidth={3}
        />
        <Rect {...panel} rx={9} fill={palette.surface} />
        <Path d={textPath} stroke={palette.controlBorder} strokeWidth={4} />
        <Path d={controlPath} stroke={palette.border} strokeWidth={20} />
        <Rect
          {...target}
          height={TARGET_HEIGHT}
          rx={8}
          fill={palette.primary}
        />
        <Text
          x={scene === 'switch' ? target.x + 10 : target.x + target.width / 2}
          y={target.y + 16}
          textAnchor={scene === 'switch' ? 'start' : 'middle'}
          fontSize={12}
          fontWeight="600"
          fill={palette.text.inverse}
        >
          {targetLabel}
        </Text>
        {scene === 'switch' ? (
          <>
            <Rect
              x={targetRight - 34}
              y={target.y + 4}
              width={28}
              height={16}
              rx={8}
              fill={palette.tones.success.fill}
            />
            <Circle
              cx={targetRight - 14}
              cy={target.y + 12}
              r={6}
              fill={palette.surface}
            />
          </>
        ) : (
          <>
            <Circle
              {...touchPoint}
              r={11}
              fill={palette.primary}
              opacity={0.2}
            />
            <Circle
              {...touchPoint}
              r={5}
              fill={palette.surface}
              stroke={palette.primary}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
