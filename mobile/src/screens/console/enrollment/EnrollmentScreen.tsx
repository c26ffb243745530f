import type { EnrollmentCode } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { ScreenProps } from '../../../routing/routes';
import { useEnrollmentCodeList } from '../../../queries/enrollmentCodes';
import { CodeRow } from './CodeRow';
import { CodeSheet } from './CodeSheet';
import { NewCodeSheet } from './NewCodeSheet';

export function EnrollmentScreen({
  route,
}: ScreenProps<'Enrollment'>): ReactNode {
  const list = useEnrollmentCodeList();
  const [isCreating, setIsCreating] = useState(route.params !== undefined);
  const [selectedCode, setSelectedCode] = useState<EnrollmentCode | null>(null);
  // The list has the current use count, but lacks a new code until it has refetched.
  const openCode =
    list.items.find(({ code }) => code === selectedCode?.code) ?? selectedCode;

  function showNewCode(code: EnrollmentCode): void {
    setIsCreating(false);
    setSelectedCode(code);
  }

  return (
    <Screen
      title="Enrollment"
      floatingControls={
        <FloatingActionButton
          label="New code"
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <PagedItemList
        list={list}
        getKey={({ code }) => code}
        renderItem={code => <CodeRow code={code} onPress={setSelectedCode} />}
        emptyState={
          <EmptyState
            icon="qr-code-outline"
            title="No enrollment codes yet"
            description="An employee scans a code and signs in to enroll a tablet."
            action={{
              label: 'Create a code',
              onPress: () => setIsCreating(true),
            }}
          />
        }
      />
      {isCreating && (
        <NewCodeSheet
          initialPolicyId={route.params?.policyId}
          initialGroupId={route.params?.groupId}
          onCreated={showNewCode}
          onClose={() => setIsCreating(false)}
        />
      )}
      {openCode && (
        <CodeSheet code={openCode} onClose={() => setSelectedCode(null)} />
      )}
    </Screen>
  );
}
