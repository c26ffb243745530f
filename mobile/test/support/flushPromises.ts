import { setImmediate } from 'node:timers/promises';

/** The fakes use no timers, so all their work is done by the next macrotask. Works under fake timers. */
export async function flushPromises() {
  await setImmediate();
}
