import type { ShortLine } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';

/** An order's shortages, once for each product and with its name. */
export function shortProducts({ lines, shortages = [] }: ShopOrder): (ShortLine & { name: string })[] {
  const byProduct = new Map(shortages.map(short => [short.productId, short]));
  return [...byProduct.values()].map(short => ({ ...short, name: lines.find(line => line.id === short.lineId)?.name ?? '' }));
}
