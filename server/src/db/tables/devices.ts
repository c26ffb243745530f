import type {
  Compliance,
  DeviceEvent,
  DeviceStatus,
  Inventory,
  LocationPermission,
  ReasonCode,
  SerialSource,
  TrackedField,
  UsageSource,
  UsageTotals,
  WarningCode,
} from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface DeviceTables {
  devices: Omit<Inventory, 'name'> & {
    id: Generated<string>;
    org_id: string;
    user_id: string;
    serial: string;
    serial_source: SerialSource;
    reported_name: string | null;
    custom_name: string | null;
    name: GeneratedAlways<string>;
    notes: string | null;
    status: Generated<DeviceStatus>;
    compliance: Generated<Compliance>;
    location_permission: Generated<LocationPermission>;
    sync_version: Generated<number>;
    enrolled_at: Timestamp;
    last_checkin: Timestamp;
    enrollment_id: string | null;
    last_readable_inventory: Record<string, unknown> | null;
    passcode_confirmation: 'before_checkin' | 'after_checkin' | null;
    home_mb: number | null;
    roaming_mb: number | null;
    usage_source: UsageSource | null;
    usage_recorded_at: Timestamp | null;
    reason_codes: Generated<ReasonCode[]>;
    warning_codes: Generated<WarningCode[]>;
    location_enabled: Generated<boolean>;
    usage_period_start: string | null;
    home_limit_mb: number | null;
    roaming_limit_mb: number | null;
    reached_limits: Generated<string[]>;
    reconcile_at: Timestamp | null;
  };
  reconciliation_queue: {
    sequence_number: GeneratedAlways<number>;
    device_id: string;
    policy_id: string | null;
    actor_user_id: string | null;
    is_search_text_stale: Generated<boolean>;
    supplied_usage:
      | (UsageTotals & { usage_source: UsageSource; usage_recorded_at: string })
      | null;
  };
  device_events: {
    id: GeneratedAlways<number>;
    device_id: string;
    type: DeviceEvent['type'];
    field: TrackedField | null;
    subject: string | null;
    old_value: string | null;
    new_value: string | null;
    actor_user_id: string | null;
    created_at: Timestamp;
  };
  compliance_snapshots: {
    org_id: string;
    date: string;
    compliant: number;
    pending: number;
    noncompliant: number;
  };
}
