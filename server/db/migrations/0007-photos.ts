import type { SchemaChange } from '../schema';

export const createPhotos: SchemaChange = table =>
  table('photos', { id: 'id', storeId: 'ref:stores', small: 'bytes', large: 'bytes' }, { indexes: [['storeId']] });
