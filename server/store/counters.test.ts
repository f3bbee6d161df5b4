import { changeStore, loadStore } from '../features/stores/queries';
import { problemsIn, useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { presentSeq, readCounters } from './counters';
import { endWrites, writeStore } from './storeWriter';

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
  // A job with no payload is refused by the database, which PostgreSQL reports only after the write has ended.
  const failLast = tx => tx.enqueue('waitingOrders', undefined);

  const numbers = await Promise.all([takeNumber(), takeNumber(), takeNumber(refuse), takeNumber(), takeNumber(failLast), takeNumber()]);
  expect(numbers).toEqual([1001, 1002, 'failed', 1003, 'failed', 1004]);
  expect([await presentSeq(db, storeId), (await readCounters(db, storeId)).lastNumber]).toEqual([before + 4, 1004]);
  expect(await problemsIn(backend.database)).toEqual([]);
});

test('writes that share a commit see the store as the last one that stood left it, and none follows its end', async () => {
  const storeId = (await openShop(server)).store.id;
  const { backend } = server;
  const write = work => writeStore(backend, storeId, work).catch(error => error.status ?? 'failed');
  const readName = async tx => (await loadStore(tx)).name;
  const rename = name => tx => changeStore(tx, { name }).then(() => readName(tx));
  const renameAndFail = tx => rename('Undone')(tx).then(() => tx.enqueue('waitingOrders', undefined));

  const names = await Promise.all([
    ...[rename('First'), readName, rename('Second'), renameAndFail, readName].map(write),
    backend.database.write(db => endWrites(db, storeId), storeId),
    write(readName),
  ]);
  expect(names).toEqual(['First', 'First', 'Second', 'failed', 'Second', undefined, 404]);
});
