import type { Certificate } from '@tabard/contract';
import type { StatusBadgeProps } from '../../../../components/status/StatusBadge';
import { formatCode } from '../../../../utils/formatCode';
import { formatCount } from '../../../../utils/formatNumber';
import { formatDate } from '../../../../utils/formatTime';

const VALIDITY_BADGES: Record<Certificate['validity'], StatusBadgeProps> = {
  not_yet_valid: { label: 'Not valid yet', tone: 'warning' },
  valid: { label: 'Valid', tone: 'success' },
  expiring: { label: 'Expires soon', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
};

const TYPE_LABELS: Record<Certificate['type'], string> = {
  ca_certificate: 'Root CA',
  leaf_certificate: 'Server or client certificate',
  pkcs12: 'Identity (PKCS#12)',
};

export function getValidityBadge(
  validity: Certificate['validity'],
): StatusBadgeProps {
  return (
    VALIDITY_BADGES[validity] ?? {
      label: formatCode(validity),
      tone: 'warning',
    }
  );
}

export function describeCertificateType({
  type,
  is_intermediate_ca,
}: Certificate): string {
  return is_intermediate_ca
    ? 'Intermediate CA'
    : (TYPE_LABELS[type] ?? formatCode(type));
}

export function describeValidityPeriod({
  validity,
  valid_from,
  expires_at,
}: Pick<Certificate, 'validity' | 'valid_from' | 'expires_at'>): string {
  if (validity === 'not_yet_valid' && valid_from !== null) {
    return `Starts ${formatDate(valid_from)}`;
  }
  return `${validity === 'expired' ? 'Ended' : 'Until'} ${formatDate(expires_at)}`;
}

/** "Root CA · Until 7 Jan 2027" */
export function describeCertificate(certificate: Certificate): string {
  return `${describeCertificateType(certificate)} · ${describeValidityPeriod(certificate)}`;
}

export function formatPolicyCount(policyCount: number): string {
  return policyCount === 0
    ? 'No policies'
    : formatCount(policyCount, 'policy', 'policies');
}
