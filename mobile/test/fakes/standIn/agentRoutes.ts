import {
  actionStateUpdateSchema,
  checkinRequestSchema,
  isTransitionAllowed,
  PENDING_ACTION_STATES,
  type ActionItem,
  type Compliance,
  type InboxMessage,
} from '@tabard/contract';
import type { CheckinResult } from '../../../src/api/checkin';
import {
  buildErrorResponse,
  NOT_FOUND,
  StandInResponse,
  type Routes,
  type StandInRequest,
} from './http';
import type { StandInState } from './StandInState';

function computeCompliance(items: ActionItem[]): Compliance {
  if (items.some(item => item.state === 'failed')) {
    return 'noncompliant';
  }
  return items.some(item => PENDING_ACTION_STATES.includes(item.state))
    ? 'pending'
    : 'compliant';
}

/** The cursor is the id of the newest message that the tablet has. */
function listNewerMessages(
  messages: InboxMessage[],
  cursor: string | null | undefined,
): InboxMessage[] {
  const cursorIndex = messages.findIndex(({ id }) => id === cursor);
  return cursorIndex === -1 ? messages : messages.slice(0, cursorIndex);
}

export function createAgentRoutes(state: StandInState): Routes {
  let syncVersion = 0;
  let versionedViewJson = '';

  function checkIn({ body }: StandInRequest): CheckinResult {
    const request = checkinRequestSchema.parse(body);
    const finishedIds = [
      ...request.acked_command_ids,
      ...request.failed_commands.map(({ id }) => id),
    ];
    state.commands = state.commands.filter(
      ({ id }) => !finishedIds.includes(id),
    );
    if (state.commands.some(({ type }) => type === 'retire')) {
      state.closeEnrollments();
    }
    if (JSON.stringify(state.view) !== versionedViewJson) {
      versionedViewJson = JSON.stringify(state.view);
      syncVersion += 1;
    }
    const receipt = {
      server_time: state.getTimestamp(),
      sync_version: syncVersion,
      inbox_cursor: state.view.messages[0]?.id ?? 'empty',
    };
    return request.sync_version === syncVersion && state.commands.length === 0
      ? { ...receipt, is_unchanged: true }
      : {
          ...receipt,
          is_unchanged: false,
          commands: state.commands,
          ...state.view,
          messages: listNewerMessages(
            state.view.messages,
            request.inbox_cursor,
          ),
        };
  }

  function setActionState(
    { body }: StandInRequest,
    itemId: string,
  ): ActionItem {
    const update = actionStateUpdateSchema.parse(body);
    const item = state.view.action_items.find(({ id }) => id === itemId);
    if (!item) {
      throw NOT_FOUND;
    }
    if (
      item.state !== update.state &&
      !isTransitionAllowed(item.state, update.state)
    ) {
      throw buildErrorResponse(
        409,
        'invalid_transition',
        'This item has changed',
      );
    }
    item.state = update.state;
    item.failure_reason = update.failure_reason ?? null;
    item.confirmed_by = update.confirmed_by ?? null;
    const { device, action_items: items } = state.view;
    device.compliance = computeCompliance(items);
    device.compliance_details = device.compliance_details.filter(
      reason => reason.action_item_id !== itemId || item.state !== 'installed',
    );
    return item;
  }

  return {
    'POST /checkin': checkIn,
    'POST /actions/:id/state': setActionState,
    'POST /messages/:id/read': (_request, messageId) => {
      const message = state.view.messages.find(({ id }) => id === messageId);
      if (!message) {
        throw NOT_FOUND;
      }
      message.read_at ??= state.getTimestamp();
    },
    'POST /unenroll-request': () => {
      state.view.device.status = 'retire_requested';
    },
    'GET /payloads/:id/file': (_request, payloadId) => {
      const content = state.payloadFiles.get(payloadId);
      return content === undefined
        ? NOT_FOUND
        : new StandInResponse(200, content, 'application/octet-stream');
    },
    'POST /payloads/:id/download-url': ({ serverUrl }, payloadId) => ({
      url: `${serverUrl}/downloads/${payloadId}`,
      expires_at: state.getTimestamp(),
    }),
  };
}
