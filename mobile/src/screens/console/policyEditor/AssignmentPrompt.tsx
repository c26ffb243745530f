import type { Policy } from '@tabard/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUnguardedExit } from '../../../forms/useUnguardedExit';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import { AssignmentOptions } from '../policies/assignment/AssignmentOptions';

/** Follows the creation of a policy, with the ways in which it reaches a tablet. */
export function AssignmentPrompt({ policy }: { policy: Policy }): ReactNode {
  const navigation = useAppNavigation();
  const { exitScreen } = useUnguardedExit();
  return (
    <Screen
      title="Policy created"
      width="text"
      footer={
        <Button label="Assign later" variant="secondary" onPress={exitScreen} />
      }
    >
      <ScrollContent>
        <View>
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={policy.name}
            description="Once you assign it, tablets receive it at their next check-in."
          />
        </View>
        <AssignmentOptions
          policy={policy}
          onAssigned={exitScreen}
          onCreateCode={() =>
            navigation.replace('Enrollment', { policyId: policy.id })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
