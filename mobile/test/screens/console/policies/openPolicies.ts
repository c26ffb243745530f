import type { Certificate, Policy } from '@tabard/contract';
import { buildPage, buildPolicy } from '../../../support/consoleBuilders';
import { pressControl } from '../../../support/interactions';
import { renderApp } from '../../../support/renderApp';

/** Shows the Policies tab with one policy, "Warehouse". */
export async function openPolicies(overrides: Partial<Policy> = {}) {
  const { server, services } = await renderApp({ session: 'admin' });
  const policy = buildPolicy(overrides);
  server.setResponse('GET /policies', buildPage([policy]));
  server.setResponse('GET /policies/:id', policy);
  await pressControl('tab', 'Policies');
  return { server, services, policy };
}

export async function openCertificates(certificates: Certificate[]) {
  const context = await openPolicies();
  context.server.setResponse('GET /certificates', buildPage(certificates));
  await pressControl('tab', 'Certificates');
  return context;
}
