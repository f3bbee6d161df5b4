// Runs inside the page, so that a tap or a look at the whole screen is one call to the browser.

export type Probe = ReturnType<typeof installProbe>;
export type Sight = Awaited<ReturnType<Probe['look']>>;

export function installProbe() {
  const [RealDate, realFetch, realTimeout, realInterval] = [Date, fetch, setTimeout, setInterval];
  const PATIENCE = 30_000;

  let offset = Number(localStorage.clockOffset ?? 0);
  const now = () => RealDate.now() + offset;
  window.Date = new Proxy(RealDate, {
    construct: (_, parts, kind) => Reflect.construct(RealDate, parts.length > 0 ? parts : [now()], kind),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });

  // The app ignores taps for up to a second after a change, and reads its clock twice a minute. The walk waits for neither.
  const [pauses, ticks] = [new Map<unknown, () => void>(), new Map<unknown, () => void>()];
  const realClear = clearTimeout;
  Object.assign(window, {
    setTimeout(run, ms = 0, ...rest) {
      const fire = () => (clearTimeout(id), run(...rest));
      const id = realTimeout(fire, ms);
      if (ms >= 300 && ms <= 1000) pauses.set(id, fire);
      return id;
    },
    setInterval(run, ms) {
      if (ms < 30_000) return realInterval(run, ms);
      // A tick redraws the screen, which would mend a stale one unnoticed. So it comes only when the walk says.
      const id = realInterval(() => {}, ms);
      ticks.set(id, run);
      return id;
    },
    clearTimeout: id => (pauses.delete(id), realClear(id)),
    clearInterval: id => (ticks.delete(id), realClear(id)),
  });
  const fireAll = (timers: typeof ticks) => [...timers].forEach(([id, fire]) => timers.has(id) && fire());

  let [requests, heardUpTo] = [0, -1];
  window.fetch = async (address, options) => {
    const cursor = String(address).match(/\/events\?.*after=(\d+)/)?.[1];
    if (cursor) return ((heardUpTo = Number(cursor)), realFetch(address, options));
    requests++;
    try {
      const response = await realFetch(address, options);
      const body = await response.text();
      // With the body at hand, the app's next request starts before any timer can find it idle.
      return Object.assign(response, { json: async () => JSON.parse(body) });
    } finally {
      requests--;
    }
  };

  const rest = (ms = 0) => new Promise(resolve => realTimeout(resolve, ms));
  async function until<T>(what: string, attempt: () => T): Promise<T> {
    for (const deadline = performance.now() + PATIENCE; performance.now() < deadline; await rest(15)) {
      const result = attempt();
      if (result) return result;
    }
    throw new Error(`Waited in vain for ${what}.`);
  }
  async function settle() {
    do {
      await until('the answers to its requests', () => requests === 0 && all('[aria-busy=true]').length === 0);
      await rest().then(() => rest(5));
    } while (requests > 0);
  }

  const isShown = (element: Element) => element.checkVisibility({ opacityProperty: true }) && !element.closest('[aria-hidden=true]');
  const all = (selector: string, scope: ParentNode = document) => [...scope.querySelectorAll<HTMLElement>(selector)].filter(isShown);
  const byId = (id: string) => all(`[data-testid="${id}"]`).at(-1);
  const frontSheet = () => all('[aria-modal=true]').at(-1);
  const plain = (text: string) =>
    text
      .replace(/[\uE000-\uF8FF]/g, '')
      .replace(/\s+/g, ' ')
      .trim();
  /** Each piece of text stands between bars: "|Total|$4.00|". */
  const textOf = (scope: ParentNode) =>
    `|${all('[dir]', scope)
      .map(piece => plain(piece.textContent))
      .filter(Boolean)
      .join('|')}|`;
  const nameOf = (control: Element) => plain(control.getAttribute('aria-label') ?? textOf(control).replaceAll('|', ' '));
  const CONTROLS = 'a, button, [role=switch], [role=tab], [role=checkbox], [role=radio], [role=link], [role=button]';
  const isOn = (control: Element) => control.matches('[aria-checked=true], [aria-selected=true]');

  function reach(name: RegExp, within?: string, kinds = CONTROLS) {
    return until(`a control named ${name} that can be tapped`, () => {
      const scope = within ? byId(within) : (frontSheet() ?? document);
      const control = scope && all(kinds, scope).find(candidate => name.test(nameOf(candidate)));
      control?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      const box = control?.getBoundingClientRect();
      const isOnTop = box && control.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
      if (isOnTop && !control.matches(':disabled, [aria-disabled=true]')) return control;
      fireAll(pauses);
    });
  }

  function lookAtList(list: HTMLElement) {
    const frame = list.getBoundingClientRect();
    const cards = all('[data-testid^=order-1]', list)
      .map(card => ({ card, box: card.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top);
    return {
      text: cards.length === 0 ? textOf(list) : '',
      isAtTop: list.scrollTop === 0,
      // A heading between two cards is lower than this.
      isFull: cards.length > 0 && frame.bottom - cards.at(-1).box.bottom < 100,
      cards: cards.map(({ card }) => ({
        number: Number(card.dataset.testid.slice('order-'.length)),
        text: textOf(card),
        isTicked: !!card.querySelector('[aria-checked=true]'),
      })),
    };
  }

  const probe = {
    /** Waits until the app has heard of every event up to `cursor`, and has its answers. */
    async look(cursor = -1) {
      await until('the event feed', () => heardUpTo >= cursor);
      await settle();
      const [list, detail, sheet, badge] = [byId('order-list'), byId('order-detail'), frontSheet(), byId('tab-Orders')];
      const choices = all('[role=tab], [role=checkbox]').filter(choice => choice.hasAttribute('aria-label') && !sheet?.contains(choice));
      return {
        path: location.pathname.replace('/app/', ''),
        text: textOf(document.getElementById('root')),
        badge: badge && Number(badge.textContent.match(/\d+/)?.[0] ?? 0),
        choices: choices.map(nameOf),
        chosen: choices.filter(isOn).map(nameOf),
        list: list && lookAtList(list),
        detail: detail && { text: textOf(detail), ticks: all('[role=checkbox]', detail).map(isOn) },
        sheet: sheet && { title: plain(all('[role=heading]', sheet)[0]?.textContent ?? ''), text: textOf(sheet) },
      };
    },
    async tap(name: RegExp, within?: string) {
      // A button that has just been enabled takes taps only once React has run its effects.
      let control: HTMLElement;
      do {
        control = await reach(name, within);
        await settle();
      } while (control !== (await reach(name, within)));
      const label = nameOf(control);
      // The app takes the same write within 400 ms for a double tap.
      localStorage.clockOffset = offset += 400;
      control.click();
      await settle();
      return label;
    },
    async type(name: RegExp, text: string) {
      const input = await reach(name, undefined, 'input');
      input.focus();
      Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
      input.dispatchEvent(new Event('input', { bubbles: true }));
      await settle();
    },
    async scrollList(share: number) {
      const list = await until('the list', () => byId('order-list'));
      list.scrollTop = share * list.scrollHeight;
      await new Promise(resolve => requestAnimationFrame(resolve));
    },
    async goBack() {
      await new Promise(resolve => (addEventListener('popstate', resolve, { once: true }), history.back()));
      await settle();
    },
    skipWaits: () => [pauses, ticks].forEach(fireAll),
    setClock(milliseconds: number) {
      localStorage.clockOffset = offset = milliseconds;
      fireAll(ticks);
    },
  };
  Object.assign(window, { probe });
  return probe;
}
