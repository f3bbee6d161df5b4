import { onlineManager } from '@tanstack/react-query';
import { longPollPush } from './longPollPush';

const placed = number => ({ type: 'order.placed', number });
let push;

function follow(isWriting?) {
  const polls = [];
  const call = (_route, { query, signal }) =>
    new Promise((resolve, reject) => {
      const settle = finish => value => (finish(value), jest.advanceTimersByTimeAsync(0));
      polls.push({ after: query.after, answer: settle(resolve), fail: settle(reject) });
      signal.addEventListener('abort', reject);
    });
  push = longPollPush({ call }, isWriting);
  const messages = [];
  push.onMessage(events => messages.push(events));
  void push.register();
  return { polls, messages };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => (push.unregister(), jest.useRealTimers()));

test('after a break it asks again from the same cursor, so nothing is missed or repeated', async () => {
  const { polls, messages } = follow();
  await polls[0].answer({ events: [], cursor: '7' });
  await polls[1].answer({ events: [placed(1), placed(2)], cursor: '9' });
  await polls[2].fail();
  expect(polls).toHaveLength(3);
  await jest.advanceTimersByTimeAsync(500);
  await polls[3].answer({ events: [placed(3)], cursor: '10' });
  expect(polls.map(poll => poll.after)).toEqual([undefined, 7, 9, 9, 10]);
  expect(messages).toEqual([[placed(1), placed(2)], [placed(3)]]);
});

test('events give way to a write for a moment, and no longer however long it takes', async () => {
  const { polls, messages } = follow(() => true);
  await polls[0].answer({ events: [], cursor: '7' });
  await polls[1].answer({ events: [placed(1)], cursor: '8' });
  expect(messages).toEqual([]);
  await jest.advanceTimersByTimeAsync(150);
  expect(messages).toEqual([[placed(1)]]);
});

test('when the signal returns it drops the open request and asks at once', async () => {
  const { polls, messages } = follow();
  await polls[0].answer({ events: [], cursor: '7' });
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await polls[1].answer({ events: [placed(1)], cursor: '8' });
  await polls[2].answer({ events: [placed(1)], cursor: '8' });
  expect(messages).toEqual([[placed(1)]]);
});

test('an app that opened with no signal reads everything again once it has a cursor', async () => {
  const { polls, messages } = follow();
  await polls[0].fail();
  await jest.advanceTimersByTimeAsync(500);
  await polls[1].answer({ events: [], cursor: '7' });
  expect(messages).toEqual([[{ type: 'feed.reset' }]]);
});

test('it stops when unregistered', async () => {
  const { polls, messages } = follow();
  await polls[0].answer({ events: [], cursor: '7' });
  push.unregister();
  await polls[1].answer({ events: [placed(1)], cursor: '8' });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(polls).toHaveLength(2);
  expect(messages).toEqual([]);
});
