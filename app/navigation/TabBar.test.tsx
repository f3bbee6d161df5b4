import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../testing/renderScreen';
import { TabBar } from './TabBar';

async function openBar() {
  const navigate = jest.fn();
  const state = { index: 0, routes: ['Home', 'Orders'].map(name => ({ key: name, name })) };
  const props = { state, navigation: { navigate }, insets: { top: 0, bottom: 0, left: 0, right: 0 } } as never;
  await renderScreen(() => TabBar(props), { replies: { 'GET /stores/:id/summary': { newOrders: 120 } } });
  await screen.findByText('99+');
  return navigate;
}

test('the tab bar opens another tab with its params kept, and ignores a tap on the open one', async () => {
  const navigate = await openBar();
  for (const name of ['Home', 'Orders 99+']) fireEvent.press(screen.getByLabelText(name));
  expect(navigate.mock.calls).toEqual([['Orders', undefined, { merge: true }]]);
});

test('the tab bar keeps its words and its badge at their size under large text', async () => {
  await openBar();
  for (const text of ['Orders', '99+']) expect(screen.getByText(text).props.allowFontScaling).toBe(false);
});
