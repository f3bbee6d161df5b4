import type { ShopDelivery, Trip } from '@storefront/core/contract/deliveries';
import type { Listed } from '../../db/lists';

export interface DeliveryTables {
  /** `trip` is JSON. `driverKey` is the secret in the driver's link, and is erased when the delivery ends. */
  deliveries: Omit<ShopDelivery, keyof Trip | 'driverUrl'> & Listed & { trip: string; driverKey: string | null };
  /** A quote holds for one version of its order. Confirming it changes the order, so it works once. */
  deliveryQuotes: { id: string; storeId: string; orderId: string; orderVersion: number; quote: number; trip: string; expiresAt: string };
}
