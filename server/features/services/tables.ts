import type { ShopService } from '@storefront/core/contract/services';
import type { Listed } from '../../db/lists';

export interface ServiceTables {
  /** `slots` is JSON. */
  services: Omit<ShopService, 'slots' | 'active'> & Listed & { slots: string; active: number; deleted: number };
}
