// What a screen must say, worked out from the server's records. It imports none of the product's rules.
import {
  dueAt,
  feeOf,
  heldOf,
  isClosed,
  isForToday,
  isIn,
  isInShop,
  isLate,
  isUndelivered,
  linesOf,
  listsOf,
  money,
  numberInDetail,
  onStoreClock,
  owedBy,
  placeOf,
  rowsOf,
  shortagesOf,
  sum,
  valueOf,
  withoutCount,
} from './facts';
import type { Sight } from './probe';
import type { Phone, Truth } from './world';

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

const nameAndNote = ({ name, note }) => (note ? `${name}|“${note}”` : name);
const AMOUNT = /(?<=\|)[−-]?\$[\d.,]+(?=\||$)/g;
const amountsIn = (text: string) => (text.match(AMOUNT) ?? []).map(amount => Number(amount.replace('−', '-').replace(/[$.,]/g, '')));

/** What a card and a detail both say. */
function checkStanding(what: string, text: string, order, truth: Truth) {
  if ((isInShop(order) || isUndelivered(order)) && (order.readyBy ?? order.wantedAt) && !text.includes('|Not collected for')) {
    const [due, today] = [onStoreClock(dueAt(order)), onStoreClock(truth.now)];
    const tomorrow = due.hasSame(today.plus({ days: 1 }), 'day');
    const day = due.hasSame(today, 'day') ? '' : `${tomorrow ? 'Tomorrow' : due.toFormat('ccc, LLL d')}, `;
    says(what, text, `${order.readyBy ? 'Ready by' : 'Wanted'} ${day}${due.toFormat('h:mm a')}|`);
  }
  says(what, text, '|Confirmed|', order.status === 'new' && !!order.confirmedAt);
  says(
    what,
    text,
    '|Driver took too much|',
    order.attention.some(({ code }) => code === 'driver_overpaid')
  );
  says(what, text, ' late · ', isLate(order, truth.now));
  if (order.due > 0 && heldOf(order) > 0) says(what, text, `|Part paid · ${money(order.due)} due|`);
  if (!isClosed(order)) says(what, text, '|Paid|', order.due === 0 && order.paymentStatus === 'paid');
}

function checkCard(text: string, order, truth: Truth) {
  const what = `Card #${order.number}`;
  says(what, text, `|#${order.number} ${order.customer?.name ?? 'Walk-in'}|${money(valueOf(order))}|`);
  checkStanding(what, text, order, truth);
  if (!isInShop(order)) says(what, text, statusWords(order));
  if (order.status !== 'accepted') says(what, text, '|Mark ready|', false);
  if (order.status === 'accepted') says(what, text, '|Mark fulfilled|', false);
  if (order.due > 0 && heldOf(order) === 0) says(what, text, '|Not paid|');
  const lines = linesOf(order, line => `${line.name} ${line.note}`);
  if (lines.length > 4) says(what, text, `|+${lines.length - 3} more`);
  else for (const line of lines) says(what, text, `|${line.qty} × ${nameAndNote(line)}|`);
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
  const place = sight.list.search ? `for "${sight.list.search}"` : placeOf(sight, truth);
  const rows = rowsOf(sight, truth);
  const first = isAtTop ? 0 : rows.findIndex(order => order.number === cards[0]?.number);
  const right = rows.slice(first, isFull ? first + cards.length : undefined);
  agree(`The list ${place}`, ...([cards, right].map(some => some.map(({ number }) => number)) as [number[], number[]]));
  cards.forEach((card, index) => checkCard(card.text, right[index], truth));
  if (rows.length === 0) says(`The empty list ${place}`, text, '|No');
  const selected = sight.text.match(/\|(\d+) selected\|/);
  if (selected && cards.length === rows.length) agree('The selection', Number(selected[1]), cards.filter(card => card.isTicked).length);
  says('The list', sight.text, 'Online orders are paused', truth.store.pausedUntil > truth.now);
}

