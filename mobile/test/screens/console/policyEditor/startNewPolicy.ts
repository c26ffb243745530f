import { fillField, pressButton } from '../../../support/interactions';
import { openPolicies } from '../policies/openPolicies';

export async function startNewPolicy() {
  const context = await openPolicies();
  context.server.setResponse('POST /policies', context.policy);
  await pressButton('New policy');
  await fillField('Policy name', context.policy.name);
  return context;
}
