import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { AccountButtons } from './AccountButtons';

const replies = { 'GET /account/deletion': { blocked: false, openOrders: 0, unfinishedRefunds: 0, giftValueOwed: 0 } };

test('queued sales block deleting the account, though the server knows nothing of them', async () => {
  await renderScreen(<AccountButtons queuedSales={2} />, { replies });
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  expect(await screen.findByText('2 sales on this phone have not been sent.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
});

test('signing out says that queued sales stay', async () => {
  await renderScreen(<AccountButtons queuedSales={1} />, { replies });
  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByText(/1 sale has not been sent yet. It stays on this phone/)).toBeOnTheScreen();
});
