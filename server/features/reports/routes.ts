import type { ListQuery, Page } from '@storefront/core/contract/common';
import type { StockMove } from '@storefront/core/contract/products';
import { takingsEndpoints, type TakingsDays } from '@storefront/core/contract/takings';
import { pageThrough } from '../../db/lists';
import type { Api } from '../../http/api';
import type { StoreScope } from '../../store/storeWriter';
import { loadProduct } from '../products/queries';
import { loadStore } from '../stores/queries';
import { pageOfMoves, spanOf } from './moneyMoves';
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

/** The router sends only JSON, so this route is added by hand. */
function serveTakingsCsv({ app, backend }: Api): void {
  const { summary, access, query } = takingsEndpoints['GET /stores/:id/takings.csv'];
  const schema = { summary, tags: ['seller'], security: [{ bearer: [] }], querystring: query };
  app.get<{ Params: { id: string }; Querystring: TakingsDays }>(
    '/stores/:id/takings.csv',
    { config: { access }, schema },
    async (request, reply) => {
      const scope = { db: backend.database.db, storeId: request.params.id };
      const { from, to } = request.query;
      const csv = takingsCsv(scope, await loadStore(scope), request.query);
      const headers = { 'cache-control': 'no-store', 'content-disposition': `attachment; filename="takings-${from}-to-${to}.csv"` };
      return reply.type('text/csv; charset=utf-8').headers(headers).send(csv);
    }
  );
}

export function reportRoutes(api: Api): void {
  const { handle, backend } = api;
  handle('GET /stores/:id/summary', call => readSummary(call, backend.now()));
  handle('GET /stores/:id/takings', call => readTakings(call, call.query));
  handle('GET /stores/:id/takings/chart', call => readSalesChart(call, call.query));
  handle('GET /stores/:id/takings/moves', async call =>
    pageOfMoves(call, spanOf(call.query, (await loadStore(call)).timeZone), call.query, 'desc')
  );
  serveTakingsCsv(api);
  handle('GET /stores/:id/products/:productId/stock-history', call => listStockMoves(call, call.params.productId, call.query));
}
