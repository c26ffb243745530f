import { expect, it } from 'vitest';
import { resolveTimeZone } from '../../src/organisations/lookups';
import { createTestServer } from '../support/createTestServer';

it.each([
  ['UTC', 'UTC'],
  ['america/new_york', 'America/New_York'],
])('resolves %s to %s', async (name, expectedName) => {
  const { context } = await createTestServer();

  expect(await resolveTimeZone(context.db, name)).toBe(expectedName);
});

it.each(['Europe/Cologne', 'CET', 'UTC+2', 'posix/Europe/Berlin'])(
  'refuses %s',
  async name => {
    const { context } = await createTestServer();

    await expect(resolveTimeZone(context.db, name)).rejects.toThrow(
      'must be UTC or an IANA name',
    );
  },
);
