import {
  AUDIT_ACTION_LABELS,
  timestampInputSchema,
  type AuditEvent,
  type AuditFilter,
  type AuditListQuery,
  type CommandCounts,
  type Page,
} from '@tabard/contract';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import * as z from 'zod';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import type { Database, Tables } from '../db/database';
import {
  selectLabel,
  selectLocalTime,
  selectMemberReference,
} from '../db/expressions';
import { selectCells, streamCsv } from '../db/streamCsv';
import type { ExportFile } from '../http/csvExport';
import { createPage, decodeCursor } from '../http/pagination';

const cursorSchema = z.tuple([timestampInputSchema, z.int()]);

/** Null unless the event issued commands. Nearly all end as done, so only the others are indexed and counted. */
const COMMAND_COUNTS = sql<CommandCounts | null>`(
  SELECT json_build_object(
    'queued', coalesce(sum(count) FILTER (WHERE state = 'queued'), 0),
    'delivered', coalesce(sum(count) FILTER (WHERE state = 'delivered'), 0),
    'done', command_count - coalesce(sum(count), 0),
    'failed', coalesce(sum(count) FILTER (WHERE state = 'failed'), 0),
    'cancelled', coalesce(sum(count) FILTER (WHERE state = 'cancelled'), 0)
  )
  FROM (
    SELECT state, count(*) FROM commands
    WHERE audit_event_id = audit_events.id AND state <> 'done' GROUP BY state
  ) AS state_counts
  HAVING command_count IS NOT NULL
)`;

const COMMAND_COUNTS_TEXT = sql`CASE WHEN command_count > 0 THEN (
  SELECT string_agg(value || ' ' || key, ', ') FROM json_each_text(${COMMAND_COUNTS}) WHERE value <> '0'
) END`;

const CHANGES_TEXT = sql`(
  SELECT string_agg(concat(field, ': ', old_value || ' → ', coalesce(new_value, '(none)')), '; ')
  FROM jsonb_to_recordset(changes) AS change (field text, old_value text, new_value text)
)`;

function selectMidnight(
  date: string,
  dayOffset: number,
  timeZone: string,
): RawBuilder<string> {
  return sql`(${date}::date + ${dayOffset}::integer)::timestamp AT TIME ZONE ${timeZone}`;
}

/** The organisation's events that match `filter`, newest first. */
function selectEvents(
  db: Database,
  { orgId, timeZone }: Session,
  filter: AuditFilter,
): SelectQueryBuilder<Tables, 'audit_events', object> {
  const { actor_id: actorId, kind, subject_id: subjectId, from, to } = filter;
  let query = db
    .selectFrom('audit_events')
    .where(eb => eb.and({ org_id: orgId, actor_user_id: actorId, kind }))
    .where('subject', 'is not', null)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc');
  if (subjectId) {
    const eventIds = db
      .selectFrom('audit_event_subjects')
      .select('audit_event_id')
      .where('subject_id', '=', subjectId);
    query = query.where('id', 'in', eventIds);
  }
  if (from) {
    query = query.where('created_at', '>=', selectMidnight(from, 0, timeZone));
  }
  if (to) {
    query = query.where('created_at', '<', selectMidnight(to, 1, timeZone));
  }
  return query;
}

export async function listAuditEvents(
  db: Database,
  session: Session,
  { cursor, limit, ...filter }: AuditListQuery,
): Promise<Page<AuditEvent>> {
  let query = selectEvents(db, session, filter)
    .select(['id', 'action', 'kind', 'subject', 'changes', 'created_at'])
    .select([
      selectMemberReference('audit_events.actor_user_id').as('actor'),
      COMMAND_COUNTS.as('command_counts'),
    ])
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, cursorSchema);
    query = query.where(
      sql<boolean>`(created_at, id) < (${new Date(createdAt)}, ${id})`,
    );
  }
  const events = await query.execute();
  return createPage(events, limit, event => [event.created_at, event.id]);
}

export async function exportAuditEvents(
  { db, clock }: ServerContext,
  session: Session,
  filter: AuditFilter,
): Promise<ExportFile> {
  const { timeZone } = session;
  const columns = {
    [`Time (${timeZone})`]: selectLocalTime('created_at', timeZone),
    Person: sql`coalesce((SELECT display_name FROM members WHERE user_id = actor_user_id), 'Command line')`,
    'E-mail': sql`(SELECT email FROM members WHERE user_id = actor_user_id AND NOT is_erased)`,
    Action: sql`action`,
    Description: selectLabel('action', AUDIT_ACTION_LABELS),
    Subject: sql`subject ->> 'name'`,
    'Subject ID': sql`subject ->> 'id'`,
    Changes: CHANGES_TEXT,
    Commands: COMMAND_COUNTS_TEXT,
  };
  const query = selectEvents(db, session, filter).select(selectCells(columns));
  const { today } = await db
    .selectNoFrom(
      sql<string>`date(${clock.now()}::timestamptz AT TIME ZONE ${timeZone})`.as(
        'today',
      ),
    )
    .executeTakeFirstOrThrow();
  return {
    fileName: `activity-${today}.csv`,
    content: streamCsv(db, Object.keys(columns), sql`${query}`),
  };
}
