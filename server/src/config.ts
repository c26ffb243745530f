import * as z from 'zod';
import { OperatorError } from './OperatorError';

const ENCRYPTION_KEY_BYTES = 32;

const requiredVariableSchema = z.string('is required');

const environmentSchema = z.object({
  DATABASE_URL: requiredVariableSchema.regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
  ENCRYPTION_KEY: requiredVariableSchema
    .transform(text => Buffer.from(text, 'base64'))
    .superRefine((key, refinement) => {
      if (key.length !== ENCRYPTION_KEY_BYTES) {
        refinement.addIssue(
          `must decode to ${ENCRYPTION_KEY_BYTES} bytes, got ${key.length}`,
        );
      }
    }),
  PUBLIC_URL: requiredVariableSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }),
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(8080),
  TRUST_PROXY: z.string().default(''),
  LOG_LEVEL: z
    .enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'])
    .default('info'),
});

export interface Config {
  databaseUrl: string;
  encryptionKey: Buffer;
  /** Has no trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  trustProxy: string | false;
  logLevel: string;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw new OperatorError(
      error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('\n'),
    );
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    encryptionKey: variables.ENCRYPTION_KEY,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY || false,
    logLevel: variables.LOG_LEVEL,
  };
}
