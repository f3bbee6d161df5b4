import type { StoreEvent } from '@storefront/core/contract/stores';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { log } from '../../utils/log';
import type { PushService } from './pushService';

const WAIT_SECONDS = 25;
const POLL_TIMEOUT_MS = (WAIT_SECONDS + 10) * 1000;
// The screens' first reads wait for this answer, so it gets little time.
const FIRST_TIMEOUT_MS = 2000;
// The feed tells of a write as its reply arrives. The reads that this sets off must not hold up showing the reply.
const GIVE_WAY_MS = 150;

const backoffMs = (failures: number): number => Math.min(15_000, 250 * 2 ** failures) * (0.5 + Math.random() / 2);

function pause(milliseconds: number, signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, milliseconds);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Follows the store's event feed. The cursor moves only with a delivered answer, so a break loses and repeats nothing. */
export function longPollPush(api: Api, isWriting = (): boolean => false): PushService {
  const listeners = new Set<(events: StoreEvent[]) => void>();
  let stop: (() => void) | undefined;

  function deliver(events: StoreEvent[]): void {
    for (const listener of listeners) {
      try {
        listener(events);
      } catch (error) {
        log.error('An event listener failed', error);
      }
    }
  }

  async function follow(onStarted: () => void): Promise<void> {
    let stopped = false;
    let poll = new AbortController();
    // After a lost connection the open request may hang without failing, so start another.
    const restart = (isBack: boolean): void => void (isBack && poll.abort());
    const subscriptions = [onlineManager.subscribe(restart), focusManager.subscribe(restart)];
    stop = () => {
      stopped = true;
      poll.abort();
      subscriptions.forEach(unsubscribe => unsubscribe());
    };

    let after: number | undefined;
    for (let isFirst = true, failures = 0; !stopped; isFirst = false) {
      poll = new AbortController();
      const { signal } = poll;
      const timeoutMs = isFirst ? FIRST_TIMEOUT_MS : POLL_TIMEOUT_MS;
      const answer = await api
        .call('GET /stores/:id/events', { query: { after, wait: WAIT_SECONDS }, signal, timeoutMs })
        .catch(() => undefined);
      onStarted();
      if (answer?.events.length && isWriting()) await pause(GIVE_WAY_MS, signal);
      if (signal.aborted) continue;
      if (!answer) {
        await pause(backoffMs(++failures), signal);
        continue;
      }
      // Screens have been reading without a cursor, so what they hold may be out of date.
      const events: StoreEvent[] = after === undefined && !isFirst ? [{ type: 'feed.reset' }] : answer.events;
      after = Number(answer.cursor);
      failures = 0;
      if (events.length > 0) deliver(events);
    }
  }

  return {
    register() {
      stop?.();
      return new Promise(resolve => void follow(resolve));
    },
    unregister: () => stop?.(),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
