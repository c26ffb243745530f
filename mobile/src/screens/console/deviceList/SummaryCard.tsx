import type { FleetSummary } from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../../components/status/Banner';
import { COMPLIANCE_TONES } from '../../../components/status/ComplianceBadge';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { AppText } from '../../../components/text/AppText';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import {
  getCardStyle,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { formatShare } from '../../../utils/formatShare';
import {
  isOptionSelected,
  listComplianceOptions,
} from './filters/filterOptions';
import type { DeviceFilters } from './filters/useDeviceFilters';
import { FleetLinks } from './FleetLinks';

// At the default text size.
const MIN_BAR_WIDTH = 280;

interface SummaryCardProps {
  query: UseQueryResult<FleetSummary>;
  filters: DeviceFilters;
}

/** One line in a wide window, which leaves the height to the rows. */
export function SummaryCard({
  query: { data: summary, isError, refetch },
  filters: { selectedOptions, setOption },
}: SummaryCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isWide } = useWindowLayout();
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  if (!summary) {
    return isError ? (
      <Banner
        tone="warning"
        message="The summary could not be loaded. Try again."
        onPress={refetch}
      />
    ) : (
      <View style={[styles.placeholder, isWide && styles.widePlaceholder]} />
    );
  }
  if (summary.total === 0) {
    return <FleetLinks isStacked={hasLargeText} />;
  }

  const segments = listComplianceOptions(summary).map(option => {
    const isSelected = isOptionSelected(option, selectedOptions.compliance);
    return {
      label: option.label,
      count: option.count,
      tone: COMPLIANCE_TONES[option.filter.compliance],
      isSelected,
      onPress: () => setOption('compliance', isSelected ? undefined : option),
    };
  });
  // A lost device is in no segment, and is left out of the trend's share too.
  const segmentTotal = summary.total - summary.by_asset_state.lost;
  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <View style={!isWide && styles.titleLine}>
        <AppText role="heading" variant="cardTitle">
          {formatCount(summary.total, 'device')}
        </AppText>
        {segmentTotal > 0 && (
          <AppText variant="caption" color="muted">
            {`${formatShare(summary.by_compliance.compliant, segmentTotal)} compliant`}
          </AppText>
        )}
      </View>
      <View
        style={
          isWide && [styles.wideBar, { flexBasis: MIN_BAR_WIDTH * fontScale }]
        }
      >
        <SegmentedBar segments={segments} />
      </View>
      <FleetLinks isStacked={isWide || hasLargeText} />
    </View>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    card: { ...getCardStyle(palette), padding: spacing.lg, gap: spacing.md },
    wideCard: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.xxl,
      paddingVertical: spacing.md,
    },
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
    wideBar: { flexGrow: 100 },
    // As high as the card, so that the rows stay in place when it arrives.
    placeholder: {
      height: 184,
      borderRadius: radii.card,
      backgroundColor: palette.pressed,
    },
    widePlaceholder: { height: 86 },
  });
}
