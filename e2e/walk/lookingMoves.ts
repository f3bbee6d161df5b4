// A seller's moves that change no record: looking around, searching, and losing the connection.
import { listsOf, numberInDetail, placeOf, rowsOf, TABS, withoutCount } from './facts';
import { awaitSight, closeSheet, goTo, isFree, showTab, type Move, type Turn } from './moves';
import { placeOrder } from './outsideMoves';
import type { Phone } from './world';

async function setOffline(phone: Phone, isOffline: boolean) {
  phone.isOffline = isOffline;
  await phone.page.context().setOffline(isOffline);
  if (!isOffline) await phone.reconnect();
}

const seesList = (turn: Turn) => isFree(turn) && turn.phone.sight.list;
const chipsOf = ({ phone, truth }: Turn) =>
  phone.sight.choices.map(withoutCount).filter(name => name in listsOf(truth) && !TABS.includes(name));

async function search({ phone, dice, truth }: Turn) {
  const codes = truth.orders.flatMap(order => [`#${order.number}`, ...order.parcels.flatMap(parcel => parcel.trackingNumber ?? [])]);
  const typed = dice.pick(codes.length > 0 && dice.chance(0.3) ? codes : ['ada', 'BEN', 'cle', 'rye', 'Jam', 'alder', 'zebra']);
  await phone.type(/^Search all orders$/, typed);
  return typed;
}

const reload: Move = {
  weight: 0.5,
  async play({ phone }) {
    await phone.page.reload();
    await phone.page.getByRole('heading').first().waitFor();
  },
};

const changeTab: Move = {
  weight: 6,
  when: seesList,
  play: ({ phone, dice }) => phone.tap(new RegExp(`^${dice.pick(['New', ...TABS])}( \\d+)?$`)),
};

export const OFFLINE_MOVES: Record<string, Move> = {
  'comes back online': { weight: 10, play: ({ phone }) => setOffline(phone, false) },
  'reloads offline': { ...reload, weight: 1 },
  'changes tab offline': { ...changeTab, weight: 3 },
};

export const LOOKING_MOVES: Record<string, Move> = {
  'goes offline': { weight: 1.5, play: ({ phone }) => setOffline(phone, true) },
  reloads: reload,
  'changes tab': changeTab,
  'taps a chip': { weight: 4, when: seesList, play: turn => turn.phone.tap(new RegExp(`^${turn.dice.pick(chipsOf(turn))}( \\d+)?$`)) },
  searches: { weight: 3, when: seesList, play: search },
  'leaves a search in New while a buyer orders': {
    weight: 1,
    when: isFree,
    async play(turn) {
      await showTab(turn, 'New');
      const typed = await search(turn);
      await goTo(turn.phone, 'Catalog');
      const number = await placeOrder(turn);
      await turn.phone.look((await turn.world.readTruth()).lastEvent);
      await goTo(turn.phone, 'Orders');
      return `${typed}, ${number}`;
    },
  },
  'taps the alert': {
    weight: 4,
    when: turn => isFree(turn) && turn.phone.sight.alert,
    async play({ phone, truth }) {
      const label = await phone.tap(/View$/, 'alert');
      const number = Number(label.match(/#(\d+)/)?.[1]);
      if (number) await awaitSight(phone, `#${number}`, sight => numberInDetail(sight) === number);
      if (label.includes('new orders')) await awaitSight(phone, 'New', sight => placeOf(sight, truth) === 'New');
      return label;
    },
  },
  scrolls: {
    weight: 3,
    when: turn => seesList(turn) && rowsOf(turn.phone.sight, turn.truth).length > 8,
    play: ({ phone, dice }) => phone.scrollList(dice.pick([0, 0.3, 0.7, 1])),
  },
  'opens a card': {
    weight: 6,
    when: turn => seesList(turn) && turn.phone.sight.list.cards.length,
    play({ phone, dice }) {
      const { number } = dice.pick(phone.sight.list.cards);
      return phone.tap(/^#/, `order-${number}`).then(() => number);
    },
  },
  'goes back': { weight: 14, when: turn => isFree(turn) && turn.phone.sight.badge === undefined, play: ({ phone }) => phone.tap(/back$/i) },
  'goes back in the browser': { weight: 2, when: ({ phone }) => phone.sight.badge === undefined, play: ({ phone }) => phone.goBack() },
  'closes the sheet': { weight: 3, when: turn => !isFree(turn), play: ({ phone }) => closeSheet(phone) },
  'looks at Home': { weight: 1, when: isFree, play: ({ phone }) => goTo(phone, 'Home') },
  'returns to Orders': { weight: 6, when: turn => isFree(turn) && !turn.phone.sight.list, play: ({ phone }) => goTo(phone, 'Orders') },
  'looks at the run': {
    weight: 8,
    when: turn => isFree(turn) && turn.phone.sight.detail?.text.includes('|Open the run|'),
    play: ({ phone }) => phone.tap(/^Open the run$/),
  },
  'looks at the pick list': {
    weight: 0.7,
    when: turn => isFree(turn) && listsOf(turn.truth)['To prepare'].length > 0,
    play: turn => showTab(turn, 'In progress').then(() => turn.phone.tap(/^Pick list$/)),
  },
};
