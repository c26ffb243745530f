import * as z from 'zod';
import { idSchema, timestampSchema } from './common';
import { payloadSchema } from './payloads';

const actionStateSchema = z.enum([
  'pending',
  'downloaded',
  'awaiting_confirmation',
  'installed',
  'failed',
  'cancelled',
]);
export type ActionState = z.infer<typeof actionStateSchema>;

/** The states that keep a device Pending. */
export const PENDING_ACTION_STATES: readonly ActionState[] = [
  'pending',
  'downloaded',
  'awaiting_confirmation',
];

const AGENT_TRANSITIONS: Record<ActionState, readonly ActionState[]> = {
  pending: ['downloaded', 'awaiting_confirmation', 'failed'],
  downloaded: ['pending', 'awaiting_confirmation', 'failed'],
  awaiting_confirmation: ['pending', 'downloaded', 'installed', 'failed'],
  failed: ['pending', 'downloaded', 'awaiting_confirmation'],
  installed: ['pending', 'downloaded', 'awaiting_confirmation'],
  cancelled: [],
};

export function isTransitionAllowed(
  currentState: ActionState,
  nextState: ActionState,
): boolean {
  return AGENT_TRANSITIONS[currentState].includes(nextState);
}

const failureReasonSchema = z.enum([
  'hash_mismatch',
  'install_failed',
  'passcode_missing',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const FAILURE_REASON_LABELS: Record<FailureReason, string> = {
  hash_mismatch: 'File damaged, retry',
  install_failed: 'Could not be installed',
  passcode_missing: 'No passcode is set',
};

const confirmationSourceSchema = z.enum(['user', 'system']);
export type ConfirmationSource = z.infer<typeof confirmationSourceSchema>;

export const actionItemSchema = z.object({
  id: idSchema,
  state: actionStateSchema,
  failure_reason: failureReasonSchema.nullable(),
  confirmed_by: confirmationSourceSchema.nullable(),
  updated_at: timestampSchema,
  payload: payloadSchema,
});
export type ActionItem = z.infer<typeof actionItemSchema>;

export const actionStateUpdateSchema = z.object({
  state: actionStateSchema.exclude(['cancelled']),
  failure_reason: failureReasonSchema.exclude(['passcode_missing']).nullish(),
  confirmed_by: confirmationSourceSchema.nullish(),
});
export type ActionStateUpdate = z.infer<typeof actionStateUpdateSchema>;
