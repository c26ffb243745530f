import { DEVICE_STATUS_LABELS, type FleetSummary } from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { Banner } from '../../../components/status/Banner';
import { COMPLIANCE_TONES } from '../../../components/status/ComplianceBadge';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { radii, useStyles, type Palette } from '../../../theme';
import { formatCount } from '../../../utils/formatNumber';
import { formatShare } from '../../../utils/formatShare';
import {
  isOptionSelected,
  listComplianceOptions,
  type FilterOption,
} from './filters/filterOptions';
import type { DeviceFilters } from './filters/useDeviceFilters';

const UNENROLL_REQUEST_OPTION: FilterOption = {
  label: DEVICE_STATUS_LABELS.retire_requested,
  filter: { status: 'retire_requested' },
};

interface SummaryCardProps {
  query: UseQueryResult<FleetSummary>;
  filters: DeviceFilters;
}

export function SummaryCard({
  query: { data: summary, isError, refetch },
  filters: { isNarrowed, selectedOptions, setOption },
}: SummaryCardProps): ReactNode {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const { isNarrow, isWide } = useWindowLayout();
  if (!summary) {
    return isError ? (
      <Banner
        tone="warning"
        message="The summary could not be loaded. Try again."
        onPress={refetch}
      />
    ) : (
      <View style={styles.placeholder} />
    );
  }
  if (summary.total === 0) {
    return null;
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
  const requestCount = summary.by_status.retire_requested;
  const requestBanner = requestCount > 0 && !isNarrowed && (
    <View style={isWide && styles.inlineBanner}>
      <Banner
        tone="warning"
        icon="exit-outline"
        message={formatCount(requestCount, 'unenroll request')}
        onPress={() => setOption('status', UNENROLL_REQUEST_OPTION)}
      />
    </View>
  );
  return (
    <Card
      title={formatCount(summary.total, 'device')}
      subtitle={`${formatShare(summary.by_compliance.compliant, summary.total)} compliant`}
      trailing={
        <>
          {isWide && requestBanner}
          <Button
            label="Overview"
            icon={isNarrow ? undefined : 'stats-chart'}
            variant="secondary"
            isCompact
            onPress={() => navigation.push('FleetOverview')}
          />
        </>
      }
    >
      <SegmentedBar segments={segments} />
      {!isWide && requestBanner}
    </Card>
  );
}

function createStyles(palette: Palette) {
  return StyleSheet.create({
    // As high as the card, so that the rows stay in place when it arrives.
    placeholder: {
      height: 158,
      borderRadius: radii.card,
      backgroundColor: palette.pressed,
    },
    inlineBanner: {
      width: '32%',
      overflow: 'hidden',
      borderRadius: radii.pill,
    },
  });
}
