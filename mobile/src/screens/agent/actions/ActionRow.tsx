import type { ActionItem } from '@tabard/contract';
import { memo, type ReactNode } from 'react';
import { ActionItemRow } from '../../../components/device/ActionItemRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { needsDownload } from '../../../payloads/useInstallation';

export const ActionRow = memo(({ item }: { item: ActionItem }): ReactNode => {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <ActionItemRow
      item={item}
      isDisabled={!isOnline && needsDownload(item)}
      onPress={() =>
        navigation.navigate('InstallSteps', { actionItemId: item.id })
      }
    />
  );
});
