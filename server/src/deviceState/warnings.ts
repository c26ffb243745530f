import type { DeviceWarning } from '@tabard/contract';
import { DAY_MS } from '../time';
import { getValidity } from './certificateExpiry';
import type { PayloadFacts, PolicyFacts } from './facts';

export const NO_POLICY_WARNING: DeviceWarning = {
  code: 'no_policy_assigned',
  message: 'No policy is assigned',
  remediation: 'Assign a policy to give this tablet its company setup.',
};

function describeCertificate({ kind, name, subject }: PayloadFacts): string {
  return kind === 'certificate'
    ? `Certificate '${subject}'`
    : `A certificate of ${name}`;
}

export function describeExpiredPayload(payload: PayloadFacts): DeviceWarning {
  return {
    code: 'certificate_expired',
    message: `${describeCertificate(payload)} has expired`,
    remediation:
      'Add a renewed certificate and replace the expired one in the policy.',
  };
}

export function listExpiryWarnings(
  payload: PayloadFacts,
  now: Date,
): DeviceWarning[] {
  if (
    payload.expires_at === null ||
    getValidity(payload.expires_at, now) !== 'expiring'
  ) {
    return [];
  }
  const remainingDays = Math.ceil(
    (Date.parse(payload.expires_at) - now.getTime()) / DAY_MS,
  );
  const remainingTime =
    remainingDays === 1 ? 'within a day' : `in ${remainingDays} days`;
  return [
    {
      code: 'certificate_expiring',
      message: `${describeCertificate(payload)} expires ${remainingTime}`,
      remediation:
        'Add a renewed certificate and put it in the policy before this one expires.',
    },
  ];
}

export function describeUnsupportedPayload({
  type,
  name,
}: PayloadFacts): DeviceWarning {
  return {
    code: 'payload_unsupported',
    message: `${name} cannot be installed on Android`,
    remediation:
      type === 'vpn'
        ? 'Give Android tablets an IKEv2 VPN. Its identity certificate, if it has one, needs an RSA key.'
        : "Android takes a CA certificate, or a certificate with its key. Use the issuer's certificate instead.",
  };
}

export function describeConflict(
  payload: PayloadFacts,
  policy: PolicyFacts,
  laterPolicy: PolicyFacts,
): DeviceWarning {
  return {
    code: 'policy_conflict',
    message: `${payload.name} of '${policy.name}' is overridden by '${laterPolicy.name}'`,
    remediation:
      'The tablet can hold only one of the two. Remove it from one policy, or take one policy off this tablet.',
  };
}
