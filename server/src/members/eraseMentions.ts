import {
  MAX_MESSAGE_BODY_LENGTH,
  MAX_MESSAGE_TITLE_LENGTH,
  type AuditKind,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AdminWrite } from '../audit/adminWrite';
import { matchAnyId } from '../db/expressions';
import {
  buildAlternation,
  buildNamePattern,
  ERASED_NAME,
  listAllNames,
  listUniqueNames,
  PREVIOUS_USER_ID,
} from './namePatterns';

/** The fields of a recorded change that can name a person. `device` and `recipients` hold a device's name. */
const TEXT_FIELDS = [
  'display_name',
  'email',
  'name',
  'notes',
  'title',
  'body',
  'device',
  'retired_device',
  'recipients',
  'new_administrators',
  'former_administrators',
  'deactivated',
];

/** The names of these records are copied into their devices' history. */
const COPIED_KINDS: AuditKind[] = ['policy', 'certificate', 'group', 'asset'];

/** The records whose text an erasure rewrites, with their history and Activity. */
interface ErasureScope {
  deviceIds: string[];
  messageIds: string[];
  uniqueNames: string[];
  /** The events, about any record but a member, that hold one of `uniqueNames`. */
  auditEvents: { id: number; kind: AuditKind }[];
}

/** The devices that the member enrolled and their messages, and any other that holds one of `listUniqueNames`. */
export async function getErasureScope(
  { transaction, orgId }: AdminWrite,
  userId: string,
): Promise<ErasureScope> {
  const uniqueNames = await listUniqueNames(transaction, userId);
  const pattern = buildAlternation(uniqueNames);
  const { rows: devices } = await sql<{ id: string }>`
    SELECT device_id AS id FROM enrollments WHERE user_id = ${userId}
    UNION
    SELECT id FROM devices WHERE org_id = ${orgId} AND concat(reported_name, custom_name, notes) ~* ${pattern}
    UNION
    SELECT device_id FROM device_events JOIN devices ON devices.id = device_id
    WHERE org_id = ${orgId} AND field IN ('name', 'notes') AND old_value ~* ${pattern}
  `.execute(transaction);
  const deviceIds = devices.map(device => device.id);

  // A cancelled message keeps its command, but not its recipient row.
  const { rows: messages } = await sql<{ id: string }>`
    SELECT message_id AS id FROM commands WHERE ${matchAnyId('device_id', deviceIds)} AND type = 'message'
    UNION
    SELECT id FROM messages WHERE org_id = ${orgId} AND concat(title, body) ~* ${pattern}
  `.execute(transaction);

  const jsonPattern = buildAlternation(
    uniqueNames.map(name => JSON.stringify(name).slice(1, -1)),
  );
  const { rows: auditEvents } = await sql<ErasureScope['auditEvents'][number]>`
    SELECT id, kind FROM audit_events
    WHERE org_id = ${orgId} AND kind <> 'member' AND concat(subject -> 'name', changes) ~* ${jsonPattern}
  `.execute(transaction);
  return {
    deviceIds,
    messageIds: messages.map(message => message.id),
    uniqueNames,
    auditEvents,
  };
}

function selectErasedText(text: string, pattern: string): RawBuilder<string> {
  return sql`regexp_replace(${sql.raw(text)}, ${pattern}, ${ERASED_NAME}, 'gi')`;
}

/** The assignments of an UPDATE that erases `pattern` from `columns`. */
function buildAssignments(
  columns: string[],
  pattern: string,
): RawBuilder<unknown> {
  return sql.join(
    columns.map(
      column => sql`${sql.ref(column)} = ${selectErasedText(column, pattern)}`,
    ),
  );
}

/** `condition` selects each `change` of the JSON array `changes` whose values are rewritten. */
function selectErasedChanges(
  changes: string,
  pattern: string,
  condition = sql`change ->> 'field' = ANY(${TEXT_FIELDS})`,
): RawBuilder<unknown> {
  return sql`to_jsonb(ARRAY(
    SELECT CASE WHEN ${condition} THEN change || jsonb_build_object(
      'old_value', ${selectErasedText("change ->> 'old_value'", pattern)},
      'new_value', ${selectErasedText("change ->> 'new_value'", pattern)}
    ) ELSE change END
    FROM jsonb_array_elements(${sql.raw(changes)}) AS change
  ))`;
}

