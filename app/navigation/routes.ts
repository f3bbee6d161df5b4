import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QueryOf } from '@storefront/core/contract/endpoints';
import type { PhoneContact } from '../services/device/phoneContacts';

export type TabRoutes = {
  Home: undefined;
  Catalog: { segment?: 'products' | 'services'; lowStock?: boolean } | undefined;
  Orders:
    | {
        tab?: QueryOf<'GET /stores/:id/orders'>['tab'];
        filter?: 'late' | 'attention' | 'unpaid' | 'owed' | 'unfinished';
        stage?: 'toPrepare' | 'awaitingPickup' | 'forDelivery';
      }
    | undefined;
  Pos: { bookingId?: string } | undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  OrderDetail: { orderId: string };
  /** `again` is the id of an order to repeat. */
  NewOrder: { customerId?: string; again?: string } | undefined;
  EditOrder: { orderId: string };
  PickList: { day?: string } | undefined;
  DeliveryRequest: { orderId: string };
  /** `orders` holds ids, parted by commas. */
  SendRun: { orders?: string } | undefined;
  Runs: undefined;
  Run: { runId: string };
  ProductEditor: { productId?: string } | undefined;
  StockHistory: { productId: string };
  ServiceEditor: { serviceId?: string } | undefined;
  Bookings: Pick<QueryOf<'GET /stores/:id/bookings'>, 'view'> | undefined;
  BookingDetail: { bookingId: string };
  NewBooking: undefined;
  Customers: undefined;
  CustomerDetail: { customerId: string };
  CustomerEditor: { customerId?: string; contact?: PhoneContact } | undefined;
  Coupons: undefined;
  CouponEditor: { couponId?: string } | undefined;
  GiftCards: undefined;
  Takings: undefined;
  TakingsMoves: Pick<QueryOf<'GET /stores/:id/takings/moves'>, 'from' | 'to' | 'kind' | 'tender'>;
  Settings: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<BottomTabScreenProps<TabRoutes, Name>, StackProps<'Tabs'>>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
