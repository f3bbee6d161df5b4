import type { Readable } from 'node:stream';
import { setImmediate as giveWay } from 'node:timers/promises';
import type { ShopStore } from '@storefront/core/contract/stores';
import type { BookedMove, TakingsDays } from '@storefront/core/contract/takings';
import { minorDigits } from '@storefront/core/rules/money/amounts';
import { spreadsheetOf } from '../../spreadsheet';
import type { StoreScope } from '../../store/storeWriter';
import { pageOfMoves } from './moneyMoves';
import { percentsIn } from './takings';

type Cell = string | number | null;
type Column = [heading: string, cell: (move: BookedMove, store: ShopStore) => Cell];

const ROWS_AT_ONCE = 200;

const TYPES = { sale: 'Sale', received: 'Payment', returned: 'Refund', giftCardSold: 'Gift card sold' };
const METHODS = { cash: 'Cash', card: 'Card', transfer: 'Transfer', giftCard: 'Gift card' };

function typeOf({ kind, amount, isReversal }: BookedMove): string {
  if (!isReversal && amount >= 0) return TYPES[kind];
  return `${kind === 'giftCardSold' ? 'Gift card sale' : TYPES[kind]} ${isReversal ? 'reversed' : 'reduced'}`;
}

/** Each amount has a column of its own, so that a column's sum is the figure of that name. Only amounts are numbers here. */
const COLUMNS: Column[] = [
  ['Date', move => move.day],
  ['Time', move => move.time],
  ['Type', typeOf],
  ['Order', ({ orderNumber }) => orderNumber?.toString() ?? null],
  // A spreadsheet would read a bare 2E34 as a number.
  ['Gift card', ({ giftCardEnding }) => giftCardEnding && `Ending ${giftCardEnding}`],
  ['Customer', move => move.customerName],
  ['Method', ({ tender }) => tender && METHODS[tender]],
  ['Sales', ({ kind, amount }) => (kind === 'sale' ? amount : null)],
  ['Received', ({ kind, tender, amount }) => (tender && kind !== 'returned' ? amount : null)],
  ['Returned', ({ kind, amount }) => (kind === 'returned' ? amount : null)],
  ['Gift cards sold', ({ kind, amount }) => (kind === 'giftCardSold' ? amount : null)],
  ['Currency', (_move, { currency }) => currency],
  ['Booked', move => move.bookedLocal],
];

const taxColumns = (percent: number): Column[] => [
  [`Base ${percent}%`, ({ taxes }) => taxes.find(row => row.percent === percent)?.base ?? null],
  [`Tax ${percent}%`, ({ taxes }) => taxes.find(row => row.percent === percent)?.tax ?? null],
];

async function* rowsOf(scope: StoreScope, store: ShopStore, days: TakingsDays): AsyncGenerator<Cell[]> {
  const columns = [...COLUMNS, ...(await percentsIn(scope, days)).flatMap(taxColumns)];
  yield columns.map(([heading]) => heading);
  let cursor: string | undefined;
  do {
    const page = await pageOfMoves(scope, { ...days, cursor, limit: ROWS_AT_ONCE }, 'asc');
    yield* page.items.map(move => columns.map(([, cell]) => cell(move, store)));
    cursor = page.nextCursor ?? undefined;
    // SQLite answers without giving up the thread, so this lets other requests be served.
    await giveWay();
  } while (cursor);
}

/** Reads no faster than the client takes it, and holds no connection between pages. */
export const takingsCsv = (scope: StoreScope, store: ShopStore, days: TakingsDays): Readable =>
  spreadsheetOf(rowsOf(scope, store, days), minorDigits(store.currency));
