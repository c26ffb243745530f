import type {
  CommandResult,
  CommandState,
  CommandType,
} from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface CommandTables {
  commands: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    device_id: string;
    type: CommandType;
    state: Generated<CommandState>;
    message_id: string | null;
    issued_by: string;
    created_at: Timestamp;
    delivered_at: Timestamp | null;
    done_at: Timestamp | null;
    result: CommandResult | null;
    failure_reason: string | null;
    cancellation_reason: string | null;
    enrollment_id: string | null;
    audit_event_id: number | null;
  };
}
