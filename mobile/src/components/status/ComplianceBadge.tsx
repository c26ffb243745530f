import { COMPLIANCE_LABELS, type Compliance } from '@tabard/contract';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme';
import { formatCode } from '../../utils/formatCode';
import { StatusBadge } from './StatusBadge';

export const COMPLIANCE_TONES: Record<Compliance, Tone> = {
  compliant: 'success',
  pending: 'neutral',
  noncompliant: 'danger',
};

interface ComplianceBadgeProps {
  compliance: Compliance;
  isLarge?: boolean;
}

export function ComplianceBadge({
  compliance,
  isLarge,
}: ComplianceBadgeProps): ReactNode {
  return (
    <StatusBadge
      label={COMPLIANCE_LABELS[compliance] ?? formatCode(compliance)}
      tone={COMPLIANCE_TONES[compliance] ?? 'neutral'}
      isLarge={isLarge}
    />
  );
}
