import type { ReactNode } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/status/Banner';
import { useAgentActions, useLocationStatus } from '../../hooks/agentHooks';
import { BATTERY_WARNING } from '../../location/locationReporter';
import { ButtonCard } from './ButtonCard';

/** Shown when a policy asks for location after enrollment: the battery warning precedes the system prompt. */
export function LocationRequestCard(): ReactNode {
  const locationStatus = useLocationStatus();
  const { requestLocationPermission } = useAgentActions();
  if (locationStatus !== 'needs_permission') {
    return null;
  }
  return (
    <ButtonCard
      icon="location-outline"
      title="Your company asks for this tablet's location"
      subtitle="It is recorded even while Tabard is in the background."
      buttons={
        <Button label="Turn on location" onPress={requestLocationPermission} />
      }
    >
      <Banner tone="warning" icon="battery-half" message={BATTERY_WARNING} />
    </ButtonCard>
  );
}
