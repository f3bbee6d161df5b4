import { conflict } from '@storefront/core/rules/refusal';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { Unreachable } from '../../services/api/transport';
import { renderScreen } from '../../testing/renderScreen';
import { useWrite } from './useWrite';

const ROUTE = 'POST /stores/:id/gift-cards';
const never = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Unreachable())));
const wait = milliseconds => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const tap = async name => (fireEvent.press(screen.getByRole('button', { name })), wait(1));

async function show(reply, { outcome = () => ({ done: false }), onDone = jest.fn(), busyAfterMs = undefined } = {}) {
  function Issue() {
    const issue = useWrite(ROUTE, { onDone, busyAfterMs });
    return <Button label="Issue" progress={issue} onPress={() => issue.run({ body: { initial: 500 } })} />;
  }
  const { requestsTo, services } = await renderScreen(Issue, { replies: { [ROUTE]: reply, 'GET /account/writes': outcome } });
  return { onDone, crashes: services.crashes, keys: () => requestsTo(ROUTE).map(request => request.key) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow write offers Retry after 10 s, which sends the same key', async () => {
  const { keys, onDone } = await show(jest.fn().mockImplementationOnce(never).mockResolvedValue({}));
  await tap('Issue');
  await wait(9900);
  expect(screen.getByRole('button', { name: 'Issue' })).toBeBusy();
  await wait(200);
  await tap('Retry');
  expect(keys()).toEqual([expect.any(String), keys()[0]]);
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test('a write that puts off its spinner is still sent once, however often it is tapped meanwhile', async () => {
  const { keys } = await show(never, { busyAfterMs: 150 });
  await tap('Issue');
  await tap('Issue');
  expect(screen.getByRole('button', { name: 'Issue' })).not.toBeBusy();
  await wait(150);
  expect(screen.getByRole('button', { name: 'Issue' })).toBeBusy();
  expect(keys()).toHaveLength(1);
});

test('a write repeated after a network failure keeps its key, and the next one gets its own', async () => {
  const { keys, onDone } = await show(jest.fn().mockRejectedValueOnce(new Unreachable()).mockResolvedValue({}));
  await tap('Issue');
  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  expect(onDone).not.toHaveBeenCalled();
  await tap('Issue');
  await wait(1000);
  expect(screen.queryByText(/No connection to the server/)).toBeNull();
  await tap('Issue');
  const [first, second, third] = keys();
  expect(second).toBe(first);
  expect(third).toEqual(expect.not.stringMatching(first));
});

const lost = () => Promise.reject(new Unreachable());

test('a write whose reply was lost is shown as done once the server says that it happened', async () => {
  const { keys, onDone } = await show(lost, { outcome: () => ({ done: true, reply: { id: 'card' } }) });
  await tap('Issue');
  expect(onDone.mock.calls).toEqual([[{ id: 'card' }]]);
  expect(keys()).toHaveLength(1);
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test.each([
  [true, /That did go through/],
  [false, /That did not go through/],
])('a write in doubt is cleared up when the server answers again, and is not sent again (happened: %s)', async (done, news) => {
  const { keys } = await show(lost, {
    outcome: jest.fn().mockImplementationOnce(lost).mockImplementationOnce(lost).mockReturnValue({ done }),
  });
  await tap('Issue');
  expect(screen.getByText(/may have gone through/)).toBeOnTheScreen();
  await wait(4100);
  expect(screen.getByText(news)).toBeOnTheScreen();
  expect(keys()).toHaveLength(1);
});

test('a fault in showing a write that happened is reported, and is not shown as a failed write', async () => {
  const fault = new Error('Could not draw');
  const { crashes } = await show({}, { onDone: jest.fn().mockRejectedValue(fault) });
  await tap('Issue');
  expect(crashes.record).toHaveBeenCalledWith(fault);
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('a double tap acts once, even when the server answers between the taps', async () => {
  const { keys } = await show({});
  fireEvent.press(screen.getByRole('button', { name: 'Issue' }));
  await tap('Issue');
  await wait(150);
  await tap('Issue');
  expect(keys()).toHaveLength(1);
});

test.each([
  ['slot_full', 'That time is fully booked.'],
  ['new_in_a_later_release', 'The server’s own words.'],
])('the refusal %s is shown as its reason', async (code, reason) => {
  await show(() => Promise.reject(conflict(code, 'The server’s own words.')));
  await tap('Issue');
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('an action that turns out to have happened ends as if its reply had come', async () => {
  const [route, onDone] = ['POST /orders/:id/notes', jest.fn()];
  function AddNote() {
    const add = useWrite(route, { onDone });
    return <Button label="Add" onPress={() => add.run({ params: { id: 'order' }, body: { text: 'Ring twice' } })} />;
  }
  const outcome = jest
    .fn()
    .mockImplementationOnce(lost)
    .mockReturnValue({ done: true, reply: { id: 'order' } });
  await renderScreen(AddNote, { replies: { [route]: lost, 'GET /account/writes': outcome } });
  await tap('Add');
  expect(onDone).not.toHaveBeenCalled();
  await wait(2100);
  expect(onDone.mock.calls).toEqual([[{ id: 'order' }]]);
});
