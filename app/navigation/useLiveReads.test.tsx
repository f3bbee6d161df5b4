import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../testing/renderScreen';
import { useLiveReads } from './useLiveReads';
import { usePagedList } from '../hooks/data/usePagedList';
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

test('a change of settings reads the figures again, and no page of a list', async () => {
  function Lists() {
    const rows = [usePagedList('GET /stores/:id/orders').data, usePagedList('GET /stores/:id/products').data];
    return rows.every(Boolean) && <Shown route="GET /stores/:id/summary" field="salesToday" />;
  }
  const page = { items: [], nextCursor: null };
  const replies = { 'GET /stores/:id/orders': page, 'GET /stores/:id/products': page, 'GET /stores/:id/summary': { salesToday: 100 } };
  const { services, requestsTo } = await renderScreen(<Lists />, { replies });
  await screen.findByText('100');
  replies['GET /stores/:id/summary'] = { salesToday: 200 };
  await act(async () => services.push.emit({ type: 'store.changed' }));
  await screen.findByText('200');
  expect([requestsTo('GET /stores/:id/orders').length, requestsTo('GET /stores/:id/products').length]).toEqual([1, 1]);
});
