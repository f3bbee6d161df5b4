import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { useRead } from '../../hooks/data/useRead';
import type { StackProps } from '../../navigation/routes';
import { BookingView } from './BookingView';

export default function BookingDetailScreen({ route }: StackProps<'BookingDetail'>): ReactElement {
  const read = useRead('GET /stores/:id/bookings/:bookingId', { params: { bookingId: route.params.bookingId } });
  return <AwaitRead read={read}>{booking => <BookingView key={booking.id} booking={booking} />}</AwaitRead>;
}
