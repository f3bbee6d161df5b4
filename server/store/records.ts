// The reads and writes that a store's tables share.
import { sql, type Insertable, type Kysely, type SelectQueryBuilder, type UpdateObject } from 'kysely';
import type { Db } from '../db/database';
import type { Stored, Tables } from '../db/tables';
import type { StoreScope, StoreTx } from './storeWriter';

/** The records that phones keep copies of, each with the event that tells of a change. */
const EVENTS = {
  bookings: 'booking.changed',
  coupons: 'coupon.changed',
  customers: 'customer.changed',
  giftCards: 'gift_card.changed',
  products: 'product.changed',
  services: 'service.changed',
} as const;

type StoreTable = { [Table in keyof Tables]: Tables[Table] extends { storeId: string } ? Table : never }[keyof Tables];
type RecordTable = keyof typeof EVENTS;
type NewRow<T extends StoreTable> = Omit<Insertable<Tables[T]>, 'storeId'>;
type Changes<T extends StoreTable> = UpdateObject<Tables, T>;
export type Rows<T extends keyof Tables, Row = Tables[T]> = SelectQueryBuilder<Tables, T, Row>;

/** Kysely cannot type a query whose table is a type parameter, so the signatures below do. */
const anyTable = (db: Db): Kysely<Record<string, Record<string, unknown>>> => db as never;

/** The store's rows that have these values, with nothing selected yet. A value that is undefined sets no condition. */
export function rowsOf<T extends StoreTable>({ db, storeId }: StoreScope, table: T, values?: Partial<Tables[T]>): Rows<T, object> {
  const all = anyTable(db).selectFrom<string>(table);
  return all.where(eb => eb.and({ storeId, ...values })) as never;
}

export async function countOf<DB, T extends keyof DB>(rows: SelectQueryBuilder<DB, T, unknown>): Promise<number> {
  const counted = rows.clearSelect().select(sql`count(*)`.as('count'));
  return (await counted.$castTo<{ count: number }>().executeTakeFirstOrThrow()).count;
}

export async function totalOf<DB, T extends keyof DB>(rows: SelectQueryBuilder<DB, T, unknown>, column: keyof DB[T]): Promise<number> {
  const summed = rows.clearSelect().select(sql`coalesce(sum(${sql.ref(String(column))}), 0)`.as('total'));
  return (await summed.$castTo<{ total: number }>().executeTakeFirstOrThrow()).total;
}

const toColumn = (value: unknown): unknown =>
  typeof value === 'boolean' ? Number(value) : typeof value === 'object' && value !== null ? JSON.stringify(value) : value;

export const asStored = <Fields extends object>(fields: Fields): Stored<Fields> =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, toColumn(value)])) as Stored<Fields>;

export async function insertRow<T extends StoreTable>({ db, storeId }: StoreScope, table: T, fields: NewRow<T>): Promise<void> {
  const row = { ...fields, storeId };
  await anyTable(db).insertInto<string>(table).values(row).execute();
}

/** Adds a record, or replaces the one with its id, and tells the phones. */
export async function saveRecord<T extends RecordTable>(tx: StoreTx, table: T, row: Tables[T]): Promise<void> {
  const { id, storeId, ...fields } = row;
  const insert = anyTable(tx.db)
    .insertInto<string>(table)
    .values({ ...fields, id, storeId });
  await insert.onConflict(clash => clash.column('id').doUpdateSet(fields)).execute();
  tx.emit({ type: EVENTS[table], recordId: id });
}

/** Changes a record that is known to be this store's, and tells the phones. */
export async function changeRecord<T extends RecordTable>(tx: StoreTx, table: T, id: string, changes: Changes<T>): Promise<void> {
  await anyTable(tx.db).updateTable<string>(table).set(changes).where('id', '=', id).execute();
  tx.emit({ type: EVENTS[table], recordId: id });
}
