import type {
  Device,
  ImportPreview,
  Usage,
  UsageTotals,
} from '@tabard/contract';
import { sql } from 'kysely';
import { runAdminWrite } from '../../audit/adminWrite';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { matchAnyId } from '../../db/expressions';
import {
  queueSuppliedUsage,
  reconcileStaleDevices,
} from '../../deviceState/reconciliationQueue';
import { groupBy } from '../../groupBy';
import { matchOrganisation } from '../assets/matchAssets';
import type { ValidRow } from '../csv/csvFile';
import { describeChange, ImportReport } from '../ImportReport';
import type { ImportRequest } from '../ImportRequest';
import { isSpellingOf } from '../phoneNumbers';
import { splitIntoBatches } from '../batches';
import {
  buildUsageRowSchema,
  DEVICE_KEYS,
  openUsageFile,
  type UsageRowFields,
} from './usageRows';

type UsageRow = ValidRow<UsageRowFields>;
type MatchedDevice = Pick<Device, 'id' | 'name' | 'status'> &
  Pick<Usage, 'home_mb' | 'roaming_mb'>;

interface Candidate {
  line_number: number;
  device_id: string;
  /** The row's number and the asset's, for a candidate whose number only ends alike. */
  phone_numbers: [string, string] | null;
}

async function findCandidates(
  db: Database,
  orgId: string,
  rows: readonly UsageRow[],
): Promise<Candidate[]> {
  const keys = rows.map(row => ({
    line_number: row.lineNumber,
    ...row.fields,
  }));
  const enrolledAssets = sql`assets WHERE ${matchOrganisation(orgId)} AND device_id IS NOT NULL`;
  const { rows: candidates } = await sql<Candidate>`
    SELECT line_number, device_id, phone_numbers
    FROM json_to_recordset(${JSON.stringify(keys)})
      AS keys (line_number integer, serial text, hardware_serial text, asset_tag text, phone_number text),
    LATERAL (
      SELECT device_id, ARRAY[phone_number, keys.phone_number] AS phone_numbers FROM ${enrolledAssets}
        AND phone_number IS NOT NULL AND get_phone_suffix(phone_number) = get_phone_suffix(keys.phone_number)
      UNION ALL
      SELECT device_id, NULL FROM ${enrolledAssets} AND upper(asset_tag) = upper(keys.asset_tag)
      UNION ALL
      SELECT device_id, NULL FROM ${enrolledAssets}
        AND upper(hardware_serial) = upper(coalesce(nullif(keys.hardware_serial, ''), keys.serial))
      UNION ALL
      SELECT id, NULL FROM devices WHERE ${matchOrganisation(orgId)} AND upper(serial) = upper(keys.serial)
    ) AS matches
  `.execute(db);
  return candidates.filter(
    ({ phone_numbers: numbers }) =>
      !numbers ||
      isSpellingOf(numbers[0], numbers[1]) ||
      isSpellingOf(numbers[1], numbers[0]),
  );
}

/** Returns a function that lists the distinct devices which a row's keys name, with their current totals. */
async function matchDevices(
  context: ServerContext,
  orgId: string,
  rows: readonly UsageRow[],
): Promise<(row: UsageRow) => MatchedDevice[]> {
  const candidates = await findCandidates(context.db, orgId, rows);
  const deviceIds = candidates.map(candidate => candidate.device_id);
  await reconcileStaleDevices(context, deviceIds);
  const devices = await context.db
    .selectFrom('devices')
    .select(['id', 'name', 'status', 'home_mb', 'roaming_mb'])
    .where(matchAnyId('id', deviceIds))
    .execute();
  const devicesById = new Map(devices.map(device => [device.id, device]));
  const candidatesByLine = groupBy(
    candidates,
    candidate => candidate.line_number,
  );
  return ({ lineNumber }) => {
    const rowDeviceIds = new Set(
      candidatesByLine.get(lineNumber)?.map(candidate => candidate.device_id),
    );
    return [...rowDeviceIds].flatMap(
      deviceId => devicesById.get(deviceId) ?? [],
    );
  };
}

/** Returns the row's one active device, or the reason why it has none. A SIM card may have moved on from a retired one. */
function chooseDevice(
  devices: MatchedDevice[],
  lineNumbersById: Map<string, number>,
): MatchedDevice | string {
  const [device, otherDevice] = devices.filter(
    ({ status }) => status !== 'retired',
  );
  if (!device) {
    return devices.length === 0
      ? 'matches no device'
      : 'belongs to a retired device';
  }
  if (otherDevice) {
    return `matches both '${device.name}' and '${otherDevice.name}'`;
  }
  const earlierLineNumber = lineNumbersById.get(device.id);
  return earlierLineNumber ? `is already on line ${earlierLineNumber}` : device;
}

function describeKeys(row: UsageRow): string {
  const cells = row.describeCells(DEVICE_KEYS.filter(key => row.fields[key]));
  return cells.join(' with ') || 'a row without a serial, tag or phone number';
}

function describeTotal(
  label: string,
  oldMb: number | null,
  newMb: number,
): string {
  return describeChange(
    label,
    oldMb === null || oldMb === newMb ? null : `${oldMb} MB`,
    `${newMb} MB`,
  );
}

/** Replaces each listed device's totals for its current period. */
export async function importUsage(
  context: ServerContext,
  request: ImportRequest,
): Promise<ImportPreview> {
  const file = await openUsageFile(request.csvText);
  const rowSchema = buildUsageRowSchema(file.header, request.decimal_separator);
  const report = new ImportReport(file, request);
  const lineNumbersById = new Map<string, number>();
  const newTotals: (UsageTotals & { id: string })[] = [];
  for await (const rows of report.readBatches(rowSchema)) {
    const listDevices = await matchDevices(context, request.actor.orgId, rows);
    for (const row of rows) {
      const device = chooseDevice(listDevices(row), lineNumbersById);
      if (typeof device === 'string') {
        report.addRow(row, 'refused', [`${describeKeys(row)} ${device}`]);
        continue;
      }
      lineNumbersById.set(device.id, row.lineNumber);
      const { home_mb, roaming_mb = device.roaming_mb ?? 0 } = row.fields;
      const isChanged =
        home_mb !== device.home_mb || roaming_mb !== device.roaming_mb;
      report.addRow(row, isChanged ? 'changed' : 'unchanged', [
        device.name,
        describeTotal('Home', device.home_mb, home_mb),
        describeTotal('Roaming', device.roaming_mb, roaming_mb),
      ]);
      if (isChanged) {
        newTotals.push({ id: device.id, home_mb, roaming_mb });
      }
    }
  }
  if (request.isDryRun) {
    return report.getPreview();
  }

  const counts = await runAdminWrite(
    context,
    request.actor,
    { action: 'usage.import', requestId: request.request_id },
    async write => {
      report.assertConfirmed();
      for (const totals of splitIntoBatches(newTotals)) {
        await queueSuppliedUsage(write, totals, 'import');
      }
      return report.getWriteOutcome('device');
    },
  );
  return report.getPreview(counts);
}
