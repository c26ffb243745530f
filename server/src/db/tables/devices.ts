import type {
  Compliance,
  DeviceEvent,
  DeviceStatus,
  Inventory,
  LocationPermission,
  SerialSource,
  TrackedField,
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
    asset_tag: string | null;
    notes: string | null;
    status: Generated<DeviceStatus>;
    compliance: Generated<Compliance>;
    location_permission: Generated<LocationPermission>;
    sync_version: Generated<number>;
    enrolled_at: Timestamp;
    last_checkin: Timestamp;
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
