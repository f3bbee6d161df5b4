import { sql, type CreateTableBuilder } from 'kysely';
import type { Db, Dialect } from './database';

/**
 * `id` is a text primary key, and `serial` a number that the database gives. `ref:table` points to a table's `id`, and `int:table`
 * to its `serial`. A `?` allows null. Booleans are 0 or 1, and times ISO text.
 */
type ColumnKind = 'id' | 'serial' | `int:${string}` | `${'text' | 'int' | 'real' | `ref:${string}`}${'' | '?'}` | 'bytes';

interface TableOptions {
  primaryKey?: string[];
  unique?: string[][];
  indexes?: string[][];
  check?: string;
  /** For tables of small rows that are only read by primary key. */
  storedByKey?: boolean;
}

type MakeTable = (name: string, columns: Record<string, ColumnKind>, options?: TableOptions) => Promise<void>;
export type SchemaChange = (table: MakeTable, db: Db, dialect: Dialect) => Promise<void>;

// The C collation makes PostgreSQL compare text byte by byte, as SQLite does.
export const TYPES = {
  sqlite: { text: 'text', int: 'integer', real: 'real', bytes: 'blob', serial: 'integer' },
  postgres: { text: 'text collate "C"', int: 'bigint', real: 'double precision', bytes: 'bytea', serial: 'bigserial' },
};

/** Creates tables that behave alike on both databases. */
export function tableMaker(db: Db, dialect: Dialect): MakeTable {
  return async (name, columns, { primaryKey, unique = [], indexes = [], check, storedByKey } = {}) => {
    let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, kind] of Object.entries(columns)) {
      const [base, target] = kind.replace('?', '').split(':');
      const type = TYPES[dialect][base === 'int' || base === 'real' || base === 'bytes' || base === 'serial' ? base : 'text'];
      table = table.addColumn(column, sql.raw(type), definition => {
        const required = kind.endsWith('?') ? definition : definition.notNull();
        if (target) return required.references(`${target}.id`);
        return base === 'id' || base === 'serial' ? required.primaryKey() : required;
      });
    }
    if (primaryKey) table = table.addPrimaryKeyConstraint(`${name}_pk`, primaryKey);
    if (check) table = table.addCheckConstraint(`${name}_check`, sql.raw(check));
    if (dialect === 'sqlite') table = table.modifyEnd(storedByKey ? sql`strict, without rowid` : sql`strict`);
    await table.execute();
    // Deleting a store checks each of its rows for references, which without an index reads a whole table each time.
    const keys = [...unique, ...indexes];
    const isLed = (column: string): boolean => [primaryKey, ...keys].some(key => key?.[0] === column);
    for (const [column, kind] of Object.entries(columns)) if (/^ref:(?!stores)/.test(kind) && !isLed(column)) keys.push([column]);
    for (const key of keys) {
      const index = db.schema
        .createIndex([name, ...key].join('_'))
        .on(name)
        .columns(key);
      await (unique.includes(key) ? index.unique() : index).execute();
    }
  };
}
