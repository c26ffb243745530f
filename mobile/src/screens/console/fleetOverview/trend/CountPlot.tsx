import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { useWindowLayout } from '../../../../hooks/useWindowLayout';
import { usePalette } from '../../../../theme';
import { formatNumber } from '../../../../utils/formatNumber';
import { getCountRange } from './axisRanges';
import { Plot, type PlotLayout } from './Plot';

const COLUMN_WIDTH_RATIO = 0.64;

/** The devices that are not compliant on each day, as stacked columns. */
export function CountPlot({ layout }: { layout: PlotLayout }): ReactNode {
  const { tones } = usePalette();
  const { isWide } = useWindowLayout();
  const columnWidth = layout.dayWidth * COLUMN_WIDTH_RATIO;
  return (
    <Plot
      title="Pending and non-compliant devices"
      layout={layout}
      height={isWide ? 100 : 84}
      range={getCountRange(layout.days)}
      formatTick={formatNumber}
    >
      {({ getX, getY }) =>
        layout.days.map(day => {
          const columnProps = {
            x: getX(day) - columnWidth / 2,
            width: columnWidth,
            rx: 1.5,
          };
          const noncompliantY = getY(day.noncompliant);
          const pendingY = getY(day.noncompliant + day.pending);
          return (
            <G key={day.date}>
              <Rect
                {...columnProps}
                y={pendingY}
                height={noncompliantY - pendingY}
                fill={tones.neutral.fill}
              />
              <Rect
                {...columnProps}
                y={noncompliantY}
                height={getY(0) - noncompliantY}
                fill={tones.danger.fill}
              />
            </G>
          );
        })
      }
    </Plot>
  );
}
