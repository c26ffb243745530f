import { errorBodySchema } from '@tabard/contract';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { getAuthorizedClient } from '../access/accessTable';
import { createTestServer } from '../support/createTestServer';
import { createServerWithRecords } from '../support/routeScenario';
import {
  buildValidRequest,
  ROUTES_WITH_INPUT,
  sendRequest,
} from '../support/validRequests';
import {
  cursorArbitrary,
  REQUIRED_VALUES,
  valueArbitrary,
} from './malformedValues';

const FIRST_SEED = 1;
const RUNS_PER_FIELD = 15;

/** Returns the key path of every nested value, such as `['body', 'wifi', 'ssid']`. */
function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceValue(parent, [key, ...remainingKeys], value) {
  const copy = structuredClone(parent);
  copy[key] =
    remainingKeys.length > 0
      ? replaceValue(parent[key], remainingKeys, value)
      : value;
  return copy;
}

/** Replaces one field at a time, so that a value that passes validation reaches the SQL. */
async function expectNoServerError(route, adjustRequest = request => request) {
  const { context, records } = await createServerWithRecords();
  vi.spyOn(context, 'limitRequestRate').mockReturnValue();
  const client = getAuthorizedClient(route, records);
  const buildRequest = () =>
    buildValidRequest(route, records, client).then(adjustRequest);
  const paths = listPaths(await buildRequest()).filter(
    path => path.join() !== 'query',
  );

  for (const [index, path] of paths.entries()) {
    const arbitrary = path.includes('cursor')
      ? cursorArbitrary
      : valueArbitrary;
    const property = fc.asyncProperty(arbitrary, async value => {
      // A rate limit would answer before the value is used.
      await context.pool.query('DELETE FROM rate_limits');
      const request = replaceValue(await buildRequest(), path, value);

      const { status } = await sendRequest(client, route, request);

      expect(status, path.join('.')).toBeLessThan(500);
    });
    await fc.assert(property, {
      seed: FIRST_SEED + index,
      numRuns: RUNS_PER_FIELD,
      examples: REQUIRED_VALUES.map(value => [value]),
    });
  }
}

it.each(ROUTES_WITH_INPUT)(
  'answers no malformed field of %s with a 5xx',
  route => expectNoServerError(route),
);

it('answers no malformed field of a batched check-in with a 5xx', () =>
  expectNoServerError('POST /checkin', ({ body }) => ({
    body: { ...body, failed_commands: [], locations: [] },
  })));

it('answers no malformed cursor of the last check-in order with a 5xx', () =>
  expectNoServerError('GET /devices', () => ({
    query: { sort: 'last_checkin', cursor: '' },
  })));

it.each([
  '/devices/%zz',
  '/devices/%ED%A0%80',
  `/devices/${'x'.repeat(500)}`,
  '/devices?limit=1&limit=2',
  '/devices?search=%00',
  '/devices?__proto__=x&limit=0',
])('refuses the malformed URL %# with an error body', async url => {
  const { adminClient } = await createTestServer();

  const { status, data } = await adminClient.get(url);

  expect(status).toBeLessThan(500);
  expect(data).toEqual(expect.schemaMatching(errorBodySchema));
});
