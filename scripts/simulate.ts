// The long form of the simulation: npm run simulate -- --actions 1000000 --seed 1
import { parseArgs } from 'node:util';
import { simulateRound } from '../server/testing/simulation/round';

const ROUND = 5000;

const { values } = parseArgs({ options: { actions: { type: 'string', default: '100000' }, seed: { type: 'string', default: '1' } } });
const [actions, firstSeed] = [Number(values.actions), Number(values.seed)];
if (!(actions > 0) || !Number.isInteger(firstSeed)) throw new Error('--actions and --seed take whole numbers.');

const totals: Record<string, number> = {};
for (let played = 0, seed = firstSeed; played < actions; seed++) {
  const length = Math.min(ROUND, actions - played);
  const outcomes = await simulateRound(String(seed), length).catch(error => {
    console.error(`To see this again: npm run simulate -- --actions ${length} --seed ${seed}`);
    throw error;
  });
  for (const [outcome, count] of outcomes) totals[outcome] = (totals[outcome] ?? 0) + count;
  played += length;
  console.log(`${played} actions agree with the model, after ${Math.round(process.uptime())} s.`);
}
console.log('Outcomes:', totals);
