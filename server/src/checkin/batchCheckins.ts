import { setTimeout } from 'node:timers/promises';
import type { CheckinResponse } from '@tabard/contract';
import type { ServerContext } from '../context';
import { createBatcher } from '../db/batching';
import { DatabaseUnavailableError } from '../db/errors';
import { createUnavailableError } from '../http/pendingRequests';
import { handleCheckins, type CheckinResult } from './handleCheckins';
import { BusyDevice, type Checkin } from './lockCheckins';

const FIRST_RETRY_DELAY_MS = 10;
const RETRY_DELAY_FACTOR = 1.25;
/** The delays up to this one add up to about 25 s, which outlasts the locks of a frozen process. */
const MAX_RETRY_DELAY_MS = 5500;

/** When a batch fails, each of its check-ins runs alone, so that only the one at fault gets the error. */
async function handleBatch(
  context: ServerContext,
  checkins: readonly Checkin[],
): Promise<(CheckinResult | Error)[]> {
  try {
    return await handleCheckins(context, checkins);
  } catch (error) {
    if (checkins.length === 1 || error instanceof DatabaseUnavailableError) {
      throw error;
    }
    const results = await Promise.all(
      checkins.map(checkin =>
        handleCheckins(context, [{ ...checkin, isRetry: true }]).catch(
          (ownError: Error) => [ownError],
        ),
      ),
    );
    return results.flat();
  }
}

/** Concurrent check-ins form a batch. One whose device is busy joins a later batch. */
export function createCheckinBatcher(
  context: ServerContext,
): (checkin: Checkin) => Promise<CheckinResponse> {
  const addToBatch = createBatcher<Checkin, CheckinResponse | BusyDevice>(
    checkins => handleBatch(context, checkins),
  );

  return async checkin => {
    let result = await addToBatch(checkin);
    let delayMs = FIRST_RETRY_DELAY_MS;
    while (result instanceof BusyDevice) {
      if (delayMs > MAX_RETRY_DELAY_MS) {
        context.logger.warn(
          { deviceId: result.id },
          'Check-in timed out waiting for the device lock',
        );
        throw createUnavailableError();
      }
      await setTimeout(delayMs);
      delayMs *= RETRY_DELAY_FACTOR;
      result = await addToBatch({ ...checkin, isRetry: true });
    }
    return result;
  };
}
