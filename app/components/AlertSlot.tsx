import { createContext, createElement, use, type ComponentType, type ReactNode } from 'react';

/** Where the alert banner can go. Of the slots on show, it takes the one that comes last here. */
export const ALERT_PLACES = ['screenFoot', 'aboveFooter', 'besideOrder', 'sheet'] as const;

export interface AlertSlotProps {
  place: (typeof ALERT_PLACES)[number];
}

/** Null until the shop is open. */
export const AlertBannerContext = createContext<ComponentType<AlertSlotProps> | null>(null);

/** Room for the alert banner, which is taken from what scrolls. So it covers nothing, and no button moves. */
export function AlertSlot(props: AlertSlotProps): ReactNode {
  const banner = use(AlertBannerContext);
  return banner && createElement(banner, props);
}
