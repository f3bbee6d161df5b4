// Runs inside the page. The app's time follows the walk's moves, so that a slow machine ends no toast and times no request out.

export type PageClock = ReturnType<typeof installClock>;

export function installClock() {
  const [RealDate, realTimeout, realInterval, realClear] = [Date, setTimeout, setInterval, clearTimeout];
  /** The app's longest pause against a double tap. It is also enough for an animation to end. */
  const SECOND = 1000;

  let [setTo, setAt] = [Number(localStorage.walkTime), performance.now()];
  /** It runs for a second after the walk last moved it, and then crawls. */
  function now() {
    const since = performance.now() - setAt;
    return Math.floor(setTo + Math.min(since, SECOND) + since / 100);
  }
  window.Date = new Proxy(RealDate, {
    construct: (_, parts, kind) => Reflect.construct(RealDate, parts.length > 0 ? parts : [now()], kind),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
  addEventListener('pagehide', () => (localStorage.walkTime = now()));

  const timers = new Map<unknown, { ms: number; due: number; fire(): void }>();
  const ticks = new Map<unknown, () => void>();
  const spareId = () => realTimeout(() => {});
  const clear = id => (timers.delete(id), ticks.delete(id), realClear(id));
  Object.assign(window, {
    setTimeout(run, ms = 0, ...rest) {
      if (ms < 100) return realTimeout(run, ms, ...rest);
      const id = spareId();
      timers.set(id, { ms, due: now() + ms, fire: () => (clear(id), run(...rest)) });
      return id;
    },
    setInterval(run, ms) {
      if (ms < 30_000) return realInterval(run, ms);
      const id = spareId();
      ticks.set(id, run);
      return id;
    },
    clearTimeout: clear,
    clearInterval: clear,
  });
  const fire = (isDue: (timer) => boolean) => [...timers].forEach(([id, timer]) => timers.has(id) && isDue(timer) && timer.fire());
  const fireDue = () => fire(({ due }) => due <= now());
  realInterval(fireDue, 50);

  return {
    now,
    pass(milliseconds: number) {
      [setTo, setAt] = [now() + milliseconds, performance.now()];
      fireDue();
    },
    skipPauses: () => fire(({ ms }) => ms <= SECOND),
    /** The app reads its clock twice a minute. That redraws the screen, and would mend a stale one unnoticed, so the walk says when. */
    tick: () => [...ticks.values()].forEach(run => run()),
  };
}
