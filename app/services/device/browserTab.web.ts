import type { BrowserTab } from './browserTab';

const TAG = 'alert';

// Browsers offer neither over plain HTTP, and an iPhone offers notifications only to an installed app.
const notificationPermission: BrowserTab['notificationPermission'] = () =>
  'Notification' in window && 'serviceWorker' in navigator ? Notification.permission : 'unsupported';

export const browserTab: BrowserTab = {
  setTitle: title => void (document.title = title),
  notificationPermission,
  askToNotify: () => Notification.requestPermission(),
  async notify(title, body) {
    if (notificationPermission() !== 'granted' || (!document.hidden && document.hasFocus())) return;
    const options = { body, tag: TAG, icon: '/app/icon-192.png', renotify: true, requireInteraction: true };
    // Android shows only a service worker's notifications.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  },
  async clearNotification() {
    if (notificationPermission() !== 'granted') return;
    for (const shown of await (await navigator.serviceWorker.ready).getNotifications({ tag: TAG })) shown.close();
  },
};
