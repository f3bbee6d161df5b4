import { useNavigation } from '@react-navigation/native';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import { bookingAllows } from '@storefront/core/rules/bookings/bookingSteps';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy, Hint } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { useLargeText } from '../../hooks/ui/useLayout';
import type { Tone } from '../../utils/theme';
import { bookingKey, useBookingStep } from './useBookingStep';

const TONES: Record<ShopBooking['status'], Tone> = {
  pending: 'warning',
  confirmed: 'info',
  completed: 'success',
  no_show: 'danger',
  declined: 'neutral',
  cancelled: 'neutral',
};

export function BookingStatusPill({ status }: Pick<ShopBooking, 'status'>): ReactElement {
  return <StatusPill label={t(`bookings.status.${status}`)} tone={TONES[status]} />;
}

export function BookingCard({ booking }: { booking: ShopBooking }): ReactElement {
  const navigation = useNavigation();
  const { cache } = useServices();
  const { time } = useFormats();
  const confirm = useBookingStep(booking, 'confirm');
  const timesFit = !useLargeText();
  const action = t('bookings.steps.confirm');

  const open = (): void => {
    // The list's row is shown at once, also offline. Dating it 0 makes react-query fetch it again.
    cache.setQueryData(bookingKey(booking.id), booking, { updatedAt: 0 });
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  };
  const times = (
    <View style={styles.times}>
      <Copy bold>{time(booking.start)}</Copy>
      <Hint>{time(booking.end)}</Hint>
    </View>
  );

  return (
    <Card rows testID="booking">
      <ListRow leading={timesFit && times} title={booking.customerName} subtitle={booking.serviceName} onPress={open}>
        {!timesFit && times}
        <BookingStatusPill status={booking.status} />
      </ListRow>
      {bookingAllows(booking, 'confirm') && (
        <Button
          kind="quiet"
          icon="check"
          label={action}
          spokenLabel={t('bookings.onBooking', { action, name: booking.customerName, time: time(booking.start) })}
          progress={confirm}
          onPress={confirm.run}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ times: { minWidth: 76, alignSelf: 'flex-start', gap: 2 } });
