import { useDeviceView } from './agentHooks';

interface AgentCounts {
  /** Includes failed items, which also need the employee. */
  openActionCount: number;
  unreadMessageCount: number;
}

export function useAgentCounts(): AgentCounts {
  const view = useDeviceView();
  if (view === null) {
    return { openActionCount: 0, unreadMessageCount: 0 };
  }
  const openItems = view.action_items.filter(
    item => item.state !== 'installed',
  );
  return {
    openActionCount: openItems.length + view.unsupportedItems.length,
    unreadMessageCount: view.messages.filter(
      message => message.read_at === null,
    ).length,
  };
}
