import { readFileSync } from 'node:fs';

export function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}
