import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is deleted when the test finishes. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'tabard-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}
