import type { EnrollmentCode } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { listEnrollmentCodes } from '../../../api/enrollmentCodes';
import { FloatingActionButton } from '../../../components/buttons/FloatingActionButton';
import { PagedItemList } from '../../../components/screen/PagedItemList';
import { Screen } from '../../../components/screen/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import type { ScreenProps } from '../../../navigation/routes';
import { queryKeys } from '../../../queries/queryKeys';
import { usePagedList } from '../../../queries/usePagedList';
import { useLiveInterval } from '../../../queries/useLiveInterval';
import { CodeRow } from './CodeRow';
import { CodeSheet } from './CodeSheet';
import { NewCodeSheet } from './NewCodeSheet';

export function EnrollmentScreen({
  route,
}: ScreenProps<'Enrollment'>): ReactNode {
  const api = useApi();
  const list = usePagedList(
    queryKeys.enrollmentCodeList,
    cursor => listEnrollmentCodes(api, { cursor }),
    { refetchInterval: useLiveInterval() },
  );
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
          initialPolicyIds={route.params ? [route.params.policyId] : []}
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
