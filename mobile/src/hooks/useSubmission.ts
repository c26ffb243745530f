import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState } from 'react';
import { isServerFailure, isSessionError } from '../api/ApiError';
import { useToast } from '../context/ToastContext';
import { getErrorMessage } from '../utils/getErrorMessage';

interface SubmissionHandlers<Result> {
  /** Not called once the owner has unmounted, so it may close an overlay or navigate. */
  onSuccess?: (result: Result) => void;
  /** For an error that a retry would repeat. Without it, the error is a toast. */
  onRefusal?: (error: unknown) => void;
}

export interface Submission<Input> {
  /** Never rejects, and does nothing while an earlier call is pending. */
  submitInput(input: Input): Promise<void>;
  isPending: boolean;
}

/**
 * One request at a time, owned by the calling component. A server failure is a toast with Retry,
 * which ends when the owner unmounts or its screen loses focus.
 */
export function useSubmission<Input = void, Result = unknown>(
  sendInput: (input: Input) => Result | Promise<Result>,
  handlers: SubmissionHandlers<Result> = {},
): Submission<Input> {
  const ownerId = useId();
  const navigation = useNavigation();
  const { showToast, dismissOwnedToast } = useToast();
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before the next render.
  const isPendingRef = useRef(false);
  // The latest render's callbacks, or null after unmounting.
  const ownerRef = useRef<
    ({ sendInput: typeof sendInput } & typeof handlers) | null
  >(null);

  useEffect(() => {
    ownerRef.current = { sendInput, ...handlers };
    return () => {
      ownerRef.current = null;
    };
  });
  useFocusEffect(
    useCallback(
      () => () => dismissOwnedToast(ownerId),
      [dismissOwnedToast, ownerId],
    ),
  );

  function reportError(error: unknown, input: Input): void {
    const owner = ownerRef.current;
    const toast = { message: getErrorMessage(error), tone: 'error' } as const;
    if (owner?.onRefusal && !isServerFailure(error)) {
      owner.onRefusal(error);
    } else if (owner && navigation.isFocused() && isServerFailure(error)) {
      showToast({ ...toast, ownerId, onRetry: () => submitInput(input) });
    } else if (!isSessionError(error)) {
      showToast(toast);
    }
  }

  async function submitInput(input: Input): Promise<void> {
    if (isPendingRef.current || ownerRef.current === null) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    dismissOwnedToast(ownerId);
    try {
      const result = await ownerRef.current.sendInput(input);
      ownerRef.current?.onSuccess?.(result);
    } catch (error) {
      reportError(error, input);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { submitInput, isPending };
}
