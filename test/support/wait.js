import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Calls `look` until it gives something truthy, and gives that. The limit only keeps a failure from hanging.
 */
export async function eventually(look, { timeoutMs = 40_000 } = {}) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await look();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Never became true: ${look}`);
    await sleep(50);
  }
}

/** Starts `count` calls together, each with its index, and gives their results. */
export const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
