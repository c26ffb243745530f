import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { AppText } from '../../../../components/text/AppText';
import { FITTED_TEXT_PROPS, spacing } from '../../../../theme';
import { CountPlot } from './CountPlot';
import { AXIS_WIDTH, type PlotLayout } from './Plot';
import { SharePlot } from './SharePlot';
import { describeDay, formatDay, type TrendDay } from './trendDays';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TrendChartProps {
  /** Every date of the period, including those without devices. */
  dates: string[];
  days: TrendDay[];
  selectedDay: TrendDay;
  /** Null returns to the latest day. */
  onSelectDate: (date: string | null) => void;
}

/** A touch selects a day. To a screen reader the chart is a slider whose steps are the days. */
export function TrendChart({
  dates,
  days,
  selectedDay,
  onSelectDate,
}: TrendChartProps): ReactNode {
  const [chartWidth, setChartWidth] = useState(0);
  const width = Math.max(chartWidth - AXIS_WIDTH, 0);
  const layout: PlotLayout = {
    days,
    selectedDay,
    width,
    dayWidth: width / dates.length,
  };
  const labelIndexes = [0, Math.floor(dates.length / 2), dates.length - 1];

  function selectDay(dayIndex: number): void {
    const day = days.find(candidate => candidate.dayIndex === dayIndex);
    if (day) {
      onSelectDate(day.date);
    }
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectDay(Math.floor(nativeEvent.locationX / layout.dayWidth));
  }

  function selectAdjacentDay({ nativeEvent }: AccessibilityActionEvent): void {
    selectDay(
      selectedDay.dayIndex + (nativeEvent.actionName === 'increment' ? 1 : -1),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Compliance by day"
      aria-valuetext={describeDay(selectedDay)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacentDay}
      onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedDay}
      onResponderMove={selectTouchedDay}
      // The scroll view took the touch, so it was not meant to select a day.
      onResponderTerminate={() => onSelectDate(null)}
      style={styles.chart}
    >
      <SharePlot layout={layout} />
      <View>
        <CountPlot layout={layout} />
        <View style={styles.dateAxis}>
          {dates
            .filter((_date, index) => labelIndexes.includes(index))
            .map(date => (
              <AppText
                key={date}
                {...FITTED_TEXT_PROPS}
                variant="badge"
                color="muted"
              >
                {formatDay(date)}
              </AppText>
            ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // `locationX` is relative to the touched view, so children must not receive touches.
  chart: { gap: spacing.md, pointerEvents: 'box-only' },
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginRight: AXIS_WIDTH,
  },
});
