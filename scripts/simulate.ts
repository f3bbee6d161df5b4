// The long form of the simulation: npm run simulate -- --actions 1000000 --seed 1
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

const ROUND = 2500;
const PLAYER = 'node_modules/.cache/simulation/player.mjs';

type Result = { outcomes: [string, number][] } | { failure: string };

const option = (usual: number) => ({ type: 'string', default: String(usual) }) as const;
const { values } = parseArgs({ options: { actions: option(100_000), seed: option(1), processes: option(availableParallelism()) } });
const [actions, firstSeed, processes] = [Number(values.actions), Number(values.seed), Number(values.processes)];
if (![actions, firstSeed, processes].every(number => Number.isInteger(number) && number > 0)) {
  throw new Error('--actions, --seed and --processes take whole numbers above 0.');
}

const rounds = Array.from({ length: Math.ceil(actions / ROUND) }, (_, index) => ({
  seed: firstSeed + index,
  actions: Math.min(ROUND, actions - index * ROUND),
}));
const totals = new Map<string, number>();
let agreed = 0;

async function playRounds(): Promise<void> {
  // Every core has a process of its own, so threads that share the garbage collection only add work.
  const player = fork(PLAYER, { execArgv: ['--single-threaded-gc'] });
  player.on('exit', code => {
    if (code !== 0) throw new Error('A process of the simulation died.');
  });
  for (let round = rounds.shift(); round; round = rounds.shift()) {
    player.send(round);
    const [result] = (await once(player, 'message')) as [Result];
    if ('failure' in result) {
      console.error(`${result.failure}\nTo see this again: npm run simulate -- --actions ${round.actions} --seed ${round.seed}`);
      process.exitCode = 1;
      continue;
    }
    for (const [outcome, count] of result.outcomes) totals.set(outcome, (totals.get(outcome) ?? 0) + count);
    agreed += round.actions;
    console.log(`${agreed} actions agree with the model, after ${Math.round(process.uptime())} s.`);
  }
  player.disconnect();
}

// Bundled as the server is for release. Under tsx, each closure and each import costs time at every use.
await build({
  entryPoints: ['server/testing/simulation/player.ts'],
  outfile: PLAYER,
  bundle: true,
  platform: 'node',
  format: 'esm',
  external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
  banner: { js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);" },
});
await Promise.all(Array.from({ length: Math.min(processes, rounds.length) }, playRounds));
for (const outcome of [...totals.keys()].sort()) console.log(String(totals.get(outcome)).padStart(8), outcome);
console.log(agreed === actions ? `All ${actions} actions agree.` : `FAILED: only the rounds of ${agreed} of ${actions} actions agree.`);
