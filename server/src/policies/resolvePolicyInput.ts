import { newPolicySchema, type PolicyInput } from '@tabard/contract';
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
  return (
    vpn && {
      ...vpn,
      shared_secret:
        vpn.shared_secret === undefined ? storedSecret : vpn.shared_secret,
    }
  );
}

/**
 * Returns `input` in the form in which two equal policies compare equal: omitted secrets come from
 * `storedFields`, and `cert_ids` is a sorted set. Throws 422 when a required Wi-Fi password is in neither.
 */
export function resolvePolicyInput(
  input: PolicyInput,
  storedFields: PolicyInput | null,
): PolicyInput {
  const storedPassword = storedFields?.wifi?.password ?? null;
  const storedSecret = storedFields?.vpn?.shared_secret ?? null;
  return parseInput(newPolicySchema, {
    ...input,
    wifi: resolveWifi(input.wifi, storedPassword),
    vpn: resolveVpn(input.vpn, storedSecret),
    cert_ids: [...new Set(input.cert_ids)].sort(),
  });
}
