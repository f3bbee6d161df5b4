// What follows from the server's records: values, lists and debts. It imports none of the product's rules.
import { DateTime } from 'luxon';
import type { Sight } from './probe';
import { ZONE, type Truth } from './world';

export const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const DOLLARS = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
export const money = (cents: number) => DOLLARS.format(cents / 100);
export const onStoreClock = (instant: string) => DateTime.fromISO(instant, { zone: ZONE, locale: 'en-US' });
export const isIn = (order, ...statuses: string[]) => statuses.includes(order.status);
export const isInShop = order => isIn(order, 'new', 'accepted', 'ready');
export const isClosed = order => isIn(order, 'rejected', 'cancelled', 'refunded');
export const dueAt = order => order.readyBy ?? order.wantedAt ?? order.createdAt;
export const isUndelivered = order => order.fulfilment === 'delivery' && isIn(order, 'ready', 'out_for_delivery');
export const isLate = (order, now: string) =>
  (isIn(order, 'new', 'accepted') || isUndelivered(order)) && !!(order.readyBy ?? order.wantedAt) && dueAt(order) < now;
export const isForToday = (order, now: string) => onStoreClock(dueAt(order)) <= onStoreClock(now).endOf('day');

/** A closed order is shown as it was before it was closed, so only its edits count. */
const refundsOf = order =>
  order.refunds.filter(({ id }) => !isClosed(order) || order.timeline.some(entry => entry.type === 'edited' && entry.refundId === id));
export const valueOf = order => order.subtotal - order.discount + order.taxAdded - sum(refundsOf(order).map(refund => refund.amount));
export const heldOf = order => valueOf(order) - order.due;

function unitsLeft(order, line) {
  const gone = refundsOf(order).flatMap(refund => refund.lines);
  return line.qty - sum(gone.map(part => (part.lineId === line.id ? part.qty : 0)));
}

/** The goods that are left, in a row for each product with each note at each price, or for whatever else `rowOf` names. */
export function linesOf(order, rowOf = line => `${line.name} ${line.note} ${line.unitPrice}`) {
  const goods = order.lines.filter(line => line.kind === 'product');
  const rows = [...new Set(goods.map(rowOf))].map(row => goods.filter(line => rowOf(line) === row));
  return rows
    .map(lines => ({
      ...lines[0],
      qty: sum(lines.map(line => unitsLeft(order, line))),
      isPacked: lines.every(line => !unitsLeft(order, line) || order.packedLineIds.includes(line.id)),
    }))
    .filter(row => row.qty > 0);
}

export const feeOf = order => sum(order.lines.map(line => (line.kind === 'delivery' ? unitsLeft(order, line) * line.unitPrice : 0)));

export function shortagesOf(order, { products }: Truth) {
  return products.flatMap(({ id, name, stock, madeToOrder }) => {
    const need = sum(linesOf(order).map(line => (line.productId === id ? line.qty : 0)));
    const have = Math.max(0, stock);
    return order.status === 'new' && !madeToOrder && need > have ? { id, name, need, have } : [];
  });
}

export const TABS = ['New', 'In progress', 'Done', 'Cancelled'];

const listsByTruth = new WeakMap<Truth, ReturnType<typeof sortIntoLists>>();

/** Every list, by the name of its tab or chip. Each move asks for them hundreds of times. */
export function listsOf(truth: Truth) {
  if (!listsByTruth.has(truth)) listsByTruth.set(truth, sortIntoLists(truth));
  return listsByTruth.get(truth);
}

function sortIntoLists({ orders, now }: Truth): Record<string, Truth['orders']> {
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
/** The last tab or chip that is on. During a search, no tab is. */
export function placeOf(sight: Sight, truth: Truth) {
  const lists = listsOf(truth);
  return sight.chosen.map(withoutCount).findLast(name => name in lists);
}

/** For a search of one word. */
function isFoundBy(order, search: string) {
  const typed = search.toLowerCase().replace('#', '');
  const { number, customer, deliveryAddress, parcels, lines } = order;
  const texts = [number, customer?.name, customer?.email, deliveryAddress, ...parcels.map(parcel => parcel.trackingNumber)];
  const words = [...texts, ...lines.map(line => line.name)].join(' ').toLowerCase();
  return words.split(/\W+/).some(word => word.startsWith(typed));
}

/** The orders that the list on show must hold. */
export function rowsOf(sight: Sight, truth: Truth) {
  const rows = listsOf(truth)[placeOf(sight, truth)] ?? truth.orders.toSorted((a, b) => b.position - a.position);
  return sight.list.search ? rows.filter(order => isFoundBy(order, sight.list.search)) : rows;
}

export const numberInDetail = ({ detail }: Sight) => Number(detail?.text.match(/\|#(\d+) · /)?.[1]);
export const owedBy = (customerId: string, { orders }: Truth) =>
  sum(orders.map(order => (order.customerId === customerId && order.status === 'fulfilled' ? order.due : 0)));
