import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { useShop } from '../../contexts/shop';
import { chime } from '../../services/device/chime';
import { showToast } from '../../services/toasts';
import { useStoreEvents } from '../../hooks/data/useStoreEvents';

/** Announces each buyer's request once, whichever screen is open. */
export function useBookingAlert(): void {
  const navigation = useNavigation();
  const { notifications } = useShop();
  const announced = useRef(new Set<string>());

  useStoreEvents(events => {
    const requests = new Map<string, string | undefined>();
    for (const { type, recordId, bySeller, customerName } of events) {
      if (type !== 'booking.placed' || !recordId || bySeller || announced.current.has(recordId)) continue;
      announced.current.add(recordId);
      requests.set(recordId, customerName);
    }
    const [first] = requests;
    if (!first || !notifications.newBookingAlert) return;
    const [bookingId, detail] = first;
    chime();
    showToast(
      requests.size === 1
        ? { tone: 'info', title: t('bookings.alert.one'), detail, onPress: () => navigation.navigate('BookingDetail', { bookingId }) }
        : {
            tone: 'info',
            title: t('bookings.alert.many', { count: requests.size }),
            onPress: () => navigation.navigate('Bookings', { view: 'pending' }),
          }
    );
  });
}
