import { createHash } from 'node:crypto';
import type { Payload } from '@tabard/contract';
import type { StandInServer } from '../fakes/StandInServer';
import { buildActionItem, buildPayload } from './builders';

export function computeSha256(content: string) {
  return createHash('sha256').update(content).digest('hex');
}

/** Adds a pending action item whose file is `content`, and returns it. */
export function offerPayload(
  server: StandInServer,
  content: string,
  overrides: Partial<Payload> = {},
) {
  const payload = buildPayload({
    sha256: computeSha256(content),
    ...overrides,
  });
  const item = buildActionItem({ payload });
  server.state.payloadFiles.set(payload.id, content);
  server.state.view.action_items.push(item);
  server.state.view.device.compliance = 'pending';
  return item;
}
