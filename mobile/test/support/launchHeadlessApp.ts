import { createSessionRuntime } from '../../src/app/sessionRuntime';
import { connectQueryManagers } from '../../src/queries/connectQueryManagers';
import { getConnection } from '../../src/session/SessionState';
import {
  getOrCreateTablet,
  type Tablet,
  type TabletOptions,
} from './createTablet';
import { flushPromises } from './flushPromises';

const cleanupTasks: (() => void)[] = [];

function terminateApp() {
  cleanupTasks.splice(0).forEach(cleanUp => cleanUp());
}

afterEach(terminateApp);

/** The session and the agent without React. Launching on the same tablet again is a restart. */
export async function launchHeadlessApp(source: Tablet | TabletOptions = {}) {
  terminateApp();
  const { server, services, member } = await getOrCreateTablet(source);
  const toasts: { message: string; onRetry?: () => void }[] = [];
  const { store, actions, queryClient, lastToast } =
    createSessionRuntime(services);
  lastToast.subscribe(({ message, tone, onRetry }) => {
    if (tone === 'error') {
      toasts.push({ message, onRetry });
    }
  });

  function getAgent() {
    const { agent } = getConnection(store.getState());
    if (agent === null) {
      throw new Error('The tablet is not enrolled');
    }
    return agent;
  }

  function startAgent() {
    const session = store.getState();
    if (session.status === 'signed_in' && session.isEnrolled) {
      cleanupTasks.push(getAgent().startSchedule());
    }
  }

  async function signIn(
    code: string | null = null,
    { email, password } = member,
  ) {
    await actions.signIn({ serverUrl: server.url, email, password, code });
    await flushPromises();
  }

  cleanupTasks.push(
    connectQueryManagers(services.networkMonitor),
    store.subscribe(startAgent),
    store.closeConnection,
  );
  await actions.restoreSession();
  await flushPromises();
  return {
    server,
    services,
    member,
    toasts,
    queryClient,
    actions,
    signIn,
    getAgent,
    getSession: store.getState,
    getApi: () => getConnection(store.getState()).api,
    getView: () => getAgent().view.getState(),
    getCheckinCount: () => server.getRequests('POST /checkin').length,
    checkIn: () => getAgent().actions.checkIn().then(flushPromises),
  };
}
