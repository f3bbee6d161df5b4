import { useEffect } from 'react';
import { useTill } from '../contexts/till';

/** Sends queued sales and keeps the till's copy of the catalog fresh. */
export function useTillSync(): void {
  const till = useTill();
  useEffect(() => till.run(), [till]);
}
