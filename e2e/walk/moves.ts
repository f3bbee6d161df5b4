// What a move is, and a seller's ways of getting about.
import { listsOf, numberInDetail, placeOf, TABS } from './facts';
import type { Sight } from './probe';
import type { Phone, Truth, World } from './world';

export interface Turn {
  world: World;
  dice: World['dice'];
  phone: Phone;
  truth: Truth;
}

export interface Move {
  weight: number;
  when?(turn: Turn): unknown;
  /** Its last tap sends its only write, so the connection may go with the reply. */
  endsWithWrite?: boolean;
  /** Returns a few words for the log, if it has any. */
  play(turn: Turn): Promise<unknown>;
}

export const named = (words: string) => new RegExp(`^${words.replace(/[$()*+.?[\]]/g, '\\$&')}$`);

export const PATIENCE = 30_000;

/** Waits for what a tap must lead to. */
export async function awaitSight(phone: Phone, what: string, isThere: (sight: Sight) => unknown) {
  for (const start = Date.now(); !isThere((phone.sight = await phone.look())); await new Promise(resolve => setTimeout(resolve, 200))) {
    if (Date.now() - start > PATIENCE)
      throw new Error(`The ${phone.name} does not show ${what}. It says ${phone.sight.sheet?.text ?? phone.sight.text}`);
  }
  return phone.sight;
}

export async function closeSheet(phone: Phone) {
  await phone.tap(phone.sight.sheet.title.startsWith('Discard') ? /^Discard$/ : /^Close$/);
}

/** Leaves whatever covers the tab bar, and taps one of its tabs. */
export async function goTo(phone: Phone, screen: 'Home' | 'Catalog' | 'Orders' | 'POS') {
  while (phone.sight.badge === undefined || phone.sight.sheet) {
    const left = phone.page.url();
    if (phone.sight.sheet) await closeSheet(phone);
    else await phone.tap(/back$/i).then(() => phone.page.waitForURL(url => url.href !== left, { waitUntil: 'commit' }));
    phone.sight = await phone.look();
  }
  if (phone.sight.path !== screen.toLowerCase()) await phone.tap(new RegExp(`^(\\d+\\+? )*${screen}( \\d+\\+?)*$`));
  phone.sight = await phone.look();
}

export async function showTab({ phone, truth }: Turn, tab: string) {
  await goTo(phone, 'Orders');
  if (phone.sight.text.includes(' selected|')) await phone.tap(/^Stop selecting$/);
  if (placeOf(phone.sight, truth) !== tab) await phone.tap(new RegExp(`^${tab}( \\d+)?$`));
  else await phone.scrollList(0);
}

/** The orders that are a tap or two away: those on the screen, those with a driver, and the first few of each tab. */
export function ordersAtHand({ phone: { sight }, truth }: Turn) {
  const lists = listsOf(truth);
  const shown = truth.orders.filter(({ number }) => number === numberInDetail(sight) || sight.list?.cards[1]?.number === number);
  return [...shown, ...truth.orders.filter(order => order.status === 'out_for_delivery'), ...TABS.flatMap(tab => lists[tab].slice(0, 3))];
}

export async function showCard(turn: Turn, order) {
  const { phone, truth } = turn;
  phone.about = order.number;
  if (phone.sight.list?.cards.some(card => card.number === order.number) && !phone.sight.text.includes(' selected|')) return;
  const lists = listsOf(truth);
  const tab = TABS.find(tab => lists[tab].includes(order));
  await showTab(turn, tab);
  if (lists[tab].indexOf(order) >= 3) await phone.type(/^Search all orders$/, `#${order.number}`);
}

export async function showDetail(turn: Turn, order) {
  const { phone } = turn;
  phone.about = order.number;
  if (numberInDetail(phone.sight) === order.number) return;
  await showCard(turn, order);
  await phone.tap(/^#/, `order-${order.number}`);
}

export const isFree = ({ phone }: Turn) => !phone.sight.sheet;
