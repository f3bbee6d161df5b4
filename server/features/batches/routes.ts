import type { Api } from '../../http/api';
import { runBatch } from './actions';
import { readPickList } from './pickList';

export function batchRoutes({ handle, backend }: Api): void {
  handle('POST /stores/:id/orders/batch', call => call.writeInParts<string[]>((tx, done) => runBatch(tx, call.body, done)));
  handle('GET /stores/:id/pick-list', call => readPickList(call, call.query.day, backend.now()));
}
