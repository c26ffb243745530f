import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createBatcher } from '../../src/db/batching';

it('passes concurrent calls to one batch', async () => {
  const getBatchSize = createBatcher(async inputs =>
    inputs.map(() => inputs.length),
  );

  expect(await Promise.all(['a', 'b', 'c'].map(getBatchSize))).toEqual([
    3, 3, 3,
  ]);
});

it('runs the next batch while the previous one never ends', async () => {
  const echoInput = createBatcher(inputs =>
    inputs.includes('stalled')
      ? new Promise(() => {})
      : Promise.resolve(inputs),
  );
  void echoInput('stalled');
  await setImmediate();
  await setImmediate();

  expect(await echoInput('next')).toBe('next');
});
