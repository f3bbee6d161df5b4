import HomeScreen from '../screens/HomeScreen';
import MoreScreen from '../screens/MoreScreen';
import { onDemand } from './onDemand';

export const TAB_SCREENS = {
  Home: HomeScreen,
  Catalog: onDemand(() => import('../screens/CatalogScreen')),
  Orders: onDemand(() => import('../screens/OrdersScreen')),
  Pos: onDemand(() => import('../screens/PosScreen')),
  More: MoreScreen,
};

export const STACK_SCREENS = {
  OrderDetail: onDemand(() => import('../screens/OrderDetailScreen')),
  NewOrder: onDemand(() => import('../screens/NewOrderScreen')),
  PickList: onDemand(() => import('../screens/PickListScreen')),
  DeliveryRequest: onDemand(() => import('../screens/DeliveryRequestScreen')),
  ProductEditor: onDemand(() => import('../screens/ProductEditorScreen')),
  StockHistory: onDemand(() => import('../screens/StockHistoryScreen')),
  ServiceEditor: onDemand(() => import('../screens/ServiceEditorScreen')),
  Bookings: onDemand(() => import('../screens/BookingsScreen')),
  BookingDetail: onDemand(() => import('../screens/BookingDetailScreen')),
  NewBooking: onDemand(() => import('../screens/NewBookingScreen')),
  Customers: onDemand(() => import('../screens/CustomerListScreen')),
  CustomerDetail: onDemand(() => import('../screens/CustomerDetailScreen')),
  CustomerEditor: onDemand(() => import('../screens/CustomerEditorScreen')),
  Coupons: onDemand(() => import('../screens/CouponsScreen')),
  CouponEditor: onDemand(() => import('../screens/CouponEditorScreen')),
  GiftCards: onDemand(() => import('../screens/GiftCardsScreen')),
  Settings: onDemand(() => import('../screens/StoreSettingsScreen')),
};

const whenIdle = (): Promise<unknown> => new Promise(resolve => (globalThis.requestIdleCallback ?? setTimeout)(resolve));

/** Loads the other screens one by one, so that they open at once and still open after the signal is lost. */
export async function preloadScreens(): Promise<void> {
  for (const screen of Object.values({ ...TAB_SCREENS, ...STACK_SCREENS })) {
    await whenIdle();
    // A screen that cannot be fetched now says so when it is opened.
    if ('preload' in screen) await screen.preload().catch(() => undefined);
  }
}
