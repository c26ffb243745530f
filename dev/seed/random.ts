import { hash } from 'node:crypto';

/** From `min` to `max` inclusive. It depends on `key` alone, so concurrent callers stay deterministic. */
export function getRandomInteger(
  key: string,
  min: number,
  max: number,
): number {
  return min + (hash('sha256', key, 'buffer').readUInt32BE() % (max - min + 1));
}
