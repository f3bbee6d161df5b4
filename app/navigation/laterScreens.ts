// On the web this file is one download, made after the first screen shows. With one for each screen,
// Metro would move whatever two of them share into the script that loads at start.
import BookingDetailScreen from '../screens/bookings/BookingDetailScreen';
import BookingsScreen from '../screens/bookings/BookingsScreen';
import CatalogScreen from '../screens/catalog/CatalogScreen';
import CouponEditorScreen from '../screens/coupons/CouponEditorScreen';
import CouponsScreen from '../screens/coupons/CouponsScreen';
import CustomerDetailScreen from '../screens/customers/CustomerDetailScreen';
import CustomerEditorScreen from '../screens/customers/CustomerEditorScreen';
import CustomerListScreen from '../screens/customers/CustomerListScreen';
import DeliveryRequestScreen from '../screens/orders/deliveryRequest/DeliveryRequestScreen';
import GiftCardsScreen from '../screens/giftCards/GiftCardsScreen';
import NewBookingScreen from '../screens/bookings/NewBookingScreen';
import EditOrderScreen from '../screens/orders/entry/EditOrderScreen';
import NewOrderScreen from '../screens/orders/entry/NewOrderScreen';
import OrderDetailScreen from '../screens/orders/detail/OrderDetailScreen';
import OrdersScreen from '../screens/orders/list/OrdersScreen';
import PickListScreen from '../screens/orders/picking/PickListScreen';
import PosScreen from '../screens/pos/PosScreen';
import ProductEditorScreen from '../screens/catalog/ProductEditorScreen';
import RunScreen from '../screens/delivery/runs/RunScreen';
import RunsScreen from '../screens/delivery/runs/RunsScreen';
import SendRunScreen from '../screens/delivery/runs/SendRunScreen';
import ServiceEditorScreen from '../screens/service/ServiceEditorScreen';
import StockHistoryScreen from '../screens/catalog/StockHistoryScreen';
import StoreSettingsScreen from '../screens/settings/StoreSettingsScreen';
import StoreSetupScreen from '../screens/setup/StoreSetupScreen';
import TakingsMovesScreen from '../screens/takings/TakingsMovesScreen';
import TakingsScreen from '../screens/takings/TakingsScreen';

export const LATER_SCREENS = {
  Catalog: CatalogScreen,
  Orders: OrdersScreen,
  Pos: PosScreen,
  OrderDetail: OrderDetailScreen,
  NewOrder: NewOrderScreen,
  EditOrder: EditOrderScreen,
  PickList: PickListScreen,
  DeliveryRequest: DeliveryRequestScreen,
  SendRun: SendRunScreen,
  Runs: RunsScreen,
  Run: RunScreen,
  ProductEditor: ProductEditorScreen,
  StockHistory: StockHistoryScreen,
  ServiceEditor: ServiceEditorScreen,
  Bookings: BookingsScreen,
  BookingDetail: BookingDetailScreen,
  NewBooking: NewBookingScreen,
  Customers: CustomerListScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerEditor: CustomerEditorScreen,
  Coupons: CouponsScreen,
  CouponEditor: CouponEditorScreen,
  GiftCards: GiftCardsScreen,
  Takings: TakingsScreen,
  TakingsMoves: TakingsMovesScreen,
  Settings: StoreSettingsScreen,
  Setup: StoreSetupScreen,
};
