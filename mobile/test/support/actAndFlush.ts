import { act } from '@testing-library/react-native';
import { flushPromises } from './flushPromises';

/** Runs `action`, then waits for the requests and renders that it causes. */
export async function actAndFlush(action?: () => unknown) {
  await act(async () => {
    await action?.();
    await flushPromises();
  });
}
