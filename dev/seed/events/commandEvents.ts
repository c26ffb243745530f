import type { Command, Page } from '@tabard/contract';
import type { DemoCompany } from '../DemoCompany';
import { getRandomInteger } from '../random';
import type { DemoEvent } from './DemoEvent';

/** Three in four tablets take the update, which the admin's inventory request then finds. */
async function rollOutOsUpdate(
  company: DemoCompany,
  oldVersion: string,
  newVersion: string,
): Promise<void> {
  for (const { profile, device } of company.listTablets()) {
    const isUpdated = getRandomInteger(`${profile.name} update`, 1, 4) > 1;
    if (profile.inventory.os_version === oldVersion && isUpdated) {
      device.updateInventory({ os_version: newVersion });
    }
  }
  await company.adminClient.post('/commands', {
    type: 'inventory',
    filter: { os_version: oldVersion },
  });
}

async function cancelCheckinRequest(
  company: DemoCompany,
  tabletName: string,
): Promise<void> {
  await company.sendCommand(tabletName, { type: 'checkin' });
  const commands = await company.adminClient.get<Page<Command>>(
    `${company.getDeviceUrl(tabletName)}/commands?limit=1`,
  );
  for (const { id } of commands.items) {
    await company.adminClient.post(`/commands/${id}/cancel`);
  }
}

async function failInventoryRequest(
  company: DemoCompany,
  tabletName: string,
): Promise<void> {
  const { device } = company.getTablet(tabletName);
  await company.sendCommand(tabletName, { type: 'inventory' });
  const { commands } = await device.checkIn();
  await device.checkIn({
    failed_commands: commands
      .filter(command => command.type === 'inventory')
      .map(({ id }) => ({ id, reason: 'Storage could not be read' })),
  });
}

async function disconnectBeforeAck(
  company: DemoCompany,
  tabletName: string,
): Promise<void> {
  const tablet = company.getTablet(tabletName);
  await company.sendCommand(tabletName, { type: 'inventory' });
  await tablet.device.checkIn();
  tablet.isOnline = false;
}

export const COMMAND_EVENTS: DemoEvent[] = [
  { daysAgo: 23, run: company => rollOutOsUpdate(company, '18.6.2', '26.1') },
  { daysAgo: 11, run: company => rollOutOsUpdate(company, '14', '15') },
  { daysAgo: 5, run: company => cancelCheckinRequest(company, 'Van 06') },
  { daysAgo: 2, run: company => failInventoryRequest(company, 'Van 03') },
  {
    daysAgo: 1,
    run: company => disconnectBeforeAck(company, 'Leeds Warehouse 11'),
  },
];
