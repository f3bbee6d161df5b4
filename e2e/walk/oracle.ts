// What a screen must say, worked out from the server's records. It imports none of the product's rules.
import { DateTime } from 'luxon';
import type { Sight } from './probe';
import { ZONE, type Phone, type Truth } from './world';

export const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
export const money = (cents: number) => DOLLARS.format(cents / 100);
const onStoreClock = (instant: string) => DateTime.fromISO(instant, { zone: ZONE, locale: 'en-US' });
export const isIn = (order, ...statuses: string[]) => statuses.includes(order.status);
export const isInShop = order => isIn(order, 'new', 'accepted', 'ready');
export const isClosed = order => isIn(order, 'rejected', 'cancelled', 'refunded');
const dueAt = order => order.readyBy ?? order.wantedAt ?? order.createdAt;
const isUndelivered = order => order.fulfilment === 'delivery' && isIn(order, 'ready', 'out_for_delivery');
const isLate = (order, now: string) =>
  (isIn(order, 'new', 'accepted') || isUndelivered(order)) && !!(order.readyBy ?? order.wantedAt) && dueAt(order) < now;
export const isForToday = (order, now: string) => onStoreClock(dueAt(order)) <= onStoreClock(now).endOf('day');

/** A closed order is shown as it was before it was closed, so only its edits count. */
const refundsOf = order =>
  order.refunds.filter(({ id }) => !isClosed(order) || order.timeline.some(entry => entry.type === 'edited' && entry.refundId === id));
export const valueOf = order => order.subtotal - order.discount + order.taxAdded - sum(refundsOf(order).map(refund => refund.amount));
export const heldOf = order => valueOf(order) - order.due;

/** The goods that are left, in a row for each product at each price, or for whatever else `rowOf` names. */
export function linesOf(order, rowOf = line => `${line.name} ${line.unitPrice}`) {
  const gone = refundsOf(order).flatMap(refund => refund.lines);
  const left = line => line.qty - sum(gone.map(part => (part.lineId === line.id ? part.qty : 0)));
  const goods = order.lines.filter(line => line.kind === 'product');
  const rows = [...new Set(goods.map(rowOf))].map(row => goods.filter(line => rowOf(line) === row));
  return rows
    .map(lines => ({
      ...lines[0],
      qty: sum(lines.map(left)),
      isPacked: lines.every(line => !left(line) || order.packedLineIds.includes(line.id)),
    }))
    .filter(row => row.qty > 0);
}

export function shortagesOf(order, { products }: Truth) {
  return products.flatMap(({ id, name, stock, madeToOrder }) => {
    const need = sum(linesOf(order).map(line => (line.productId === id ? line.qty : 0)));
    const have = Math.max(0, stock);
    return order.status === 'new' && !madeToOrder && need > have ? { id, name, need, have } : [];
  });
}

export const TABS = ['New', 'In progress', 'Done', 'Cancelled'];

/** Every list, by the name of its tab or chip. */
export function listsOf({ orders, now }: Truth): Record<string, Truth['orders']> {
  const oldest = orders.toSorted((a, b) => a.position - b.position);
  const newest = oldest.toReversed();
  const by = (time: (order) => string) => oldest.toSorted((a, b) => Date.parse(time(a)) - Date.parse(time(b)));
  const late = by(dueAt).filter(order => isLate(order, now));
  const underWay = [...new Set([...late, ...by(dueAt)])].filter(
    order => order.scheduled || isIn(order, 'accepted', 'ready', 'out_for_delivery')
  );
  return {
    New: oldest.filter(order => order.status === 'new' && (!order.confirmedAt || isForToday(order, now))),
    'In progress': underWay,
    Done: by(order => order.fulfilledAt ?? order.createdAt)
      .filter(order => order.fulfilledAt)
      .reverse(),
    Cancelled: newest.filter(order => isClosed(order) && !order.fulfilledAt),
    'To prepare': underWay.filter(order => order.status === 'accepted' && isForToday(order, now)),
    Ready: underWay.filter(order => order.status === 'ready' && order.fulfilment === 'pickup'),
    Delivery: underWay.filter(order => order.fulfilment === 'delivery' && !order.scheduled),
    Late: late,
    'Needs attention': newest.filter(order => order.attention.length > 0),
    Unpaid: newest.filter(order => order.due > 0),
    'Fulfilled and owed': newest.filter(order => order.due > 0 && order.status === 'fulfilled'),
    'Not finished': newest.filter(order => order.due > 0 && order.status !== 'fulfilled'),
  };
}

