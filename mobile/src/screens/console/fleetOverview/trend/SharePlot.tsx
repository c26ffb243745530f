import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { usePalette } from '../../../../theme';
import { getPercentRange } from './axisRanges';
import { Plot, type PlotLayout } from './Plot';

const MAX_MARKER_RADIUS = 5;

/** The compliant share of each day, as a line. */
export function SharePlot({ layout }: { layout: PlotLayout }): ReactNode {
  const color = usePalette().tones.success.fill;
  const gradientId = useId();
  const { isWide } = useWindowLayout();
  const { days, selectedDay, dayWidth } = layout;
  const range = getPercentRange(days);
  return (
    <Plot
      title="Compliant share"
      note={days.length === 1 ? 'History starts today' : undefined}
      layout={layout}
      height={isWide ? 150 : 116}
      range={range}
      formatTick={percent => `${percent}%`}
    >
      {({ getX, getY }) => {
        const points = days.map(
          day => `${getX(day)},${getY(day.compliantPercent)}`,
        );
        const linePath = `M${points.join(' L')}`;
        const areaPath = `${linePath} V${getY(range.min)} H${Math.min(...days.map(getX))} Z`;
        return (
          <>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.22} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle
              cx={getX(selectedDay)}
              cy={getY(selectedDay.compliantPercent)}
              r={Math.min(MAX_MARKER_RADIUS, dayWidth / 2)}
              fill={color}
            />
          </>
        );
      }}
    </Plot>
  );
}
