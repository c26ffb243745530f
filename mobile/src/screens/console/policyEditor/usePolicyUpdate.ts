import {
  policySettingsSchema,
  type Policy,
  type PolicyEditPreview,
  type PolicyInput,
  type PolicyUpdate,
} from '@tabard/contract';
import { useState } from 'react';
import { hasErrorCode } from '../../../api/ApiError';
import { useToast } from '../../../context/ToastContext';
import { useFormSubmit } from '../../../forms/useFormSubmit';
import { usePolicyEditRequests } from '../../../queries/policies';
import { UserFacingError } from '../../../utils/getErrorMessage';
import {
  buildPolicyFormValues,
  usePolicyForm,
  type PolicyForm,
} from './policyForm';
import type { RequeueDialogProps } from './RequeueDialog';

interface PolicyUpdateForm {
  form: PolicyForm;
  /** The version that the form's edits apply to. */
  basePolicy: Policy;
  submitForm(): Promise<void>;
  /** A save got `version_conflict`, so the form holds the latest version merged with the admin's edits. */
  hasConflict: boolean;
  /** Set while a save waits for the admin to choose what is sent again. */
  requeueDialogProps: RequeueDialogProps | null;
}

interface PreviewedEdit {
  input: PolicyInput;
  preview: PolicyEditPreview;
}

function hasUnchangedPayloads(preview: PolicyEditPreview): boolean {
  return (
    preview.is_changed &&
    preview.changed.install_count < preview.all.install_count
  );
}

/** A save replaces every setting, so it would change a value that only a newer server knows. */
function assertKnownSettings(policy: Policy): void {
  if (!policySettingsSchema.safeParse(policy).success) {
    throw new UserFacingError(
      'This policy has a setting that this version does not know. Update Tabard to edit it.',
    );
  }
}

/** Resolves to null when the stored policy has a newer version than the request. */
async function catchVersionConflict<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'version_conflict')) {
      return null;
    }
    throw error;
  }
}

export function usePolicyUpdate(
  policy: Policy,
  onSaved: () => void,
): PolicyUpdateForm {
  const { showToast } = useToast();
  const { fetchPolicy, previewEdit, updatePolicy } = usePolicyEditRequests(
    policy.id,
  );
  // A refetch must not advance this version, or a save would overwrite changes that the form never showed.
  const [basePolicy, setBasePolicy] = useState(policy);
  const [hasConflict, setHasConflict] = useState(false);
  const [requeue, setRequeue] = useState<PolicyUpdate['requeue']>('changed');
  const [previewedEdit, setPreviewedEdit] = useState<PreviewedEdit | null>(
    null,
  );
  const form = usePolicyForm(basePolicy);
  const { version } = basePolicy;

  async function mergeLatestVersion(): Promise<void> {
    const latestPolicy = await fetchPolicy();
    form.reset(buildPolicyFormValues(latestPolicy), {
      keepDirtyValues: true,
      keepDirty: true,
    });
    setBasePolicy(latestPolicy);
    setHasConflict(true);
  }

  async function saveEdit(input: PolicyInput): Promise<void> {
    const savedPolicy = await catchVersionConflict(
      updatePolicy({ ...input, version, requeue }),
    );
    if (savedPolicy === null) {
      await mergeLatestVersion();
      return;
    }
    showToast(
      savedPolicy.version === version
        ? { message: 'No changes to save', tone: 'info' }
        : {
            message: `Saved as version ${savedPolicy.version}`,
            tone: 'success',
          },
    );
    onSaved();
  }

  const submitForm = useFormSubmit(form, async input => {
    assertKnownSettings(basePolicy);
    // The newer version can be this edit, saved without a response. Repeating its `request_id` then succeeds.
    const preview =
      policy.device_count > 0 &&
      (await catchVersionConflict(previewEdit({ ...input, version, requeue })));
    if (preview && hasUnchangedPayloads(preview)) {
      setPreviewedEdit({ input, preview });
    } else {
      await saveEdit(input);
    }
  });

  return {
    form,
    basePolicy,
    submitForm,
    hasConflict,
    requeueDialogProps: previewedEdit && {
      preview: previewedEdit.preview,
      requeue,
      onChange: setRequeue,
      onConfirm: () => saveEdit(previewedEdit.input),
      onClose: () => setPreviewedEdit(null),
    },
  };
}
