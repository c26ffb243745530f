import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { ButtonCard } from '../ButtonCard';
import { useSettingsLauncher } from '../useSettingsLauncher';

export function UsageAccessCard(): ReactNode {
  const { usageCounter } = useServices();
  const launchSettings = useSettingsLauncher();
  return (
    <ButtonCard
      icon="speedometer-outline"
      title="Allow usage access"
      subtitle="Android needs it to measure mobile data."
      buttons={
        <Button
          label="Open settings"
          onPress={() =>
            launchSettings(() => usageCounter.openAccessSettings())
          }
        />
      }
    >
      <AppText color="secondary">
        Choose Tabard in the list and turn it on. Only the home and roaming
        totals are read, never your apps or sites.
      </AppText>
    </ButtonCard>
  );
}
