import type { StoreEvent } from '@storefront/core/contract/stores';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/services';

/** Calls the listener with each batch of the store's events. */
export function useStoreEvents(listener: (events: StoreEvent[]) => void): void {
  const { push } = useServices();
  const onEvents = useEffectEvent(listener);
  useEffect(() => push.onMessage(events => onEvents(events)), [push]);
}
