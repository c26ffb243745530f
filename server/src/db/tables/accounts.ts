import type { Role } from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface AccountTables {
  encryption_key_check: { fingerprint: Buffer };
  organisations: {
    id: Generated<string>;
    name: string;
    time_zone: string;

    created_at: Timestamp;
  };
  members: {
    user_id: Generated<string>;
    org_id: string;
    email: string;
    display_name: string;
    role: Role;
    password_hash: string;
    is_active: Generated<boolean>;
    is_erased: Generated<boolean>;
    former_names: Generated<string[]>;
    created_at: Timestamp;
    search_text: GeneratedAlways<string>;
  };
  sessions: { created_at: Timestamp | null };
}
