import { problemsIn, useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { presentSeq, readCounters } from './counters';
import { writeStore } from './storeWriter';

const server = useTestServer();

test('writes that share a commit count on from the last one that stood', async () => {
  const storeId = (await openShop(server)).store.id;
  const { backend } = server;
  const { db } = backend.database;
  const before = await presentSeq(db, storeId);
  const takeNumber = (after?) =>
    writeStore(backend, storeId, async tx => {
      const number = ++tx.counters.lastNumber;
      await after?.(tx);
      return number;
    }).catch(() => 'failed');
  const refuse = () => Promise.reject(new Error('Refused.'));
  // A job with no payload is refused by the database, after the counters have been saved.
  const failLast = tx => tx.enqueue('waitingOrders', undefined);

  const numbers = await Promise.all([takeNumber(), takeNumber(), takeNumber(refuse), takeNumber(), takeNumber(failLast), takeNumber()]);
  expect(numbers).toEqual([1001, 1002, 'failed', 1003, 'failed', 1004]);
  expect([await presentSeq(db, storeId), (await readCounters(db, storeId)).lastNumber]).toEqual([before + 4, 1004]);
  expect(await problemsIn(backend.database)).toEqual([]);
});
