// The long form of the crash test: npm run crash-test -- [rounds]
import { crashRepeatedly } from '../server/testing/crashes';

const rounds = Number(process.argv[2] ?? 50);
const { actions, retried, orders } = await crashRepeatedly(rounds, round => console.log(`Killed ${round} of ${rounds} times.`));
console.log(`All ${actions} acknowledged actions on ${orders} orders are there once. ${retried} of them were cut off and sent again.`);
