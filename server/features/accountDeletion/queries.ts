import type { AccountDeletion } from '@storefront/core/contract/accounts';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { TRANSITIONS } from '@storefront/core/rules/orders/transitions';
import type { Db } from '../../db/database';
import { toOrder } from '../orders/queries';
import { countUnmatchedPayments } from '../payments/queries';

/** What stands between an account and its deletion. One with no store has nothing. */
export async function deletionOutlook(db: Db, storeId: string | null): Promise<AccountDeletion> {
  const orders = db.selectFrom('orders').where('storeId', '=', storeId);
  const { openOrders } = await orders
    .select(eb => eb.fn.countAll<number>().as('openOrders'))
    .where('status', 'in', TRANSITIONS.cancel.from)
    .executeTakeFirstOrThrow();
  const refunding = await orders
    .select('record')
    .where(eb => eb('record', 'like', '%"status":"pending"%').or('record', 'like', '%"status":"failed"%'))
    .execute();
  const withNoSale = storeId ? await countUnmatchedPayments({ db, storeId }) : 0;
  const unfinishedRefunds = withNoSale + sumOf(refunding, row => toOrder(row).refunds.filter(refund => refund.status !== 'done').length);
  const { owed } = await db
    .selectFrom('giftCards')
    .select(eb => eb.fn.sum<number | null>('balance').as('owed'))
    .where('storeId', '=', storeId)
    .where('voided', '=', 0)
    .executeTakeFirstOrThrow();
  return { blocked: openOrders + unfinishedRefunds > 0, openOrders, unfinishedRefunds, giftValueOwed: owed ?? 0 };
}
