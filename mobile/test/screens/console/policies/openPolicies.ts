import type { Policy } from '@tabard/contract';
import { buildPage, buildPolicy } from '../../../support/consoleBuilders';
import { pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

/** Shows the Policies tab with one policy, "Warehouse". */
export async function openPolicies(overrides: Partial<Policy> = {}) {
  const { server } = await renderApp({ session: 'admin' });
  const policy = buildPolicy(overrides);
  server.setResponse('GET /policies', buildPage([policy]));
  server.setResponse('GET /policies/:id', policy);
  await pressControl('tab', 'Policies');
  return { server, policy };
}
