import { newEnrollmentCodeSchema, type EnrollmentCode } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { createEnrollmentCode } from '../../../api/enrollmentCodes';
import { SelectionButton } from '../../../components/inputs/SelectionButton';
import { MultiSelectSheet } from '../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApi } from '../../../context/SessionContext';
import { ChoiceField } from '../../../forms/ChoiceField';
import { FieldFrame } from '../../../forms/FieldFrame';
import { FormSheet } from '../../../forms/FormSheet';
import { NumberField } from '../../../forms/NumberField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useServerClock } from '../../../hooks/useServerClock';
import { usePolicyList } from '../../../queries/usePolicyList';
import { describePolicy } from '../policies/policySections';

const HOURS_PER_DAY = 24;
const LIFETIME_OPTIONS = [
  { value: 1, label: '1 hour' },
  { value: HOURS_PER_DAY, label: '1 day' },
  { value: 7 * HOURS_PER_DAY, label: '7 days' },
  { value: 30 * HOURS_PER_DAY, label: '30 days' },
];

const codeFormSchema = newEnrollmentCodeSchema
  .omit({ expires_at: true })
  .extend({ lifetimeHours: z.number() })
  .required();

interface NewCodeSheetProps {
  initialPolicyIds: string[];
  onCreated: (code: EnrollmentCode) => void;
  onClose: () => void;
}

export function NewCodeSheet({
  initialPolicyIds,
  onCreated,
  onClose,
}: NewCodeSheetProps): ReactNode {
  const api = useApi();
  const getServerTimeMs = useServerClock();
  const policyList = usePolicyList();
  const [isChoosingPolicies, setIsChoosingPolicies] = useState(false);
  const form = useSchemaForm(codeFormSchema, {
    lifetimeHours: 7 * HOURS_PER_DAY,
    max_uses: 1,
    policy_ids: initialPolicyIds,
  });
  const { field: policyIds, fieldState } = useController({
    control: form.control,
    name: 'policy_ids',
  });
  const creation = useMutation({
    mutationFn: ({
      lifetimeHours,
      ...fields
    }: z.output<typeof codeFormSchema>) =>
      createEnrollmentCode(api, {
        ...fields,
        expires_at: dayjs(getServerTimeMs())
          .add(lifetimeHours, 'hour')
          .toISOString(),
      }),
    onSuccess: onCreated,
  });
  const submitForm = useFormSubmit(form, creation.mutateAsync);

  const policyPicker = (
    <MultiSelectSheet
      title="Choose policies"
      list={policyList}
      searchLabel="Search policies"
      getSubtitle={describePolicy}
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title="No policies yet"
          description="A code works without one. You can assign policies after a tablet enrolls."
        />
      }
      initialIds={policyIds.value}
      onConfirm={policyIds.onChange}
      onClose={() => setIsChoosingPolicies(false)}
    />
  );
  return (
    <FormSheet
      form={form}
      title="New enrollment code"
      submitLabel="Create code"
      upperLayer={isChoosingPolicies && policyPicker}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="lifetimeHours"
        label="Expires after"
        options={LIFETIME_OPTIONS}
      />
      <NumberField
        form={form}
        name="max_uses"
        label="Maximum uses"
        hint="Each enrollment takes one use."
      />
      <FieldFrame
        label="Policies (optional)"
        hint="Assigned to each tablet as it enrolls."
        errorMessage={fieldState.error?.message}
      >
        <SelectionButton
          selectedIds={policyIds.value}
          items={policyList.items}
          placeholder="Choose policies"
          onPress={() => setIsChoosingPolicies(true)}
        />
      </FieldFrame>
    </FormSheet>
  );
}
