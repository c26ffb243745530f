import {
  FAILURE_REASON_LABELS,
  getEffectiveSettings,
  isTransitionAllowed,
  LOCATION_DENIED_LABEL,
  type ActionItem,
  type ActionStateUpdate,
  type Compliance,
  type ComplianceReason,
  type Device,
  type DeviceView,
  type FailureReason,
  type Inventory,
  type LocationPermission,
} from '@tabard/contract';
import type { StandaloneEntry } from './outbox';

// These predict the view that the server returns once it has a change. The next check-in replaces the prediction.

type PredictedReason = Omit<ComplianceReason, 'started_at'>;

const LOCATION_REASONS: Record<LocationPermission, PredictedReason | null> = {
  granted: null,
  undetermined: {
    code: 'action_pending',
    message: 'Location is not turned on yet',
    remediation: 'Turn it on from Home.',
    action_item_id: null,
  },
  denied: {
    code: 'location_permission_denied',
    message: LOCATION_DENIED_LABEL,
    remediation: "Allow location access for Tabard in the tablet's settings.",
    action_item_id: null,
  },
};

/** A denied or an unanswered location request. */
export function isLocationReason(reason: ComplianceReason): boolean {
  return (
    reason.code === 'location_permission_denied' ||
    (reason.code === 'action_pending' && reason.action_item_id === null)
  );
}

function buildFailedReason(
  item: ActionItem,
  failureReason: FailureReason,
): PredictedReason {
  return {
    code: 'payload_failed',
    message: `${item.payload.name} failed: ${FAILURE_REASON_LABELS[failureReason]}`,
    remediation: 'Install it again from Actions.',
    action_item_id: item.id,
  };
}

/** "No passcode is set" starts with the confirmation, and then lasts whatever happens to the item. */
function predictPasscodeReason(
  item: ActionItem,
  device: Device,
): PredictedReason | undefined {
  if (item.payload.type !== 'passcode' || device.is_passcode_set !== false) {
    return undefined;
  }
  return item.state === 'installed'
    ? buildFailedReason(item, 'passcode_missing')
    : device.compliance_details.find(
        reason =>
          reason.code === 'payload_failed' && reason.action_item_id === item.id,
      );
}

function predictStateReason(item: ActionItem): PredictedReason | null {
  switch (item.state) {
    case 'installed':
      return null;
    case 'failed':
      return buildFailedReason(item, item.failure_reason ?? 'install_failed');
    default:
      return {
        code: 'action_pending',
        message: `${item.payload.name} is not installed yet`,
        remediation: 'Install it from Actions.',
        action_item_id: item.id,
      };
  }
}

function predictCompliance(reasons: ComplianceReason[]): Compliance {
  if (reasons.some(({ code }) => code !== 'action_pending')) {
    return 'noncompliant';
  }
  return reasons.length > 0 ? 'pending' : 'compliant';
}

function replaceReason(
  device: Device,
  isOutdated: (reason: ComplianceReason) => boolean,
  newReason: PredictedReason | null,
): Device {
  const reasons = device.compliance_details.filter(
    reason => !isOutdated(reason),
  );
  if (newReason) {
    reasons.push({ ...newReason, started_at: device.last_checkin });
  }
  return {
    ...device,
    compliance: predictCompliance(reasons),
    compliance_reasons: reasons.map(({ message }) => message),
    compliance_details: reasons,
  };
}

function applyStateUpdate(
  view: DeviceView,
  itemId: string,
  update: ActionStateUpdate,
): DeviceView {
  const oldItem = view.action_items.find(({ id }) => id === itemId);
  if (!oldItem || !isTransitionAllowed(oldItem.state, update.state)) {
    return view;
  }
  const newItem: ActionItem = {
    ...oldItem,
    state: update.state,
    failure_reason: update.failure_reason ?? null,
    confirmed_by: update.confirmed_by ?? null,
  };
  return {
    ...view,
    action_items: view.action_items.map(item =>
      item === oldItem ? newItem : item,
    ),
    device: replaceReason(
      view.device,
      reason => reason.action_item_id === itemId,
      predictPasscodeReason(newItem, view.device) ??
        predictStateReason(newItem),
    ),
  };
}

/** Call it before `applyEntry`: the server's `is_passcode_set` predates a passcode that was just set. */
export function applyPasscodeReading(
  view: DeviceView,
  inventory: Inventory | null,
): DeviceView {
  const { is_passcode_set } = inventory ?? view.device;
  return { ...view, device: { ...view.device, is_passcode_set } };
}

export function applyEntry(
  view: DeviceView,
  entry: StandaloneEntry,
): DeviceView {
  if (entry.type === 'action_state') {
    return applyStateUpdate(view, entry.itemId, entry.update);
  }
  return {
    ...view,
    messages: view.messages.map(message =>
      message.id === entry.messageId && message.read_at === null
        ? { ...message, read_at: entry.readAt }
        : message,
    ),
  };
}

export function applyLocationPermission(
  view: DeviceView,
  permission: LocationPermission,
): DeviceView {
  const { locationIntervalMin } = getEffectiveSettings(view.policies);
  if (!locationIntervalMin || permission === view.device.location_permission) {
    return view;
  }
  return {
    ...view,
    device: replaceReason(
      { ...view.device, location_permission: permission },
      isLocationReason,
      LOCATION_REASONS[permission],
    ),
  };
}
