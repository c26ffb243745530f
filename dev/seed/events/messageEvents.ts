import type { NewMessage } from '@tabard/contract';
import type { DemoEvent } from './DemoEvent';

interface DemoMessage extends Pick<NewMessage, 'title' | 'body' | 'priority'> {
  daysAgo: number;
  /** Goes to the tablets that have this policy. Without it, to all tablets. */
  policyName?: string;
}

const MESSAGES: DemoMessage[] = [
  {
    daysAgo: 26,
    priority: 'normal',
    title: 'Please install system updates this month',
    body: 'We have tested the latest iPadOS and Android updates with our apps. When your tablet offers one, leave it charging on Wi-Fi and let it install. It takes about 20 minutes.',
  },
  {
    daysAgo: 21,
    policyName: 'Delivery vans',
    priority: 'urgent',
    title: 'Do not leave tablets in vans overnight',
    body: 'A tablet was stolen from a parked van last night. Take yours with you at the end of your shift, or put it in a charging locker at the depot.',
  },
  {
    daysAgo: 19,
    policyName: 'Depot Wi-Fi',
    priority: 'urgent',
    title: 'The depot Wi-Fi password is changing',
    body: 'Open Actions and install the new Wi-Fi profile. You do not need to type a password.\n\nIf it will not install, call IT on extension 4100.',
  },
  {
    daysAgo: 7,
    priority: 'normal',
    title: 'New IT desk hours',
    body: 'Now that Bristol is open, the IT desk answers from 06:00 to 18:00 on weekdays and until noon on Saturdays. Call extension 4100 or write to it@example.com.',
  },
  {
    daysAgo: 1,
    policyName: 'Field sales',
    priority: 'normal',
    title: 'Mail is moving to a new server',
    body: 'Install the new mail profile from Actions this week. Your messages and folders move with you, and your password stays the same.',
  },
];

export const MESSAGE_EVENTS: DemoEvent[] = MESSAGES.map(
  ({ daysAgo, policyName, ...message }) => ({
    daysAgo,
    run: company =>
      company.adminClient.post('/messages', {
        ...message,
        filter: policyName
          ? { policy_id: company.getPolicyId(policyName) }
          : {},
      }),
  }),
);
