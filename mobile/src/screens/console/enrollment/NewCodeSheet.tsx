import {
  enrollmentCodeFieldsSchema,
  type EnrollmentCode,
} from '@tabard/contract';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { MultiSelectSheet } from '../../../components/overlays/MultiSelectSheet';
import { EmptyState } from '../../../components/states/EmptyState';
import { ChoiceField } from '../../../forms/ChoiceField';
import { FormSheet } from '../../../forms/FormSheet';
import { NumberField } from '../../../forms/NumberField';
import { SelectionField } from '../../../forms/SelectionField';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useSchemaForm } from '../../../forms/useSchemaForm';
import { useCreateEnrollmentCode } from '../../../queries/enrollmentCodes';
import { useGroupList } from '../../../queries/groups';
import { usePolicyList } from '../../../queries/policies';
import { GroupPickerSheet } from '../groups/GroupPickerSheet';
import { describePolicy } from '../policies/policySections';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const LIFETIME_OPTIONS = [
  { value: MINUTES_PER_HOUR, label: '1 hour' },
  { value: MINUTES_PER_DAY, label: '1 day' },
  { value: 7 * MINUTES_PER_DAY, label: '7 days' },
  { value: 30 * MINUTES_PER_DAY, label: '30 days' },
];

const codeFormSchema = enrollmentCodeFieldsSchema
  .extend({ lifetime_min: z.number() })
  .required();

interface NewCodeSheetProps {
  initialPolicyId?: string;
  initialGroupId?: string;
  onCreated: (code: EnrollmentCode) => void;
  onClose: () => void;
}

export function NewCodeSheet({
  initialPolicyId,
  initialGroupId,
  onCreated,
  onClose,
}: NewCodeSheetProps): ReactNode {
  const groupList = useGroupList();
  const policyList = usePolicyList();
  const [picker, setPicker] = useState<'group' | 'policies' | null>(null);
  const form = useSchemaForm(codeFormSchema, {
    lifetime_min: 7 * MINUTES_PER_DAY,
    max_uses: 1,
    group_id: initialGroupId ?? null,
    policy_ids: initialPolicyId ? [initialPolicyId] : [],
  });
  const { control } = form;
  const groupId = useController({ control, name: 'group_id' }).field;
  const policyIds = useController({ control, name: 'policy_ids' }).field;
  const submitForm = useFormSubmit(form, useCreateEnrollmentCode(), onCreated);

  return (
    <>
      <FormSheet
        form={form}
        title="New enrollment code"
        submitLabel="Create code"
        onSubmit={submitForm}
        onClose={onClose}
      >
        <ChoiceField
          form={form}
          name="lifetime_min"
          label="Expires after"
          options={LIFETIME_OPTIONS}
        />
        <NumberField
          form={form}
          name="max_uses"
          label="Maximum uses"
          hint="Each enrollment takes one use."
        />
        <SelectionField
          form={form}
          name="group_id"
          label="Group (optional)"
          hint="Each tablet joins it and gets its policies."
          list={groupList}
          placeholder="Choose a group"
          onPress={() => setPicker('group')}
        />
        <SelectionField
          form={form}
          name="policy_ids"
          label="Policies (optional)"
          hint="On top of the group's and those for all devices."
          list={policyList}
          placeholder="Choose policies"
          onPress={() => setPicker('policies')}
        />
      </FormSheet>
      {picker === 'group' && (
        <GroupPickerSheet
          selectedId={groupId.value}
          onSelect={group => groupId.onChange(group?.id ?? null)}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'policies' && (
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
          onClose={() => setPicker(null)}
        />
      )}
    </>
  );
}
