import type { Certificate } from '@tabard/contract';
import type { StatusBadgeProps } from '../../../../components/status/StatusBadge';
import { formatDate } from '../../../../utils/formatTime';

export const VALIDITY_BADGES: Record<
  Certificate['validity'],
  StatusBadgeProps
> = {
  valid: { label: 'Valid', tone: 'success' },
  expiring: { label: 'Expires soon', tone: 'warning' },
  expired: { label: 'Expired', tone: 'danger' },
};

export const CERTIFICATE_TYPE_LABELS: Record<Certificate['type'], string> = {
  ca_certificate: 'Certificate authority',
  leaf_certificate: 'Server or client certificate',
  pkcs12: 'Identity (PKCS#12)',
};

export function describeCertificateExpiry({
  validity,
  expires_at,
}: Certificate): string {
  return `${validity === 'expired' ? 'Expired' : 'Valid until'} ${formatDate(expires_at)}`;
}
