// A saved reply names its orders, and a repeat shows them as they stand. Otherwise each reply would store its order again.
import type { BuyerOrder } from '@storefront/core/contract/buyerOrder';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { found } from '@storefront/core/rules/refusal';
import type { Backend } from '../../backend';
import { mapInSlices } from '../../timeSlices';
import { buyerView } from './buyerView';
import { findAnyOrder, withShortages } from './queries';

type Mention = { $order: string; $for?: 'buyer' };

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;
const isOrder = (value: unknown): value is ShopOrder | BuyerOrder => isObject(value) && 'timeline' in value && 'lines' in value;

const mentionOf = (order: ShopOrder | BuyerOrder): Mention =>
  'paid' in order ? { $order: order.id } : { $order: order.id, $for: 'buyer' };

export const packReply = (reply: unknown): string =>
  JSON.stringify(reply, (_name, value) => (isOrder(value) ? mentionOf(value) : value)) ?? '';

async function withOrders(backend: Backend, value: unknown): Promise<unknown> {
  if (!isObject(value)) return value;
  if ('$order' in value) {
    const { $order: id, $for } = value as Mention;
    const { db } = backend.database;
    const order = found(await findAnyOrder(db, id), 'order');
    return $for === 'buyer' ? buyerView(backend, order) : withShortages({ db, storeId: order.storeId }, order);
  }
  await mapInSlices(Object.entries(value), async ([name, part]) => Reflect.set(value, name, await withOrders(backend, part)));
  return value;
}

export const unpackReply = async (backend: Backend, packed: string): Promise<unknown> =>
  packed === '' ? undefined : withOrders(backend, JSON.parse(packed));
