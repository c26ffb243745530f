import type { Policy } from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { FooterAction } from '../../../components/screen/FooterAction';
import { Screen } from '../../../components/screen/Screen';
import { ScrollContent } from '../../../components/screen/ScrollContent';
import { DiscardGuard } from '../../../forms/DiscardGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useCreatePolicy } from '../../../queries/policies';
import { AssignmentPrompt } from './AssignmentPrompt';
import { PolicyFields } from './PolicyFields';
import { usePolicyForm } from './policyForm';

export function NewPolicyEditor(): ReactNode {
  const form = usePolicyForm();
  const [createdPolicy, setCreatedPolicy] = useState<Policy | null>(null);
  const submitForm = useFormSubmit(form, useCreatePolicy(), setCreatedPolicy);

  if (createdPolicy) {
    return <AssignmentPrompt policy={createdPolicy} />;
  }
  return (
    <Screen
      title="New policy"
      footer={
        <FooterAction>
          <SubmitButton
            form={form}
            label="Create policy"
            onPress={submitForm}
          />
        </FooterAction>
      }
    >
      <ScrollContent>
        <PolicyFields form={form} />
      </ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
}
