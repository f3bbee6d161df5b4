import { createCipheriv, hash } from 'node:crypto';

/** Random choices that a seed repeats exactly. */
export function diceFor(seed: string) {
  const stream = createCipheriv('aes-256-ctr', hash('sha256', seed, 'buffer'), Buffer.alloc(16));
  let [bytes, used] = [Buffer.alloc(0), 0];
  function fraction() {
    if (used === bytes.length) [bytes, used] = [stream.update(Buffer.alloc(6 * 1024)), 0];
    used += 6;
    return bytes.readUIntBE(used - 6, 6) / 2 ** 48;
  }
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  const pick = <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)];
  return {
    between,
    pick,
    chance: (probability: number) => fraction() < probability,
    /** One of the last few. */
    recent: <T>(choices: readonly T[], few: number) => pick(choices.slice(-few)),
  };
}
