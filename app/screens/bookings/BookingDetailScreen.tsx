import { useNavigation } from '@react-navigation/native';
import type { ShopBooking } from '@storefront/core/contract/bookings';
import { bookingAllows } from '@storefront/core/rules/bookings/bookingSteps';
import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { SmallButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Copy, Heading } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormats } from '../../contexts/shop';
import { SeenWhileOpen } from '../../hooks/data/useAlerts';
import { useRead } from '../../hooks/data/useRead';
import { useLargeText } from '../../hooks/ui/useLayout';
import type { StackProps } from '../../navigation/routes';
import { failureReason } from '../../utils/failureReason';
import { BookingActions, stepsFor } from './BookingActions';
import { BookingStatusPill } from './BookingCard';
import { RescheduleSheet } from './RescheduleSheet';

function BookingView({ booking }: { booking: ShopBooking }): ReactElement {
  const { navigate } = useNavigation();
  const { date, time, dateTime, money } = useFormats();
  const [moving, setMoving] = useState(false);
  const [blocked, setBlocked] = useState<{ start: string; reason: string }>();
  const isPinned = !useLargeText();
  const { status, start, expiresAt, orderId, customerId, price, cancelledBy } = booking;

  const onBlocked = (refusal: Refusal): boolean => {
    setBlocked({ start, reason: failureReason(refusal) });
    return true;
  };
  const actions = stepsFor(booking).length > 0 && (
    <BookingActions booking={booking} onBlocked={onBlocked} onReschedule={() => setMoving(true)} />
  );

  return (
    <Screen footer={isPinned && actions}>
      <SeenWhileOpen id={booking.id} />
      {status === 'pending' && blocked?.start === start && (
        <Notice tone="danger" title={t('bookings.blocked')} message={blocked.reason}>
          <SmallButton label={t('bookings.findTime')} onPress={() => setMoving(true)} />
        </Notice>
      )}
      <Card testID="booking-summary">
        <BookingStatusPill status={status} />
        <Heading variant="title">{booking.serviceName}</Heading>
        <Copy color="muted">{[date(start), money(price)].join(' · ')}</Copy>
        <Copy variant="figure">{t('bookings.span', { start: time(start), end: time(booking.end) })}</Copy>
        {status === 'pending' && !!expiresAt && <Notice icon="schedule" message={t('bookings.answerBy', { time: dateTime(expiresAt) })} />}
        {status === 'declined' && !!expiresAt && <Notice tone="neutral" message={t('bookings.expired')} />}
        {!!cancelledBy && <Notice tone="neutral" message={t(`bookings.cancelledBy.${cancelledBy}`)} />}
        {booking.mailFailed && <Notice tone="warning" message={t('bookings.mailFailed')} />}
      </Card>
      <Card rows>
        <ListRow
          icon="person"
          title={booking.customerName}
          subtitle={[booking.customerPhone, booking.customerEmail].filter(Boolean).join('\n')}
          onPress={() => navigate('CustomerDetail', { customerId })}
        />
        {!!orderId && (
          <ListRow
            icon="receipt-long"
            tone="success"
            title={t('bookings.charged')}
            subtitle={t(status === 'confirmed' ? 'bookings.refundToCancel' : 'bookings.openSale')}
            onPress={() => navigate('OrderDetail', { orderId })}
          />
        )}
      </Card>
      {!isPinned && actions}
      {moving && bookingAllows(booking, 'reschedule') && <RescheduleSheet booking={booking} onClose={() => setMoving(false)} />}
    </Screen>
  );
}

export default function BookingDetailScreen({ route }: StackProps<'BookingDetail'>): ReactElement {
  const read = useRead('GET /stores/:id/bookings/:bookingId', { params: { bookingId: route.params.bookingId } });
  return <AwaitRead read={read}>{booking => <BookingView key={booking.id} booking={booking} />}</AwaitRead>;
}
