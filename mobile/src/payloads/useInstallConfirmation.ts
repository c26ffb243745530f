import type {
  ActionItem,
  AssignedPolicy,
  ConfirmationSource,
} from '@tabard/contract';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useAgentActions } from '../hooks/agentHooks';
import { isVerifiable, verifyInstallation } from './verification';
import { logError } from '../utils/logError';

/**
 * Returns the handler of "I installed it", which resolves to false when the system contradicts the
 * user. A verifiable item is also confirmed when the user returns from Settings.
 */
export function useInstallConfirmation(
  item: ActionItem,
  policies: AssignedPolicy[],
): () => Promise<boolean> {
  const { haptics, payloadInstaller } = useServices();
  const { setActionState } = useAgentActions();

  async function saveConfirmation(source: ConfirmationSource): Promise<void> {
    await setActionState(item.id, { state: 'installed', confirmed_by: source });
    haptics.triggerFeedback('success');
  }

  async function confirmBySystem(): Promise<boolean> {
    const isInstalled = await verifyInstallation(
      payloadInstaller,
      item.payload,
      policies,
    ).catch(logError);
    if (isInstalled) {
      await saveConfirmation('system');
    }
    return isInstalled === true;
  }

  const handleAppStateChange = useEffectEvent((appState: string) => {
    if (appState === 'active' && item.state === 'awaiting_confirmation') {
      void confirmBySystem();
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  return async () => {
    if (isVerifiable(item.payload)) {
      return confirmBySystem();
    }
    await saveConfirmation('user');
    return true;
  };
}
