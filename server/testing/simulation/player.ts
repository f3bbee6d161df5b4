// A process of the long simulation. It plays each round that `scripts/simulate.ts` sends, and answers with the result.
import { inspect } from 'node:util';
import { simulateRound } from './round';

process.on('message', ({ seed, actions }) => {
  simulateRound(String(seed), actions).then(
    outcomes => process.send({ outcomes: [...outcomes] }),
    error => process.send({ failure: inspect(error) })
  );
});
