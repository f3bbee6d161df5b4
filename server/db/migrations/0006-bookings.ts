import type { SchemaChange } from '../schema';

export const createBookings: SchemaChange = async table => {
  await table(
    'services',
    {
      id: 'id',
      storeId: 'ref:stores',
      sortKey: 'text',
      searchText: 'text',
      name: 'text',
      description: 'text',
      price: 'int',
      durationMin: 'int',
      bufferMin: 'int',
      capacity: 'int',
      slots: 'text',
      active: 'int',
      deleted: 'int',
    },
    { indexes: [['storeId', 'sortKey']], check: 'capacity >= 1' }
  );
  await table(
    'bookings',
    {
      id: 'id',
      storeId: 'ref:stores',
      serviceId: 'ref:services',
      customerId: 'ref:customers',
      buyerId: 'text?',
      orderId: 'ref:orders?',
      start: 'text',
      end: 'text',
      startKey: 'text',
      status: 'text',
      expiresAt: 'text?',
      createdAt: 'text',
    },
    {
      indexes: [
        ['storeId', 'startKey'],
        ['storeId', 'status', 'startKey'],
        ['serviceId', 'start'],
      ],
    }
  );
};