function checkSums(what: string, text: string, order) {
  says(what, text, `|Total|${money(valueOf(order))}|`);
  const rows = text.match(/\|Subtotal\|.*?\|Total\|/)?.[0] ?? '';
  if (rows) agree(`${what}, the sum of ${rows}`, sum(amountsIn(rows)), valueOf(order));
  if (linesOf(order).length > 0) says(what, rows, `|Delivery fee|${feeOf(order) ? money(feeOf(order)) : ''}`, feeOf(order) > 0);
  for (const { name, percent, tax } of isClosed(order) ? [] : order.taxes.filter(row => row.tax > 0))
    says(what, text, `|${order.taxMode === 'included' ? 'Includes ' : ''}${name} ${percent}%|${money(tax)}|`);

  says(what, text, '|Invoices|', !!order.invoiceNumber);
  const invoices = text.match(/\|Invoices\|.*\|Timeline\|/)?.[0];
  const billed = order.total - sum(order.refunds.map(refund => refund.amount));
  if (invoices && !invoices.includes('|Show more')) agree(`${what}, its invoices less its credit notes`, sum(amountsIn(invoices)), billed);
}

function checkDetail(sight: Sight, truth: Truth) {
  const { text, ticks } = sight.detail;
  const order = truth.orders.find(({ number }) => number === numberInDetail(sight));
  if (!order) throw new Error(`The detail shows no order. It says ${text}`);
  const what = `The detail of #${order.number}`;
  if (!sight.list) agree(what, sight.path, `orders/${order.id}`);
  checkStanding(what, text, order, truth);
  if (order.status !== 'new') says(what, text, statusWords(order));
  checkSums(what, text, order);
  for (const { trackingNumber } of order.parcels) says(what, text, trackingNumber ?? 'No tracking number');
  says(what, text, '|To collect ', order.due > 0);
  says(what, text, '|Need ', isForToday(order, truth.now) && shortagesOf(order, truth).length > 0);
  if (order.due > 0) says(what, text, `${money(order.due)} due|`);
  for (const line of linesOf(order)) says(what, text, `|${line.qty} ×|${nameAndNote(line)}|`);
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
    offers(!isIn(order, 'rejected', 'refunded') && order.payments.some(({ amount }) => text.includes(`|${money(amount)}|`)));
  if (title === 'Switch to pickup?') offers(isInShop(order) && order.fulfilment === 'delivery');
  if (title === 'Call off this delivery?') offers(order.status === 'out_for_delivery');
  if (title.startsWith('Undo'))
    offers(
      order.status === { 'Undo Accept': 'accepted', 'Undo posting': 'fulfilled', 'Undo Confirm': order.confirmedAt && 'new' }[title] ||
        title === `Undo Mark ${order.status}`
    );
  if (title.startsWith('Refund order')) {
    const units = linesOf(order).map(({ name, qty }) => `|${name}|Up to ${qty} · `);
    // What a cancel kept can still be refunded.
    if (isClosed(order)) offers(order.paymentStatus === 'paid');
    else offers(true, ...(text.includes('The buyer keeps the items') ? [`|Up to ${money(valueOf(order))}. `] : units));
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
  const run = truth.runs.find(({ id }) => path.endsWith(id));
  if (run) says('The run', text, `|Cash to hand in|${money(sum(run.stops.map(stop => stop.cash)))}|`);
  if (path.startsWith('customers/')) {
    const owed = owedBy(truth.keptId(path.split('/')[1]), truth);
    says('The customer', text, owed > 0 ? money(owed) : 'Owes', owed > 0);
  }
}

/** The probe says which orders have been on the screen. What the app remembers of that is never read. */
function checkAlert({ alert, seen, sheet }: Sight, truth: Truth) {
  const isAnswered = order => order.timeline.some(({ type }) => type === 'accepted' || type === 'scheduled');
  const waiting = listsOf(truth).New.flatMap(order => (order.buyerId && !isAnswered(order) ? order.number : []));
  const unseen = waiting.filter(number => !seen.includes(number));
  const [, one, many] = alert?.text.match(/^\|(?:New order #(\d+)|(\d+) new orders)\|/) ?? [];
  const count = one ? 1 : Number(many ?? 0);
  const shown = alert ? `The alert says ${alert.text}` : 'There is no alert';
  if (count < unseen.length || (one && unseen.some(number => number !== Number(one))))
    throw new Error(`${shown}, though #${unseen.join(', #')} has never been in view.`);
  if (count > waiting.length || (one && !waiting.includes(Number(one))))
    throw new Error(`${shown}, and only [${waiting}] wait for an answer.`);
  if (alert?.isCovered && !sheet) throw new Error(`${shown}, but it cannot be tapped.`);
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
  checkAlert(sight, truth);
  if (sight.list) checkList(sight, truth);
  if (sight.detail) checkDetail(sight, truth);
  if (sight.sheet) checkSheet(phone, truth);
  checkOtherScreens(sight, truth);
}
