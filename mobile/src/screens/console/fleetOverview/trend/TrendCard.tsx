import type { FleetSummary } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/cards/Card';
import { Section } from '../../../../components/cards/Section';
import { Chip } from '../../../../components/inputs/Chip';
import { COMPLIANCE_TONES } from '../../../../components/status/ComplianceBadge';
import { SegmentedBar } from '../../../../components/status/SegmentedBar';
import { AppText } from '../../../../components/text/AppText';
import { useAppNavigation } from '../../../../routing/useAppNavigation';
import { spacing } from '../../../../theme';
import { listComplianceOptions } from '../../deviceList/filters/filterOptions';
import { formatShare } from '../../../../utils/formatShare';
import { TrendChart } from './TrendChart';
import { describeChange, formatDay, listTrendDays } from './trendDays';

/** The figures above the chart describe its selected day. */
export function TrendCard({ summary }: { summary: FleetSummary }): ReactNode {
  const navigation = useAppNavigation();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const days = listTrendDays(summary.trend);
  const [firstDay] = days;
  const today = days.at(-1);
  if (!firstDay || !today) {
    return null;
  }
  const day = days.find(({ date }) => date === selectedDate) ?? today;
  const segments = listComplianceOptions(summary).map(({ label, filter }) => ({
    label,
    count: day[filter.compliance],
    tone: COMPLIANCE_TONES[filter.compliance],
    // The device list shows the present, so a past count has no list to open.
    onPress:
      day === today
        ? () => navigation.push('DeviceList', { filter, title: label })
        : undefined,
  }));

  return (
    <Section
      title="Last 30 days"
      footnote={
        days.length === 1
          ? 'The trend gains a point each day from today.'
          : 'Touch the chart to see one day.'
      }
    >
      <Card>
        <View style={styles.headline}>
          <View style={styles.figures}>
            <View style={styles.share}>
              <AppText variant="display">
                {formatShare(day.compliant, day.total)}
              </AppText>
              <AppText variant="button" color="secondary">
                compliant
              </AppText>
            </View>
            <AppText variant="caption" color="muted">
              {describeChange(firstDay, day)}
            </AppText>
          </View>
          {day === today ? (
            <AppText variant="section" color="muted">
              Today
            </AppText>
          ) : (
            <Chip
              role="checkbox"
              label={formatDay(day.date)}
              isSelected
              trailingIcon="close"
              onPress={() => setSelectedDate(null)}
            />
          )}
        </View>
        <SegmentedBar segments={segments} />
        <TrendChart
          dates={summary.trend.map(({ date }) => date)}
          days={days}
          selectedDay={day}
          onSelectDate={setSelectedDate}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  figures: { flex: 1 },
  share: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
