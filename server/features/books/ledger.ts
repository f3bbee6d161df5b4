// The only code that writes the money ledger and its totals. It adds rows, and never changes or deletes one.
import { sql } from 'kysely';
import { movesNotIn, reversalOf, type MoneyMove } from '@storefront/core/rules/orders/moneyMoves';
import { storeDay, storeTime } from '@storefront/core/rules/time/calendar';
import { prepared } from '../../db/prepared';
import type { Tables } from '../../db/tables';
import { isOfStore, numberOfStore } from '../../store/storeNumber';
import type { StoreScope, StoreTx } from '../../store/storeWriter';
import { storeZone } from '../stores/queries';

export type LedgerRow = Omit<Tables['moneyLedger'], 'storeNumber'>;
type DayTotal = Omit<Tables['dayTotals'], 'storeNumber'>;
/** What some moves belong to. A card payment that never became a sale has neither. */
type Subject = { orderNumber?: number; giftCardId?: string };

export function toMove({ atMs, kind, tender, amount, taxes }: LedgerRow): MoneyMove {
  const rows: [number, number, number][] = JSON.parse(taxes ?? '[]');
  return { at: new Date(atMs).toISOString(), kind, tender, amount, taxes: rows.map(([percent, base, tax]) => ({ percent, base, tax })) };
}

/** A move as a row that was booked when it happened. */
export const toRow = ({ at, kind, tender, amount, taxes }: MoneyMove, subject: Subject, seq: number, zone: string): LedgerRow => ({
  kind,
  tender,
  amount,
  day: storeDay(at, zone),
  time: storeTime(at, zone),
  atMs: Date.parse(at),
  seq,
  bookedMs: Date.parse(at),
  bookedLocal: null,
  taxes: taxes.length > 0 ? JSON.stringify(taxes.map(({ percent, base, tax }) => [percent, base, tax])) : null,
  isReversal: 0,
  orderNumber: subject.orderNumber ?? null,
  giftCardId: subject.giftCardId ?? null,
});

/** What some rows add to their days' totals. */
export function totalsOf(rows: LedgerRow[]): DayTotal[] {
  const totals = new Map<string, DayTotal>();
  for (const row of rows) {
    const { day, kind, tender, amount } = row;
    const add = (figure: DayTotal['figure'], part: string, more: number): void => {
      const key = `${day} ${figure} ${part}`;
      totals.set(key, { day, figure, part, amount: (totals.get(key)?.amount ?? 0) + more });
    };
    if (kind === 'sale' || kind === 'giftCardSold') add(kind, '', amount);
    if (tender) add(kind === 'returned' ? kind : 'received', tender, amount);
    for (const taxed of toMove(row).taxes) for (const figure of ['base', 'tax'] as const) add(figure, String(taxed.percent), taxed[figure]);
    const bookedOn = row.bookedLocal?.slice(0, day.length) ?? day;
    if (bookedOn > day) add('bookedOn', bookedOn, 1);
  }
  return [...totals.values()];
}

const insertRows = prepared((db, storeId: string, rows: LedgerRow[]) =>
  db.insertInto('moneyLedger').values(rows.map(row => ({ ...row, storeNumber: numberOfStore(storeId) })))
);
const addToTotals = prepared((db, storeId: string, totals: DayTotal[]) =>
  db
    .insertInto('dayTotals')
    .values(totals.map(total => ({ ...total, storeNumber: numberOfStore(storeId) })))
    .onConflict(clash =>
      clash.columns(['storeNumber', 'day', 'figure', 'part']).doUpdateSet({ amount: sql`"dayTotals".amount + excluded.amount` })
    )
);

export async function addRows({ db, storeId }: StoreScope, rows: LedgerRow[]): Promise<void> {
  await insertRows(db, storeId, rows);
  await addToTotals(db, storeId, totalsOf(rows));
}

/** The day and time that each of a subject's instants was first booked under. The store's zone may have changed since. */
async function bookedTimes(
  { db, storeId }: StoreScope,
  { orderNumber, giftCardId = '' }: Subject
): Promise<Map<number, Partial<LedgerRow>>> {
  const all = db.selectFrom('moneyLedger').select(['atMs', 'day', 'time']).where(isOfStore(storeId)).orderBy('seq');
  const own = orderNumber
    ? all.where('orderNumber', '=', orderNumber)
    : all.where('orderNumber', 'is', null).where('giftCardId', '=', giftCardId);
  return new Map((await own.execute()).map(row => [row.atMs, row]));
}

/** Books a change: a reversing row for each move that no longer holds, and then a row for each new one. */
export async function bookChange(tx: StoreTx, subject: Subject, before: MoneyMove[], after: MoneyMove[]): Promise<void> {
  const reversals = movesNotIn(before, after).map(reversalOf);
  const moves = [...reversals, ...movesNotIn(after, before)];
  if (moves.length === 0) return;
  const timeZone = await storeZone(tx);
  const earlier = reversals.length > 0 || subject.giftCardId ? await bookedTimes(tx, subject) : undefined;
  const bookedMs = Date.parse(tx.now);
  const rows = moves.map((move, index) => {
    const row = { ...toRow(move, subject, tx.nextSeq(), timeZone), ...earlier?.get(Date.parse(move.at)) };
    const local = `${row.day} ${row.time}`;
    const localNow = !earlier && row.atMs === bookedMs ? local : `${storeDay(tx.now, timeZone)} ${storeTime(tx.now, timeZone)}`;
    return { ...row, bookedMs, bookedLocal: localNow === local ? null : localNow, isReversal: Number(index < reversals.length) };
  });
  await addRows(tx, rows);
}
