import HomeScreen from '../screens/home/HomeScreen';
import MoreScreen from '../screens/more/MoreScreen';
import { onDemand } from './onDemand';

export const TAB_SCREENS = {
  Home: HomeScreen,
  Catalog: onDemand('Catalog'),
  Orders: onDemand('Orders'),
  Pos: onDemand('Pos'),
  More: MoreScreen,
};

export const STACK_SCREENS = {
  OrderDetail: onDemand('OrderDetail'),
  NewOrder: onDemand('NewOrder'),
  EditOrder: onDemand('EditOrder'),
  PickList: onDemand('PickList'),
  DeliveryRequest: onDemand('DeliveryRequest'),
  SendRun: onDemand('SendRun'),
  Runs: onDemand('Runs'),
  Run: onDemand('Run'),
  ProductEditor: onDemand('ProductEditor'),
  StockHistory: onDemand('StockHistory'),
  ServiceEditor: onDemand('ServiceEditor'),
  Bookings: onDemand('Bookings'),
  BookingDetail: onDemand('BookingDetail'),
  NewBooking: onDemand('NewBooking'),
  Customers: onDemand('Customers'),
  CustomerDetail: onDemand('CustomerDetail'),
  CustomerEditor: onDemand('CustomerEditor'),
  Coupons: onDemand('Coupons'),
  CouponEditor: onDemand('CouponEditor'),
  GiftCards: onDemand('GiftCards'),
  Takings: onDemand('Takings'),
  TakingsMoves: onDemand('TakingsMoves'),
  Settings: onDemand('Settings'),
};
