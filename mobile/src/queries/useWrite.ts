import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { useApi } from '../context/SessionContext';
import { generateRequestId } from '../utils/generateRequestId';

/** Rejects on failure, so that its form or dialog shows the error. Its identity is stable. */
export type Write<Input = void, Result = void> = (
  input: Input,
) => Promise<Result>;

interface Attempt {
  inputJson: string;
  requestId: string;
}

/**
 * A request that changes something on the server, after which every query is refreshed. Repeating a
 * failed input repeats its `requestId`, so a write whose response was lost is applied once.
 */
export function useWrite<Input = void, Result = void>(
  sendRequest: (
    api: ApiClient,
    input: Input,
    requestId: string,
  ) => Promise<Result>,
): Write<Input, Result> {
  const api = useApi();
  const unconfirmedAttemptRef = useRef<Attempt | null>(null);

  const { mutateAsync } = useMutation({
    async mutationFn(input: Input) {
      const inputJson = JSON.stringify([input]);
      if (unconfirmedAttemptRef.current?.inputJson !== inputJson) {
        unconfirmedAttemptRef.current = {
          inputJson,
          requestId: generateRequestId(),
        };
      }
      const result = await sendRequest(
        api,
        input,
        unconfirmedAttemptRef.current.requestId,
      );
      unconfirmedAttemptRef.current = null;
      return result;
    },
  });
  return useCallback(input => mutateAsync(input), [mutateAsync]);
}

/** A deletion has no body for a request id, so its repetition is answered with 404. */
export async function ignoreNotFound(deletion: Promise<void>): Promise<void> {
  try {
    await deletion;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) {
      throw error;
    }
  }
}
