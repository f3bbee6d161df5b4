import type { Api, Records } from '../http/api';
import { accountDeletionRoutes } from './accountDeletion/routes';
import { accountRoutes } from './accounts/routes';
import { alertRoutes } from './alerts/routes';
import { batchRoutes } from './batches/routes';
import { bookingRoutes } from './bookings/routes';
import { catalogSheetRoutes } from './catalogSheets/routes';
import { countRoutes } from './counts/routes';
import { couponRoutes } from './coupons/routes';
import { customerRoutes } from './customers/routes';
import { driverRoutes } from './deliveries/driverRoutes';
import { deliveryRoutes } from './deliveries/routes';
import { eventRoutes } from './events/routes';
import { giftCardRoutes } from './giftCards/routes';
import { invoiceRoutes } from './invoices/routes';
import { packReply, unpackReply } from './orders/savedReplies';
import { orderRoutes } from './orders/routes';
import { checkoutRoutes } from './payments/checkoutRoutes';
import { paymentRoutes } from './payments/routes';
import { placeRoutes } from './places/routes';
import { placingRoutes } from './placing/routes';
import { posRoutes } from './pos/routes';
import { photoRoutes } from './photos/routes';
import { productRoutes } from './products/routes';
import { reportRoutes } from './reports/routes';
import { serviceRoutes } from './services/routes';
import { storeRoutes } from './stores/routes';

export const FEATURE_ROUTES: ((api: Api) => void | Promise<void>)[] = [
  accountDeletionRoutes,
  accountRoutes,
  alertRoutes,
  batchRoutes,
  bookingRoutes,
  catalogSheetRoutes,
  checkoutRoutes,
  countRoutes,
  couponRoutes,
  customerRoutes,
  deliveryRoutes,
  driverRoutes,
  eventRoutes,
  giftCardRoutes,
  invoiceRoutes,
  orderRoutes,
  paymentRoutes,
  placeRoutes,
  placingRoutes,
  posRoutes,
  photoRoutes,
  productRoutes,
  reportRoutes,
  serviceRoutes,
  storeRoutes,
];

export const RECORDS: Records = { packReply, unpackReply };