/** For the text that is likely to name the member, so `pattern` has all their names. */
function buildPersonalTextStatements(
  orgId: string,
  userId: string,
  { deviceIds, messageIds }: ErasureScope,
  pattern: string,
): RawBuilder<unknown>[] {
  const deviceCondition = matchAnyId('device_id', deviceIds);
  return [
    sql`
      UPDATE devices SET
        ${buildAssignments(['reported_name', 'custom_name', 'notes'], pattern)},
        last_readable_inventory = last_readable_inventory - 'reported_name' - 'carrier'
      WHERE ${matchAnyId('id', deviceIds)}
    `,
    // Assigned users are matched by id, so that another member with the same name stays in the history.
    sql`
      UPDATE device_events SET
        subject = CASE WHEN type = 'enrolled' AND actor_user_id = ${userId} THEN ${ERASED_NAME} ELSE subject END,
        old_value = CASE
          WHEN field = 'assigned_user' AND ${PREVIOUS_USER_ID} = ${userId} THEN ${ERASED_NAME}
          WHEN field = ANY(${TEXT_FIELDS}) THEN ${selectErasedText('old_value', pattern)}
          ELSE old_value
        END,
        new_value = CASE
          WHEN field = 'assigned_user' AND actor_user_id = ${userId} THEN ${ERASED_NAME}
          WHEN field = ANY(${TEXT_FIELDS}) THEN ${selectErasedText('new_value', pattern)}
          ELSE new_value
        END
      WHERE ${deviceCondition} AND type IN ('enrolled', 'field_changed')
    `,
    sql`
      UPDATE commands SET result = jsonb_set(result, '{changes}', ${selectErasedChanges("result -> 'changes'", pattern)})
      WHERE ${deviceCondition} AND result ? 'changes'
    `,
    // These two types can name a member, or a member's device, on a device that they never had.
    sql`
      UPDATE alerts SET ${buildAssignments(['body'], pattern)}
      WHERE org_id = ${orgId} AND (
        ${deviceCondition} OR type = 'asset_tag_unlinked'
        OR (type = 'lost_device_enrollment' AND strpos(deduplication_key, ${userId}) > 0)
      )
    `,
    sql`
      UPDATE messages SET
        title = left(${selectErasedText('title', pattern)}, ${MAX_MESSAGE_TITLE_LENGTH}),
        body = left(${selectErasedText('body', pattern)}, ${MAX_MESSAGE_BODY_LENGTH})
      WHERE ${matchAnyId('id', messageIds)}
    `,
    sql`
      UPDATE audit_events SET
        subject = subject || jsonb_build_object('name', ${selectErasedText("subject ->> 'name'", pattern)}),
        changes = ${selectErasedChanges('changes', pattern)}
      WHERE id IN (
        SELECT audit_event_id FROM audit_event_subjects
        WHERE subject_id = ANY(${[userId, ...deviceIds, ...messageIds]}::text[])
      )
    `,
  ];
}

/** For the history of a certificate, policy, group or asset that was named after the member. `pattern` has their unique names. */
function buildHistoryStatements(
  orgId: string,
  { deviceIds, uniqueNames, auditEvents }: ErasureScope,
  pattern: string,
): RawBuilder<unknown>[] {
  // A whole fleet's history takes seconds to search, so that is done only when it may hold a name.
  const deviceCondition = auditEvents.some(({ kind }) =>
    COPIED_KINDS.includes(kind),
  )
    ? sql`device_id IN (SELECT id FROM devices WHERE org_id = ${orgId})`
    : matchAnyId('device_id', deviceIds);
  // Faster than `pattern`, which has lookarounds.
  const candidatePattern = buildAlternation(uniqueNames);
  return [
    sql`
      UPDATE device_events SET ${buildAssignments(['subject', 'old_value', 'new_value'], pattern)}
      WHERE ${deviceCondition} AND type <> 'enrolled' AND field IS DISTINCT FROM 'assigned_user'
        AND concat(subject, old_value, new_value) ~* ${candidatePattern}
    `,
    sql`
      UPDATE compliance_reasons SET ${buildAssignments(['message'], pattern)}
      WHERE ${deviceCondition} AND resolved_at IS NOT NULL AND message ~* ${candidatePattern}
    `,
    // A payload outlives its file, whose name is derived from its subject.
    sql`
      UPDATE payloads SET ${buildAssignments(['name', 'subject', 'embedded_identity_name'], pattern)}, file_name = type
      WHERE org_id = ${orgId} AND file_path IS NULL AND concat_ws(' ', name, embedded_identity_name) ~* ${pattern}
    `,
    sql`
      UPDATE audit_events SET
        subject = subject || jsonb_build_object('name', ${selectErasedText("subject ->> 'name'", pattern)}),
        changes = ${selectErasedChanges('changes', pattern, sql`true`)}
      WHERE id = ANY(${auditEvents.map(event => event.id)})
    `,
  ];
}

/** Replaces the member's names and addresses in all that concerns them or `scope`, whose devices must be locked. */
export async function eraseMentions(
  write: AdminWrite,
  userId: string,
  scope: ErasureScope,
): Promise<void> {
  const { transaction, orgId } = write;
  const allNames = await listAllNames(transaction, userId, scope.deviceIds);
  const statements = [
    ...buildPersonalTextStatements(
      orgId,
      userId,
      scope,
      await buildNamePattern(write, allNames),
    ),
    ...buildHistoryStatements(
      orgId,
      scope,
      await buildNamePattern(write, scope.uniqueNames),
    ),
  ];
  for (const statement of statements) {
    await statement.execute(transaction);
  }
}
