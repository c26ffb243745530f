import type { DemoCompany } from '../DemoCompany';
import type { DemoEvent } from './DemoEvent';

async function retireStolenTablet(company: DemoCompany): Promise<void> {
  company.getTablet('Van 13').isOnline = false;
  await company.updateDevice('Van 13', {
    notes: 'Stolen from the van overnight. SIM cancelled.',
  });
  await company.sendCommand('Van 13', {
    type: 'retire',
    force: true,
    is_lost: true,
  });
}

async function offboardEmployee(company: DemoCompany): Promise<void> {
  const tabletName = 'Trade Counter 08';
  await company.sendCommand(tabletName, { type: 'retire' });
  await company.getTablet(tabletName).checkIn();
  await company.deactivateUser(tabletName);
}

/** The hand-over cancels the queued retirement. */
async function reassignTablet(company: DemoCompany): Promise<void> {
  const { profile } = company.getTablet('Leeds Warehouse 06');
  await company.sendCommand(profile.name, { type: 'retire' });
  const code = await company.createCode({
    maxUses: 2,
    validDays: 1,
  });
  await company.addMember('Noémie Laurent');
  await company.enrollTablet(profile, 'Noémie Laurent', code);
}

async function requestUnenrollment(
  company: DemoCompany,
  tabletName: string,
): Promise<void> {
  await company.getTablet(tabletName).device.client.post('/unenroll-request');
}

async function replaceVanCode(company: DemoCompany): Promise<void> {
  const options = {
    groupName: 'Vans',
    validDays: 30,
  };
  const oldCode = await company.createCode({ ...options, maxUses: 50 });
  await company.adminClient.post(`/enrollment-codes/${oldCode}/revoke`);
  await company.createCode({ ...options, maxUses: 5 });
}

export const ENROLLMENT_EVENTS: DemoEvent[] = [
  { daysAgo: 21, run: retireStolenTablet },
  { daysAgo: 20, run: offboardEmployee },
  { daysAgo: 16, run: company => requestUnenrollment(company, 'Sales 02') },
  {
    daysAgo: 15,
    run: company =>
      company.adminClient.delete(
        `${company.getDeviceUrl('Sales 02')}/unenroll-request`,
      ),
  },
  { daysAgo: 8, run: company => company.adminClient.post('/alerts/read-all') },
  { daysAgo: 4, run: reassignTablet },
  { daysAgo: 3, run: replaceVanCode },
  {
    daysAgo: 1,
    run: company => requestUnenrollment(company, 'Head Office 04'),
  },
];
