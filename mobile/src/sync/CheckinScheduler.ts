import { useEffect } from 'react';
import type { Agent } from './agent';

/** Starts check-ins from an effect, so that screens render from the cache before any request. */
export function CheckinScheduler({ agent }: { agent: Agent }): null {
  useEffect(() => agent.startSchedule(), [agent]);
  return null;
}
