// The table of screens. A new screen is one row here, and the compiler then asks for its title.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { PhoneContact } from '../services/device/phoneContacts';

export interface ScreenRow<Params = unknown> {
  /** Its address: `/app/…` on the web, and `sellerstorefront://app/…` on a phone. */
  path: string;
  /** The file under `screens/` whose default export it is. */
  file: `${string}Screen`;
  /** Never set: it only carries the type. */
  params?: [Params];
}

const screen = <Params = undefined>(path: string, file: ScreenRow['file']): ScreenRow<Params> => ({ path, file });

/** Set by the alert banner. The list then goes to the first row that has an alert. */
interface ShowsAlerts {
  show?: 'alerts';
}

interface OrdersParams extends ShowsAlerts {
  tab?: QueryOf<'GET /stores/:id/orders'>['tab'];
  filter?: 'late' | 'attention' | 'unpaid' | 'owed' | 'unfinished';
  stage?: 'toPrepare' | 'awaitingPickup' | 'forDelivery';
}

export const TAB_SCREENS = {
  Home: screen('home', 'home/HomeScreen'),
  Catalog: screen<{ segment?: 'products' | 'services'; lowStock?: boolean } | undefined>('catalog', 'catalog/CatalogScreen'),
  Orders: screen<OrdersParams | undefined>('orders', 'orders/list/OrdersScreen'),
  Pos: screen<{ bookingId?: string } | undefined>('pos', 'pos/PosScreen'),
  More: screen('more', 'more/MoreScreen'),
};

export const STACK_SCREENS = {
  OrderDetail: screen<{ orderId: string }>('orders/:orderId', 'orders/detail/OrderDetailScreen'),
  /** `again` is the id of an order to repeat. */
  NewOrder: screen<{ customerId?: string; again?: string } | undefined>('orders/new', 'orders/entry/NewOrderScreen'),
  EditOrder: screen<{ orderId: string }>('orders/:orderId/edit', 'orders/entry/EditOrderScreen'),
  PickList: screen<{ day?: string } | undefined>('orders/pick-list', 'orders/picking/PickListScreen'),
  DeliveryRequest: screen<{ orderId: string }>('orders/:orderId/delivery', 'orders/deliveryRequest/DeliveryRequestScreen'),
  /** `orders` holds ids, parted by commas. */
  SendRun: screen<{ orders?: string } | undefined>('runs/new', 'delivery/runs/SendRunScreen'),
  Runs: screen('runs', 'delivery/runs/RunsScreen'),
  Run: screen<{ runId: string }>('runs/:runId', 'delivery/runs/RunScreen'),
  ProductEditor: screen<{ productId?: string } | undefined>('product/:productId?', 'catalog/ProductEditorScreen'),
  StockHistory: screen<{ productId: string }>('product/:productId/stock', 'catalog/StockHistoryScreen'),
  ServiceEditor: screen<{ serviceId?: string } | undefined>('service/:serviceId?', 'service/ServiceEditorScreen'),
  Bookings: screen<(Pick<QueryOf<'GET /stores/:id/bookings'>, 'view'> & ShowsAlerts) | undefined>('bookings', 'bookings/BookingsScreen'),
  BookingDetail: screen<{ bookingId: string }>('bookings/:bookingId', 'bookings/BookingDetailScreen'),
  NewBooking: screen('bookings/new', 'bookings/NewBookingScreen'),
  Customers: screen('customers', 'customers/CustomerListScreen'),
  CustomerDetail: screen<{ customerId: string }>('customers/:customerId', 'customers/CustomerDetailScreen'),
  CustomerEditor: screen<{ customerId?: string; contact?: PhoneContact } | undefined>(
    'customer/:customerId?',
    'customers/CustomerEditorScreen'
  ),
  Coupons: screen('coupons', 'coupons/CouponsScreen'),
  CouponEditor: screen<{ couponId?: string } | undefined>('coupon/:couponId?', 'coupons/CouponEditorScreen'),
  GiftCards: screen('gift-cards', 'giftCards/GiftCardsScreen'),
  Takings: screen('takings', 'takings/TakingsScreen'),
  TakingsMoves: screen<Pick<QueryOf<'GET /stores/:id/takings/moves'>, 'from' | 'to' | 'kind' | 'tender' | 'bookedLater'>>(
    'takings/moves',
    'takings/TakingsMovesScreen'
  ),
  Settings: screen('settings', 'settings/StoreSettingsScreen'),
  Ordering: screen('settings/ordering', 'settings/OrderingScreen'),
};

type ParamsIn<Table> = { [Name in keyof Table]: Table[Name] extends ScreenRow<infer Params> ? Params : never };

export type TabRoutes = ParamsIn<typeof TAB_SCREENS>;
export type StackRoutes = ParamsIn<typeof STACK_SCREENS> & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<BottomTabScreenProps<TabRoutes, Name>, StackProps<'Tabs'>>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
