import type { ReactNode } from 'react';
import { Button } from '../../../../components/buttons/Button';
import { useCommandList } from '../../../../queries/commands';
import { CancelCommandButton } from '../commands/CancelCommandButton';
import type { DeviceSectionProps } from '../overlays/DeviceSectionProps';
import { DecisionCard } from './DecisionCard';

export function QueuedRetirementCard({
  device,
  onOpenOverlay,
}: DeviceSectionProps): ReactNode {
  const queuedCommands = useCommandList(device.id, 'queued').items;
  const retireCommand = queuedCommands.find(
    command => command.type === 'retire',
  );
  return (
    <DecisionCard
      icon="hourglass-outline"
      title="Retirement is queued"
      message="The tablet retires at its next check-in. If it is lost, retire it now."
    >
      {retireCommand && (
        <CancelCommandButton label="Keep enrolled" command={retireCommand} />
      )}
      <Button
        label="Retire now"
        variant="destructive"
        isCompact
        onPress={() => onOpenOverlay({ name: 'retire' })}
      />
    </DecisionCard>
  );
}
