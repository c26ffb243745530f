import { DEVICE_STATUS_LABELS, type FleetSummary } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { Banner } from '../../../components/status/Banner';
import { COMPLIANCE_TONES } from '../../../components/status/ComplianceBadge';
import { SegmentedBar } from '../../../components/status/SegmentedBar';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatCount } from '../../../utils/formatNumber';
import { formatShare } from '../fleetOverview/formatShare';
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
  summary: FleetSummary;
  filters: DeviceFilters;
}

export function SummaryCard({
  summary,
  filters: { filter, selectedOptions, setOption, clearAll },
}: SummaryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const requestCount = summary.by_status.retire_requested;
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

  function showUnenrollRequests(): void {
    clearAll();
    setOption('status', UNENROLL_REQUEST_OPTION);
  }

  return (
    <Card
      title={formatCount(summary.total, 'device')}
      subtitle={`${formatShare(summary.by_compliance.compliant, summary.total)} compliant`}
      trailing={
        <Button
          label="Overview"
          icon="stats-chart"
          variant="secondary"
          isCompact
          onPress={() => navigation.push('FleetOverview')}
        />
      }
    >
      <SegmentedBar segments={segments} />
      {requestCount > 0 && filter.status !== 'retire_requested' && (
        <Banner
          tone="warning"
          icon="exit-outline"
          message={formatCount(requestCount, 'unenroll request')}
          onPress={showUnenrollRequests}
        />
      )}
    </Card>
  );
}
