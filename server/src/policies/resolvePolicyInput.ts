import { buildPolicyInputSchema, type PolicyInput } from '@tabard/contract';
import { parseInput } from '../http/parseInput';

function resolveWifi(
  wifi: PolicyInput['wifi'],
  storedPassword: string | null,
): PolicyInput['wifi'] {
  return (
    wifi && {
      ...wifi,
      password:
        wifi.security === 'open' ? null : (wifi.password ?? storedPassword),
    }
  );
}

function resolveVpn(
  vpn: PolicyInput['vpn'],
  storedSecret: string | null,
): PolicyInput['vpn'] {
  const isSecretRemoved = vpn?.type === 'IKEv2' && vpn.shared_secret === null;
  return (
    vpn && {
      ...vpn,
      shared_secret: isSecretRemoved
        ? null
        : (vpn.shared_secret ?? storedSecret),
    }
  );
}

/**
 * Returns `input` in the form in which two equal policies compare equal: omitted secrets come from
 * `storedFields`, and `cert_ids` is a sorted set. Throws 422 when a required secret is in neither.
 */
export function resolvePolicyInput(
  input: PolicyInput,
  storedFields: PolicyInput | null,
): PolicyInput {
  const storedPassword = storedFields?.wifi?.password ?? null;
  const storedSecret = storedFields?.vpn?.shared_secret ?? null;
  const schema = buildPolicyInputSchema({
    hasWifiPassword: storedPassword !== null,
    hasVpnSharedSecret: storedSecret !== null,
  });
  const fields = parseInput(schema, input);
  return {
    ...fields,
    wifi: resolveWifi(fields.wifi, storedPassword),
    vpn: resolveVpn(fields.vpn, storedSecret),
    cert_ids: [...new Set(fields.cert_ids)].sort(),
  };
}
