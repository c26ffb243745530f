/** Deleted at sign-out. */
export const CACHE_KEYS = [
  'deviceView',
  'lastCheckin',
  'notifiedAlerts',
] as const;

/** Kept through sign-out, until the enrollment ends. */
export const ENROLLMENT_KEYS = [
  'outbox',
  'locationPermission',
  'notifiedUpdates',
  'provisionedVpn',
] as const;

export type StorageKey = (typeof CACHE_KEYS | typeof ENROLLMENT_KEYS)[number];
