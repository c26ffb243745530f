import * as z from 'zod';
import { OperatorError } from './OperatorError';

const ENCRYPTION_KEY_BYTES = 32;

const LOG_LEVELS = [
  'fatal',
  'error',
  'warn',
  'info',
  'debug',
  'trace',
  'silent',
];

const requiredVariableSchema = z.string('is required');

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

function isProxyAddressList(text: string): boolean {
  return text
    .split(',')
    .every(address => proxyAddressSchema.safeParse(address.trim()).success);
}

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
  TRUST_PROXY: z
    .string()
    .refine(
      isProxyAddressList,
      'must be a comma-separated list of IP addresses or CIDR ranges',
    )
    .optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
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
  // An empty variable counts as unset. An empty HOST would otherwise listen on every interface.
  const nonEmptyVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const { data: variables, error } =
    environmentSchema.safeParse(nonEmptyVariables);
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
    trustProxy: variables.TRUST_PROXY ?? false,
    logLevel: variables.LOG_LEVEL,
  };
}
