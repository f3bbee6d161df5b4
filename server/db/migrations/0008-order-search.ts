import type { SchemaChange } from '../schema';

export const createOrderSearch: SchemaChange = table =>
  table(
    'orderWords',
    { storeId: 'ref:stores', block: 'int', word: 'text', position: 'int' },
    { primaryKey: ['storeId', 'block', 'word', 'position'], storedByKey: true }
  );
