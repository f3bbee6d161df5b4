import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { numbered, revised } from '../../../testing/orderReplies';
import { onEachPhone } from '../../../testing/phones';
import { renderScreen } from '../../../testing/renderScreen';
import { RemindButton } from './RemindButton';

const now = Date.parse('2030-01-08T20:00:00Z');
const ready = { type: 'ready', status: 'ready', at: '2030-01-07T20:00:00.000Z' };
const customer = { name: 'Maya', email: 'maya@example.test', phone: '+1 503 555 0100' };
const order = numbered(7, { status: 'ready', dueAt: ready.at, timeline: [ready], customer });

const show = (shown, mail = true) =>
  renderScreen(<RemindButton order={shown} now={now} />, {
    replies: { 'GET /health': { mail }, 'POST /orders/:id/remind': revised(order, {}) },
  });

onEachPhone('an order that nobody has collected', () => {
  test('offers to mail its buyer', async () => {
    const { requestsTo } = await show(order);
    await userEvent.press(await screen.findByRole('button', { name: 'Remind, order #7' }));
    expect(await screen.findByText('The buyer of #7 is being reminded')).toBeOnTheScreen();
    expect(requestsTo('POST /orders/:id/remind')).toMatchObject([{ params: { id: order.id }, body: { version: 1 } }]);
  });

  test('says when the buyer was reminded, in place of the button', async () => {
    await show({ ...order, timeline: [ready, { ...ready, type: 'reminded', at: '2030-01-08T17:05:00.000Z' }] });
    expect(screen.getByText(/Reminded 9:05\sAM/)).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });

  test('opens a text message where the server sends no mail', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await show(order, false);
    await userEvent.press(await screen.findByRole('button', { name: 'Text buyer, order #7' }));
    expect(open).toHaveBeenCalledWith('sms:+15035550100');
  });
});
