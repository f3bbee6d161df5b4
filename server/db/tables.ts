import type { AccountTables } from '../features/accounts/tables';
import type { BookingTables } from '../features/bookings/tables';
import type { CouponTables } from '../features/coupons/tables';
import type { CustomerTables } from '../features/customers/tables';
import type { DeliveryTables } from '../features/deliveries/tables';
import type { GiftCardTables } from '../features/giftCards/tables';
import type { OrderMailTables } from '../features/orderMail/tables';
import type { OrderTables } from '../features/orders/tables';
import type { PaymentTables } from '../features/payments/tables';
import type { PhotoTables } from '../features/photos/tables';
import type { ProductTables } from '../features/products/tables';
import type { ServiceTables } from '../features/services/tables';
import type { StoreTables } from '../features/stores/tables';

/** Each feature describes its own rows. */
export type Tables = AccountTables &
  BookingTables &
  CouponTables &
  CustomerTables &
  DeliveryTables &
  GiftCardTables &
  OrderMailTables &
  OrderTables &
  PaymentTables &
  PhotoTables &
  ProductTables &
  ServiceTables &
  StoreTables;
