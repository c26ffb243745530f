import type { AndroidProfile, Payload } from '@tabard/contract';
import { createTablet, type Tablet } from './createTablet';
import { pressButton, pressControl } from './interactions';
import { offerPayload } from './payloads';
import { renderApp } from './renderApp';

export const ITEM_NAME = /Offered item/;

export const WIFI_PROFILE = {
  type: 'wifi',
  ssid: 'R&D <Süd>',
  security: 'WPA2',
  password: 'wifi-passphrase',
} satisfies AndroidProfile;

export const VPN_PROFILE = {
  type: 'vpn',
  vpn_type: 'IKEv2',
  server: 'vpn.example.com',
  remote_identifier: 'vpn.example.com',
  local_identifier: 'tablets',
  shared_secret: 'vpn-shared-secret',
} satisfies AndroidProfile;

/** A tablet with one pending item. The default is an iPadOS Wi-Fi profile. */
export async function createTabletWithItem(
  payloadOverrides: Partial<Payload> = {},
  fileContent = 'file content',
) {
  const tablet = await createTablet();
  const item = offerPayload(tablet.server, fileContent, {
    name: ITEM_NAME.source,
    ...payloadOverrides,
  });
  return { ...tablet, item };
}

export function createAndroidTablet(profile: AndroidProfile) {
  return createTabletWithItem(
    { platform: 'android', type: profile.type, file_name: 'profile.json' },
    JSON.stringify(profile),
  );
}

/** Launches the app and presses the item in the Actions tab. */
export async function openItem(tablet: Tablet) {
  const app = await renderApp(tablet);
  await pressControl('tab', /^Actions/);
  await pressButton(ITEM_NAME);
  return app;
}
