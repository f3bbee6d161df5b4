import { account } from './en/account';
import { alerts } from './en/alerts';
import { bookings } from './en/bookings';
import { catalog } from './en/catalog';
import { common } from './en/common';
import { coupons } from './en/coupons';
import { customers } from './en/customers';
import { delivery } from './en/delivery';
import { due } from './en/due';
import { giftCards } from './en/giftCards';
import { home } from './en/home';
import { invoices } from './en/invoices';
import { newOrder } from './en/newOrder';
import { orderChanges } from './en/orderChanges';
import { ordering } from './en/ordering';
import { orders } from './en/orders';
import { packing } from './en/packing';
import { parcels } from './en/parcels';
import { pause } from './en/pause';
import { pos } from './en/pos';
import { receipts } from './en/receipts';
import { refusals } from './en/refusals';
import { runs } from './en/runs';
import { services } from './en/services';
import { settings } from './en/settings';
import { setup } from './en/setup';
import { sums } from './en/sums';
import { takings } from './en/takings';
import { tax } from './en/tax';
import { titles } from './en/titles';

export const english = {
  account,
  alerts,
  bookings,
  catalog,
  common,
  coupons,
  customers,
  delivery,
  due,
  giftCards,
  home,
  invoices,
  newOrder,
  orderChanges,
  ordering,
  orders,
  packing,
  parcels,
  pause,
  pos,
  receipts,
  refusals,
  runs,
  services,
  settings,
  setup,
  sums,
  takings,
  tax,
  titles,
};
