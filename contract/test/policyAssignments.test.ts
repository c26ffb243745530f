import { expect, it } from 'vitest';
import { assignmentChangeSchema } from '../src';

const POLICY_ID = 'a3bb189e-8bf9-4888-9912-ace4e6543002';

it('refuses a policy that is both added and removed, whatever the case of its id', () => {
  const { error } = assignmentChangeSchema.safeParse({
    filter: {},
    add_policy_ids: [POLICY_ID],
    remove_policy_ids: [POLICY_ID.toUpperCase()],
  });

  expect(error.issues).toMatchObject([{ path: ['remove_policy_ids'] }]);
});

it('refuses a change without a target', () => {
  const { error } = assignmentChangeSchema.safeParse({
    add_policy_ids: [POLICY_ID],
  });

  expect(error.issues).toMatchObject([{ path: ['device_ids'] }]);
});

it('treats an omitted list as empty', () => {
  const change = assignmentChangeSchema.parse({
    filter: {},
    add_policy_ids: [POLICY_ID],
  });

  expect(change.remove_policy_ids).toEqual([]);
});
