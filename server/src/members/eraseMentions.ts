import {
  MAX_MESSAGE_BODY_LENGTH,
  MAX_MESSAGE_TITLE_LENGTH,
} from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';
import type { AdminWrite } from '../audit/adminWrite';
import type { DatabaseTransaction } from '../db/database';
import { matchAnyId } from '../db/expressions';

export const ERASED_NAME = 'Erased member';

/** The fields of a recorded change that can name a person. `device` and `recipients` hold a device's name. */
const TEXT_FIELDS = [
  'display_name',
  'email',
  'name',
  'notes',
  'title',
  'body',
  'device',
  'recipients',
];

/** In a `device_events` row, the member who had the device before that event. */
const PREVIOUS_USER_ID = sql`(
  SELECT actor_user_id FROM device_events AS earlier
  WHERE earlier.device_id = device_events.device_id AND earlier.id < device_events.id AND earlier.type = 'enrolled'
  ORDER BY earlier.id DESC LIMIT 1
)`;

/** The records whose text an erasure rewrites, with their history and Activity. */
interface ErasureScope {
  deviceIds: string[];
  messageIds: string[];
}

function buildAlternation(texts: readonly string[]): string {
  return texts
    .map(text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'))
    .join('|');
}

/** The member's addresses, and their names of several words that no other member has. */
async function listUniqueNames(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM members AS erased, unnest(former_names || display_name || email) AS name
    WHERE user_id = ${userId} AND name ~ '[ @]' AND NOT EXISTS (
      SELECT FROM members WHERE org_id = erased.org_id AND user_id <> erased.user_id AND name IN (display_name, email)
    )
  `.execute(transaction);
  return rows.map(row => row.name);
}

/** The devices that the member enrolled and their messages, and any other that holds one of `listUniqueNames`. */
export async function getErasureScope(
  { transaction, orgId }: AdminWrite,
  userId: string,
): Promise<ErasureScope> {
  const pattern = buildAlternation(await listUniqueNames(transaction, userId));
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
  return { deviceIds, messageIds: messages.map(message => message.id) };
}

/**
 * A regular expression for every name and address that the member has had, as whole words. It
 * does not match the start or end of another member's longer name.
 */
async function buildNamePattern(
  transaction: DatabaseTransaction,
  orgId: string,
  userId: string,
  deviceIds: readonly string[],
): Promise<string> {
  const deviceCondition = matchAnyId('device_id', deviceIds);
  const { rows } = await sql<{ name: string; is_own: boolean }>`
    SELECT name, bool_or(user_id = ${userId}) AS is_own
    FROM (
      SELECT unnest(former_names || display_name || email) AS name, user_id FROM members WHERE user_id = ${userId}
      UNION
      SELECT display_name, user_id FROM members WHERE org_id = ${orgId}
      UNION
      SELECT subject, actor_user_id FROM device_events WHERE ${deviceCondition} AND type = 'enrolled'
      UNION
      SELECT old_value, ${PREVIOUS_USER_ID} FROM device_events WHERE ${deviceCondition} AND field = 'assigned_user'
    ) AS names
    GROUP BY name
  `.execute(transaction);
  const ownNames = rows.filter(row => row.is_own).map(row => row.name);
  const longerNames = rows
    .filter(
      row => !row.is_own && ownNames.some(name => row.name.includes(name)),
    )
    .map(row => row.name);
  const keptNames = buildAlternation([ERASED_NAME, ...longerNames]);
  return String.raw`(?<!\w)(?!(?:${keptNames})\M)(?:${buildAlternation(ownNames)})(?<!\m(?:${keptNames}))(?!\w)`;
}

/** Each statement replaces the member's names in one table. */
function buildStatements(
  orgId: string,
  userId: string,
  { deviceIds, messageIds }: ErasureScope,
  pattern: string,
): RawBuilder<unknown>[] {
  const replaceNames = (text: string): RawBuilder<string> =>
    sql`regexp_replace(${sql.raw(text)}, ${pattern}, ${ERASED_NAME}, 'gi')`;
  const replaceInChanges = (
    changes: string,
  ): RawBuilder<unknown> => sql`to_jsonb(ARRAY(
    SELECT CASE WHEN change ->> 'field' = ANY(${TEXT_FIELDS}) THEN change || jsonb_build_object(
      'old_value', ${replaceNames("change ->> 'old_value'")},
      'new_value', ${replaceNames("change ->> 'new_value'")}
    ) ELSE change END
    FROM jsonb_array_elements(${sql.raw(changes)}) AS change
  ))`;
  const deviceCondition = matchAnyId('device_id', deviceIds);
  return [
    sql`
      UPDATE devices SET
        reported_name = ${replaceNames('reported_name')},
        custom_name = ${replaceNames('custom_name')},
        notes = ${replaceNames('notes')},
        last_readable_inventory = last_readable_inventory - 'reported_name' - 'carrier'
      WHERE ${matchAnyId('id', deviceIds)}
    `,
    // Assigned users are matched by id, so that another member with the same name stays in the history.
    sql`
      UPDATE device_events SET
        subject = CASE WHEN type = 'enrolled' AND actor_user_id = ${userId} THEN ${ERASED_NAME} ELSE subject END,
        old_value = CASE
          WHEN field = 'assigned_user' AND ${PREVIOUS_USER_ID} = ${userId} THEN ${ERASED_NAME}
          WHEN field = ANY(${TEXT_FIELDS}) THEN ${replaceNames('old_value')}
          ELSE old_value
        END,
        new_value = CASE
          WHEN field = 'assigned_user' AND actor_user_id = ${userId} THEN ${ERASED_NAME}
          WHEN field = ANY(${TEXT_FIELDS}) THEN ${replaceNames('new_value')}
          ELSE new_value
        END
      WHERE ${deviceCondition} AND type IN ('enrolled', 'field_changed')
    `,
    sql`
      UPDATE commands SET result = jsonb_set(result, '{changes}', ${replaceInChanges("result -> 'changes'")})
      WHERE ${deviceCondition} AND result ? 'changes'
    `,
    sql`
      UPDATE commands SET cancellation_reason = ${replaceNames('cancellation_reason')}
      WHERE ${deviceCondition} AND cancellation_reason IS NOT NULL
    `,
    // These two types can name a member, or a member's device, on a device that they never had.
    sql`
      UPDATE alerts SET body = ${replaceNames('body')}
      WHERE org_id = ${orgId} AND (${deviceCondition} OR type IN ('lost_device_enrollment', 'asset_tag_unlinked'))
    `,
    sql`
      UPDATE messages SET
        title = left(${replaceNames('title')}, ${MAX_MESSAGE_TITLE_LENGTH}),
        body = left(${replaceNames('body')}, ${MAX_MESSAGE_BODY_LENGTH})
      WHERE ${matchAnyId('id', messageIds)}
    `,
    sql`
      UPDATE audit_events SET
        subject = subject || jsonb_build_object('name', ${replaceNames("subject ->> 'name'")}),
        changes = ${replaceInChanges('changes')}
      WHERE id IN (
        SELECT audit_event_id FROM audit_event_subjects
        WHERE subject_id = ANY(${[userId, ...deviceIds, ...messageIds]}::text[])
      )
    `,
  ];
}

/** Replaces the member's names and addresses in all that concerns them or `scope`, whose devices must be locked. */
export async function eraseMentions(
  { transaction, orgId }: AdminWrite,
  userId: string,
  scope: ErasureScope,
): Promise<void> {
  const pattern = await buildNamePattern(
    transaction,
    orgId,
    userId,
    scope.deviceIds,
  );
  for (const statement of buildStatements(orgId, userId, scope, pattern)) {
    await statement.execute(transaction);
  }
}
