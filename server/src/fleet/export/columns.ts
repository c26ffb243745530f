import {
  ASSET_FIELD_LABELS,
  ASSET_STATE_LABELS,
  COMPLIANCE_LABELS,
  DEVICE_STATUS_LABELS,
  PLATFORM_LABELS,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import { selectLabel, selectLocalTime } from '../../db/expressions';
import type { CsvColumns } from '../../db/streamCsv';

// The expressions read `devices` and `members`, the assigned user.

export const HAS_COMPLIANCE = sql`status <> 'retired' AND asset_state <> 'lost'`;

const BOOLEAN_LABELS = { true: 'Yes', false: 'No' };

/** These end both exports, so that the other columns keep their positions for scripts. */
const REGISTER_COLUMNS: CsvColumns = {
  Group: sql`"group"`,
  [ASSET_FIELD_LABELS.asset_state]: selectLabel(
    'asset_state',
    ASSET_STATE_LABELS,
  ),
  [ASSET_FIELD_LABELS.hardware_serial]: sql`hardware_serial`,
  [ASSET_FIELD_LABELS.purchase_date]: sql`purchase_date`,
  [ASSET_FIELD_LABELS.warranty_end_date]: sql`warranty_end_date`,
  [ASSET_FIELD_LABELS.cost_centre]: sql`cost_centre`,
  [ASSET_FIELD_LABELS.phone_number]: sql`phone_number`,
};

/** The columns whose past values are known. */
function getTrackedColumns(reasonMessages: RawBuilder<unknown>): CsvColumns {
  return {
    Serial: sql`serial`,
    'Asset tag': sql`asset_tag`,
    'Assigned user': sql`display_name`,
    'E-mail': sql`email`,
    Status: selectLabel('status', DEVICE_STATUS_LABELS),
    Compliance: sql`CASE WHEN ${HAS_COMPLIANCE} THEN ${selectLabel('compliance', COMPLIANCE_LABELS)} END`,
    'Compliance reasons': reasonMessages,
    Platform: selectLabel('platform', PLATFORM_LABELS),
    'OS version': sql`os_version`,
    Model: sql`model`,
  };
}

export const HISTORICAL_COLUMNS: CsvColumns = {
  'Current name': sql`name`,
  ...getTrackedColumns(sql`reason_messages`),
  ...REGISTER_COLUMNS,
};

export function getCurrentColumns(timeZone: string): CsvColumns {
  return {
    Name: sql`name`,
    ...getTrackedColumns(sql`CASE WHEN compliance <> 'compliant' THEN (
      SELECT string_agg(message, '; ' ORDER BY id) FROM compliance_reasons
      WHERE device_id = devices.id AND resolved_at IS NULL
    ) END`),
    Manufacturer: sql`manufacturer`,
    'App version': sql`app_version`,
    'Storage (MB)': sql`storage_total_mb`,
    'Free storage (MB)': sql`storage_free_mb`,
    'Memory (MB)': sql`memory_total_mb`,
    'Battery (%)': sql`battery_pct`,
    'Passcode set': selectLabel('is_passcode_set', BOOLEAN_LABELS),
    'Wi-Fi network': sql`wifi_ssid`,
    'IP address': sql`ip`,
    Carrier: sql`carrier`,
    Policies: sql`(
      SELECT string_agg((SELECT name FROM policies WHERE id = policy_id), '; ' ORDER BY sequence_number)
      FROM device_policies WHERE device_id = devices.id
    )`,
    [`Last check-in (${timeZone})`]: selectLocalTime('last_checkin', timeZone),
    [`Enrolled (${timeZone})`]: selectLocalTime('enrolled_at', timeZone),
    Notes: sql`notes`,
    'Security patch': sql`security_patch_date`,
    ...REGISTER_COLUMNS,
  };
}
