import { useMutation } from '@tanstack/react-query';
import { deletePolicy, listPolicies } from '../../src/api/policies';
import { useApi } from '../../src/context/SessionContext';
import { queryKeys } from '../../src/queries/queryKeys';
import { usePagedList } from '../../src/queries/usePagedList';
import { actAndFlush } from '../support/actAndFlush';
import { setAppState } from '../support/appState';
import { generateId } from '../support/builders';
import { buildPage, buildPolicy } from '../support/consoleBuilders';
import { createTablet } from '../support/createTablet';
import { renderSessionHook } from '../support/renderSessionHook';

function usePolicies() {
  const api = useApi();
  return {
    list: usePagedList(queryKeys.policyList, cursor =>
      listPolicies(api, { cursor }),
    ),
    deletion: useMutation({
      mutationFn: () => deletePolicy(api, generateId()),
    }),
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
  const app = await renderSessionHook(usePolicies, tablet);
  app.server.clearRequests();
  return {
    ...app,
    getNames: () => app.getResult().list.items.map(({ name }) => name),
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
    await actAndFlush(() => void app.getResult().list.refresh());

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

    await actAndFlush(() => void app.getResult().list.refresh());
    await actAndFlush(() => jest.advanceTimersByTimeAsync(60_000));

    expect(app.getFetchCount()).toBe(expectedCount);
  });

  it('keeps its items when a refresh fails', async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout');

    await actAndFlush(app.getResult().list.refresh);

    expect(app.getResult().list).toMatchObject({
      items: [{ name: 'First' }],
      error: null,
    });
  });

  it('shows a toast with a retry when a refresh fails', async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout');

    await actAndFlush(app.getResult().list.refresh);

    expect(app.getToast()).toMatchObject({
      tone: 'error',
      onRetry: expect.any(Function),
    });
  });

  it("loads a page that failed when the toast's retry is pressed", async () => {
    const app = await renderPolicies();
    app.server.setFault('GET /policies', 'timeout', 1);
    await actAndFlush(app.getResult().list.loadMore);

    await actAndFlush(app.getToast().onRetry);

    expect(app.getNames()).toEqual(['First', 'Second']);
  });
});

describe('a mutation', () => {
  it('refreshes mounted lists', async () => {
    const app = await renderPolicies();
    app.server.setResponse('DELETE /policies/:id');
    app.server.setResponse('GET /policies', buildPage([]));

    await actAndFlush(app.getResult().deletion.mutate);

    expect(app.getNames()).toEqual([]);
  });

  it('refreshes mounted lists when its response is lost', async () => {
    const app = await renderPolicies();
    app.server.setFault('DELETE /policies/:id', 'lost_response');

    await actAndFlush(app.getResult().deletion.mutate);

    expect(app.getFetchCount()).toBe(1);
  });

  it('fails at once when offline', async () => {
    const app = await renderPolicies();
    await actAndFlush(() => app.services.networkMonitor.setOnline(false));

    await actAndFlush(app.getResult().deletion.mutate);

    expect(app.getResult().deletion).toMatchObject({
      isPaused: false,
      error: { code: 'network' },
    });
  });
});
