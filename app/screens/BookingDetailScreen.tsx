import type { ReactElement } from 'react';
import { AwaitRead } from '../components/AwaitRead';
import { useRead } from '../hooks/useRead';
import type { StackProps } from '../navigation/routes';
import { BookingView } from './bookings/BookingView';

export default function BookingDetailScreen({ route }: StackProps<'BookingDetail'>): ReactElement {
  const read = useRead('GET /stores/:id/bookings/:bookingId', { params: { bookingId: route.params.bookingId } });
  return <AwaitRead read={read}>{booking => <BookingView key={booking.id} booking={booking} />}</AwaitRead>;
}
