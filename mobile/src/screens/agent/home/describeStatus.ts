import type { InboxMessage } from '@tabard/contract';
import { listNetworkUsage } from '../../../components/device/summarizeUsage';
import type { IconName } from '../../../components/icons/Icon';
import { listOpenItems } from '../../../payloads/setupOrder';
import type { AgentView } from '../../../sync/agentView';
import { isLocationReason } from '../../../sync/localChanges';

interface StatusDescription {
  icon: IconName;
  headline: string;
  description: string;
}

export function isUnreadAndUrgent(message: InboxMessage): boolean {
  return message.priority === 'urgent' && message.read_at === null;
}

function hasAttentionBanner({ messages, usage }: AgentView): boolean {
  return (
    messages.some(isUnreadAndUrgent) ||
    listNetworkUsage(usage).some(({ summary }) => summary?.badge)
  );
}

function describeNextStep(view: AgentView): string {
  const [nextItem] = listOpenItems(view.action_items);
  const reasons = view.device.compliance_details;
  if (nextItem) {
    return `Next: ${nextItem.payload.name}`;
  }
  if (reasons.some(isLocationReason)) {
    return 'Next: turn on location';
  }
  if (view.unsupportedItems.length > 0) {
    return 'Next: update Tabard';
  }
  return reasons[0]?.remediation ?? 'Check in to see what is left.';
}

export function describeStatus(
  view: AgentView,
  organisationName: string,
): StatusDescription {
  switch (view.device.compliance) {
    case 'compliant':
      return {
        icon: 'shield-checkmark',
        headline: hasAttentionBanner(view)
          ? 'Setup is complete'
          : 'You are all set',
        description: `${view.device.name} has everything that ${organisationName} requires.`,
      };
    case 'pending':
      return {
        icon: 'download',
        headline: 'Finish setting up',
        description: describeNextStep(view),
      };
    default:
      return {
        icon: 'warning',
        headline: 'Needs your attention',
        description: `${view.device.name} does not meet the rules of ${organisationName}.`,
      };
  }
}
