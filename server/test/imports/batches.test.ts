import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { readAhead, splitIntoBatches } from '../../src/imports/batches';

/** Adds each number to `producedNumbers`, one turn of the event loop after it was requested. */
async function* generateNumbers(producedNumbers) {
  for (const number of [1, 2, 3]) {
    await setImmediate();
    producedNumbers.push(number);
    yield number;
  }
}

it('splits rows into batches without losing one', () => {
  const rows = Array.from({ length: 4001 }, (_value, index) => index);

  const batches = [...splitIntoBatches(rows)];

  expect(batches).toHaveLength(3);
  expect(batches.flat()).toEqual(rows);
});

it('reads one item ahead of the caller', async () => {
  const producedNumbers = [];

  await readAhead(generateNumbers(producedNumbers)).next();

  await expect.poll(() => producedNumbers).toEqual([1, 2]);
});

it('finishes the item that it is reading when the caller stops', async () => {
  const producedNumbers = [];
  const numbers = readAhead(generateNumbers(producedNumbers));
  await numbers.next();

  await numbers.return();

  expect(producedNumbers).toEqual([1, 2]);
});

it('throws an error of the source when the caller requests that item', async () => {
  async function* failAfterFirstItem() {
    yield 1;
    throw new Error('The source failed');
  }
  const numbers = readAhead(failAfterFirstItem());
  await numbers.next();
  await setImmediate();

  await expect(numbers.next()).rejects.toThrow('The source failed');
});
