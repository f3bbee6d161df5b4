// On the web this file is one download, made after the first screen shows. With one for each screen,
// Metro would move whatever two of them share into the script that loads at start.
import BookingDetailScreen from '../screens/BookingDetailScreen';
import BookingsScreen from '../screens/BookingsScreen';
import CatalogScreen from '../screens/CatalogScreen';
import CouponEditorScreen from '../screens/CouponEditorScreen';
import CouponsScreen from '../screens/CouponsScreen';
import CustomerDetailScreen from '../screens/CustomerDetailScreen';
import CustomerEditorScreen from '../screens/CustomerEditorScreen';
import CustomerListScreen from '../screens/CustomerListScreen';
import DeliveryRequestScreen from '../screens/DeliveryRequestScreen';
import GiftCardsScreen from '../screens/GiftCardsScreen';
import NewBookingScreen from '../screens/NewBookingScreen';
import NewOrderScreen from '../screens/NewOrderScreen';
import OrderDetailScreen from '../screens/OrderDetailScreen';
import OrdersScreen from '../screens/OrdersScreen';
import PickListScreen from '../screens/PickListScreen';
import PosScreen from '../screens/PosScreen';
import ProductEditorScreen from '../screens/ProductEditorScreen';
import ServiceEditorScreen from '../screens/ServiceEditorScreen';
import StockHistoryScreen from '../screens/StockHistoryScreen';
import StoreSettingsScreen from '../screens/StoreSettingsScreen';
import StoreSetupScreen from '../screens/StoreSetupScreen';

export const LATER_SCREENS = {
  Catalog: CatalogScreen,
  Orders: OrdersScreen,
  Pos: PosScreen,
  OrderDetail: OrderDetailScreen,
  NewOrder: NewOrderScreen,
  PickList: PickListScreen,
  DeliveryRequest: DeliveryRequestScreen,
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
  Settings: StoreSettingsScreen,
  Setup: StoreSetupScreen,
};
