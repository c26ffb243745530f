import {
  WARRANTY_WARNING_DAYS,
  warningCodeSchema,
  type DeviceListItem,
  type DeviceWarning,
  type WarningCode,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

// Free storage, warranties and members change without a reconciliation, so their warnings are not
// stored in `devices.warning_codes`.

const LOW_STORAGE_PERCENT = 10;

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

/** A condition on `assets`. */
export function matchExpiringWarranty(
  orgId: string,
  now: Date,
): RawBuilder<boolean> {
  const today = sql`(SELECT date(${now}::timestamptz AT TIME ZONE time_zone) FROM organisations WHERE id = ${orgId})`;
  return sql`(warranty_end_date BETWEEN ${today} AND ${today} + ${sql.lit(WARRANTY_WARNING_DAYS)})`;
}

/** A condition on `devices` that are not retired. */
export function matchWarning(
  orgId: string,
  code: WarningCode,
  now: Date,
): RawBuilder<boolean> {
  switch (code) {
    case 'storage_low':
      return sql`devices.storage_free_mb::bigint * 100 < devices.storage_total_mb::bigint * ${LOW_STORAGE_PERCENT}`;
    case 'warranty_expiring':
      return sql`EXISTS (
        SELECT FROM assets WHERE device_id = devices.id AND org_id = ${orgId} AND ${matchExpiringWarranty(orgId, now)}
      )`;
    case 'user_deactivated':
      return sql`EXISTS (SELECT FROM members WHERE user_id = devices.user_id AND NOT is_active)`;
    default:
      return sql`${code} = ANY(devices.warning_codes)`;
  }
}

/** The codes of all warnings of the enclosing query's `devices` row. A retired device has none. */
export function selectWarningCodes(
  orgId: string,
  now: Date,
): RawBuilder<WarningCode[]> {
  const codes = warningCodeSchema.options.map(
    code =>
      sql`CASE WHEN devices.status <> 'retired' AND ${matchWarning(orgId, code, now)} THEN ${sql.lit(code)} END`,
  );
  return sql`array_remove(ARRAY[${sql.join(codes)}], NULL)`;
}

/** Words the warnings that reconciliation does not derive. */
export function listQueriedWarnings({
  warning_codes,
  warranty_end_date,
  assigned_user,
}: DeviceListItem): DeviceWarning[] {
  const warnings: DeviceWarning[] = [
    {
      code: 'user_deactivated',
      message: `${assigned_user.display_name} is deactivated and still has this tablet`,
      remediation:
        'Collect the tablet, then retire it or enroll it for someone else.',
    },
    {
      code: 'storage_low',
      message: `Less than ${LOW_STORAGE_PERCENT}% of the storage is free`,
      remediation:
        'Ask the user to remove apps and files that they no longer need.',
    },
  ];
  if (warranty_end_date) {
    warnings.push({
      code: 'warranty_expiring',
      message: `The warranty ends on ${DATE_FORMAT.format(new Date(warranty_end_date))}`,
      remediation:
        'Claim any repairs before then, or extend the warranty and enter its new end date.',
    });
  }
  return warnings.filter(warning => warning_codes.includes(warning.code));
}
