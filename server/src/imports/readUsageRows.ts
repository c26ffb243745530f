import { buildTextSchema, type DeviceStatus } from '@tabard/contract';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../db/database';
import type { CsvColumn } from './findCsvHeader';
import { megabytesCellSchema } from './megabytesCell';
import { readCsv } from './readCsv';
import { assertNoRowErrors, findDuplicateRows } from './rowErrors';

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

function buildMegabytesColumn(network: 'home' | 'roaming'): CsvColumn {
  return {
    name: `${network}_mb`,
    aliases: [
      'data MB',
      'usage MB',
      'use MB',
      'data use MB',
      'data usage MB',
      'in MB',
      'megabytes',
    ].map(suffix => `${network} ${suffix}`),
    hint: `The unit must be MB: convert any other unit, then name the column ${network}_mb`,
  };
}

const USAGE_COLUMNS: readonly CsvColumn[] = [
  {
    name: 'serial',
    aliases: ['serial number', 'serial no', 'device serial', 'S/N'],
  },
  buildMegabytesColumn('home'),
  buildMegabytesColumn('roaming'),
];

const usageRowSchema = z.object({
  serial: buildTextSchema(100).min(1, 'Enter a serial'),
  home_mb: megabytesCellSchema,
  roaming_mb: megabytesCellSchema,
});
export type UsageRow = z.infer<typeof usageRowSchema>;

interface MatchedDevice {
  id: string;
  status: DeviceStatus;
  requested_serial: string;
}

async function findDevicesBySerial(
  db: Database,
  orgId: string,
  serials: readonly string[],
): Promise<Map<string, MatchedDevice>> {
  const { rows: devices } = await sql<MatchedDevice>`
    SELECT id, status, requested_serial
    FROM unnest(${serials}::text[]) AS requested_serial
    JOIN devices ON org_id = ${orgId} AND upper(serial) = upper(requested_serial)
  `.execute(db);
  return new Map(devices.map(device => [device.requested_serial, device]));
}

function describeUnknownSerial(serial: string): string {
  const message = `serial ${JSON.stringify(serial)} matches no device`;
  return SCIENTIFIC_NOTATION_PATTERN.test(serial)
    ? `${message}: a spreadsheet has rounded it. Format the column as text and enter the serial again`
    : message;
}

/** Returns the file's rows by device id, or throws an error that lists every bad row. */
export async function readUsageRows(
  db: Database,
  orgId: string,
  csvBytes: Uint8Array,
): Promise<Map<string, UsageRow>> {
  const { rows, errors } = readCsv(csvBytes, USAGE_COLUMNS, usageRowSchema);
  const devicesBySerial = await findDevicesBySerial(
    db,
    orgId,
    rows.map(row => row.serial),
  );
  const rowsByDeviceId = new Map<string, UsageRow>();
  for (const { lineNumber, ...row } of rows) {
    const device = devicesBySerial.get(row.serial);
    if (!device) {
      errors.push({ lineNumber, message: describeUnknownSerial(row.serial) });
    } else if (device.status === 'retired') {
      errors.push({
        lineNumber,
        message: `serial "${row.serial}" belongs to a retired device`,
      });
    } else {
      rowsByDeviceId.set(device.id, row);
    }
  }
  assertNoRowErrors([...errors, ...findDuplicateRows(rows, 'serial')]);
  return rowsByDeviceId;
}
