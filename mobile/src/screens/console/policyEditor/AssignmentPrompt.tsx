import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ListRow } from '../../../components/rows/ListRow';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { EmptyState } from '../../../components/states/EmptyState';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AssignDevicesSheet } from '../policies/AssignDevicesSheet';

/** Follows the creation of a policy, with the ways in which it reaches a tablet. */
export function AssignmentPrompt({ policy }: { policy: Policy }): ReactNode {
  const navigation = useAppNavigation();
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <Screen
      title="Policy created"
      width="text"
      footer={
        <Button
          label="Assign later"
          variant="secondary"
          onPress={navigation.goBack}
        />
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
        <RowGroup footnote="To assign it to a whole group, filter the list in Devices and select all that match.">
          <ListRow
            icon="tablet-portrait-outline"
            title="Assign to devices"
            subtitle="For tablets that are already enrolled"
            onPress={() => setIsAssigning(true)}
          />
          <ListRow
            icon="qr-code-outline"
            title="Create an enrollment code"
            subtitle="New tablets get it as they enroll"
            onPress={() =>
              navigation.replace('Enrollment', { policyId: policy.id })
            }
          />
        </RowGroup>
      </ScrollContent>
      {isAssigning && (
        <AssignDevicesSheet
          policy={policy}
          onDone={navigation.goBack}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </Screen>
  );
}
