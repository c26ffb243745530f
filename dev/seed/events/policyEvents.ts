import type { Policy } from '@tabard/contract';
import type { DemoCompany } from '../DemoCompany';
import { ALL_DEVICES_POLICY_NAME, STANDARD_POLICY_NAME } from '../policies';
import type { DemoEvent } from './DemoEvent';

function editPolicy(
  daysAgo: number,
  policyName: string,
  buildChanges: (policy: Policy) => object,
): DemoEvent {
  return {
    daysAgo,
    async run(company) {
      const url = `/policies/${company.getPolicyId(policyName)}`;
      const client = await company.logInSecondAdmin();
      const policy = await client.get<Policy>(url);
      await client.put(url, {
        ...policy,
        ...buildChanges(policy),
        requeue: 'changed',
      });
    },
  };
}

function assignPolicy(
  daysAgo: number,
  policyName: string,
  tabletNames: string[],
): DemoEvent {
  return {
    daysAgo,
    run: company =>
      company.adminClient.post('/policy-assignments', {
        device_ids: tabletNames.map(name => company.getTablet(name).device.id),
        add_policy_ids: [company.getPolicyId(policyName)],
      }),
  };
}

async function prepareLoanTablet(company: DemoCompany): Promise<void> {
  await company.adminClient.post('/group-assignments', {
    device_ids: [company.getTablet('Head Office 05').device.id],
    group_id: null,
  });
  await company.updateDevice('Head Office 05', {
    name: 'Marketing loan tablet',
    notes: 'Needs the trade show policy before it goes out.',
  });
}

export const POLICY_EVENTS: DemoEvent[] = [
  assignPolicy(34, 'Label printers', [
    'Leeds Warehouse 01',
    'Leeds Warehouse 02',
  ]),
  editPolicy(19, 'Depot Wi-Fi', ({ wifi }) => ({
    wifi: { ...wifi, password: 'forklift-amber-south' },
  })),
  // Android keeps one VPN, and the van's group has another.
  assignPolicy(13, STANDARD_POLICY_NAME, ['Van 09']),
  // Android cannot install the policy's leaf certificate.
  assignPolicy(10, 'Field sales', ['Head Office 03']),
  editPolicy(7, ALL_DEVICES_POLICY_NAME, () => ({
    min_ios_version: '18',
    min_android_version: '13',
  })),
  { daysAgo: 6, run: prepareLoanTablet },
  editPolicy(1, 'Field sales', ({ mail }) => ({
    mail: { ...mail, server: 'mail.example.com' },
  })),
];
