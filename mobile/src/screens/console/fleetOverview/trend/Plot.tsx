import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { AppText } from '../../../../components/text/AppText';
import {
  FITTED_TEXT_PROPS,
  spacing,
  typography,
  usePalette,
} from '../../../../theme';
import type { AxisRange } from './axisRanges';
import type { TrendDay } from './trendDays';

export const AXIS_WIDTH = 40;
// Half a label, which centres the outer labels on their grid lines.
const VERTICAL_INSET = typography.badge.lineHeight / 2;

/** The horizontal layout that the chart's plots share. */
export interface PlotLayout {
  days: TrendDay[];
  selectedDay: TrendDay;
  dayWidth: number;
  width: number;
}

interface Scale {
  /** The centre of the day's column. */
  getX(day: TrendDay): number;
  getY(value: number): number;
}

interface PlotProps {
  title: string;
  /** Written across the plot, where the series leaves it empty. */
  note?: string;
  layout: PlotLayout;
  height: number;
  range: AxisRange;
  formatTick: (value: number) => string;
  children: (scale: Scale) => ReactNode;
}

/** The title, grid, value axis and selected column around a series. */
export function Plot({
  title,
  note,
  layout: { selectedDay, dayWidth, width },
  height,
  range: { min, max },
  formatTick,
  children,
}: PlotProps): ReactNode {
  const palette = usePalette();
  const ticks = [max, (min + max) / 2, min];
  const scale: Scale = {
    getX: day => (day.dayIndex + 0.5) * dayWidth,
    getY: value =>
      VERTICAL_INSET +
      ((max - value) / (max - min)) * (height - 2 * VERTICAL_INSET),
  };
  return (
    <View style={styles.plot}>
      <AppText variant="label" color="secondary">
        {title}
      </AppText>
      <View style={styles.body}>
        <Svg width={width} height={height}>
          <Rect
            x={selectedDay.dayIndex * dayWidth}
            width={dayWidth}
            height={height}
            rx={spacing.xs}
            fill={palette.pressed}
          />
          {ticks.map(tick => (
            <Line
              key={tick}
              x2={width}
              y1={scale.getY(tick)}
              y2={scale.getY(tick)}
              stroke={palette.separator}
            />
          ))}
          {children(scale)}
        </Svg>
        {note !== undefined && (
          <AppText
            variant="caption"
            color="muted"
            align="center"
            style={[styles.note, { width }]}
          >
            {note}
          </AppText>
        )}
        <View style={styles.axis}>
          {ticks.map(tick => (
            <AppText
              key={tick}
              {...FITTED_TEXT_PROPS}
              variant="badge"
              color="muted"
              align="right"
            >
              {formatTick(tick)}
            </AppText>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: spacing.xs },
  body: { flexDirection: 'row' },
  note: { position: 'absolute', top: '20%' },
  axis: { width: AXIS_WIDTH, justifyContent: 'space-between' },
});
