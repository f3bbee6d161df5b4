import type { Trip } from '../../contract/deliveries';

const FAR_METERS = 50_000;

/** Whether an address was looked up and placed so far from the shop that the seller should check it. Given coordinates are believed. */
export const isFarMatch = (match: Trip['dropoffMatch'], distanceMeters: number): boolean => !!match && distanceMeters >= FAR_METERS;
