import { ServicesContext } from '../../src/context/ServicesContext';
import { useSession } from '../../src/context/SessionContext';
import { SessionProvider } from '../../src/app/SessionProvider';
import {
  ToastProvider,
  useHostedToast,
  type Toast,
} from '../../src/context/ToastContext';
import type { Tablet, TabletOptions } from './createTablet';
import { renderOnTablet } from './renderOnTablet';

/** Runs `useHook` under the session's providers, without any screen. */
export async function renderSessionHook<Result>(
  useHook: () => Result,
  source: Tablet | TabletOptions = {},
) {
  const results: Result[] = [];
  let toast: Toast | null = null;

  function HookProbe() {
    results.push(useHook());
    return null;
  }

  function LoadedHookProbe() {
    return useSession().status === 'loading' ? null : <HookProbe />;
  }

  function ToastProbe() {
    toast = useHostedToast();
    return null;
  }

  const app = await renderOnTablet(source, (services, runtime) => (
    <ServicesContext value={services}>
      <ToastProvider>
        <SessionProvider runtime={runtime}>
          <LoadedHookProbe />
        </SessionProvider>
        <ToastProbe />
      </ToastProvider>
    </ServicesContext>
  ));
  return {
    ...app,
    getResult: () => results[results.length - 1],
    getRenderCount: () => results.length,
    getToast: () => toast,
  };
}
