import { expect, it } from 'vitest';
import { createApp } from '../../src/app';
import { createTestServer } from '../support/createTestServer';
import { createServerWithCallers } from '../support/routeScenario';
import { sendValidRequest } from '../support/validRequests';
import { ACCESS_TABLE, ROUTES, SUCCESS } from './accessTable';

async function callRoutes(client, routes, records) {
  const bodiesByRoute = {};
  for (const route of routes) {
    bodiesByRoute[route] = (
      await sendValidRequest(client, route, records)
    ).data;
  }
  return bodiesByRoute;
}

it('has a table row for every registered route', async () => {
  const { context } = await createTestServer();
  const registeredRoutes = new Set();

  await createApp(context, async app => {
    // Fastify derives each HEAD route from a GET route, with the same hooks and handler.
    app.addHook('onRoute', ({ method, url }) => {
      registeredRoutes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
    });
  });

  expect(ROUTES.toSorted()).toEqual([...registeredRoutes].sort());
});

it.each(ROUTES)('answers each caller of %s as the table says', async route => {
  const { callers, records } = await createServerWithCallers();
  const statuses = {};

  for (const [callerName, client] of Object.entries(callers)) {
    const { status } = await sendValidRequest(client, route, records);
    statuses[callerName] = status < 300 ? SUCCESS : status;
  }

  expect(statuses).toEqual(ACCESS_TABLE[route]);
});

it.each(['foreignAdmin', 'otherEmployee'])(
  'shows %s none of the records on any route',
  async callerName => {
    const { callers, records } = await createServerWithCallers();
    const identifiers = [
      ...Object.values(records).flatMap(record => record.id ?? []),
      records.device.serial,
      records.userId,
      records.code,
    ];
    // A signed URL is a credential: whoever holds it may read its file.
    const routes = ROUTES.filter(route => route !== 'GET /downloads/:id');

    const bodies = await callRoutes(callers[callerName], routes, records);

    expect(JSON.stringify(bodies)).not.toMatch(
      new RegExp(identifiers.join('|')),
    );
  },
);

it("lets another organisation's admin change nothing on any route", async () => {
  const { callers, records } = await createServerWithCallers();
  const readRoutes = ROUTES.filter(route => route.startsWith('GET'));
  const expectedBodies = await callRoutes(callers.admin, readRoutes, records);

  await callRoutes(callers.foreignAdmin, ROUTES, records);

  expect(await callRoutes(callers.admin, readRoutes, records)).toEqual(
    expectedBodies,
  );
});
