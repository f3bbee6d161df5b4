import { setImmediate as giveWay } from 'node:timers/promises';
import type { ImportReport } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { invalid } from '@storefront/core/rules/refusal';
import { storeDay } from '@storefront/core/rules/time/calendar';
import type { Api } from '../../http/api';
import { readFileBodies, serveSpreadsheet } from '../../http/files';
import { loadStore } from '../stores/queries';
import { catalogCsv } from './exportCatalog';
import { importRows } from './importCatalog';
import { readSheet } from './readSheet';
import { productsIn } from './sheetProducts';

export function catalogSheetRoutes(api: Api): void {
  const { handle, app, backend } = api;
  readFileBodies(app, { mostBytes: LIMITS.importBytes, mostAtOnce: 5, refuse: message => invalid('unreadable_sheet', message) });
  /** By store. It is kept in memory, because PostgreSQL shows nothing of an import before its end. */
  const progress = new Map<string, { done: number; all: number }>();

  handle('POST /stores/:id/products/import', async call => {
    const { request, query, storeId } = call;
    const { currency, timeZone } = await loadStore(call);
    const sheet = await readSheet(Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0));
    const rows = await productsIn(sheet, { currency, today: storeDay(backend.now(), timeZone) });
    const replacesStock = query.stock === 'replace';
    if (query.dryRun) {
      for (const steps = importRows(call, rows, replacesStock); ; await giveWay()) {
        const step = await steps.next();
        if (step.done) return step.value;
      }
    }
    return call
      .writeInParts(async function* (tx): AsyncGenerator<number, ImportReport> {
        for (const steps = importRows(tx, rows, replacesStock, tx); ;) {
          const step = await steps.next();
          if (step.done) return step.value;
          progress.set(storeId, { done: step.value, all: rows.length });
          // On PostgreSQL a part never ends, and only this lets other requests in while rows are matched.
          yield await giveWay(step.value);
        }
      })
      .finally(() => progress.delete(storeId));
  });
  handle('GET /stores/:id/import-progress', async ({ storeId }) => progress.get(storeId) ?? { done: 0, all: 0 });

  serveSpreadsheet(api, 'GET /stores/:id/products.csv', async scope => ({
    name: 'products',
    csv: catalogCsv(scope, (await loadStore(scope)).currency),
  }));
}
