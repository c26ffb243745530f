import type { PolicyInput } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { createPolicy } from '../../../api/policies';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { useApi } from '../../../context/SessionContext';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { AssignmentPrompt } from './AssignmentPrompt';
import { PolicyFields } from './PolicyFields';
import { usePolicyForm } from './usePolicyForm';

export function NewPolicyEditor(): ReactNode {
  const api = useApi();
  const form = usePolicyForm();
  const creation = useMutation({
    mutationFn: (input: PolicyInput) => createPolicy(api, input),
  });
  const submitForm = useFormSubmit(form, creation.mutateAsync);

  if (creation.isSuccess) {
    return <AssignmentPrompt policy={creation.data} />;
  }
  return (
    <Screen
      title="New policy"
      footer={
        <SubmitButton form={form} label="Create policy" onPress={submitForm} />
      }
    >
      <ScrollContent>
        <PolicyFields form={form} />
      </ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
}
