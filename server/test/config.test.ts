import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { loadConfig } from '../src/config';

const encryptionKey = randomBytes(32);
const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/tabard',
  ENCRYPTION_KEY: encryptionKey.toString('base64'),
  PUBLIC_URL: 'https://mdm.example.com',
};

it('listens on loopback and trusts no proxy by default', () => {
  expect(loadConfig(ENVIRONMENT)).toEqual({
    databaseUrl: ENVIRONMENT.DATABASE_URL,
    encryptionKey,
    publicUrl: ENVIRONMENT.PUBLIC_URL,
    host: '127.0.0.1',
    port: 8080,
    trustProxy: false,
    logLevel: 'info',
  });
});

it.each([
  ['HOST', '0.0.0.0', { host: '0.0.0.0' }],
  ['PORT', '9000', { port: 9000 }],
  ['TRUST_PROXY', '10.0.0.0/8', { trustProxy: '10.0.0.0/8' }],
  ['TRUST_PROXY', 'loopback, fd00::1', { trustProxy: 'loopback, fd00::1' }],
  ['LOG_LEVEL', 'warn', { logLevel: 'warn' }],
  [
    'PUBLIC_URL',
    'https://example.com/mdm/',
    { publicUrl: 'https://example.com/mdm' },
  ],
])('reads %s=%s', (name, value, expectedFields) => {
  expect(loadConfig({ ...ENVIRONMENT, [name]: value })).toMatchObject(
    expectedFields,
  );
});

it.each(['HOST', 'PORT', 'TRUST_PROXY', 'LOG_LEVEL'])(
  'uses the default when %s is empty',
  name => {
    expect(loadConfig({ ...ENVIRONMENT, [name]: '' })).toEqual(
      loadConfig(ENVIRONMENT),
    );
  },
);

it('names every missing variable', () => {
  expect(() => loadConfig({})).toThrow(
    'DATABASE_URL is required\nENCRYPTION_KEY is required\nPUBLIC_URL is required',
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/tabard', 'must start with postgres://'],
  [
    'ENCRYPTION_KEY',
    Buffer.alloc(16).toString('base64'),
    'must decode to 32 bytes, got 16',
  ],
  ['PUBLIC_URL', 'mdm.example.com', 'must be an http or https URL'],
  ['PUBLIC_URL', 'ftp://mdm.example.com', 'must be an http or https URL'],
  ['PORT', 'http', 'must be a port number'],
  ['PORT', '65536', 'must be a port number'],
  ['TRUST_PROXY', 'true', 'must be a comma-separated list'],
  ['LOG_LEVEL', 'verbose', 'must be one of'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name} ${expectedMessage}`,
  );
});
