import { isDeepStrictEqual } from 'node:util';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { orderAlert } from '@storefront/core/rules/orders/alerts';
import { takeMissingUnits } from '@storefront/core/rules/orders/missingUnits';
import { withFlag } from '@storefront/core/rules/orders/orderChange';
import { handedToSeller, hasReachedSeller, missingQty, reachesSeller } from '@storefront/core/rules/orders/orderFacts';
import { searchTextOf } from '@storefront/core/rules/text/search';
import { followBooking } from './effects/booking';
import { followDueDay, withScheduled } from './effects/dayTimer';
import { followDelivery } from './effects/delivery';
import { followInvoices } from './effects/invoices';
import { prepared, preparedInsert } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { stockFor } from '../products/queries';
import { loadGiftCard } from '../giftCards/queries';
import { queueOrderMail } from './effects/mail';
import { queueCardRefunds } from './effects/cardRefunds';
import { keepCancelAlert } from '../../store/alerts';
import type { StoreTx } from '../../store/storeWriter';
import { giftValueReturned, LEDGER_EFFECTS, type OrderEffect } from './effects/ledgers';
import { columnsOf, countOrder, searchedTexts } from './orderColumns';
import { indexWords } from './wordIndex';

const EFFECTS: OrderEffect[] = [...LEDGER_EFFECTS, followDueDay, followDelivery, followBooking, queueCardRefunds, queueOrderMail];

async function fillAtHandover(tx: StoreTx, before: ShopOrder | null, after: ShopOrder): Promise<ShopOrder> {
  const isHandedOver = before?.fulfilledAt === null && after.fulfilledAt !== null;
  if (!isHandedOver || !after.lines.some(line => missingQty(line) > 0)) return after;
  return { ...after, lines: takeMissingUnits(after.lines, await stockFor(tx, after.lines)) };
}

async function flagVoidCredit(tx: StoreTx, before: ShopOrder | null, after: ShopOrder): Promise<ShopOrder> {
  const credit = giftValueReturned(before, after);
  if (credit <= 0 || !after.giftCardId || (await loadGiftCard(tx, after.giftCardId)).status !== 'void') return after;
  const amount = credit + (after.attention.find(flag => flag.code === 'gift_card_void')?.amount ?? 0);
  // Only the seller can decide on a new card, so the order reaches them even if it never had.
  return withFlag(handedToSeller(after), {
    code: 'gift_card_void',
    amount,
    message: 'Value went back to a void gift card. Issue a new card if the buyer should have it.',
  });
}

/** These set the fields of an order that depend on other records, which a pure step cannot read. */
const COMPLETIONS = [fillAtHandover, followInvoices, withScheduled, flagVoidCredit];

/** Setting a column rewrites its indexes, even to the value that it has. */
function changedColumns(old: Record<string, unknown>, row: Record<string, unknown>): Partial<Tables['orders']> {
  const changes: Record<string, unknown> = {};
  for (const name in row) if (row[name] !== old[name]) changes[name] = row[name];
  return changes;
}

const storedSearchText = async ({ db }: StoreTx, { id }: ShopOrder): Promise<string> =>
  (await db.selectFrom('orders').select('searchText').where('id', '=', id).executeTakeFirstOrThrow()).searchText;

const insertOrders = preparedInsert('orders');
const updateOrder = prepared((db, id: string, columns: Partial<Tables['orders']>) =>
  db.updateTable('orders').set(columns).where('id', '=', id)
);

async function writeRow(tx: StoreTx, before: ShopOrder | null, order: ShopOrder, arrives: boolean): Promise<void> {
  if (before) countOrder(tx.counters, before, -1);
  countOrder(tx.counters, order, 1);
  const texts = searchedTexts(order);
  const isReworded = before ? arrives || !isDeepStrictEqual(texts, searchedTexts(before)) : hasReachedSeller(order);
  const searchText = isReworded ? searchTextOf(...texts) : undefined;
  if (searchText) await indexWords(tx, order.position, before?.position ? await storedSearchText(tx, order) : '', searchText);
  const row = Object.assign(columnsOf(order), { record: JSON.stringify(order), searchText });
  if (before) await updateOrder(tx.db, order.id, changedColumns(columnsOf(before), row));
  else await insertOrders(tx.db, [{ ...row, searchText: searchText ?? '' }]);
}

/**
 * Every action saves its order here. Stock, gift value, coupon uses, counts and messages
 * all follow from the difference between `before` and `changed`, so no action can forget one.
 */
export async function saveOrder(tx: StoreTx, before: ShopOrder | null, changed: ShopOrder): Promise<ShopOrder> {
  let completed = changed;
  for (const complete of COMPLETIONS) completed = await complete(tx, before, completed);
  const arrives = reachesSeller(before, completed);
  const isTick = changed.packingVersion > (before?.packingVersion ?? 0);
  const position = arrives ? ++tx.counters.lastPosition : changed.position;
  const order = { ...completed, position, version: (before?.version ?? 0) + Number(!isTick) };
  await writeRow(tx, before, order, arrives);
  for (const effect of EFFECTS) await effect(tx, before, order);

  const about = { orderId: order.id, version: order.version, packingVersion: order.packingVersion, number: order.number };
  if (arrives && order.status === 'new')
    tx.emit({ type: 'order.placed', ...about, customerName: order.customer?.name, bySeller: !order.buyerId });
  else if (before?.status === 'new' && hasReachedSeller(before) && order.timeline.at(-1)?.type === 'cancelled_by_buyer') {
    await keepCancelAlert(tx, orderAlert(order, 'order_cancelled'));
    tx.emit({ type: 'order.changed', ...about, customerName: order.customer?.name, cancelledByBuyer: true });
  } else if (hasReachedSeller(order)) tx.emit({ type: 'order.changed', ...about });
  return order;
}
