import type { SchemaChange } from '../schema';

/** A move's product names its store. With a reference of its own, deleting a store read every other store's moves. */
export const shortenStockMoves: SchemaChange = (_table, db) => db.schema.alterTable('stockMoves').dropColumn('storeId').execute();
