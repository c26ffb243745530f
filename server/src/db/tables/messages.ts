import type { MessagePriority } from '@tabard/contract';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Timestamp } from './columns';

export interface MessageTables {
  messages: {
    id: Generated<string>;
    sequence_number: GeneratedAlways<number>;
    org_id: string;
    title: string;
    body: string;
    priority: MessagePriority;
    recipient_count: number;
    sent_by: string;
    sent_at: Timestamp;
  };
  message_recipients: {
    enrollment_id: string;
    message_id: string;
    delivered_at: Timestamp | null;
    read_at: Timestamp | null;
    delivery_number: number | null;
  };
}
