import type { Role } from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

interface SessionColumns {
  id: Generated<string>;
  user_id: string;
  enrollment_id: string | null;
  access_token_hash: Buffer;
  access_expires_at: Timestamp;
  refresh_token_hash: Buffer;
  refresh_expires_at: Timestamp;
}

export interface EnrollmentTables {
  enrollment_codes: {
    code: string;
    sequence_number: GeneratedAlways<number>;
    org_id: string;
    expires_at: Timestamp;
    max_uses: number;
    used: Generated<number>;
    group_id: string | null;
    revoked: Generated<boolean>;
    created_by: string;
    created_at: Timestamp;
  };
  enrollment_code_policies: {
    code: string;
    policy_id: string;
    policy_index: number;
  };
  enrollments: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    device_id: string;
    user_id: string;
    request_id: string | null;
    consented_at: Timestamp;
    started_at: Timestamp;
    ended_at: Timestamp | null;
  };
  sessions: SessionColumns & { revoked_at: Timestamp | null };
  session_details: SessionColumns & {
    is_revoked: boolean;
    org_id: string;
    role: Role;
    time_zone: string;
    device_id: string | null;
    is_enrollment_closed: boolean;
  };
}
