import type { ReactNode } from 'react';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { QueryPlaceholder } from '../../../components/states/QueryPlaceholder';
import { usePolicy } from '../../../queries/policies';
import type { ScreenProps } from '../../../routing/routes';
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
  const query = usePolicy(policyId);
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
