import assert from 'node:assert';
import type { AssetState } from '@tabard/contract';
import { TABLET_MODELS } from '../../simulation/tabletModels';
import type { DemoCompany } from '../DemoCompany';
import { getRandomInteger } from '../random';
import type { DemoEvent } from './DemoEvent';

const SPARE_TABLET_COUNT = 4;

function setAssetState(
  daysAgo: number,
  tabletName: string,
  assetState: AssetState,
): DemoEvent {
  return {
    daysAgo,
    run: company =>
      company.updateDevice(tabletName, { asset_state: assetState }),
  };
}

async function addSpareTablets(company: DemoCompany): Promise<void> {
  for (let index = 0; index < SPARE_TABLET_COUNT; index++) {
    await company.addAsset({
      model: TABLET_MODELS.galaxyTabActive5.model,
      costCentre: 'IT',
      ageDays: 2,
      hasSim: false,
    });
  }
}

function installSecurityPatches(company: DemoCompany): void {
  for (const { profile, device } of company.listTablets()) {
    if (profile.inventory.platform === 'android') {
      const ageDays = getRandomInteger(`${profile.name} patch`, 10, 120);
      const month = company.formatRelativeDate(-ageDays).slice(0, 7);
      device.updateInventory({ security_patch_date: `${month}-01` });
    }
  }
}

async function enrollStolenTablet(company: DemoCompany): Promise<void> {
  const { profile, memberName } = company.getTablet('Van 13');
  const code = await company.createCode({ maxUses: 1, validDays: 1 });
  await assert.rejects(
    company.enrollTablet(profile, memberName, code),
    /reported lost/,
  );
}

/** The reset tablet has a new identifier, and its tag still belongs to the old device. */
async function enrollResetTablet(company: DemoCompany): Promise<void> {
  const oldTablet = company.getTablet('Leeds Warehouse 12');
  oldTablet.isOnline = false;
  const { profile, memberName } = oldTablet;
  const name = "Lewis's Tab Active5";
  const code = await company.createCode({
    groupName: 'Leeds Warehouse',
    maxUses: 1,
    validDays: 1,
  });
  await company.enrollTablet(
    {
      ...profile,
      name,
      serial: '5c1e9a07d43b86f2',
      inventory: { ...profile.inventory, name },
    },
    memberName,
    code,
  );
  await company.getTablet(name).checkIn();
}

export const ASSET_EVENTS: DemoEvent[] = [
  setAssetState(40, 'Trade Counter 09', 'in_stock'),
  setAssetState(12, 'Van 06', 'in_repair'),
  { daysAgo: 8, run: installSecurityPatches },
  { daysAgo: 6, run: enrollStolenTablet },
  { daysAgo: 5, run: addSpareTablets },
  { daysAgo: 3, run: company => company.deactivateUser('Sales 09') },
  { daysAgo: 1, run: enrollResetTablet },
];
