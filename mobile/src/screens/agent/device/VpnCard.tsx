import type { ReactNode } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { PAYLOAD_ICONS } from '../../../components/device/payloadIcons';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { useProvisionedVpn } from '../../../hooks/agentHooks';
import { logError } from '../../../utils/logError';
import { ButtonCard } from '../ButtonCard';

/** `connectVpn` does not report whether the tunnel is up, so the card shows no connection state. */
export function VpnCard(): ReactNode {
  const { payloadInstaller } = useServices();
  const { showToast } = useToast();
  const vpn = useProvisionedVpn();
  if (!vpn) {
    return null;
  }

  async function reportResult(
    request: Promise<void>,
    successMessage: string,
  ): Promise<void> {
    try {
      await request;
      showToast({ message: successMessage, tone: 'info' });
    } catch (error) {
      logError(error);
      showToast({
        message: 'Android refused the request. Check the VPN in Settings.',
        tone: 'error',
      });
    }
  }

  return (
    <ButtonCard
      icon={PAYLOAD_ICONS.vpn}
      title="Company VPN"
      subtitle={vpn.server}
      buttons={
        <ButtonRow>
          <Button
            label="Disconnect"
            variant="secondary"
            onPress={() =>
              reportResult(payloadInstaller.disconnectVpn(), 'VPN disconnected')
            }
          />
          <Button
            label="Connect"
            onPress={() =>
              reportResult(
                payloadInstaller.connectVpn(),
                'Connecting. The status bar shows a key once the VPN is on.',
              )
            }
          />
        </ButtonRow>
      }
    />
  );
}
