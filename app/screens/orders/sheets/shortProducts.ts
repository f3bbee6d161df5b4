import type { ShortLine } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isAfterToday } from '@storefront/core/rules/orders/orderTimes';
import type { StoreFormats } from '../../../utils/formats';

export type ShortProduct = ShortLine & { name: string };

/** An order's shortages, once for each product and with its name. */
export function shortProducts({ lines, shortages = [] }: ShopOrder): ShortProduct[] {
  const byProduct = new Map(shortages.map(short => [short.productId, short]));
  return [...byProduct.values()].map(short => ({ ...short, name: lines.find(line => line.id === short.lineId)?.name ?? '' }));
}

/** Goods for a later day are often not made yet, so nothing is wrong if today's stock lacks them. */
export const withTodaysShortages = (order: ShopOrder, now: number, { timeZone: zone }: StoreFormats): ShopOrder =>
  isAfterToday(order.dueAt, { now: new Date(now).toISOString(), zone }) ? { ...order, shortages: [] } : order;
