import type { CheckinRequest, CheckinResponse } from '@tabard/contract';
import { failPasscodeItems } from '../actions/failPasscodeItems';
import type { AgentSession } from '../auth/Session';
import {
  listOpenCommands,
  markCommandsDelivered,
  type OpenCommand,
} from '../commands/deliverCommands';
import { completeRetirement } from '../commands/retireDevices';
import { recomputeCompliance } from '../compliance/recomputeCompliance';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from '../db/database';
import { lockAgentDevice } from '../devices/lockDevices';
import { deliverMessages } from '../messages/deliverMessages';
import { listAssignedPolicies } from '../policies/listAssignedPolicies';
import { createLimitAlerts } from '../usage/createLimitAlerts';
import { getUsage } from '../usage/getUsage';
import { recordReportedUsage } from '../usage/recordReportedUsage';
import {
  buildFullResponse,
  buildUnchangedResponse,
  getSyncVersion,
  type Delivery,
} from './checkinResponses';
import { saveCheckinReport } from './saveCheckinReport';

/** A retire command is delivered alone, because the tablet then clears everything that it holds. */
async function deliverCommandsAndMessages(
  transaction: DatabaseTransaction,
  { deviceId, enrollmentId }: AgentSession,
  commands: OpenCommand[],
  now: Date,
): Promise<Delivery> {
  const retireCommand = commands.find(command => command.type === 'retire');
  if (retireCommand) {
    await completeRetirement(
      transaction,
      [deviceId],
      { issuedBy: retireCommand.issued_by, isForced: false },
      now,
    );
    return { commands: [retireCommand], messages: [] };
  }
  if (commands.length > 0) {
    await markCommandsDelivered(transaction, deviceId, now);
  }
  const messages = await deliverMessages(transaction, enrollmentId, now);
  return { commands, messages };
}

/** Handles any check-in, in one transaction. */
export function runFullCheckin(
  { runAgentTransaction, clock }: ServerContext,
  session: AgentSession,
  request: CheckinRequest,
): Promise<CheckinResponse> {
  return runAgentTransaction(async transaction => {
    const device = await lockAgentDevice(transaction, session);
    const now = clock.now();
    await saveCheckinReport(transaction, session, device, request, now);

    const isViewCurrent =
      request.sync_version === device.sync_version &&
      request.sync_version === (await getSyncVersion(transaction, device.id));
    // Confirming an item and becoming overdue both increment sync_version, so a current view needs neither step.
    if (!isViewCurrent) {
      if (request.inventory.is_passcode_set === false) {
        await failPasscodeItems(transaction, device.id, now);
      }
      await recomputeCompliance(transaction, [device.id], now);
    }

    const commands = await listOpenCommands(transaction, device.id);
    const isUpToDate = isViewCurrent && commands.length === 0;
    if (isUpToDate && request.usage === null) {
      return buildUnchangedResponse(device.sync_version, now);
    }

    const policies = await listAssignedPolicies(transaction, [device.id]);
    const storedUsage = await getUsage(
      transaction,
      device.id,
      policies,
      session.timeZone,
      now,
    );
    // Usage changes often and affects no reason, so it is saved where it causes no recomputation.
    const updatedUsage = await recordReportedUsage(
      transaction,
      device.id,
      storedUsage,
      request.usage,
      now,
    );
    if (isUpToDate && updatedUsage === null) {
      return buildUnchangedResponse(device.sync_version, now);
    }
    if (updatedUsage === null) {
      // A limit can be assigned or lowered below totals that are already stored.
      await createLimitAlerts(
        transaction,
        [{ ...storedUsage, device_id: device.id }],
        now,
      );
    }

    const delivery = await deliverCommandsAndMessages(
      transaction,
      session,
      commands,
      now,
    );
    const usage = updatedUsage ?? storedUsage;
    return buildFullResponse(
      transaction,
      device.id,
      { ...delivery, policies, usage },
      now,
    );
  });
}
