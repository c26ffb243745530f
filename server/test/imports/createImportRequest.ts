import { vi } from 'vitest';

export function createImportRequest(adminClient, lines, overrides = {}) {
  return {
    organisation: adminClient.account.organisation,
    csvBytes: Buffer.from(lines.join('\r\n')),
    isDryRun: false,
    reportProgress: vi.fn(),
    ...overrides,
  };
}
