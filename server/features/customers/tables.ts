import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { Listed } from '../../db/lists';

export interface CustomerTables {
  customers: Omit<ShopCustomer, 'isBusiness'> & Listed & { isBusiness: number };
}
