import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { withFlag } from '@storefront/core/rules/orders/orderChange';
import { reachesSeller, tabOf } from '@storefront/core/rules/orders/orderFacts';
import { searchTextOf } from '@storefront/core/rules/text/search';
import { followDelivery } from './effects/delivery';
import { loadGiftCard } from '../giftCards/queries';
import { queueOrderMail } from './effects/mail';
import { queueCardRefunds } from './effects/cardRefunds';
import type { StoreTx } from '../../store/storeWriter';
import { giftValueReturned, LEDGER_EFFECTS, type OrderEffect } from './effects/ledgers';
import type { Tables } from '../../db/tables';
import { dropWords, indexWords } from './wordIndex';

type Filing = Pick<Tables['orders'], 'tab' | 'flagged' | 'unpaid'>;

const EFFECTS: OrderEffect[] = [...LEDGER_EFFECTS, followDelivery, queueCardRefunds, queueOrderMail];

export function filingOf(order: ShopOrder): Filing {
  const tab = tabOf(order);
  return { tab, flagged: Number(tab !== null && order.attention.length > 0), unpaid: Number(tab !== null && order.due > 0) };
}

function tally({ counters }: StoreTx, { tab, flagged, unpaid }: Filing, sign: 1 | -1): void {
  if (tab) counters[tab] += sign;
  counters.attention += sign * flagged;
  counters.unpaid += sign * unpaid;
}

const searchTextFor = ({ number, customer, lines }: ShopOrder): string =>
  searchTextOf([String(number), customer?.name, customer?.phone, customer?.email, ...lines.map(line => line.name)]);

async function flagVoidCredit(tx: StoreTx, before: ShopOrder | null, after: ShopOrder): Promise<ShopOrder> {
  const credit = giftValueReturned(before, after);
  if (credit <= 0 || !after.giftCardId || (await loadGiftCard(tx, after.giftCardId)).status !== 'void') return after;
  const amount = credit + (after.attention.find(flag => flag.code === 'gift_card_void')?.amount ?? 0);
  // Only the seller can decide on a new card, so the order reaches them even if it never had.
  return withFlag(
    { ...after, unseen: false },
    {
      code: 'gift_card_void',
      amount,
      message: 'Value went back to a void gift card. Issue a new card if the buyer should have it.',
    }
  );
}

async function writeRow(tx: StoreTx, before: ShopOrder | null, order: ShopOrder, arrives: boolean): Promise<void> {
  const { id, storeId, number, status, customerId, buyerId, offlineId } = order;
  const filing = filingOf(order);
  if (before) tally(tx, filingOf(before), -1);
  tally(tx, filing, 1);
  const columns = { ...filing, status, record: JSON.stringify(order), ...(arrives && { position: ++tx.counters.lastPosition }) };
  const searchText = arrives || order.customer !== before?.customer ? searchTextFor(order) : undefined;
  const { position } = await (
    before
      ? tx.db
          .updateTable('orders')
          .set({ ...columns, ...(searchText && { customerId, searchText }) })
          .where('id', '=', id)
          .returning('position')
      : tx.db
          .insertInto('orders')
          .values({ id, storeId, number, customerId, buyerId, offlineId, searchText: searchText ?? '', ...columns })
          .returning('position')
  ).executeTakeFirstOrThrow();
  if (!position || !searchText) return;
  if (!arrives) await dropWords(tx, position);
  await indexWords(tx, position, searchText);
}

/**
 * The only code that writes an order. Stock, gift value, coupon uses, counts and messages
 * all follow from the difference between `before` and `changed`, so no action can forget one.
 */
export async function saveOrder(tx: StoreTx, before: ShopOrder | null, changed: ShopOrder): Promise<ShopOrder> {
  const order = { ...(await flagVoidCredit(tx, before, changed)), version: (before?.version ?? 0) + 1 };
  const arrives = reachesSeller(before, order);
  await writeRow(tx, before, order, arrives);
  for (const effect of EFFECTS) await effect(tx, before, order);

  const about = { orderId: order.id, version: order.version, number: order.number };
  if (arrives && order.status === 'new')
    tx.emit({ type: 'order.placed', ...about, customerName: order.customer?.name, bySeller: !order.buyerId });
  else if (!order.unseen) tx.emit({ type: 'order.changed', ...about });
  return order;
}
