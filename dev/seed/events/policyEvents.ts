import type { Policy } from '@tabard/contract';
import type { DemoCompany } from '../DemoCompany';
import { STANDARD_POLICY_NAME } from '../policies';
import type { DemoEvent } from './DemoEvent';

async function editPolicySection(
  company: DemoCompany,
  policyName: string,
  section: 'wifi' | 'mail',
  changes: Record<string, string>,
): Promise<void> {
  const url = `/policies/${company.getPolicyId(policyName)}`;
  const policy = await company.adminClient.get<Policy>(url);
  await company.adminClient.put(url, {
    ...policy,
    [section]: { ...policy[section], ...changes },
  });
}

async function assignLabelPrinters(company: DemoCompany): Promise<void> {
  await company.adminClient.post('/policy-assignments', {
    device_ids: ['Leeds Warehouse 01', 'Leeds Warehouse 02'].map(
      name => company.getTablet(name).device.id,
    ),
    add_policy_ids: [company.getPolicyId('Label printers')],
  });
}

async function unassignLoanTablet(company: DemoCompany): Promise<void> {
  await company.adminClient.post('/policy-assignments', {
    device_ids: [company.getTablet('Head Office 05').device.id],
    remove_policy_ids: [company.getPolicyId(STANDARD_POLICY_NAME)],
  });
  await company.updateDevice('Head Office 05', {
    name: 'Marketing loan tablet',
    notes: 'Needs the trade show policy before it goes out.',
  });
}

export const POLICY_EVENTS: DemoEvent[] = [
  { daysAgo: 34, run: assignLabelPrinters },
  {
    daysAgo: 19,
    run: company =>
      editPolicySection(company, 'Depot Wi-Fi', 'wifi', {
        password: 'forklift-amber-south',
      }),
  },
  { daysAgo: 6, run: unassignLoanTablet },
  {
    daysAgo: 1,
    run: company =>
      editPolicySection(company, 'Field sales', 'mail', {
        server: 'mail.example.com',
      }),
  },
];
