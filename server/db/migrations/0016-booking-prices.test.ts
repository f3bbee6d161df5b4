import { mkdirSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { useScratchPaths } from '../../testing/cluster';
import { dataFileIn, openDatabase } from '../open';

const newPath = useScratchPaths();

/** The confirmed booking of release 0.1.0, whose service now costs 4500, after the upgrade. A sale at 3000 may have paid for it. */
async function upgraded(sale?: { refundedQty: number }) {
  const dataDir = newPath();
  mkdirSync(dataDir);
  const old = new Sqlite(dataFileIn(dataDir)).exec(readFileSync(`${__dirname}/../../testing/releases/0.1.0.sql`, 'utf8'));
  if (sale) {
    const [{ id }, { serviceId }] = [
      old.prepare('select id from orders where offlineId is not null').get(),
      old.prepare('select serviceId from bookings').get(),
    ];
    const line = JSON.stringify({ serviceId, productId: null, unitPrice: 3000, qty: 1, ...sale });
    old
      .prepare(`update orders set record = json_set(record, '$.lines[0]', json_patch(record -> '$.lines[0]', ?)) where id = ?`)
      .run(line, id);
    old.prepare('update bookings set orderId = ?').run(id);
  }
  old.close();
  const { db, close } = await openDatabase({ dataDir });
  return db.selectFrom('bookings').select(['price', 'orderId']).where('status', '=', 'confirmed').executeTakeFirst().finally(close);
}

test("a stored booking gets the price that it was charged, or else its service's, and is freed if that was refunded", async () => {
  expect(await upgraded()).toEqual({ price: 4500, orderId: null });
  expect(await upgraded({ refundedQty: 0 })).toEqual({ price: 3000, orderId: expect.any(String) });
  expect(await upgraded({ refundedQty: 1 })).toEqual({ price: 3000, orderId: null });
});
