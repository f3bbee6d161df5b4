import type { Browser } from '@playwright/test';
import { ANSWERS } from './answers';
import { CUSTOMER_MOVES } from './customerMoves';
import { DELIVERY_MOVES } from './deliveryMoves';
import { checkDriversCash } from './driverCash';
import { DRIVER_MOVES, handOutLinks } from './driverMoves';
import { listsOf, rowsOf } from './facts';
import { LOOKING_MOVES, OFFLINE_MOVES } from './lookingMoves';
import { PATIENCE, showTab, type Move, type Turn } from './moves';
import { checkScreen } from './oracle';
import { OUTSIDE_MOVES, placeOrder } from './outsideMoves';
import { SELLER_MOVES } from './sellerMoves';
import { awaitSales, OFFLINE_TILL_MOVES, TILL_MOVES } from './tillMoves';
import { openWorld, type Phone, type Truth, type World } from './world';

const RUSH = 60;
const WITHOUT_PHONE = { ...OUTSIDE_MOVES, ...DRIVER_MOVES };
const WRITING_MOVES = { ...SELLER_MOVES, ...DELIVERY_MOVES, ...CUSTOMER_MOVES, ...ANSWERS, ...TILL_MOVES };

/** How often each move was made, and how often a list of each length was checked. */
export type Tally = Record<string, number>;

interface Watcher {
  onMove?(line: string): void;
  onFailure?(world: World): Promise<unknown>;
}

/** A screen may lag behind the server, but must come to agree with it. */
async function awaitAgreement(phone: Phone, truth: Truth) {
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
  const own = turn.phone.isOffline ? { ...OFFLINE_MOVES, ...OFFLINE_TILL_MOVES } : { ...LOOKING_MOVES, ...WRITING_MOVES };
  const possible = Object.entries({ ...WITHOUT_PHONE, ...own }).filter(([, move]) => !move.when || move.when(turn));
  // A move that has not been made yet is likelier, so that a short walk makes most of them.
  return turn.dice.pick(possible.flatMap(entry => Array(Math.round(entry[1].weight * (tally[entry[0]] ? 10 : 40))).fill(entry)));
}

/** A move must end the same when the reply to its write is lost. Returns what was lost, if it wrote anything. */
async function playWithLoss(move: Move, turn: Turn) {
  const loss = move.endsWithWrite && turn.dice.chance(0.5) ? 'connection' : 'reply';
  await turn.phone.setLoss(loss);
  const outcome = await move.play(turn);
  const lost = (await turn.phone.setLoss()) ? undefined : loss;
  turn.phone.isOffline = lost === 'connection';
  return { outcome, lost };
}

/** Opens a shop with no orders, and checks both phones after each of its moves. A seed and a length repeat a walk. */
export async function randomWalk(browser: Browser, seed: number, moves: number, { onMove, onFailure }: Watcher = {}) {
  const world = await openWorld(browser, seed);
  const { dice, phones } = world;
  const tally: Tally = {};
  const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);
  const log: string[] = [];

  async function compare() {
    const truth = await awaitSales(world);
    await handOutLinks(world, truth);
    checkDriversCash(world.drivers, truth);
    await Promise.all(phones.map(phone => awaitAgreement(phone, truth)));
    for (const { sight } of phones.filter(phone => phone.sight.list && !phone.isOffline)) {
      const { length } = rowsOf(sight, truth);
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
      log.push(`${number}. ${move === rush || move === hoursPass || name in WITHOUT_PHONE ? '' : `the ${turn.phone.name} `}${name}`);
      await world.passMove();
      const { outcome, lost } =
        name in WRITING_MOVES && dice.chance(0.25) ? await playWithLoss(move, turn) : { outcome: await move.play(turn), lost: undefined };
      if (outcome) log.push(`${log.pop()}: ${outcome}`);
      if (lost) log.push(`${log.pop()} (the ${lost} is lost)`);
      if (lost) count(`a lost ${lost}`);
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
