/** Safari grants the lock only in a tap, and any browser may take it back, so each tap asks again while none is held. */
export function keepScreenOn(): () => void {
  // A page served over plain HTTP has no `wakeLock`.
  const request = async (): Promise<WakeLockSentinel | undefined> => navigator.wakeLock?.request('screen').catch(() => undefined);
  let asked = request();
  const askAgain = (): void => void (asked = asked.then(lock => (lock && !lock.released ? lock : request())));
  addEventListener('click', askAgain, true);
  return () => {
    removeEventListener('click', askAgain, true);
    void asked.then(lock => lock?.release());
  };
}
