/** iPadOS is `unsupported`. */
export type UsageAccess = 'granted' | 'denied' | 'unsupported';

export interface UsageBytes {
  homeBytes: number;
  roamingBytes: number;
}

export interface UsageCounter {
  getAccess(): Promise<UsageAccess>;
  openAccessSettings(): Promise<void>;
  /** Mobile data since `startMs` by the tablet's clock. Requires `granted` access. */
  readUsageSince(startMs: number): Promise<UsageBytes>;
}
