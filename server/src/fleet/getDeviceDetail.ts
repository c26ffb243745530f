import assert from 'node:assert';
import type { DeviceDetail } from '@tabard/contract';
import { listAssetDevices } from '../assets/listAssets';
import { listDownloadedCredentials } from '../commands/retirement';
import type { ServerContext } from '../context';
import { assertDevicesExist } from '../deviceFilter/deviceTarget';
import { listQueriedWarnings } from '../deviceFilter/warnings';
import { listDerivedWarnings } from '../deviceState/deriveState';
import { getDeviceView } from '../deviceState/deviceView';
import { reconcileStaleDevices } from '../deviceState/reconciliationQueue';
import { getLastLocation } from '../locations/locations';
import { loadListItems } from './listDevices';

export async function getDeviceDetail(
  context: ServerContext,
  orgId: string,
  deviceId: string,
): Promise<DeviceDetail> {
  const { db, clock } = context;
  await assertDevicesExist(db, orgId, [deviceId]);
  await reconcileStaleDevices(context, [deviceId]);
  const now = clock.now();
  const [device] = await loadListItems(db, orgId, [deviceId], now);
  assert(device, `No device has deviceId ${deviceId}`);
  const { policies, action_items, usage } = await getDeviceView(db, deviceId);
  const adminFields = await db
    .selectFrom('devices')
    .leftJoin('assets', 'assets.device_id', 'devices.id')
    .select(['notes', 'claimed_asset_tag'])
    .where('devices.id', '=', deviceId)
    .executeTakeFirstOrThrow();
  const assetDevices = await listAssetDevices(db, device.asset_id);
  return {
    ...device,
    ...adminFields,
    policies,
    action_items,
    usage,
    asset_devices: assetDevices.filter(({ id }) => id !== deviceId),
    downloaded_credentials:
      device.asset_state === 'lost'
        ? await listDownloadedCredentials(db, [deviceId])
        : [],
    warnings: [
      ...(await listDerivedWarnings(db, deviceId, now)),
      ...listQueriedWarnings(device),
    ],
    last_location: device.location_enabled
      ? await getLastLocation(db, deviceId)
      : null,
  };
}
