import type { ComplianceReason, DeviceFilter } from '@tabard/contract';

interface ReasonSummary {
  visibleReasons: ComplianceReason[];
  hiddenCount: number;
  isRemediationVisible: boolean;
}

function selectVisibleReasons(
  reasons: ComplianceReason[],
  filter: DeviceFilter,
): ComplianceReason[] {
  if (filter.reason_code) {
    return reasons
      .filter(({ code }) => code === filter.reason_code)
      .slice(0, 1);
  }
  if (filter.compliance === 'noncompliant') {
    return reasons.filter(({ code }) => code !== 'action_pending');
  }
  return reasons.slice(0, 1);
}

/** A row shows its first reason. A list that is filtered by a problem shows that problem and its fix. */
export function summarizeReasons(
  reasons: ComplianceReason[],
  filter: DeviceFilter,
): ReasonSummary {
  const visibleReasons = selectVisibleReasons(reasons, filter);
  return {
    visibleReasons,
    hiddenCount: reasons.length - visibleReasons.length,
    isRemediationVisible:
      filter.reason_code !== undefined || filter.compliance !== undefined,
  };
}
