import type { Command } from '@tabard/contract';
import { NOT_FOUND } from '../../../fakes/standIn/http';
import type { StandInServer } from '../../../fakes/StandInServer';
import {
  buildAsset,
  buildAssetSummary,
  buildCertificate,
  buildDeviceDetail,
  buildEnrollmentCode,
  buildFleetSummary,
  buildGroup,
  buildMember,
  buildPage,
  buildPolicy,
} from '../../../support/consoleBuilders';

export const DEVICE = buildDeviceDetail({ name: 'Bay 2' });
export const ASSET = buildAsset({ name: 'AS-1017' });
export const MEMBER = buildMember({ display_name: 'Li Wei', role: 'employee' });
export const POLICY = buildPolicy({ name: 'Warehouse', version: 1 });
export const GROUP = buildGroup({ name: 'Bristol' });
export const CERTIFICATE = buildCertificate({ name: 'Company root' });
export const CODE = buildEnrollmentCode();

export const ASSIGNMENT_RESULT = {
  device_count: 1,
  changed_device_count: 1,
  added_count: 1,
  removed_count: 0,
};

export function buildRecords() {
  return {
    devices: [DEVICE],
    commands: [] as Command[],
    assets: [ASSET],
    members: [MEMBER],
    policies: [POLICY],
    groups: [GROUP],
    certificates: [CERTIFICATE],
    codes: [CODE],
  };
}

export type Records = ReturnType<typeof buildRecords>;

const LIST_PATHS = {
  devices: '/devices',
  commands: '/devices/:id/commands',
  assets: '/assets',
  members: '/members',
  policies: '/policies',
  groups: '/groups',
  certificates: '/certificates',
  codes: '/enrollment-codes',
};

/** Answers the console's reads from whatever `records` holds at the time. */
export function serveRecords(server: StandInServer, records: Records) {
  function previewTarget() {
    const names = records.devices
      .filter(({ status }) => status !== 'retired')
      .map(({ name }) => name);
    return {
      device_count: names.length,
      device_names: names,
      retired_devices: [],
    };
  }

  for (const [resource, path] of Object.entries(LIST_PATHS)) {
    server.setHandler(`GET ${path}`, () => buildPage(records[resource]));
  }
  server.setHandler('GET /devices/:id', () => records.devices[0]);
  server.setHandler(
    'GET /policies/:id',
    () => records.policies[0] ?? NOT_FOUND,
  );
  server.setHandler('POST /devices/target-preview', previewTarget);
  server.setHandler('POST /devices/retirement-preview', () => ({
    ...previewTarget(),
    signed_out_count: 0,
    includes_own_device: false,
    downloaded_credentials: [],
  }));
  server.setResponse('GET /devices/count', { device_count: 1 });
  server.setResponse('GET /devices/summary', buildFleetSummary({ total: 1 }));
  server.setResponse(
    'GET /assets/summary',
    buildAssetSummary({ total: 1, never_enrolled: 1 }),
  );
}
