// Building and compiling a query costs Kysely more than running it costs SQLite, so an order's queries are compiled once.
import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** Each length of a list is another statement, and long ones are large. */
const MOST_KEPT_VALUES = 20_000;

/** Each connection to PostgreSQL keeps the plan of every named statement. */
const MOST_NAMES = 300;
const LONGEST_NAMED = 2000;

const names = new Map<string, string>();

/** The name under which PostgreSQL may keep a statement's plan. Only these have one, since other queries' best plans depend on their values. */
export const nameOfStatement = (sql: string): string | undefined => names.get(sql);

/** Stands for the value at this place among the arguments, while a query is built. */
class Slot {
  constructor(readonly place: number) {}
}

const holdsValues = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

/** Collects the values in `args`, and describes all else: the names of its fields and the lengths of its lists. */
function shapeOf(args: unknown, values: unknown[]): string {
  if (args === undefined) return '-';
  if (!holdsValues(args)) {
    values.push(args);
    return '?';
  }
  let shape = '(';
  if (Array.isArray(args)) for (const item of args) shape += shapeOf(item, values);
  else for (const name in args) shape += name + shapeOf(args[name], values);
  return `${shape})`;
}

function withSlots(args: unknown, next = { place: 0 }): unknown {
  if (args === undefined) return args;
  if (!holdsValues(args)) return new Slot(next.place++);
  if (Array.isArray(args)) return args.map(item => withSlots(item, next));
  return Object.fromEntries(Object.entries(args).map(([name, value]) => [name, withSlots(value, next)]));
}

/**
 * A query that is built once for each shape of its arguments: texts, numbers and nulls, in objects and lists.
 * `build` is given stand-ins for the values, so it may hand them to Kysely and do nothing else with them.
 * One that writes is for use inside a write, which on PostgreSQL may hear of its failure only at a later statement.
 */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>
): (db: Db, ...args: Args) => Promise<Row[]> {
  const kept = new Map<string, CompiledQuery<Row>>();
  let keptValues = 0;
  return async (db, ...args) => {
    const values: unknown[] = [];
    const shape = db.getExecutor().adapter.constructor.name + shapeOf(args, values);
    let query = kept.get(shape);
    if (!query) {
      if (keptValues > MOST_KEPT_VALUES) {
        kept.clear();
        keptValues = 0;
      }
      kept.set(shape, (query = build(db, ...(withSlots(args) as Args)).compile()));
      keptValues += values.length;
      const { sql } = query;
      if (names.size < MOST_NAMES && sql.length <= LONGEST_NAMED && !names.has(sql)) names.set(sql, `s${names.size}`);
    }
    const parameters = query.parameters.map(value => (value instanceof Slot ? values[value.place] : value));
    return (await db.executeQuery<Row>({ sql: query.sql, query: query.query, queryId: query.queryId, parameters })).rows;
  };
}

export const preparedInsert = <Table extends keyof Tables>(
  table: Table
): ((db: Db, rows: Insertable<Tables[Table]>[]) => Promise<unknown>) =>
  prepared((db, rows: Insertable<Tables[Table]>[]) => db.insertInto(table).values(rows));
