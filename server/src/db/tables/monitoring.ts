import type { AdminAlert, UsageSource } from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface MonitoringTables {
  usage_samples: {
    device_id: string;
    period_start: string;
    home_mb: number;
    roaming_mb: number;
    source: UsageSource;
    recorded_at: Timestamp;
  };
  location_samples: {
    enrollment_id: string;
    recorded_at: Timestamp;
    lat: number;
    lng: number;
    accuracy_m: number;
  };
  alerts: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    org_id: string;
    type: AdminAlert['type'];
    title: string;
    body: string;
    device_id: string | null;
    certificate_id: string | null;
    deduplication_key: string | null;
    created_at: Timestamp;
    read_at: Timestamp | null;
  };
}
