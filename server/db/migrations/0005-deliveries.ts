import type { SchemaChange } from '../schema';

export const createDeliveries: SchemaChange = async table => {
  const priced = { id: 'id', storeId: 'ref:stores', orderId: 'ref:orders', quote: 'int', trip: 'text' } as const;
  await table('deliveryQuotes', { ...priced, orderVersion: 'int', expiresAt: 'text' }, { indexes: [['storeId', 'expiresAt']] });
  await table(
    'deliveries',
    {
      ...priced,
      status: 'text',
      courierRef: 'text?',
      driverKey: 'text?',
      reason: 'text?',
      createdAt: 'text',
      updatedAt: 'text',
      sortKey: 'text',
      searchText: 'text',
    },
    { unique: [['driverKey']], indexes: [['storeId', 'sortKey'], ['orderId']] }
  );
};
