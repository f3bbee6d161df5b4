import { earthRadius, getDistance } from 'geolib';
import type { Point } from '../../contract/common';

const MEAN_EARTH_RADIUS = 6_371_000;

/** The straight line, in whole metres. geolib's sphere has the equator's radius, which makes most trips too long. */
export const metersBetween = (from: Point, to: Point): number =>
  Math.round((getDistance(from, to, 0.01) * MEAN_EARTH_RADIUS) / earthRadius);
