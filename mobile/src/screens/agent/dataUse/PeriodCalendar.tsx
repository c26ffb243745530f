import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useNow } from '../../../hooks/useNow';
import {
  FITTED_TEXT_PROPS,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../../theme';
import { listPeriodWeeks, WEEKDAY_LABELS } from './listPeriodWeeks';

interface PeriodCalendarProps {
  periodStart: string;
  daySize: number;
}

/** "19 Dec – 18 Jan" */
function formatPeriod(periodStart: string): string {
  const firstDay = dayjs(periodStart);
  const lastDay = firstDay.add(1, 'month').subtract(1, 'day');
  return `${firstDay.format('D MMM')} – ${lastDay.format('D MMM')}`;
}

/** Fills the elapsed days. It is hidden from screen readers, which get the same facts from the rows below. */
export function PeriodCalendar({
  periodStart,
  daySize,
}: PeriodCalendarProps): ReactNode {
  const styles = useStyles(createStyles);
  const nowMs = useNow();
  return (
    <View aria-hidden style={styles.calendar}>
      <AppText variant="cardTitle">{formatPeriod(periodStart)}</AppText>
      <View style={styles.week}>
        {WEEKDAY_LABELS.map(label => (
          <AppText
            key={label}
            {...FITTED_TEXT_PROPS}
            variant="badge"
            color="muted"
            align="center"
            style={{ width: daySize }}
          >
            {label}
          </AppText>
        ))}
      </View>
      {listPeriodWeeks(periodStart).map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, dayIndex) => {
            const isToday = day?.isSame(nowMs, 'day');
            return (
              <View
                key={dayIndex}
                style={[
                  styles.day,
                  { width: daySize, height: daySize },
                  day?.isBefore(nowMs) && styles.elapsedDay,
                  isToday && styles.today,
                ]}
              >
                <AppText
                  {...FITTED_TEXT_PROPS}
                  variant="label"
                  color={isToday ? 'inverse' : 'secondary'}
                >
                  {day?.date()}
                </AppText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    calendar: { gap: spacing.sm, padding: spacing.lg },
    week: { flexDirection: 'row', justifyContent: 'space-between' },
    day: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    elapsedDay: { backgroundColor: palette.pressed },
    today: { backgroundColor: palette.primary },
  });
}
