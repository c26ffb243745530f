import { screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { deletePolicy, listPolicies } from '../../src/api/policies';
import { useApi } from '../../src/context/SessionContext';
import { LIVE_INTERVAL_MS } from '../../src/queries/useLiveQuery';
import { usePagedList } from '../../src/queries/usePagedList';
import { ignoreNotFound, useWrite } from '../../src/queries/useWrite';
import { useAppNavigation } from '../../src/routing/useAppNavigation';
import { actAndFlush } from '../support/actAndFlush';
import { setAppState } from '../support/appState';
import { generateId } from '../support/builders';
import { buildPage, buildPolicy } from '../support/consoleBuilders';
import { createTablet } from '../support/createTablet';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

function usePolicies() {
  const api = useApi();
  return {
    navigation: useAppNavigation(),
    list: usePagedList(['policies'], cursor => listPolicies(api, { cursor })),
    deletePolicy: useWrite(() =>
      ignoreNotFound(deletePolicy(api, generateId())),
    ),
    createPolicy: useWrite((_api, name: string, request_id) =>
      api.post('/policies', { name, request_id }),
    ),
  };
}

async function renderPolicies({ isOnline = true } = {}) {
  const tablet = await createTablet({ session: 'admin' });
  tablet.services.networkMonitor.setOnline(isOnline);
  tablet.server.setHandler('GET /policies', ({ query }) =>
    query.cursor
      ? buildPage([buildPolicy({ name: 'Second' })])
      : buildPage([buildPolicy({ name: 'First' })], 'page-2'),
  );
  let result: ReturnType<typeof usePolicies>;
  function HookProbe() {
    result = usePolicies();
    return null;
  }
  const app = await renderComponent(createElement(HookProbe), tablet);
  app.server.clearRequests();
  return {
    ...app,
    getResult: () => result,
    getNames: () => result.list.items.map(({ name }) => name),
    getFetchCount: () => app.server.getRequests('GET /policies').length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a paged list', () => {
  it('appends pages until the last one', async () => {
    const app = await renderPolicies();

    await actAndFlush(app.getResult().list.loadMore);
    await actAndFlush(app.getResult().list.loadMore);

    expect(app.getNames()).toEqual(['First', 'Second']);
    expect(app.getFetchCount()).toBe(1);
  });

  it('loads the next page when asked during a refresh', async () => {
    const app = await renderPolicies();
    const releaseResponses = app.server.holdResponses('GET /policies');
    await actAndFlush(() => void app.getResult().list.refreshItems());

    await actAndFlush(() => void app.getResult().list.loadMore());
    await actAndFlush(releaseResponses);

    expect(app.getNames()).toEqual(['First', 'Second']);
  });

  it('fails at once when opened offline', async () => {
    const app = await renderPolicies({ isOnline: false });

    expect(app.getResult().list).toMatchObject({
      isLoading: false,
      error: { code: 'network' },
    });
  });

  it('loads on reconnect', async () => {
    const app = await renderPolicies({ isOnline: false });

    await actAndFlush(() => app.services.networkMonitor.setOnline(true));

    expect(app.getNames()).toEqual(['First']);
  });

  it('refetches at an interval while its screen is focused', async () => {
    const app = await renderPolicies();

    await actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));

    expect(app.getFetchCount()).toBe(1);
  });

  it('does not refetch while another screen is open', async () => {
    const app = await renderPolicies();
    await actAndFlush(() => app.getResult().navigation.push('Previous'));

    await actAndFlush(() => jest.advanceTimersByTime(LIVE_INTERVAL_MS));

    expect(app.getFetchCount()).toBe(0);
  });

  it('refetches on return to its screen', async () => {
    const app = await renderPolicies();
    await actAndFlush(() => app.getResult().navigation.push('Previous'));

    await actAndFlush(() => app.getResult().navigation.goBack());
    await actAndFlush();

    expect(app.getFetchCount()).toBe(1);
  });

  it('refetches on foreground', async () => {
    const app = await renderPolicies();
    await actAndFlush(() => setAppState('background'));

    await actAndFlush(() => setAppState('active'));

    expect(app.getFetchCount()).toBe(1);
  });

  it.each([
    [409, 1],
    ['timeout', 1],
    [500, 2],
  ])('after the fault %s, makes %i attempts', async (fault, expectedCount) => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', fault);

    await actAndFlush(() => void app.getResult().list.refreshItems());
    await actAndFlush(() =>
      jest.advanceTimersByTimeAsync(LIVE_INTERVAL_MS - 1),
    );

    expect(app.getFetchCount()).toBe(expectedCount);
  });

  it('keeps its items when a refresh fails', async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout');

    await actAndFlush(app.getResult().list.refreshItems);

    expect(app.getResult().list).toMatchObject({
      items: [{ name: 'First' }],
      error: null,
    });
  });

  it('shows a toast with a retry when a refresh fails', async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout');

    await actAndFlush(app.getResult().list.refreshItems);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it("loads a page that failed when the toast's retry is pressed", async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout', 1);
    await actAndFlush(app.getResult().list.loadMore);

    await pressButton('Retry');

    expect(app.getNames()).toEqual(['First', 'Second']);
  });
});

describe('a write', () => {
  async function settleWrite(startWrite: () => Promise<unknown>) {
    let outcome;
    await actAndFlush(async () => {
      [outcome] = await Promise.allSettled([startWrite()]);
    });
    return outcome;
  }

  it('refreshes mounted lists', async () => {
    const app = await renderPolicies();
    app.server.setResponse('DELETE /policies/:id');
    app.server.setResponse('GET /policies', buildPage([]));

    await settleWrite(app.getResult().deletePolicy);

    expect(app.getNames()).toEqual([]);
  });

  it('refreshes mounted lists when its response is lost', async () => {
    const app = await renderPolicies();
    app.server.setFault('DELETE /policies/:id', 'lost_response');

    await settleWrite(app.getResult().deletePolicy);

    expect(app.getFetchCount()).toBe(1);
  });

  it('fails at once when offline', async () => {
    const app = await renderPolicies();
    await actAndFlush(() => app.services.networkMonitor.setOnline(false));

    const outcome = await settleWrite(app.getResult().deletePolicy);

    expect(outcome).toMatchObject({ reason: { code: 'network' } });
  });

  it('deletes a record that is already gone without an error', async () => {
    const app = await renderPolicies();

    const outcome = await settleWrite(app.getResult().deletePolicy);

    expect(outcome).toMatchObject({ status: 'fulfilled' });
  });

  it.each([
    { expectedIdCount: 1, failureCount: 1, secondName: 'Drivers' },
    { expectedIdCount: 2, failureCount: 1, secondName: 'Pickers' },
    { expectedIdCount: 2, failureCount: 0, secondName: 'Drivers' },
  ])(
    'uses $expectedIdCount request ids for Drivers and $secondName after $failureCount failures',
    async ({ expectedIdCount, failureCount, secondName }) => {
      const { server, getResult } = await renderPolicies();
      server.setResponse('POST /policies', buildPolicy());
      server.setFault('POST /policies', 'lost_response', failureCount);
      await settleWrite(() => getResult().createPolicy('Drivers'));

      await settleWrite(() => getResult().createPolicy(secondName));

      const requestIds = server
        .getRequests('POST /policies')
        .map(({ body }) => body.request_id);
      expect(new Set(requestIds).size).toBe(expectedIdCount);
    },
  );
});
