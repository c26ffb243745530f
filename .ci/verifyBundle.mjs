// Usage: node verifyBundle.mjs <Metro source map> <Hermes bytecode>
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|server|(mobile|contract)\/test)\//;

const [sourceMapPath, bytecodePath] = process.argv.slice(2);
const repositoryRoot = path.resolve(import.meta.dirname, '..');
const sourcePaths = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(
  source => path.relative(repositoryRoot, source),
);
const bytecodeBytes = statSync(bytecodePath).size;

// Without this, a change in Metro's path format would make the next assertion pass for any bundle.
assert.ok(
  sourcePaths.includes('mobile/index.js'),
  `${sourceMapPath} does not list mobile/index.js`,
);
assert.deepEqual(
  sourcePaths.filter(sourcePath => FORBIDDEN_SOURCE_PATTERN.test(sourcePath)),
  [],
);
assert.ok(
  bytecodeBytes < MAX_BYTECODE_BYTES,
  `${bytecodePath} must be under ${MAX_BYTECODE_BYTES} bytes, got ${bytecodeBytes}`,
);
console.log(
  `${path.basename(bytecodePath)}: ${sourcePaths.length} modules, ${bytecodeBytes} bytes`,
);
