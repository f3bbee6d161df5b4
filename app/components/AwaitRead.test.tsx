import { act, fireEvent, screen } from '@testing-library/react-native';
import { useRead } from '../hooks/data/useRead';
import { Unreachable } from '../services/api/transport';
import { renderScreen } from '../testing/renderScreen';
import { AwaitRead } from './AwaitRead';
import { Copy } from './Copy';

const wait = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function Email() {
  return <AwaitRead read={useRead('GET /account')}>{account => <Copy>{account.email}</Copy>}</AwaitRead>;
}

const showAfter = firstTry =>
  renderScreen(Email, {
    replies: { 'GET /account': jest.fn().mockImplementationOnce(firstTry).mockResolvedValue({ email: 'ana@example.test' }) },
  });

async function retryAndSee() {
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await wait(10);
  expect(screen.getByText('ana@example.test')).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow read shows a spinner, and Retry after 10 s', async () => {
  await showAfter(() => new Promise(() => {}));
  await wait(9900);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  await wait(200);
  await retryAndSee();
});

test('a failed read says why and offers Retry at once', async () => {
  await showAfter(() => Promise.reject(new Unreachable()));
  await wait(10);
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  await retryAndSee();
});
