import type {
  ActionItem,
  AssignedPolicy,
  ConfirmationSource,
} from '@tabard/contract';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useAgentActions } from '../hooks/agentHooks';
import { verifyInstallation, type Verification } from './verification';

/**
 * Returns the handler of "I installed it", which resolves to false when the system contradicts the
 * user. An item that the system reports as installed is also confirmed when the user returns from Settings.
 */
export function useInstallConfirmation(
  item: ActionItem,
  policies: AssignedPolicy[],
): () => Promise<boolean> {
  const { haptics, payloadInstaller } = useServices();
  const { setActionState } = useAgentActions();

  function verifyItem(): Promise<Verification> {
    return verifyInstallation(payloadInstaller, item.payload, policies);
  }

  async function saveConfirmation(source: ConfirmationSource): Promise<void> {
    await setActionState(item.id, { state: 'installed', confirmed_by: source });
    haptics.triggerFeedback('success');
  }

  async function confirmBySystem(): Promise<void> {
    if ((await verifyItem()) === 'installed') {
      await saveConfirmation('system');
    }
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
    const verification = await verifyItem();
    if (verification === 'missing') {
      return false;
    }
    await saveConfirmation(verification === 'installed' ? 'system' : 'user');
    return true;
  };
}
