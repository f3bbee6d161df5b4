import { conflict } from '@storefront/core/rules/refusal';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { useOrderEvents } from '../../../navigation/useOrderEvents';
import { numbered, pageOf, revised } from '../../../testing/orderReplies';
import { onEachPhone } from '../../../testing/phones';
import { renderScreen } from '../../../testing/renderScreen';
import OrdersScreen from './OrdersScreen';

function LiveOrders(props) {
  useOrderEvents();
  return <OrdersScreen {...props} />;
}

/** `orders` is what the server holds, and a test may change it. */
const showOrders = (orders, { replies = {}, store = {} } = {}) =>
  renderScreen(LiveOrders, {
    store,
    replies: {
      'GET /stores/:id/orders': () => pageOf([...orders]),
      'GET /stores/:id/orders/:orderId': ({ params }) => orders.find(order => order.id === params.orderId),
      ...replies,
    },
  });

const placed = (order, fields = {}) => ({ type: 'order.placed', orderId: order.id, number: order.number, version: 1, ...fields });

onEachPhone('the Orders tab', () => {
  let vibrate;
  beforeEach(() => void (vibrate = jest.spyOn(Vibration, 'vibrate').mockClear()));

  test('the same new-order event twice makes one row and one alert', async () => {
    const orders = [];
    const { services } = await showOrders(orders);
    orders.push(numbered(7));
    await act(async () => services.push.emit(placed(orders[0])));
    expect(await screen.findByText('New order #7')).toBeOnTheScreen();
    await act(async () => services.push.emit(placed(orders[0])));

    expect(await screen.findAllByTestId('order-7')).toHaveLength(1);
    expect(screen.queryByText('2 new orders')).toBeNull();
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the seller entered it', { bySeller: true }, true],
    ['alerts are switched off', {}, false],
  ])('a new order is listed in silence when %s', async (_name, event, newOrderAlert) => {
    const orders = [];
    const { services } = await showOrders(orders, { store: { notifications: { newOrderAlert } } });
    orders.push(numbered(7));
    await act(async () => services.push.emit(placed(orders[0], event)));

    expect(await screen.findByTestId('order-7')).toBeOnTheScreen();
    expect(screen.queryByText('New order #7')).toBeNull();
    expect(vibrate).not.toHaveBeenCalled();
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
