import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { StockMove } from '@storefront/core/contract/products';
import { pageThrough } from '../../db/lists';
import type { Api } from '../../http/api';
import { serveSpreadsheet } from '../../http/files';
import type { StoreScope } from '../../store/storeWriter';
import { loadProduct } from '../products/queries';
import { loadStore } from '../stores/queries';
import { pageOfMoves } from './moneyMoves';
import { readSummary } from './summary';
import { readSalesChart, readTakings } from './takings';
import { takingsCsv } from './takingsCsv';

async function listStockMoves(scope: StoreScope, productId: string, query: ListQuery): Promise<Page<StockMove>> {
  await loadProduct(scope, productId);
  const rows = scope.db
    .selectFrom('stockMoves')
    .leftJoin('orders', 'orders.id', 'stockMoves.orderId')
    .select(['seq', 'at', 'cause', 'change', 'writtenOff', 'stockAfter', 'orderId', 'orders.number as orderNumber'])
    .where('productId', '=', productId);
  return pageThrough(rows, ['seq', 'desc'], query, ({ seq, ...move }) => ({ id: String(seq), ...move }));
}

export function reportRoutes(api: Api): void {
  const { handle } = api;
  handle('GET /stores/:id/summary', readSummary);
  handle('GET /stores/:id/takings', call => readTakings(call, call.query));
  handle('GET /stores/:id/takings/chart', call => readSalesChart(call, call.query));
  handle('GET /stores/:id/takings/moves', call => pageOfMoves(call, call.query, 'desc'));
  serveSpreadsheet(api, 'GET /stores/:id/takings.csv', async (scope, days) => ({
    name: `takings-${days.from}-to-${days.to}`,
    csv: takingsCsv(scope, await loadStore(scope), days),
  }));
  handle('GET /stores/:id/products/:productId/stock-history', call => listStockMoves(call, call.params.productId, call.query));
}
