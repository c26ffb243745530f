import type { MemberReference } from '@tabard/contract';
import { sql, type RawBuilder } from 'kysely';

/** A JSON subquery for the member that `userIdColumn` of the enclosing query names. A null column gives null. */
export function selectMemberReference(
  userIdColumn: `${string}.${string}`,
): RawBuilder<MemberReference> {
  return sql`(
    SELECT json_build_object('user_id', user_id, 'display_name', display_name)
    FROM members WHERE members.user_id = ${sql.ref(userIdColumn)}
  )`;
}
