import type {
  AuditAction,
  AuditChange,
  AuditKind,
  AuditSubject,
} from '@tabard/contract';
import type { ColumnType, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

/** Set by an update, as JSON text. */
type OutcomeColumn<Value> = ColumnType<Value, never, string>;

export interface AuditTables {
  audit_events: {
    id: GeneratedAlways<number>;
    org_id: string;
    actor_user_id: string | null;
    action: AuditAction;
    kind: GeneratedAlways<AuditKind>;
    subject: OutcomeColumn<AuditSubject>;
    changes: OutcomeColumn<AuditChange[]>;
    command_count: number | null;
    request_id: string | null;
    result: OutcomeColumn<unknown>;
    created_at: Timestamp;
  };
  audit_event_subjects: { subject_id: string; audit_event_id: number };
}
