import type { LinkingOptions } from '@react-navigation/native';
import { APP_LINK_PREFIX } from '../utils/signInLink';
import type { StackRoutes } from './routes';

/** Each screen's address: `/app/…` on the web, and `sellerstorefront://app/…` on a phone. */
export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: [APP_LINK_PREFIX],
  config: {
    path: 'app',
    // A screen opened by its address still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Catalog: { path: 'catalog', parse: { lowStock: value => value === 'true' } },
          Orders: 'orders',
          Pos: 'pos',
          More: 'more',
        },
      },
      OrderDetail: 'orders/:orderId',
      NewOrder: 'orders/new',
      EditOrder: 'orders/:orderId/edit',
      PickList: 'orders/pick-list',
      DeliveryRequest: 'orders/:orderId/delivery',
      SendRun: 'runs/new',
      Runs: 'runs',
      Run: 'runs/:runId',
      ProductEditor: 'product/:productId?',
      StockHistory: 'product/:productId/stock',
      ServiceEditor: 'service/:serviceId?',
      Bookings: 'bookings',
      BookingDetail: 'bookings/:bookingId',
      NewBooking: 'bookings/new',
      Customers: 'customers',
      CustomerDetail: 'customers/:customerId',
      CustomerEditor: 'customer/:customerId?',
      Coupons: 'coupons',
      CouponEditor: 'coupon/:couponId?',
      GiftCards: 'gift-cards',
      Takings: 'takings',
      TakingsMoves: 'takings/moves',
      Settings: 'settings',
    },
  },
};
