import { createHash } from 'node:crypto';

/** Draws that depend only on the seed and on how many came before. */
export function createRandom(seed) {
  let draws = 0;
  const fraction = () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability) => fraction() < probability,
    oneOf: (choices) => choices[between(0, choices.length - 1)],
  };
}
