import type { Browser } from '@playwright/test';
import { ANSWERS } from './answers';
import { LOOKING_MOVES, OFFLINE_MOVES, OUTSIDE_MOVES, placeOrder, showTab, type Move, type Turn } from './moves';
import { checkScreen, listsOf, placeOf } from './oracle';
import { SELLER_MOVES } from './sellerMoves';
import { openWorld, type Phone, type Truth, type World } from './world';

const PATIENCE = 30_000;
const RUSH = 60;

/** How often each move was made, and how often a list of each length was checked. */
export type Tally = Record<string, number>;

interface Watcher {
  onMove?(line: string): void;
  onFailure?(world: World): Promise<unknown>;
}

/** A screen may lag behind the server, but must come to agree with it. */
async function awaitAgreement(world: World, phone: Phone, truth: Truth) {
  const start = Date.now();
  for (let tries = 1; ; tries++) {
    phone.sight = await phone.look(phone.isOffline ? -1 : truth.lastEvent);
    if (phone.errors.length > 0) throw new Error(`The ${phone.name} threw an error.`, { cause: phone.errors[0] });
    try {
      return checkScreen(phone, truth);
    } catch (error) {
      if (Date.now() - start > PATIENCE) throw new Error(`On the ${phone.name}: ${error.message}`);
    }
    await new Promise(resolve => setTimeout(resolve, Math.min(500, 5 * 2 ** tries)));
    if (tries % 5 > 0) continue;
    // The clock runs on, and may have made an order late or ended a pause.
    truth = await world.readTruth();
    const deadlines = [truth.store.pausedUntil, ...truth.orders.map(order => order.readyBy ?? order.wantedAt)];
    if (deadlines.some(at => at > world.time().toUTC().toISO() && at <= truth.now)) await phone.skipWaits();
  }
}

const rush: Move = {
  weight: 1,
  async play(turn) {
    await turn.world.as('seller').patch(turn.world.shop.path, { pausedUntil: null });
    for (let waiting = listsOf(turn.truth).New.length; waiting < RUSH; waiting++) await placeOrder(turn);
    for (const phone of turn.world.phones.filter(phone => !phone.isOffline)) await showTab({ ...turn, phone }, 'New');
  },
};

const hoursPass: Move = { weight: 1, play: ({ world, dice }) => world.passHours(dice.between(2, 4)).then(() => world.time().toISO()) };

function chooseMove(turn: Turn, tally: Tally): [string, Move] {
  const own = turn.phone.isOffline ? OFFLINE_MOVES : { ...LOOKING_MOVES, ...SELLER_MOVES, ...ANSWERS };
  const possible = Object.entries({ ...OUTSIDE_MOVES, ...own }).filter(([, move]) => !move.when || move.when(turn));
  // A move that has not been made yet is likelier, so that a short walk makes most of them.
  return turn.dice.pick(possible.flatMap(entry => Array(Math.round(entry[1].weight * (tally[entry[0]] ? 10 : 40))).fill(entry)));
}

/** Opens a shop with no orders, and checks both phones after each of its moves. A seed and a length repeat a walk. */
export async function randomWalk(browser: Browser, seed: number, moves: number, { onMove, onFailure }: Watcher = {}) {
  const world = await openWorld(browser, seed);
  const { dice, phones } = world;
  const tally: Tally = {};
  const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);
  const log: string[] = [];

  async function compare() {
    const truth = await world.readTruth();
    await Promise.all(phones.map(phone => awaitAgreement(world, phone, truth)));
    for (const { sight } of phones.filter(phone => phone.sight.list && !phone.isOffline)) {
      const { length } = listsOf(truth)[placeOf(sight, truth)];
      if (length <= 2 || length >= RUSH) count(`a list of ${Math.min(length, RUSH)}`);
    }
    return truth;
  }

  try {
    let truth = await compare();
    for (let number = 1; number <= moves; number++) {
      const turn = { world, dice, truth, phone: dice.pick(phones) };
      const isRush = number === Math.ceil(moves * 0.85);
      const [name, move] = isRush ? ['a rush', rush] : number % 20 === 0 ? ['hours pass', hoursPass] : chooseMove(turn, tally);
      log.push(`${number}. ${move === rush || move === hoursPass || name in OUTSIDE_MOVES ? '' : `the ${turn.phone.name} `}${name}`);
      const outcome = await move.play(turn);
      if (outcome) log.push(`${log.pop()}: ${outcome}`);
      count(name);
      truth = await compare();
      onMove?.(log.at(-1));
    }
    return tally;
  } catch (error) {
    await onFailure?.(world);
    const again = `To see this again: npm run walk -- --moves ${moves} --seed ${seed}`;
    throw new Error([`The walk failed at move ${log.length}. ${error.message}`, again, 'Its last moves:', ...log.slice(-20)].join('\n'), {
      cause: error,
    });
  } finally {
    await world.close();
  }
}
