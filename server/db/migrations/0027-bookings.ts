import type { SchemaChange } from '../schema';

export const addBookingCapacity: SchemaChange = (_table, db) =>
  db.schema.alterTable('stores').addColumn('bookingCapacity', 'integer').execute();
