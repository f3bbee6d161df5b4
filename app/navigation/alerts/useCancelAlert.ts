import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useStoreEvents } from '../../hooks/data/useStoreEvents';
import { showToast } from '../../services/toasts';

/** Says why an order has left the list of new ones, when nobody in the shop moved it. */
export function useCancelAlert(): void {
  const navigation = useNavigation();

  useStoreEvents(events => {
    const [first, ...others] = events.filter(event => event.cancelledByBuyer);
    const { orderId, number, customerName } = first ?? {};
    if (!orderId || !number) return;
    showToast(
      others.length === 0
        ? {
            tone: 'info',
            title: t('due.buyerCancelled', { number }),
            detail: customerName,
            onPress: () => navigation.navigate('OrderDetail', { orderId }),
          }
        : {
            tone: 'info',
            title: t('due.buyersCancelled', { count: others.length + 1 }),
            onPress: () => navigation.navigate('Tabs', { screen: 'Orders', params: { tab: 'cancelled' } }, { pop: true }),
          }
    );
  });
}
