import { loadConfig } from '../config';
import { openContext, type ServerContext } from '../context';
import { createLogger } from '../logger';
import { systemClock } from '../time';

export async function runWithContext(
  action: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel, process.stderr);
  const context = await openContext(config, systemClock, logger);
  try {
    await action(context);
  } finally {
    await context.close();
  }
}
