import type { RetirementPreview } from '@tabard/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/status/Banner';
import { getErrorMessage } from '../../../utils/getErrorMessage';
import { CredentialsBanner } from './CredentialsBanner';

interface RetirementImpactProps {
  preview: UseQueryResult<RetirementPreview>;
}

export function RetirementImpact({
  preview,
}: RetirementImpactProps): ReactNode {
  if (preview.isPending) {
    return (
      <Banner
        tone="neutral"
        icon="key-outline"
        message="Checking for downloaded credentials…"
      />
    );
  }
  if (preview.isLoadingError) {
    return (
      <>
        <Banner tone="danger" message={getErrorMessage(preview.error)} />
        <Button
          label="Try again"
          variant="secondary"
          isCompact
          onPress={preview.refetch}
        />
      </>
    );
  }
  if (preview.data.device_count === 0) {
    return <Banner tone="info" message="Already retired." />;
  }
  return (
    <CredentialsBanner credentials={preview.data.downloaded_credentials} />
  );
}
