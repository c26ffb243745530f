import type { AndroidProfileFile, Payload } from '@tabard/contract';
import { createTablet, type Tablet } from './createTablet';
import { fillField, pressButton, pressControl } from './interactions';
import { offerPayload } from './payloads';
import { renderApp } from './renderApp';

export const ITEM_NAME = /Offered item/;
export const LOGIN = { username: 'dana', password: 'own-password' };
export const CA_BASE64 = btoa('CA certificate');
export const IDENTITY = {
  name: 'tablets.example.com',
  pkcs12: btoa('PKCS#12'),
};

// These two have only the keys that server 1.0 wrote.
export const WIFI_PROFILE = {
  type: 'wifi',
  ssid: 'R&D <Süd>',
  security: 'WPA2',
  password: 'wifi-passphrase',
} satisfies AndroidProfileFile;

export const VPN_PROFILE = {
  type: 'vpn',
  vpn_type: 'IKEv2',
  server: 'vpn.example.com',
  remote_identifier: 'vpn.example.com',
  local_identifier: 'tablets',
  shared_secret: 'vpn-shared-secret',
} satisfies AndroidProfileFile;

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

export function createAndroidTablet(profile: AndroidProfileFile) {
  return createTabletWithItem(
    { platform: 'android', type: profile.type, file_name: 'profile.json' },
    JSON.stringify(profile),
  );
}

/** Launches the app and presses the item in the Actions tab. */
export async function openItem<Source extends Tablet>(tablet: Source) {
  const { restartApp } = await renderApp(tablet);
  await pressControl('tab', /^Actions/);
  await pressButton(ITEM_NAME);
  return { ...tablet, restartApp };
}

export async function openAndroidProfile(profile: AndroidProfileFile) {
  return openItem(await createAndroidTablet(profile));
}

export async function submitLogin(
  networkLabel: 'Wi-Fi' | 'VPN',
  password = LOGIN.password,
) {
  await fillField(`${networkLabel} user name`, LOGIN.username);
  await fillField(`${networkLabel} password`, password);
  await pressButton(`Set up ${networkLabel}`);
}

export async function submitCertificatePassword(password: string) {
  await fillField('Certificate password', password);
  await pressButton(/^Set up/);
}
