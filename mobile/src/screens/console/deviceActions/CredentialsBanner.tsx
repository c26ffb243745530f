import { PAYLOAD_TYPE_LABELS, type RetirementPreview } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/status/Banner';
import { formatCode } from '../../../utils/formatCode';

interface CredentialsBannerProps {
  credentials: RetirementPreview['downloaded_credentials'];
}

/** What a tablet that leaves the company's control still holds. */
export function CredentialsBanner({
  credentials,
}: CredentialsBannerProps): ReactNode {
  const lines = credentials.map(
    ({ type, subject }) =>
      `${PAYLOAD_TYPE_LABELS[type] ?? formatCode(type)}: ${subject}`,
  );
  return lines.length > 0 ? (
    <Banner
      tone="warning"
      icon="key-outline"
      title="Rotate any secrets in these downloads"
      message={lines.join('\n')}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="key-outline"
      message="No credentials were downloaded."
    />
  );
}
