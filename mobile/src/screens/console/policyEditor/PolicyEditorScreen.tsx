import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getPolicy } from '../../../api/policies';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { QueryPlaceholder } from '../../../components/states/QueryPlaceholder';
import { useApi } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { NewPolicyEditor } from './NewPolicyEditor';
import { StoredPolicyEditor } from './StoredPolicyEditor';

export function PolicyEditorScreen({
  route,
}: ScreenProps<'PolicyEditor'>): ReactNode {
  return route.params ? (
    <PolicyLoader policyId={route.params.policyId} />
  ) : (
    <NewPolicyEditor />
  );
}

function PolicyLoader({ policyId }: { policyId: string }): ReactNode {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.policy(policyId),
    queryFn: () => getPolicy(api, policyId),
    // The form takes its values once, so it must not start from a cached version.
    gcTime: 0,
  });
  if (query.data) {
    return (
      <StoredPolicyEditor
        policy={query.data}
        fetchedAtMs={query.dataUpdatedAt}
      />
    );
  }
  return (
    <Screen title="Edit policy">
      <ScrollContent>
        <QueryPlaceholder query={query} />
      </ScrollContent>
    </Screen>
  );
}
