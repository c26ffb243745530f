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
  const server = await startServer(
    await openContext(config, systemClock, logger),
  );
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      if (err) {
        logger.fatal({ err }, 'Shutting down after an uncaught error');
      } else {
        logger.info({ signal }, 'Shutting down');
      }
      await server.stop();
    },
  );
}

await main().catch(exitWithError);
