import type { ShopStore } from '../../contract/stores';

type Pause = Pick<ShopStore, 'pausedUntil'>;

/** Whether online orders are paused at an instant. A pause ends by itself, with nothing written. */
export const isPausedAt = ({ pausedUntil }: Pause, instant: string): boolean => !!pausedUntil && instant < pausedUntil;
