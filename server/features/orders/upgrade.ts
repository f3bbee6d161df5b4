import { sql } from 'kysely';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { upgradeChargedCart, upgradeEntry, upgradeOrder } from '@storefront/core/rules/formats/upgrade';
import { moneyMovesOf } from '@storefront/core/rules/orders/moneyMoves';
import { withMoney } from '@storefront/core/rules/orders/orderMoney';
import { searchTextOf } from '@storefront/core/rules/text/search';
import type { Db } from '../../db/database';
import { pagesOf } from '../../db/lists';
import { FIRST_COUNTERS, presentSeq, readCounters, saveTally, type Counters } from '../../store/counters';
import type { Jobs } from '../../store/outbox/jobs';
import { rowsOf } from '../../store/records';
import type { StoreScope } from '../../store/storeWriter';
import { addRows, toRow } from '../books/ledger';
import { loadStore } from '../stores/queries';
import { columnsOf, countOrder, ORDER_COUNTS, searchedTexts } from './orderColumns';
import { toOrder } from './queries';
import { packReply } from './savedReplies';
import type { Tables } from '../../db/tables';
import { indexWords } from './wordIndex';

type Row = Tables['orders'];

const PAGE = 200;
/** SQLite keeps a prepared statement for each length of insert, so there must be few lengths. */
const MOVES_PER_INSERT = 100;

async function rewritePage(scope: StoreScope, old: Row[], orders: ShopOrder[]): Promise<void> {
  const rows = orders.map(order => ({
    ...columnsOf(order),
    searchText: searchTextOf(...searchedTexts(order)),
    record: JSON.stringify(order),
  }));
  for (const [index, row] of rows.entries()) await indexWords(scope, row.position, old[index]?.searchText ?? '', row.searchText);
  // Every row exists, so this updates the whole page in one statement.
  const newValues = Object.keys(rows[0] ?? {}).flatMap(column => (column === 'id' ? [] : [[column, sql.ref(`excluded.${column}`)]]));
  await scope.db
    .insertInto('orders')
    .values(rows)
    .onConflict(clash => clash.column('id').doUpdateSet(Object.fromEntries(newValues)))
    .execute();
}

async function openLedger(scope: StoreScope, orders: ShopOrder[], counters: Counters): Promise<void> {
  const { timeZone } = await loadStore(scope);
  const rows = orders.flatMap(order =>
    moneyMovesOf(order).map(move => toRow(move, { orderNumber: order.number }, ++counters.lastMove, timeZone))
  );
  while (rows.length > 0) await addRows(scope, rows.splice(0, MOVES_PER_INSERT));
}

async function upgradeStore(scope: StoreScope, format: number): Promise<void> {
  const { db, storeId } = scope;
  const rates = await db.selectFrom('coupons').select(['id', 'type', 'value']).where('storeId', '=', storeId).execute();
  const coupons = new Map(rates.map(coupon => [coupon.id, coupon]));
  const counters = { ...FIRST_COUNTERS, ...(await readCounters(db, storeId)) };
  for (const [name] of ORDER_COUNTS) counters[name] = 0;

  for await (const rows of pagesOf(rowsOf(scope, 'orders').selectAll(), ['number'], PAGE)) {
    const page = rows.map(old => {
      const stored = toOrder(old);
      return withMoney(upgradeOrder(stored, format, { position: old.position, coupon: coupons.get(stored.couponId ?? '') }));
    });
    for (const order of page) countOrder(counters, order, 1);
    await rewritePage(scope, rows, page);
    // Format 1 had no money ledger. One that exists is never derived again.
    if (format === 1) await openLedger(scope, page, counters);
  }
  await saveTally(db, storeId, { writes: await presentSeq(db, storeId), counters });
}

/** Format 1 saved whole orders in its replies. Since then a reply only names them, and so follows their upgrades. */
async function packSavedReplies(db: Db): Promise<void> {
  const saved = db.selectFrom('idempotencyKeys');
  for (const { accountId, key } of await saved.select(['accountId', 'key']).where('body', 'like', '%"timeline":%').execute()) {
    const { body } = await saved.select('body').where('accountId', '=', accountId).where('key', '=', key).executeTakeFirstOrThrow();
    await db
      .updateTable('idempotencyKeys')
      .set({ body: packReply(JSON.parse(body)) })
      .where('accountId', '=', accountId)
      .where('key', '=', key)
      .execute();
  }
}

async function upgradeChargedCarts(db: Db, format: number): Promise<void> {
  const all = db.selectFrom('payments').select(['id', 'sale']).where('sale', 'is not', null);
  for await (const rows of pagesOf(all, ['id'], PAGE)) {
    for (const { id, sale } of rows) {
      const cart = upgradeChargedCart(JSON.parse(sale ?? ''), format);
      await db.updateTable('payments').set('sale', JSON.stringify(cart)).where('id', '=', id).execute();
    }
  }
}

/** Other jobs hold only ids and finished mails. */
async function upgradeMailJobs(db: Db, format: number): Promise<void> {
  for (const { id, payload } of await db.selectFrom('outbox').select(['id', 'payload']).where('kind', '=', 'orderMail').execute()) {
    const job: Jobs['orderMail'] = JSON.parse(payload);
    job.entries &&= job.entries.map(entry => upgradeEntry(entry, format));
    await db.updateTable('outbox').set('payload', JSON.stringify(job)).where('id', '=', id).execute();
  }
}

/** Brings orders, and all that holds a part of one, from `format` to today's. Their columns, words and counts are derived again. */
export async function upgradeOrders(db: Db, format: number): Promise<void> {
  for (const { storeId } of await db.selectFrom('storeCounters').select('storeId').execute()) await upgradeStore({ db, storeId }, format);
  if (format === 1) await packSavedReplies(db);
  await upgradeChargedCarts(db, format);
  await upgradeMailJobs(db, format);
}
