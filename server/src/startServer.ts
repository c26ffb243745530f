import { createApp, type PluginRegistrar } from './app';
import type { ServerContext } from './context';
import { SCHEDULED_JOBS } from './jobList';
import { startJobs } from './jobs/startJobs';
import { OperatorError } from './OperatorError';

export interface RunningServer {
  address: string;
  /** Finishes the requests and jobs in progress, then closes the context. */
  stop(): Promise<void>;
}

export async function startServer(
  context: ServerContext,
  registerPlugins?: PluginRegistrar,
): Promise<RunningServer> {
  const { host, port } = context.config;
  const app = await createApp(context, registerPlugins);
  const address = await app.listen({ host, port }).catch((error: Error) => {
    throw new OperatorError(
      `Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`,
      { cause: error },
    );
  });
  const stopJobs = await startJobs(context, SCHEDULED_JOBS);
  return {
    address,
    async stop() {
      await Promise.all([app.close(), stopJobs()]);
      await context.close();
    },
  };
}
