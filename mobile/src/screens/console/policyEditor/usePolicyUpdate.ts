import type { Policy, PolicyInput } from '@tabard/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { getPolicy, updatePolicy } from '../../../api/policies';
import { useApi } from '../../../context/SessionContext';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  buildPolicyFormValues,
  type PolicyFormProps,
} from './policyFormValues';
import { usePolicyForm } from './usePolicyForm';

interface PolicyUpdateForm extends PolicyFormProps {
  submitForm(): Promise<void>;
  /** A save met a newer version, which the form now holds beneath the admin's edits. */
  hasConflict: boolean;
}

export function usePolicyUpdate(initialPolicy: Policy): PolicyUpdateForm {
  const api = useApi();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  // A refetch must not advance this version, or a save would overwrite changes that the form never showed.
  const [basePolicy, setBasePolicy] = useState(initialPolicy);
  const [hasConflict, setHasConflict] = useState(false);
  const form = usePolicyForm(basePolicy);
  const { id, version } = basePolicy;
  const update = useMutation({
    mutationFn: (input: PolicyInput) =>
      updatePolicy(api, id, { ...input, version }),
    onSuccess(policy) {
      showToast(
        policy.version === version
          ? { message: 'No changes to save', tone: 'info' }
          : { message: `Saved as version ${policy.version}`, tone: 'success' },
      );
      navigation.goBack();
    },
  });

  async function mergeLatestVersion(): Promise<void> {
    const latestPolicy = await getPolicy(api, id);
    form.reset(buildPolicyFormValues(latestPolicy), {
      keepDirtyValues: true,
      keepDirty: true,
    });
    setBasePolicy(latestPolicy);
    setHasConflict(true);
  }

  const submitForm = useFormSubmit(form, async input => {
    try {
      await update.mutateAsync(input);
    } catch (error) {
      if (!hasErrorCode(error, 'version_conflict')) {
        throw error;
      }
      await mergeLatestVersion();
    }
  });

  return { form, submitForm, hasConflict };
}
