import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { StockMove } from '@storefront/core/contract/products';
import { pageThrough } from '../../db/lists';
import type { Api } from '../../http/api';
import type { StoreScope } from '../../store/storeWriter';
import { loadProduct } from '../products/queries';
import { readSummary } from './summary';
import { readTakings } from './takings';

async function listStockMoves(scope: StoreScope, productId: string, query: ListQuery): Promise<Page<StockMove>> {
  await loadProduct(scope, productId);
  const rows = scope.db
    .selectFrom('stockMoves')
    .leftJoin('orders', 'orders.id', 'stockMoves.orderId')
    .select(['seq', 'at', 'cause', 'change', 'writtenOff', 'stockAfter', 'orderId', 'orders.number as orderNumber'])
    .where('productId', '=', productId);
  return pageThrough(rows, ['seq', 'desc'], query, ({ seq, ...move }) => ({ id: String(seq), ...move }));
}

export function reportRoutes({ handle, backend }: Api): void {
  handle('GET /stores/:id/summary', call => readSummary(call, backend.now()));
  handle('GET /stores/:id/takings', call => readTakings(call, call.query));
  handle('GET /stores/:id/products/:productId/stock-history', call => listStockMoves(call, call.params.productId, call.query));
}
