import { buildTextSchema } from '@tabard/contract';
import { InvalidArgumentError, Option } from 'commander';
import type { ZodType } from 'zod';
import { loadConfig } from '../config';
import { openContext, type ServerContext } from '../context';
import { createLogger } from '../logger';
import { systemClock } from '../time';

export const organisationNameSchema = buildTextSchema(100).min(
  1,
  'Enter a name',
);

export function createRequiredOption(
  flags: string,
  description: string,
  schema: ZodType<string>,
): Option {
  return new Option(flags, description)
    .makeOptionMandatory()
    .argParser(value => {
      const { data, error } = schema.safeParse(value);
      if (error) {
        throw new InvalidArgumentError(
          error.issues.map(issue => issue.message).join('. '),
        );
      }
      return data;
    });
}

export function createOrganisationOption(): Option {
  return createRequiredOption(
    '--organisation <name>',
    "the organisation's name",
    organisationNameSchema,
  );
}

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
