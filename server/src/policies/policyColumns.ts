import {
  policyFieldsSchema,
  type PolicyInput,
  type PolicySettings,
} from '@tabard/contract';
import { decryptBytes, encryptBytes } from '../encryption/cipher';

/** The columns of `policies` that an admin's input decides. */
interface PolicyColumns extends Omit<
  PolicySettings,
  'id' | 'org_id' | 'version' | 'cert_ids'
> {
  encrypted_wifi_password: Buffer | null;
  encrypted_vpn_shared_secret: Buffer | null;
}

function encryptSecret(
  encryptionKey: Buffer,
  secret: string | null | undefined,
): Buffer | null {
  return secret ? encryptBytes(encryptionKey, Buffer.from(secret)) : null;
}

function decryptSecret(
  encryptionKey: Buffer,
  encryptedSecret: Buffer | null,
): string | null {
  return (
    encryptedSecret && decryptBytes(encryptionKey, encryptedSecret).toString()
  );
}

/** Moves the secrets out of `wifi` and `vpn` into their encrypted columns. */
export function encodePolicyColumns(
  encryptionKey: Buffer,
  { wifi, vpn, cert_ids, ...columns }: PolicyInput,
): PolicyColumns {
  return {
    ...columns,
    wifi: wifi && {
      ssid: wifi.ssid,
      security: wifi.security,
      has_password: Boolean(wifi.password),
    },
    vpn: vpn && {
      server: vpn.server,
      type: vpn.type,
      remote_identifier: vpn.remote_identifier,
      local_identifier: vpn.local_identifier,
      has_shared_secret: Boolean(vpn.shared_secret),
    },
    encrypted_wifi_password: encryptSecret(encryptionKey, wifi?.password),
    encrypted_vpn_shared_secret: encryptSecret(
      encryptionKey,
      vpn?.shared_secret,
    ),
  };
}

/** The inverse of `encodePolicyColumns`. Parsing drops the keys that are not part of the input. */
export function decodePolicyColumns(
  encryptionKey: Buffer,
  row: PolicyColumns & Pick<PolicySettings, 'cert_ids'>,
): PolicyInput {
  return policyFieldsSchema.parse({
    ...row,
    wifi: row.wifi && {
      ...row.wifi,
      password: decryptSecret(encryptionKey, row.encrypted_wifi_password),
    },
    vpn: row.vpn && {
      ...row.vpn,
      shared_secret: decryptSecret(
        encryptionKey,
        row.encrypted_vpn_shared_secret,
      ),
    },
  });
}
