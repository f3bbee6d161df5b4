import { waitsForItsDay } from '@storefront/core/rules/orders/laterDay';
import type { JobHandler } from '../../store/outbox/jobs';
import { writeStoreInParts } from '../../store/storeWriter';
import { loadStore } from '../stores/queries';
import { setDayTimer } from './effects/dayTimer';
import { soonestScheduled } from './queries';
import { saveOrder } from './saveOrder';

/** Brings confirmed orders back to New once their day has started, and sets the timer for the next one. */
export const bringBackConfirmed: JobHandler<'dayStart'> = (backend, storeId) =>
  writeStoreInParts(backend, storeId, async function* (tx) {
    const { timeZone: zone } = await loadStore(tx);
    for (let order = await soonestScheduled(tx); order; order = await soonestScheduled(tx)) {
      if (waitsForItsDay(order, { now: tx.now, zone })) return setDayTimer(tx, order);
      yield await saveOrder(tx, order, order);
    }
  });
