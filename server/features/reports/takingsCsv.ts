import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { BookedMove, TakingsDays } from '@storefront/core/contract/takings';
import { minorDigits } from '@storefront/core/rules/money/amounts';
import { storeDay, storeTime } from '@storefront/core/rules/time/calendar';
import { spreadsheetOf } from '../../spreadsheet';
import type { StoreScope } from '../../store/storeWriter';
import { pageOfMoves, spanOf } from './moneyMoves';

const ROWS_AT_ONCE = 200;

const TYPES = { sale: 'Sale', received: 'Payment', returned: 'Refund', giftCardSold: 'Gift card sold' };
const METHODS = { cash: 'Cash', card: 'Card', transfer: 'Transfer', giftCard: 'Gift card' };

const amountOf =
  (...kinds: BookedMove['kind'][]) =>
  ({ kind, amount }: BookedMove): number | null =>
    kinds.includes(kind) ? amount : null;

/** Each amount has a column of its own, so that a column's sum is the figure of that name. Only amounts are numbers here. */
const COLUMNS: Record<string, (move: BookedMove, store: ShopStore) => string | number | null> = {
  Date: ({ at }, { timeZone }) => storeDay(at, timeZone),
  Time: ({ at }, { timeZone }) => storeTime(at, timeZone),
  Type: ({ kind, amount }) => (amount < 0 ? 'Sale reduced' : TYPES[kind]),
  Order: ({ orderNumber }) => orderNumber?.toString() ?? null,
  // A spreadsheet would read a bare 2E34 as a number.
  'Gift card': ({ giftCardEnding }) => giftCardEnding && `Ending ${giftCardEnding}`,
  Customer: move => move.customerName,
  Method: ({ tender }) => tender && METHODS[tender],
  Sales: amountOf('sale'),
  Received: amountOf('received', 'giftCardSold'),
  Returned: amountOf('returned'),
  'Gift cards sold': amountOf('giftCardSold'),
  Currency: (_move, { currency }) => currency,
};

async function* rowsOf(scope: StoreScope, store: ShopStore, days: TakingsDays): AsyncGenerator<(string | number | null)[]> {
  const span = spanOf(days, store.timeZone);
  const cells = Object.values(COLUMNS);
  yield Object.keys(COLUMNS);
  let cursor: string | undefined;
  do {
    const page = await pageOfMoves(scope, span, { cursor, limit: ROWS_AT_ONCE }, 'asc');
    yield* page.items.map(move => cells.map(cell => cell(move, store)));
    cursor = page.nextCursor ?? undefined;
    // SQLite answers without giving up the thread, so other requests get their turn here.
    await nextTurn();
  } while (cursor);
}

/** Reads no faster than the client takes it, and holds no connection between pages. */
export function takingsCsv(scope: StoreScope, store: ShopStore, days: TakingsDays): Readable {
  return spreadsheetOf(rowsOf(scope, store, days), minorDigits(store.currency));
}
