import { expect, it } from 'vitest';
import { readFixture } from '../support/certificates';
import { createPolicyScenario } from '../support/policyScenario';
import { getData } from '../support/TestClient';

it.each([
  ['POST', '/policies', () => ({ name: 'Office' })],
  ['PUT', '/policies/:id', policy => ({ ...policy, name: 'Renamed' })],
  ['PUT', '/policies/:id/scope', () => ({ includes_all_devices: true })],
  [
    'POST',
    '/policy-assignments',
    ({ id }) => ({ filter: {}, remove_policy_ids: [id] }),
  ],
  [
    'POST',
    '/certificates',
    () => ({ content_base64: readFixture('chain-der.p7b').toString('base64') }),
  ],
])(
  'answers a repeated %s %s with its first result',
  async (method, route, buildBody) => {
    const { adminClient, policy } = await createPolicyScenario();
    const url = route.replace(':id', policy.id);
    const body = { ...buildBody(policy), request_id: 'lost-response' };
    const firstResult = await getData(adminClient.request(method, url, body));

    const response = await adminClient.request(method, url, body);

    expect(response.data).toEqual(firstResult);
  },
);
