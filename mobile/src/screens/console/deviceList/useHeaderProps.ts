import type { IconButtonProps } from '../../../components/buttons/IconButton';
import type { ScreenHeaderProps } from '../../../components/screen/ScreenHeader';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { useUnreadAlertCount } from '../../../queries/alerts';
import { buildSelectionHeader } from '../selection/buildSelectionHeader';
import type { DeviceSelection } from './selection/useDeviceSelection';

/** `scopeTitle` is the title of a pushed list, and undefined on the Devices tab. */
export function useHeaderProps(
  scopeTitle: string | undefined,
  selection: DeviceSelection,
  hasSelectableRows: boolean,
): ScreenHeaderProps {
  const navigation = useAppNavigation();
  const alertsAction: IconButtonProps = {
    icon: 'notifications-outline',
    label: 'Alerts',
    count: useUnreadAlertCount().data,
    onPress: () => navigation.push('Alerts'),
  };
  const selectAction: IconButtonProps = {
    icon: 'checkbox-outline',
    label: 'Select devices',
    isDisabled: !hasSelectableRows,
    onPress: selection.startSelection,
  };

  if (selection.isActive) {
    return buildSelectionHeader(
      selection.selectedCount,
      selection.endSelection,
    );
  }
  return scopeTitle === undefined
    ? { title: 'Devices', actions: [selectAction, alertsAction] }
    : { title: scopeTitle, actions: [selectAction] };
}
