import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { StoreEvent } from '@storefront/core/contract/stores';
import { revisionOf } from '@storefront/core/rules/orders/orderFacts';
import { shortLines, supplyOf, type StockLevels } from '@storefront/core/rules/orders/shortages';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Api } from '../api/api';
import {
  cachedOrders,
  detailReads,
  fileOrders,
  isFiledByApp,
  listReads,
  reviseOrders,
  versionsIn,
  viewOf,
  forgetVersions,
  type OrderPages,
} from './orderCache';
import { isFetching, isPagedRead, patchRead, refreshRead } from '../api/reads';

/** Past this many changed records, reading the lists again is cheaper than reading each record. */
const MOST_SINGLE_READS = 20;
const MOST_PAGES_REREAD = 2;
const TIMEOUT_MS = 5000;

function withStock(order: ShopOrder, stock: StockLevels): ShopOrder {
  if (order.status !== 'new') return order;
  const recounted = order.lines.filter(line => line.productId !== null && stock.has(line.productId));
  if (recounted.length === 0) return order;
  const shortages = [...(order.shortages ?? []).filter(short => !stock.has(short.productId)), ...shortLines(recounted, stock)];
  return JSON.stringify(shortages) === JSON.stringify(order.shortages) ? order : { ...order, shortages };
}

/** Returns a listener that keeps cached orders up to date. Its cost follows what changed, not how many pages are loaded. */
export function followOrderEvents(api: Api, cache: QueryClient): (events: StoreEvent[]) => void {
  const { kept, heard } = versionsIn(cache);
  const changedOrders = new Set<string>();
  const changedProducts = new Set<string>();
  // One round at a time, so that an older stock count never lands after a newer one.
  let rounds = Promise.resolve();

  const pageCount = (read: QueryKey): number => cache.getQueryData<OrderPages>(read)?.pages.length ?? 0;

  function readAfresh(): void {
    for (const read of listReads(cache).filter(list => isPagedRead(list) && pageCount(list) > MOST_PAGES_REREAD)) {
      void cache.cancelQueries({ queryKey: read, exact: true });
      patchRead<OrderPages>(cache, read, ({ pages, pageParams }) => ({
        pages: pages.slice(0, MOST_PAGES_REREAD),
        pageParams: pageParams.slice(0, MOST_PAGES_REREAD),
      }));
    }
    for (const read of [...listReads(cache), ...detailReads(cache)]) refreshRead(cache, read);
  }

  async function readOrders(orderIds: string[]): Promise<void> {
    const read = (orderId: string): Promise<ShopOrder> =>
      api.call('GET /stores/:id/orders/:orderId', { params: { orderId }, timeoutMs: TIMEOUT_MS });
    fileOrders(cache, await Promise.all(orderIds.map(read)));
  }

  async function readStock(productIds: string[]): Promise<void> {
    const products = await Promise.all(
      productIds.map(productId => api.call('GET /stores/:id/products/:productId', { params: { productId }, timeoutMs: TIMEOUT_MS }))
    );
    const stock = new Map(products.map(product => [product.id, supplyOf(product)]));
    if (stock.size > 0) reviseOrders(cache, order => withStock(order, stock));
  }

  /** The changed products that a new order is waiting for. A read under way may bring more such orders. */
  function awaitedProducts(): string[] {
    const reading = [...listReads(cache).filter(isPagedRead), ...detailReads(cache)].some(read => isFetching(cache, read));
    if (reading || changedProducts.size === 0) return [...changedProducts];
    const awaited = new Set(cachedOrders(cache).flatMap(order => (order.status === 'new' ? order.lines.map(line => line.productId) : [])));
    return [...changedProducts].filter(id => awaited.has(id));
  }

  async function catchUp(): Promise<void> {
    const orderIds = [...changedOrders].filter(id => (heard.get(id) ?? 0) > (kept.get(id) ?? 0));
    const productIds = awaitedProducts();
    changedOrders.clear();
    changedProducts.clear();
    if (Math.max(orderIds.length, productIds.length) > MOST_SINGLE_READS) return readAfresh();
    await Promise.all([readOrders(orderIds), readStock(productIds)]).catch(readAfresh);
  }

  return events => {
    for (const { type, orderId, version = Infinity, packingVersion = 0, recordId } of events) {
      if (type === 'feed.reset') forgetVersions(cache);
      if (type === 'product.changed' && recordId) changedProducts.add(recordId);
      if (type.startsWith('order.') && orderId) {
        changedOrders.add(orderId);
        heard.set(orderId, revisionOf({ version, packingVersion }));
      }
    }
    if (events.some(({ type }) => type.startsWith('order.'))) {
      // The counts, and short lists that may have gained a row. Longer ones are only patched.
      const askServer = (read: QueryKey): boolean =>
        !isPagedRead(read) || (!isFiledByApp(viewOf(read)) && pageCount(read) <= MOST_PAGES_REREAD);
      for (const read of listReads(cache).filter(askServer)) refreshRead(cache, read);
    }
    // A new time zone moves the bounds of a day.
    if (events.some(({ type }) => type === 'store.changed')) {
      for (const read of listReads(cache).filter(list => viewOf(list).day)) refreshRead(cache, read);
    }
    rounds = rounds.then(catchUp);
  };
}
