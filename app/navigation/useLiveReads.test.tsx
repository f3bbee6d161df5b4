import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../testing/renderScreen';
import { useLiveReads } from './useLiveReads';
import { useRead } from '../hooks/data/useRead';

function Shown({ route, field }) {
  useLiveReads();
  return <Text>{useRead(route).data?.[field]}</Text>;
}

test.each([
  ['customer.changed', 'GET /stores/:id/bookings/:bookingId', 'customerPhone'],
  ['customer.changed', 'GET /stores/:id/gift-cards/:giftCardId', 'customerName'],
])('after %s, %s shows the new %s', async (type, route, field) => {
  const replies = { [route]: { [field]: 'before' } };
  const { services } = await renderScreen(<Shown route={route} field={field} />, { replies });
  await screen.findByText('before');
  replies[route] = { [field]: 'after' };
  await act(async () => services.push.emit({ type, recordId: 'ada' }));
  expect(await screen.findByText('after')).toBeTruthy();
});