export const withoutCount = (label: string) => label.replace(/ \d+$/, '');
/** The list on show is that of the last tab or chip that is on. */
export const placeOf = (sight: Sight, truth: Truth) => sight.chosen.map(withoutCount).findLast(name => name in listsOf(truth));
export const numberInDetail = ({ detail }: Sight) => Number(detail?.text.match(/\|#(\d+) · /)?.[1]);
export const owedBy = (customerId: string, { orders }: Truth) =>
  sum(orders.map(order => (order.customerId === customerId && order.status === 'fulfilled' ? order.due : 0)));

function agree(what: string, shown: unknown, right: unknown) {
  const [got, wanted] = [JSON.stringify(shown), JSON.stringify(right)];
  if (got !== wanted) throw new Error(`${what}: it shows ${got}, and the server has ${wanted}.`);
}

function says(what: string, text: string, words: string, isRight = true) {
  if (text.includes(words) !== isRight) throw new Error(`${what} should ${isRight ? '' : 'not '}say "${words}". It says ${text}`);
}

function statusWords({ status, refunds }) {
  if (status === 'out_for_delivery') return '|Out for delivery';
  if (status === 'refunded' && refunds.every(refund => refund.amount === refund.fromDue)) return '|Returned|';
  return `|${status[0].toUpperCase()}${status.slice(1)}|`;
}

/** What a card and a detail both say. */
function checkStanding(what: string, text: string, order, truth: Truth) {
  if ((isInShop(order) || isUndelivered(order)) && (order.readyBy ?? order.wantedAt) && !text.includes('|Not collected for')) {
    const [due, today] = [onStoreClock(dueAt(order)), onStoreClock(truth.now)];
    const tomorrow = due.hasSame(today.plus({ days: 1 }), 'day');
    const day = due.hasSame(today, 'day') ? '' : `${tomorrow ? 'Tomorrow' : due.toFormat('ccc, LLL d')}, `;
    says(what, text, `${order.readyBy ? 'Ready by' : 'Wanted'} ${day}${due.toFormat('h:mm a')}|`);
  }
  says(what, text, '|Confirmed|', order.status === 'new' && !!order.confirmedAt);
  says(what, text, ' late · ', isLate(order, truth.now));
  if (order.due > 0 && heldOf(order) > 0) says(what, text, `|Part paid · ${money(order.due)} due|`);
  if (!isClosed(order)) says(what, text, '|Paid|', order.due === 0 && order.paymentStatus === 'paid');
}

function checkCard(text: string, order, truth: Truth) {
  const what = `Card #${order.number}`;
  says(what, text, `|#${order.number} ${order.customer.name}|${money(valueOf(order))}|`);
  checkStanding(what, text, order, truth);
  if (!isInShop(order)) says(what, text, statusWords(order));
  if (order.status !== 'accepted') says(what, text, '|Mark ready|', false);
  if (order.status === 'accepted') says(what, text, '|Mark fulfilled|', false);
  if (order.due > 0 && heldOf(order) === 0) says(what, text, '|Not paid|');
  for (const { qty, name } of linesOf(order, line => line.name)) says(what, text, `|${qty} × ${name}|`);
  const shortages = isForToday(order, truth.now) ? shortagesOf(order, truth) : [];
  const [short] = shortages;
  if (shortages.length === 1) says(what, text, `|${short.name}: need ${short.need}, have ${short.have}|`);
  else says(what, text, short ? `|${shortages.length} products are short|` : ': need ', !!short);
}

function checkList(sight: Sight, truth: Truth) {
  const lists = listsOf(truth);
  for (const label of sight.choices) {
    const name = withoutCount(label);
    if (name in lists) agree(`The count of ${name}`, Number(label.slice(name.length)), lists[name].length);
  }
  const { cards, isAtTop, isFull, text } = sight.list;
  const place = placeOf(sight, truth);
  const rows = lists[place];
  const first = isAtTop ? 0 : rows.findIndex(order => order.number === cards[0]?.number);
  const right = rows.slice(first, isFull ? first + cards.length : undefined);
  agree(`The list ${place}`, ...([cards, right].map(some => some.map(({ number }) => number)) as [number[], number[]]));
  cards.forEach((card, index) => checkCard(card.text, right[index], truth));
  if (rows.length === 0) says(`The empty list ${place}`, text, '|No');
  const selected = sight.text.match(/\|(\d+) selected\|/);
  if (selected && cards.length === rows.length) agree('The selection', Number(selected[1]), cards.filter(card => card.isTicked).length);
  says('The list', sight.text, 'Online orders are paused', truth.store.pausedUntil > truth.now);
}

function checkDetail(sight: Sight, truth: Truth) {
  const { text, ticks } = sight.detail;
  const order = truth.orders.find(({ number }) => number === numberInDetail(sight));
  if (!order) throw new Error(`The detail shows no order. It says ${text}`);
  const what = `The detail of #${order.number}`;
  if (!sight.list) agree(what, sight.path, `orders/${order.id}`);
  checkStanding(what, text, order, truth);
  if (order.status !== 'new') says(what, text, statusWords(order));
  says(what, text, `|Total|${money(valueOf(order))}|`);
  says(what, text, '|To collect ', order.due > 0);
  says(what, text, '|Need ', isForToday(order, truth.now) && shortagesOf(order, truth).length > 0);
  if (order.due > 0) says(what, text, `${money(order.due)} due|`);
  for (const { qty, name } of linesOf(order)) says(what, text, `|${qty} ×|${name}|`);
  const ways = { cash: 'in cash', terminal: 'on your card terminal', transfer: 'by transfer', gateway: 'by card' };
  const payments = [...text.split('|Timeline|')[0].matchAll(/\|Paid ((?:in|on|by) [^|]+)\|[^|]+\|(\$[\d.,]+)/g)].map(match =>
    match.slice(1)
  );
  agree(
    `${what}, its payments`,
    payments,
    order.payments.map(({ tender, amount }) => [ways[tender], money(amount)])
  );
  const packed = linesOf(order).map(line => line.isPacked);
  agree(`${what}, its ticks`, ticks, order.status === 'accepted' ? packed : []);
}

function checkSheet({ sight, about }: Phone, truth: Truth) {
  const { title, text } = sight.sheet;
  const order = truth.orders.find(({ number }) => number === about);
  const what = `The sheet "${title}"`;
  const offers = (isPossible: boolean, ...words: string[]) => {
    if (!isPossible) throw new Error(`${what} is still open, though #${about} is ${order.status} with ${money(order.due)} due.`);
    for (const part of words) says(what, text, part);
  };
  const closing = (verb: string) => (heldOf(order) > 0 ? `|${verb} and refund ${money(heldOf(order))}|` : `|${verb} order|`);
  if (/^(Not enough stock|Accept order)/.test(title)) {
    const shortages = shortagesOf(order, truth).map(({ name, need, have }) => `|${name}|Need ${need}, have ${have}|`);
    offers(order.status === 'new', ...shortages);
    says(what, text, 'Stock now covers this order', shortages.length === 0);
  }
  if (title.startsWith('Reject order')) offers(order.status === 'new', closing('Reject'));
  if (title.startsWith('Cancel order')) offers(!isClosed(order) && order.status !== 'fulfilled', closing('Cancel'));
  if (title === 'Did you collect the money?') offers(isIn(order, 'ready', 'out_for_delivery'), `|${money(order.due)}|#${about} `);
  if (title === 'How was it paid?') offers(order.due > 0, `|${money(order.due)} is due on #${about} `);
  if (title === 'When will it be ready?') offers(isInShop(order));
  if (title === 'Correct this payment')
    offers(!isClosed(order) && order.payments.some(({ amount }) => text.includes(`|${money(amount)}|`)));
  if (title.startsWith('Undo'))
    offers(
      order.status === { 'Undo Accept': 'accepted', 'Undo Confirm': order.confirmedAt && 'new' }[title] ||
        title === `Undo Mark ${order.status}`
    );
  if (title.startsWith('Refund order')) {
    const units = linesOf(order).map(({ name, qty }) => `|${name}|Up to ${qty} · `);
    offers(!isClosed(order), ...(text.includes('The buyer keeps the items') ? [`|Up to ${money(valueOf(order))}. `] : units));
  }
}

function checkOtherScreens({ path, text }: Sight, truth: Truth) {
  const lists = listsOf(truth);
  if (path === 'home' && truth.orders.length > 0) {
    const tiles = { 'New orders': 'New', 'To prepare': 'To prepare', Late: 'Late', 'Awaiting pickup': 'Ready' };
    for (const [tile, list] of Object.entries(tiles)) says('Home', text, `|${lists[list].length}|${tile}|`);
    says('Home', text, `|Today’s sales|${money(truth.summary.salesToday)}|`);
  }
  if (path === 'orders/pick-list' && text.includes('|Today: ')) {
    const picked = [...lists['To prepare'], ...lists.New.filter(order => order.confirmedAt)];
    const units = sum(picked.flatMap(order => linesOf(order)).map(line => (line.productId ? line.qty : 0)));
    says('The pick list', text, units > 0 ? `|Today: ${units} item` : '|Today: nothing to pick|');
  }
  if (path.startsWith('customers/')) {
    const owed = owedBy(path.split('/')[1], truth);
    says('The customer', text, owed > 0 ? money(owed) : 'Owes', owed > 0);
  }
}

/** Throws at the first thing on the phone's screen that is not so. */
export function checkScreen(phone: Phone, truth: Truth) {
  const { sight } = phone;
  says('The screen', sight.text, '|Offline. Showing', phone.isOffline);
  if (phone.isOffline) return;
  for (const trouble of ['could not be loaded', 'Could not refresh', 'Something went wrong'])
    says('The screen', sight.text, trouble, false);
  agree('The list is there', !!sight.list, sight.path === 'orders');
  if (/^orders\/[^/]{12,}$/.test(sight.path)) agree('The detail is there', !!sight.detail, true);
  if (sight.badge !== undefined) agree('The badge of Orders', sight.badge, Math.min(99, listsOf(truth).New.length));
  if (sight.list) checkList(sight, truth);
  if (sight.detail) checkDetail(sight, truth);
  if (sight.sheet) checkSheet(phone, truth);
  checkOtherScreens(sight, truth);
}
