import type { NavigatorScreenParams } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSignedInSession } from '../context/SessionContext';
import type { NotificationTarget } from '../services/Notifier';
import type { TabParamList } from '../routing/routes';
import { useAppNavigation } from '../routing/useAppNavigation';

// `initial: false` keeps the tab's root screen below a detail, so that Back has a destination.
function getTargetRoute(
  target: NotificationTarget,
): NavigatorScreenParams<TabParamList> {
  switch (target.screen) {
    case 'home':
      return { screen: 'HomeTab', params: { screen: 'Home', pop: true } };
    case 'dataUse':
      return { screen: 'DataUseTab', params: { screen: 'DataUse', pop: true } };
    case 'messages':
      return {
        screen: 'MessagesTab',
        params: { screen: 'Messages', pop: true },
      };
    case 'alerts':
      return {
        screen: 'DeviceListTab',
        params: { screen: 'Alerts', initial: false },
      };
    case 'message':
      return {
        screen: 'MessagesTab',
        params: {
          screen: 'MessageDetail',
          params: { messageId: target.messageId },
          initial: false,
        },
      };
  }
}

export function useNotificationPresses(): void {
  const { notifier } = useServices();
  const { isAdmin, isEnrolled } = useSignedInSession();
  const navigation = useAppNavigation();

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    // A notification can outlive the role or enrollment that it was shown for.
    const hasTargetTab = target.screen === 'alerts' ? isAdmin : isEnrolled;
    if (hasTargetTab) {
      navigation.navigate('Main', getTargetRoute(target), { pop: true });
    }
  });

  useEffect(
    () => notifier.subscribeToPresses(target => openTarget(target)),
    [notifier],
  );
}
