export interface BrowserTab {
  setTitle(title: string): void;
  notificationPermission(): NotificationPermission | 'unsupported';
  askToNotify(): Promise<NotificationPermission>;
  /** Shows a system notification if the tab is out of sight, in place of the last one. */
  notify(title: string, body: string): Promise<void>;
  clearNotification(): Promise<void>;
}

/** How the web build calls for attention from behind other windows. Null on a phone. */
export const browserTab = null as BrowserTab | null;
