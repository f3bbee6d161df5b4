// The long form of the browser's random walk: npm run walk -- --moves 5000 --seed 1 --jobs 4
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { randomWalk, type Tally } from '../e2e/walk/walk';
import { chromiumPath } from './browser.mjs';

const ROUND = 250;

const { values } = parseArgs({
  options: {
    moves: { type: 'string', default: '1000' },
    seed: { type: 'string', default: '1' },
    jobs: { type: 'string', default: '1' },
    verbose: { type: 'boolean' },
  },
});
const [moves, firstSeed, jobs] = [values.moves, values.seed, values.jobs].map(Number);
if (![moves, firstSeed, jobs].every(number => Number.isInteger(number) && number > 0))
  throw new Error('--moves, --seed and --jobs take whole numbers above 0.');

if (jobs > 1) {
  const share = Math.ceil(moves / ROUND / jobs) * ROUND;
  const exits = [];
  for (let given = 0; given < moves; given += share) {
    const flags = [`--moves=${Math.min(share, moves - given)}`, `--seed=${firstSeed + given / ROUND}`];
    exits.push(once(fork(process.argv[1], values.verbose ? [...flags, '--verbose'] : flags), 'exit'));
  }
  process.exit((await Promise.all(exits)).every(([code]) => code === 0) ? 0 : 1);
}

const browser = await chromium.launch({ executablePath: chromiumPath, args: ['--disable-gpu'] });
const totals: Tally = {};
for (let played = 0, seed = firstSeed; played < moves; played += ROUND, seed++) {
  const length = Math.min(ROUND, moves - played);
  try {
    const tally = await randomWalk(browser, seed, length, {
      onMove: line => values.verbose && console.log(`${process.uptime().toFixed(1)} s: ${line}`),
      onFailure: ({ phones }) =>
        Promise.allSettled(phones.map(({ name, page }) => page.screenshot({ path: `test-results/walk-${seed}-${name}.png` }))),
    });
    for (const [name, count] of Object.entries(tally)) totals[name] = (totals[name] ?? 0) + count;
    console.log(`Seed ${seed}: ${length} moves agree with the server, after ${Math.round(process.uptime())} s.`);
  } catch (error) {
    console.error(`Seed ${seed}: ${error.message}`, error.cause?.cause ?? '');
    process.exitCode = 1;
  }
}
await browser.close();
console.log('Moves and lists:', totals);
// A walk that failed while it was being set up has left its server running.
process.exit();
