import type { Payload } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Card } from '../../../components/cards/Card';
import { Section } from '../../../components/cards/Section';
import { RowGroup } from '../../../components/rows/RowGroup';
import { ValueRow } from '../../../components/rows/ValueRow';
import { ErrorState } from '../../../components/states/ErrorState';
import { Skeleton } from '../../../components/states/Skeleton';
import { Banner } from '../../../components/status/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useManualSettings } from '../../../payloads/useManualSettings';
import { getErrorMessage } from '../../../utils/getErrorMessage';

export function ManualSettingsGroup({
  payload,
}: {
  payload: Payload;
}): ReactNode {
  const { data: settings, error, refetch } = useManualSettings(payload);
  const isOnline = useIsOnline();
  if (settings) {
    return (
      <RowGroup title="Settings" footnote="Touch and hold a value to copy it.">
        {settings.map(setting => (
          <ValueRow key={setting.label} {...setting} />
        ))}
      </RowGroup>
    );
  }
  const placeholder = error ? (
    <Card>
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    </Card>
  ) : (
    <Skeleton />
  );
  return (
    <Section title="Settings">
      {isOnline ? (
        placeholder
      ) : (
        <Banner
          tone="info"
          message="Connect to a network to see the settings."
        />
      )}
    </Section>
  );
}
