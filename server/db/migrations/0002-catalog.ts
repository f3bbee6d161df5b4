import type { SchemaChange } from '../schema';

export const createCatalog: SchemaChange = async table => {
  const listed = { id: 'id', storeId: 'ref:stores', sortKey: 'text', searchText: 'text' } as const;
  const inOrder = ['storeId', 'sortKey'];
  await table(
    'products',
    {
      ...listed,
      name: 'text',
      description: 'text',
      photos: 'text',
      price: 'int',
      wholesalePrice: 'int?',
      sku: 'text?',
      barcode: 'text?',
      barcodeKey: 'text?',
      stock: 'int',
      lowStockAt: 'int',
      shippable: 'int',
      weightGrams: 'int?',
      active: 'int',
      deleted: 'int',
      updatedAt: 'text',
    },
    { indexes: [inOrder, ['storeId', 'barcodeKey', 'sortKey']], check: 'stock >= 0' }
  );
  await table(
    'customers',
    {
      ...listed,
      name: 'text',
      email: 'text?',
      phone: 'text?',
      isBusiness: 'int',
      buyerUserId: 'text?',
      totalSpent: 'int',
      createdAt: 'text',
    },
    { unique: [['storeId', 'buyerUserId']], indexes: [inOrder, ['storeId', 'email']] }
  );
  await table(
    'coupons',
    {
      ...listed,
      code: 'text',
      liveCode: 'text?',
      type: 'text',
      value: 'int',
      minSubtotal: 'int',
      startsAt: 'text',
      endsAt: 'text?',
      maxUses: 'int?',
      used: 'int',
      active: 'int',
    },
    { unique: [['storeId', 'liveCode']], indexes: [inOrder], check: 'used >= 0' }
  );
  await table(
    'giftCards',
    { ...listed, code: 'text', initial: 'int', balance: 'int', customerId: 'ref:customers?', voided: 'int', issuedAt: 'text' },
    { unique: [['storeId', 'code']], indexes: [inOrder], check: 'balance between 0 and initial' }
  );
};
