import type { Api } from '../../http/api';

export function placeRoutes({ handle, backend: { geocoder } }: Api): void {
  handle('GET /places/reverse', async ({ query }) => ({ place: await geocoder.reverse(query) }));
  handle('GET /places/search', async ({ query: { q, timeZone, lat, lng } }) => ({
    place: await geocoder.search(q, { timeZone, near: lat === undefined || lng === undefined ? null : { lat, lng } }),
  }));
}
