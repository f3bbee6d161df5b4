import { log } from '../../utils/log';

export function keepOfflineCopy(): void {
  if (__DEV__) return;
  // Browsers offer service workers only over HTTPS and on localhost.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(error => log.warn('The app will not open offline', error));
}
