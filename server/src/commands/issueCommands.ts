import type { CommandCreation, NewCommand } from '@tabard/contract';
import type { Session } from '../auth/Session';
import type { ServerContext } from '../context';
import { lockTargetDevices } from '../devices/lockDevices';
import { queueCommands } from './queueCommands';
import { issueRetirement } from './retireDevices';

export async function issueCommands(
  { db, clock }: ServerContext,
  { orgId, userId: issuedBy }: Session,
  { type, force: isForced = false, ...target }: NewCommand,
): Promise<CommandCreation> {
  const createdCount = await db.transaction().execute(async transaction => {
    const now = clock.now();
    const deviceIds = await lockTargetDevices(transaction, orgId, target, now);
    return type === 'retire'
      ? issueRetirement(transaction, deviceIds, { issuedBy, isForced }, now)
      : queueCommands(transaction, deviceIds, { type, issuedBy }, now);
  });
  return { created_count: createdCount };
}
