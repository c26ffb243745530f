import { hash } from 'node:crypto';
import { build, type PlistValue } from 'plist';

/** The keys that are specific to one of Apple's payload types. */
export interface ApplePayload {
  PayloadType: string;
  [key: string]: PlistValue;
}

/** A name-based UUID (RFC 9562, version 8): the same `identifier` always gives the same value. */
function deriveUuid(identifier: string): string {
  const digest = hash('sha256', identifier).toUpperCase();
  return [
    digest.slice(0, 8),
    digest.slice(8, 12),
    `8${digest.slice(13, 16)}`,
    `8${digest.slice(17, 20)}`,
    digest.slice(20, 32),
  ].join('-');
}

function buildCommonKeys(
  identifier: string,
  displayName: string,
): Record<string, PlistValue> {
  return {
    PayloadIdentifier: identifier,
    PayloadUUID: deriveUuid(identifier),
    PayloadDisplayName: displayName,
    // The version of Apple's format, not of the policy.
    PayloadVersion: 1,
  };
}

/** The UUID by which a profile's payloads refer to the one under `payloadKey`. */
export function getPayloadUuid(
  profileIdentifier: string,
  payloadKey: string,
): string {
  return deriveUuid(`${profileIdentifier}.${payloadKey}`);
}

/**
 * iPadOS replaces an installed profile that has the same `identifier`, and updates its payloads
 * that have the same key.
 */
export function renderMobileconfig(
  identifier: string,
  displayName: string,
  payloadsByKey: Record<string, ApplePayload>,
): Buffer {
  return Buffer.from(
    build({
      ...buildCommonKeys(identifier, displayName),
      PayloadType: 'Configuration',
      PayloadContent: Object.entries(payloadsByKey).map(([key, payload]) => ({
        ...buildCommonKeys(`${identifier}.${key}`, displayName),
        ...payload,
      })),
    }),
  );
}
