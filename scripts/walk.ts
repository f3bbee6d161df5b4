// The long form of the browser's random walk: npm run walk -- --moves 5000 --seed 1
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { randomWalk, type Tally } from '../e2e/walk/walk';
import { chromiumPath } from './browser.mjs';

const ROUND = 250;

const { values } = parseArgs({
  options: { moves: { type: 'string', default: '1000' }, seed: { type: 'string', default: '1' }, verbose: { type: 'boolean' } },
});
const [moves, firstSeed] = [Number(values.moves), Number(values.seed)];
if (!(moves > 0) || !Number.isInteger(firstSeed)) throw new Error('--moves and --seed take whole numbers.');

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
