import { useQuery } from '@tanstack/react-query';
import { useSessionActions } from '../context/SessionContext';
import { POLLING_KEY, POLLING_OPTIONS } from '../queries/polling';

/** Picks up a change of name or role without a new sign-in. */
export function AccountPoller(): null {
  const { refreshAccount } = useSessionActions();
  useQuery({
    queryKey: [POLLING_KEY, 'account'],
    queryFn: refreshAccount,
    ...POLLING_OPTIONS,
  });
  return null;
}
