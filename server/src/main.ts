import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { openContext } from './context';
import { createLogger } from './logger';
import { exitWithError } from './OperatorError';
import { startServer } from './startServer';
import { systemClock } from './time';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const context = await openContext(config, systemClock, logger);
  // The server accepts requests before its jobs have started, so signals are handled from here on.
  const pendingServer = startServer(context).catch(exitWithError);
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      if (err) {
        logger.fatal({ err }, 'Shutting down after an uncaught error');
      } else {
        logger.info({ signal }, 'Shutting down');
      }
      const server = await pendingServer;
      await server.stop();
    },
  );
}

await main().catch(exitWithError);
