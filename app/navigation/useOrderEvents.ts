import { useNavigation } from '@react-navigation/native';
import type { StoreEvent } from '@storefront/core/contract/stores';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/services';
import { useShop } from '../contexts/shop';
import { chime } from '../services/device/chime';
import { followOrderEvents } from '../services/orders/orderFeed';
import { showToast } from '../services/toasts';
import { useStoreEvents } from '../hooks/data/useStoreEvents';

/** Orders that follow each other this closely share one toast and one chime. */
const BURST_MS = 3000;

function useNewOrderAlert(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useShop();
  const announced = useRef(new Set<string>());
  const burst = useRef({ orders: [] as StoreEvent[], startedAt: 0 });

  const isNews = ({ type, orderId, bySeller }: StoreEvent): boolean => {
    if (type !== 'order.placed' || !orderId || bySeller || announced.current.has(orderId)) return false;
    announced.current.add(orderId);
    return true;
  };

  useStoreEvents(events => {
    const arrivals = events.filter(isNews);
    if (arrivals.length === 0 || !notifications.newOrderAlert) return;
    if (Date.now() - burst.current.startedAt > BURST_MS) {
      burst.current = { orders: [], startedAt: Date.now() };
      chime();
    }
    const { orders } = burst.current;
    orders.push(...arrivals);
    const only = orders.length === 1 ? orders[0] : undefined;
    showToast({
      tone: 'info',
      title: only?.number ? t('orders.alert.one', { number: only.number }) : t('orders.alert.many', { count: orders.length }),
      detail: only?.customerName,
      onPress: () =>
        only?.orderId
          ? navigation.navigate('OrderDetail', { orderId: only.orderId })
          : navigation.navigate('Tabs', { screen: 'Orders', params: { tab: 'new' } }, { pop: true }),
    });
  });
}

/** Keeps cached orders up to date and announces new ones, whichever screen is open. */
export function useOrderEvents(): void {
  const { api, cache, push } = useServices();
  useEffect(() => push.onMessage(followOrderEvents(api, cache)), [api, cache, push]);
  useNewOrderAlert();
}
