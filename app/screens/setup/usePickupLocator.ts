import type { Point } from '@storefront/core/contract/common';
import type { Place } from '@storefront/core/contract/places';
import { useRef, useState } from 'react';
import { useServices } from '../../contexts/services';
import { currentPosition } from '../../services/device/position';
import { phoneTimeZone } from '../../utils/timeZones';

// A look-up only adds coordinates, so a save never waits long for one.
const LOOK_UP = { timeoutMs: 6000 };

export interface PickupLocator {
  status: 'unasked' | 'locating' | 'exact' | 'approximate' | 'unknown' | 'denied';
  /** The geocoder's source for the address, which must be credited. */
  source?: Place['source'];
  /** Resolves with the address of where the phone is, if there is one. */
  locate: () => Promise<string | undefined>;
  /** The coordinates to save with an address. Null if its street cannot be found. */
  pointFor: (address: string) => Promise<Point | { lat: null; lng: null }>;
}

export function usePickupLocator(): PickupLocator {
  const { api } = useServices();
  const [status, setStatus] = useState<PickupLocator['status']>('unasked');
  const [source, setSource] = useState<Place['source']>();
  const here = useRef<{ point: Point; address: string }>(undefined);

  return {
    status,
    source,
    async locate() {
      setStatus('locating');
      const point = await currentPosition();
      if (point === 'denied' || !point) return void setStatus(point ?? 'unknown');
      const place = (await api.call('GET /places/reverse', { query: point, ...LOOK_UP }).catch(() => undefined))?.place;
      if (!place) return void setStatus('unknown');
      here.current = { point, address: place.address };
      setSource(place.source);
      setStatus(place.approximate ? 'approximate' : 'exact');
      return place.address;
    },
    async pointFor(address) {
      const located = here.current;
      if (located?.address === address.trim()) return located.point;
      const query = { q: address, timeZone: phoneTimeZone(), ...located?.point };
      const place = (await api.call('GET /places/search', { query, ...LOOK_UP }).catch(() => undefined))?.place;
      // Adding a street to the town that was found keeps the phone's exact position. Another address does not.
      if (located && place?.address === located.address) return located.point;
      // A town's centre is not saved as the store's position, or quotes would pass it off as exact.
      return place?.approximate === false ? { lat: place.lat, lng: place.lng } : { lat: null, lng: null };
    },
  };
}
