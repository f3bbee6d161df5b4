import { sql } from 'kysely';
import type { Db } from '../../db/database';
import type { OrderTotals } from './tally';

export interface Audit {
  db: Db;
  totals: OrderTotals;
  /** Names a record and what is wrong with it. */
  report(subject: string, problem: string): void;
}

const LEDGER_SUM = sql<number>`coalesce(sum(change), 0)`.as('ledger');
const SUM_BY_ORDERS = sql<number>`coalesce(sum(change) filter (where "orderId" is not null), 0)`.as('byOrders');

async function checkStock({ db, totals, report }: Audit): Promise<void> {
  const products = await db
    .selectFrom('products')
    .leftJoin('stockMoves', 'productId', 'products.id')
    .select(['id', 'name', 'stock', 'held', 'promised', LEDGER_SUM, SUM_BY_ORDERS])
    .groupBy('id')
    .execute();
  for (const { id, name, stock, held, promised, ledger, byOrders } of products) {
    const subject = `Product "${name}" (${id})`;
    const taken = totals.stockTaken.of(id);
    if (stock < 0 || stock !== ledger) report(subject, `its stock is ${stock}, and its ledger sums to ${ledger}`);
    if (held !== totals.stockHeld.of(id)) report(subject, `it shows ${held} as held, but open orders hold ${totals.stockHeld.of(id)}`);
    const needed = totals.stockPromised.of(id);
    if (promised !== needed) report(subject, `it shows ${promised} as promised, but confirmed orders need ${needed}`);
    if (taken !== -byOrders) report(subject, `orders took ${taken} from stock, but its ledger shows ${-byOrders}`);
  }
}

// A card's status is worked out from its balance whenever it is read, so it cannot disagree.
async function checkGiftCards({ db, totals, report }: Audit): Promise<void> {
  const cards = await db
    .selectFrom('giftCards')
    .leftJoin('giftCardMoves', 'giftCardId', 'giftCards.id')
    .select(['id', 'initial', 'balance', LEDGER_SUM])
    .groupBy('id')
    .execute();
  for (const { id, initial, balance, ledger } of cards) {
    const subject = `Gift card ${id}`;
    const spent = totals.giftValueKept.of(id);
    if (balance !== ledger) report(subject, `its balance is ${balance}, and its ledger sums to ${ledger}`);
    if (balance < 0 || balance > initial) report(subject, `its balance of ${balance} is outside 0 to ${initial}`);
    if (balance !== initial - spent) report(subject, `its balance is ${balance} of ${initial}, but orders used ${spent}`);
  }
}

async function checkCoupons({ db, totals, report }: Audit): Promise<void> {
  for (const { id, code, used, maxUses } of await db.selectFrom('coupons').select(['id', 'code', 'used', 'maxUses']).execute()) {
    const subject = `Coupon ${code} (${id})`;
    const online = totals.onlineCouponUses.of(id);
    if (used !== totals.couponUses.of(id)) report(subject, `it counts ${used} uses, but orders hold ${totals.couponUses.of(id)}`);
    // A sale at the till may have happened before the server could refuse it.
    if (maxUses !== null && online > maxUses) report(subject, `${online} online orders use it, past its limit of ${maxUses}`);
  }
}

async function checkCardPayments({ db, totals, report }: Audit): Promise<void> {
  const payments = await db.selectFrom('payments').select(['id', 'orderId', 'status', 'amount']).where('tender', '=', 'gateway').execute();
  for (const { id, orderId, status, amount } of payments) {
    const [taken, counted] = [status === 'paid' && orderId ? amount : 0, totals.paidByCard.of(id)];
    if (taken !== counted) report(`Order ${orderId}`, `the gateway took ${taken} for it, but ${counted} counts as paid`);
  }
}

async function checkCustomers({ db, totals, report }: Audit): Promise<void> {
  for (const { id, totalSpent } of await db.selectFrom('customers').select(['id', 'totalSpent']).execute()) {
    if (totalSpent !== totals.spent.of(id))
      report(`Customer ${id}`, `total spent is ${totalSpent}, but orders sum to ${totals.spent.of(id)}`);
  }
}

export const LEDGER_CHECKS = [checkStock, checkGiftCards, checkCoupons, checkCardPayments, checkCustomers];
