import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../../components/status/Banner';
import { formatDate } from '../../../../utils/formatTime';
import { getValidityBadge } from './describeCertificate';

type PolicyCertificate = Policy['certificates'][number];

interface ValidityWarningProps {
  certificate: PolicyCertificate;
  onPress?: () => void;
}

function describeProblem({
  name,
  validity,
  valid_from,
  expires_at,
}: PolicyCertificate): { title: string; message: string } | null {
  switch (validity) {
    case 'not_yet_valid':
      return {
        title: `${name} is not valid yet`,
        message: `It does not work before ${valid_from ? formatDate(valid_from) : 'its start'}.`,
      };
    case 'expiring':
      return {
        title: `${name} expires soon`,
        message: `Replace it before ${formatDate(expires_at)}.`,
      };
    case 'expired':
      return {
        title: `${name} has expired`,
        message: 'Tablets cannot install or use it. Replace it.',
      };
    default:
      return null;
  }
}

/** Renders nothing for a valid certificate. */
export function ValidityWarning({
  certificate,
  onPress,
}: ValidityWarningProps): ReactNode {
  const problem = describeProblem(certificate);
  const { tone } = getValidityBadge(certificate.validity);
  return problem && <Banner {...problem} tone={tone} onPress={onPress} />;
}
