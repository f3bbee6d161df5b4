import { Vibration } from 'react-native';

/** Draws the seller's attention to a phone that is in a pocket or across the counter. */
export const chime = (): void => Vibration.vibrate([0, 200, 120, 200]);
