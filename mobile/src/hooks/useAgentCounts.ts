import { useDeviceView } from './agentHooks';

interface AgentCounts {
  /** Includes failed items, which also need the employee. */
  openActionCount: number;
  unreadMessageCount: number;
}

export function useAgentCounts(): AgentCounts {
  const view = useDeviceView();
  return {
    openActionCount:
      view?.action_items.filter(item => item.state !== 'installed').length ?? 0,
    unreadMessageCount:
      view?.messages.filter(message => message.read_at === null).length ?? 0,
  };
}
