import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import fastifySwagger from '@fastify/swagger';
import * as contract from '@tabard/contract';
import serverPackage from '@tabard/server/package.json' with { type: 'json' };
import { createApp } from '@tabard/server/src/app';
import { loadConfig } from '@tabard/server/src/config';
import { createContext, type ServerContext } from '@tabard/server/src/context';
import type { ApiServer } from '@tabard/server/src/http/ApiServer';
import { createLogger } from '@tabard/server/src/logger';
import { systemClock } from '@tabard/server/src/time';
import { jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { describeRoute } from './describeRoute';

const OUTPUT_FILE = new URL('../../docs/openapi.json', import.meta.url);

/** Several routes return these, so the file defines each once. */
const COMPONENT_SCHEMAS = {
  Error: contract.errorBodySchema,
  ActionItem: contract.actionItemSchema,
  AssignedPolicy: contract.assignedPolicySchema,
  Certificate: contract.certificateSchema,
  Command: contract.commandSchema,
  Device: contract.deviceSchema,
  DeviceDetail: contract.deviceDetailSchema,
  EnrollmentCode: contract.enrollmentCodeSchema,
  Member: contract.memberSchema,
  Policy: contract.policySchema,
  Usage: contract.usageSchema,
};

/** Registering the routes runs no query, so no pool connects. */
function createUnconnectedContext(): ServerContext {
  const config = loadConfig({
    DATABASE_URL: 'postgres://',
    ENCRYPTION_KEY: randomBytes(32).toString('base64'),
    PUBLIC_URL: 'https://mdm.example.com',
  });
  return createContext(config, systemClock, createLogger('silent'));
}

async function registerSwagger(app: ApiServer): Promise<void> {
  for (const [id, schema] of Object.entries(COMPONENT_SCHEMAS)) {
    z.globalRegistry.add(schema, { id });
  }
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tabard', version: serverPackage.version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: describeRoute,
    transformObject: jsonSchemaTransformObject,
  });
}

/** Omits the unused input variant of each component, and each `pattern` that only spells out a `format`. */
function omitRedundantKeys(this: object, key: string, value: unknown): unknown {
  const isRedundant =
    key.endsWith('Input') || (key === 'pattern' && 'format' in this);
  return isRedundant ? undefined : value;
}

async function writeOpenApiFile(): Promise<void> {
  const app = await createApp(createUnconnectedContext(), registerSwagger);
  await app.ready();
  await writeFile(
    OUTPUT_FILE,
    JSON.stringify(app.swagger(), omitRedundantKeys),
  );
}

await writeOpenApiFile();
