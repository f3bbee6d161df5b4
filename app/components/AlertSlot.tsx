import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';

/** Where the alert banner can go. Where several slots are on screen, the latest in this list gets it. */
export const ALERT_PLACES = ['screenFoot', 'aboveFooter', 'besideOrder', 'sheet'] as const;

export interface AlertSlotProps {
  place: (typeof ALERT_PLACES)[number];
}

/** Null until the shop is open. */
export const AlertBannerContext = createContext<ComponentType<AlertSlotProps> | null>(null);

/** A place for the alert banner. The scrolling area shrinks to make room, so the banner covers nothing and moves no button. */
export function AlertSlot(props: AlertSlotProps): ReactNode {
  const banner = use(AlertBannerContext);
  return banner && createElement(banner, props);
}
