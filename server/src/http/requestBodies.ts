import type { onRequestHookHandler, RouteOptions } from 'fastify';
import * as z from 'zod';
import { createInvalidInputError } from './ApiError';
import { MAX_FIELD_ERRORS } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The record that the body describes, where the route's response is something else. */
    recordSchema?: z.ZodType;
  }
}

type JsonSchema = z.core.JSONSchema._JSONSchema;

/** An object's keys, each with the keys of its value. An array has the keys of its elements. */
type KeyTree = Map<string, KeyTree>;

function addSchemaKeys(tree: KeyTree, schema: JsonSchema): void {
  if (typeof schema === 'boolean') {
    return;
  }
  const { properties = {}, items = [], anyOf = [], oneOf = [] } = schema;
  for (const [key, valueSchema] of Object.entries(properties)) {
    const subtree: KeyTree = tree.get(key) ?? new Map();
    tree.set(key, subtree);
    addSchemaKeys(subtree, valueSchema);
  }
  for (const nestedSchema of [items, anyOf, oneOf].flat()) {
    addSchemaKeys(tree, nestedSchema);
  }
}

function buildKeyTree(schemas: unknown[]): KeyTree {
  const tree: KeyTree = new Map([['request_id', new Map()]]);
  for (const schema of schemas.filter(value => value instanceof z.ZodType)) {
    addSchemaKeys(
      tree,
      z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
    );
  }
  return tree;
}

function listUnknownPaths(value: unknown, tree: KeyTree): string[] {
  if (typeof value !== 'object' || value === null || tree.size === 0) {
    return [];
  }
  return Object.entries(value).flatMap(([key, nestedValue]) => {
    // No schema nests arrays, and following them could overflow the call stack.
    if (Array.isArray(value) && Array.isArray(nestedValue)) {
      return [];
    }
    const subtree = Array.isArray(value) ? tree : tree.get(key);
    return subtree
      ? listUnknownPaths(nestedValue, subtree).map(path => `${key}.${path}`)
      : [key];
  });
}

/**
 * Makes an admin route answer 422 for a body key that it would otherwise drop. The keys of the
 * route's response are ignored, so that a client can read a record, modify it and write it back.
 */
export function refuseUnknownKeys(route: RouteOptions): void {
  const { access = 'admin', recordSchema } = route.config ?? {};
  if (access !== 'admin' || route.method === 'GET' || route.method === 'HEAD') {
    return;
  }
  const knownKeys = buildKeyTree([
    route.schema?.body,
    recordSchema,
    ...Object.values(route.schema?.response ?? {}),
  ]);
  route.preValidation = async ({ body }) => {
    const paths = listUnknownPaths(body, knownKeys).slice(0, MAX_FIELD_ERRORS);
    if (paths.length > 0) {
      throw createInvalidInputError(
        Object.fromEntries(paths.map(path => [path, 'Unknown field'])),
      );
    }
  };
}

/** Many HTTP clients send a content type without a body, which Fastify would refuse to parse. */
export const ignoreEmptyBody: onRequestHookHandler = (
  { raw: { headers } },
  _reply,
  done,
) => {
  const { 'content-length': contentLength = '0' } = headers;
  if (contentLength === '0' && headers['transfer-encoding'] === undefined) {
    delete headers['content-type'];
  }
  done();
};
