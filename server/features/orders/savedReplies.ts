// A saved reply names its orders, and a repeat shows them as they stand. Otherwise each reply would store its order again.
import type { BuyerOrder } from '@storefront/core/contract/buyerOrder';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { found } from '@storefront/core/rules/refusal';
import type { Db } from '../../db/database';
import { mapInSlices } from '../../timeSlices';
import { buyerView } from './buyerView';
import { findAnyOrder, withShortages } from './queries';

type Mention = { $order: string; $for?: 'buyer'; checkoutUrl?: string };

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
const isOrder = (value: unknown): value is ShopOrder | BuyerOrder => isObject(value) && 'timeline' in value && 'lines' in value;

const mentionOf = (order: ShopOrder | BuyerOrder): Mention =>
  'paid' in order ? { $order: order.id } : { $order: order.id, $for: 'buyer', checkoutUrl: order.checkoutUrl };

export const packReply = (reply: unknown): string =>
  JSON.stringify(reply, (_name, value) => (isOrder(value) ? mentionOf(value) : value)) ?? '';

async function withOrders(db: Db, value: unknown): Promise<unknown> {
  if (!isObject(value)) return value;
  if ('$order' in value) {
    const { $order: id, $for, checkoutUrl } = value as Mention;
    const order = found(await findAnyOrder(db, id), 'order');
    return $for === 'buyer' ? buyerView(order, checkoutUrl) : withShortages({ db, storeId: order.storeId }, order);
  }
  await mapInSlices(Object.entries(value), async ([name, part]) => Reflect.set(value, name, await withOrders(db, part)));
  return value;
}

export const unpackReply = async (db: Db, packed: string): Promise<unknown> =>
  packed === '' ? undefined : withOrders(db, JSON.parse(packed));
