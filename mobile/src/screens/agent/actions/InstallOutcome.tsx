import { PAYLOAD_TYPE_LABELS, type ActionItem } from '@tabard/contract';
import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { useIsDoubleTapGuarded } from '../../../components/buttons/doubleTapGuard';
import { IconTile } from '../../../components/icons/IconTile';
import { AppText } from '../../../components/text/AppText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { listOpenItems } from '../../../payloads/setupOrder';
import type { Installation } from '../../../payloads/useInstallation';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { isProvisionedVpn } from '../../../sync/provisionedVpn';
import { ActionGroup } from './ActionGroup';
import { CompletionCard } from './CompletionCard';
import type { Setup } from './useSetup';

interface InstallOutcomeProps {
  item: ActionItem;
  installation: Installation;
  isSetupComplete: boolean;
}

export function InstallOutcome({
  item,
  installation,
  isSetupComplete,
}: InstallOutcomeProps): ReactNode {
  const isOnline = useIsOnline();
  const vpnHint = isProvisionedVpn(item)
    ? ' Connect and disconnect the VPN from the Device tab.'
    : '';
  const outcome = isSetupComplete
    ? {
        title: 'Setup complete',
        description: `Everything that your company sent is installed.${vpnHint}`,
      }
    : {
        title: 'Ready to use',
        description: `This item is set up on your tablet.${vpnHint}`,
        illustration: (
          <IconTile icon="checkmark-circle" tone="success" size={72} />
        ),
      };
  return (
    <CompletionCard {...outcome}>
      <AppText variant="caption" color="muted" align="center">
        {PAYLOAD_TYPE_LABELS[item.payload.type]} not working?
      </AppText>
      <Button
        label="Install again"
        icon="refresh"
        variant="secondary"
        isCompact
        isLoading={installation.isPending}
        isDisabled={!isOnline}
        onPress={() => installation.startAttempt()}
      />
    </CompletionCard>
  );
}

interface RemainingItemsProps {
  items: ActionItem[];
  setup: Setup;
}

/** Its rows appear where "I installed it" was, so they ignore the second half of a double tap. */
export function RemainingItems({
  items,
  setup,
}: RemainingItemsProps): ReactNode {
  const title = 'Still to install';
  const isGuarded = useIsDoubleTapGuarded(title);
  return (
    <ActionGroup
      title={title}
      items={listOpenItems(items)}
      onOpen={itemId => !isGuarded && setup.openItem(itemId)}
    />
  );
}

export function NextItemButtons({ setup }: { setup: Setup }): ReactNode {
  const navigation = useAppNavigation();
  const { nextItem, openItem } = setup;
  if (!nextItem) {
    return <Button label="Done" onPress={navigation.goBack} />;
  }
  return (
    <>
      <AppText variant="caption" color="muted" align="center" numberOfLines={2}>
        Next: {nextItem.payload.name}
      </AppText>
      <ButtonRow>
        <Button
          label="Finish later"
          variant="secondary"
          onPress={navigation.goBack}
        />
        <Button label="Install next" onPress={() => openItem(nextItem.id)} />
      </ButtonRow>
    </>
  );
}
