import { SECOND } from '@storefront/core/rules/time/durations';
import type { Backend } from '../../backend';
import type { Api, Caller } from '../../http/api';
import { presentSeq } from '../../store/counters';
import { eventsAfter, RESET, type Feed } from '../../store/feed';
import type { StoreScope } from '../../store/storeWriter';
import { requireStillSignedIn } from '../accounts/tokens';

const LONGEST_WAIT_SECONDS = 25;

async function waitForEvents(
  { database, stopping }: Backend,
  scope: StoreScope & { account: Caller },
  after: number,
  seconds: number
): Promise<Feed> {
  let isOver = stopping.signal.aborted;
  let wake = (): void => {};
  const onChange = (): void => wake();
  const end = (): void => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, seconds * SECOND);
  stopping.signal.addEventListener('abort', end);
  database.changes.on(scope.storeId, onChange);
  try {
    for (;;) {
      // Listening starts before the read, so that an event between the two still wakes this.
      const woken = new Promise<void>(resolve => (wake = resolve));
      const feed = await eventsAfter(scope, after);
      await requireStillSignedIn(scope.db, scope.account);
      if (feed.events.length > 0 || isOver) return feed;
      await woken;
      // A server that is stopping may have closed its database by now.
      if (stopping.signal.aborted) return feed;
    }
  } finally {
    clearTimeout(timer);
    stopping.signal.removeEventListener('abort', end);
    database.changes.off(scope.storeId, onChange);
  }
}

export function eventRoutes({ handle, backend }: Api): void {
  handle('GET /stores/:id/events', async call => {
    const { after, wait } = call.query;
    const present = await presentSeq(call.db, call.storeId);
    if (after === undefined) return { events: [], cursor: String(present) };
    // A cursor that this store has not reached comes from data that has since been replaced.
    if (after > present) return { events: [RESET], cursor: String(present) };
    return waitForEvents(backend, call, after, Math.min(wait, LONGEST_WAIT_SECONDS));
  });
}
