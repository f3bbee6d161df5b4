// Building and compiling a query costs Kysely more than running it costs SQLite, so an order's queries are compiled once.
import type { Compilable, CompiledQuery, Insertable } from 'kysely';
import type { Db } from './database';
import type { Tables } from './tables';

/** Each length of a list is another statement, and long ones are large. */
const MOST_KEPT_VALUES = 20_000;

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
    }
    const parameters = query.parameters.map(value => (value instanceof Slot ? values[value.place] : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export const preparedInsert = <Table extends keyof Tables>(
  table: Table
): ((db: Db, rows: Insertable<Tables[Table]>[]) => Promise<unknown>) =>
  prepared((db, rows: Insertable<Tables[Table]>[]) => db.insertInto(table).values(rows));
