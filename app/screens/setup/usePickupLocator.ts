import type { Point } from '@storefront/core/contract/common';
import { useRef, useState } from 'react';
import { useServices } from '../../contexts/services';
import { currentPosition } from '../../services/device/position';
import { phoneTimeZone } from '../../utils/timeZones';

// A look-up only adds coordinates, so a save never waits long for one.
const LOOK_UP = { timeoutMs: 6000 };

export interface PickupLocator {
  status: 'unasked' | 'locating' | 'exact' | 'approximate' | 'unknown' | 'denied';
  /** Resolves with the address of where the phone is, if there is one. */
  locate: () => Promise<string | undefined>;
  /** The coordinates to save with an address. Null if its street cannot be found. */
  pointFor: (address: string) => Promise<Point | { lat: null; lng: null }>;
}

export function usePickupLocator(): PickupLocator {
  const { api } = useServices();
  const [status, setStatus] = useState<PickupLocator['status']>('unasked');
  const here = useRef<{ point: Point; address: string }>(undefined);

  return {
    status,
    async locate() {
      setStatus('locating');
      const point = await currentPosition();
      if (point === 'denied' || !point) return void setStatus(point ?? 'unknown');
      const place = (await api.call('GET /places/reverse', { query: point, ...LOOK_UP }).catch(() => undefined))?.place;
      if (!place) return void setStatus('unknown');
      here.current = { point, address: place.address };
      setStatus(place.approximate ? 'approximate' : 'exact');
      return place.address;
    },
    async pointFor(address) {
      // Adding a street to the town that was found keeps the phone's exact position. Another address does not.
      if (here.current && address.includes(here.current.address.split(',')[0] ?? '')) return here.current.point;
      const place = (
        await api.call('GET /places/search', { query: { q: address, timeZone: phoneTimeZone() }, ...LOOK_UP }).catch(() => undefined)
      )?.place;
      // A town's centre is not saved as the store's position, or quotes would pass it off as exact.
      return place?.approximate === false ? { lat: place.lat, lng: place.lng } : { lat: null, lng: null };
    },
  };
}
