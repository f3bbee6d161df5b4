import { orderAlert } from '@storefront/core/rules/orders/alerts';
import { conflict } from '@storefront/core/rules/refusal';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useServices } from '../../../contexts/services';
import { AlertBanner } from '../../../navigation/alerts/AlertBanner';
import { useLiveReads } from '../../../navigation/useLiveReads';
import { followOrderEvents } from '../../../services/orders/orderFeed';
import { numbered, pageOf, revised } from '../../../testing/orderReplies';
import { onEachPhone } from '../../../testing/phones';
import { renderScreen } from '../../../testing/renderScreen';
import { dueStanding } from '../../../utils/dueWords';
import OrdersScreen from './OrdersScreen';

// A card asks for this each time it is drawn.
jest.mock('../../../utils/dueWords', () => {
  const actual = jest.requireActual('../../../utils/dueWords');
  return { ...actual, dueStanding: jest.fn(actual.dueStanding) };
});

function LiveOrders(props) {
  const { api, cache, push } = useServices();
  useEffect(() => push.onMessage(followOrderEvents(api, cache)), [api, cache, push]);
  useLiveReads();
  return (
    <>
      <OrdersScreen {...props} />
      <AlertBanner place="screenFoot" />
    </>
  );
}

/** `orders` is what the server holds, and a test may change it. */
const showOrders = (orders, { replies = {} } = {}) =>
  renderScreen(LiveOrders, {
    replies: {
      'GET /stores/:id/orders': () => pageOf([...orders]),
      'GET /stores/:id/orders/:orderId': ({ params }) => orders.find(order => order.id === params.orderId),
      ...replies,
    },
  });

const about = (order, type, fields = {}) => ({ type, orderId: order.id, number: order.number, version: order.version, ...fields });

onEachPhone('the Orders tab', () => {
  test('the same new-order event twice makes one row, behind the orders that reached the seller first', async () => {
    const orders = [numbered(8, { position: 1 })];
    const { services } = await showOrders(orders);
    orders.push(numbered(7, { position: 2 }));
    await act(async () => services.push.emit(about(orders[1], 'order.placed')));
    await screen.findByTestId('order-7');
    await act(async () => services.push.emit(about(orders[1], 'order.placed')));
    expect(screen.getAllByTestId(/^order-\d$/).map(card => card.props.testID)).toEqual(['order-8', 'order-7']);
  });

  test('an order that its buyer cancels leaves with a word', async () => {
    const orders = [numbered(7)];
    const alerts = [];
    const { services } = await showOrders(orders, { replies: { 'GET /stores/:id/alerts': () => ({ alerts: [...alerts] }) } });
    await screen.findByTestId('order-7');
    alerts.push(orderAlert(orders[0], 'order_cancelled'));
    orders[0] = revised(orders[0], { status: 'cancelled' });
    await act(async () => services.push.emit(about(orders[0], 'order.changed', { cancelledByBuyer: true })));
    expect(await screen.findByText('The buyer cancelled order #7')).toBeOnTheScreen();
    expect(await screen.findByText('No new orders')).toBeOnTheScreen();
  });

  test('Accept draws no other card again', async () => {
    const orders = [5, 6, 7, 8].map(number => numbered(number, { position: number }));
    const accept = () => revised(orders.shift(), { status: 'accepted' });
    await showOrders(orders, { replies: { 'POST /orders/:id/accept': accept } });
    await screen.findByTestId('order-8');
    expect(dueStanding).toHaveBeenCalled();
    dueStanding.mockClear();
    await userEvent.press(screen.getByRole('button', { name: 'Accept, order #5' }));
    await waitFor(() => expect(screen.queryByTestId('order-5')).toBeNull());
    expect(dueStanding.mock.calls.map(([order]) => order.number).filter(number => number !== 5)).toEqual([]);
  });

  test('Accept sends the version that was seen, and the loser of a race is told the time on the store’s clock', async () => {
    const orders = [numbered(7)];
    const [seen] = orders;
    const accept = () => {
      const timeline = [...seen.timeline, { type: 'accepted', status: 'accepted', at: '2027-01-06T15:02:00.000Z' }];
      orders[0] = revised(seen, { status: 'accepted', timeline });
      throw conflict('order_changed', 'Changed');
    };
    const { requestsTo } = await showOrders(orders, { replies: { 'POST /orders/:id/accept': accept } });
    await userEvent.press(await screen.findByRole('button', { name: 'Accept, order #7' }));

    expect(await screen.findByText(/Already accepted at .*7:02\sAM/)).toBeOnTheScreen();
    expect(await screen.findByText('No new orders')).toBeOnTheScreen();
    expect(requestsTo('POST /orders/:id/accept')).toMatchObject([{ params: { id: seen.id }, body: { version: 1 } }]);
  });
});
