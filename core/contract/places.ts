import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { latitude, longitude, point, requiredText, text, type EndpointTable } from './common';

export const placeSource = z.enum(['openstreetmap', 'geonames']).describe('Whose data it is. Credit them where it shows');

const place = point.extend({
  address: z.string(),
  approximate: z.boolean().describe('Only the town is known, not the street'),
  source: placeSource,
});
const answer = z.object({ place: place.nullable() });
const inQuery = (coordinate: z.ZodNumber): z.ZodType<number, string> => requiredText(LIMITS.code).transform(Number).pipe(coordinate);

export const placeEndpoints = {
  'GET /places/reverse': {
    summary: 'The address at a point',
    access: 'account',
    query: z.object({ lat: inQuery(latitude), lng: inQuery(longitude) }),
    response: answer,
  },
  'GET /places/search': {
    summary: 'The point at an address',
    access: 'account',
    query: z.object({
      q: requiredText(LIMITS.address),
      timeZone: text(LIMITS.code).optional().describe('Helps to choose between towns of one name'),
      lat: inQuery(latitude).optional().describe('With `lng`: where to look first'),
      lng: inQuery(longitude).optional(),
    }),
    response: answer,
  },
  'GET /places/time-zones': {
    summary: 'A few time zones, found by their name, country or main cities',
    access: 'account',
    query: z.object({ q: text(LIMITS.name).default('') }),
    response: z.object({ items: z.array(z.object({ name: z.string(), country: z.string(), cities: z.array(z.string()) })) }),
  },
} satisfies EndpointTable;

export type Place = z.output<typeof place>;
