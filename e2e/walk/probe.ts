// Runs inside the page, so that a tap or a look at the whole screen is one call to the browser.
import type { PageClock } from './pageClock';
import type { Loss, PageNetwork } from './pageNetwork';

export type Probe = ReturnType<typeof installProbe>;
export type Sight = Awaited<ReturnType<Probe['look']>>;

export function installProbe(clock: PageClock, network: PageNetwork) {
  const PATIENCE = 30_000;
  /** The app takes the same write within this time for a double tap. A search and a row's being seen wait less. */
  const TAP_MS = 400;

  const rest = (ms = 0) => new Promise(resolve => setTimeout(resolve, ms));
  const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve));
  async function until<T>(what: string, attempt: () => T): Promise<T> {
    for (const deadline = performance.now() + PATIENCE; performance.now() < deadline; await rest(10)) {
      const result = attempt();
      if (result) return result;
      // With no request under way, the app may be waiting for its clock.
      if (network.requests === 0) clock.pass(0);
    }
    throw new Error(`Waited in vain for ${what}.`);
  }
  async function settle() {
    do {
      await until('the answers to its requests', () => network.requests === 0 && all('[aria-busy=true]').length === 0);
      await rest().then(() => rest(5));
    } while (network.requests > 0);
    noteSeen();
  }
  async function wait(milliseconds: number) {
    await settle();
    clock.pass(milliseconds);
    await settle();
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

  function isOnTop(element: Element) {
    const box = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2));
  }

  const CARDS = '[data-testid^=order-1]';
  const numberOn = (card: HTMLElement) => Number(card.dataset.testid.slice('order-'.length));
  /** The orders whose detail, or half of whose card, has been on this screen. A sheet only dims what lies behind it. */
  const seen = new Set<number>(JSON.parse(localStorage.walkSeen ?? '[]'));
  function noteSeen() {
    for (const card of document.querySelectorAll<HTMLElement>(CARDS)) {
      if (seen.has(numberOn(card)) || !isShown(card)) continue;
      const [box, frame] = [card, card.closest('[data-testid=order-list]')].map(element => element.getBoundingClientRect());
      if (Math.min(box.bottom, frame.bottom) - Math.max(box.top, frame.top) > box.height / 2) seen.add(numberOn(card));
    }
    const open = byId('order-detail')?.textContent.match(/#(\d+) · /)?.[1];
    if (open) seen.add(Number(open));
  }
  setInterval(noteSeen, 100);
  addEventListener('pagehide', () => (localStorage.walkSeen = JSON.stringify([...seen])));

  function reach(name: RegExp, within?: string, kinds = CONTROLS) {
    return until(`a control named ${name} that can be tapped`, () => {
      const scope = within ? byId(within) : (frontSheet() ?? document);
      const control = scope && all(kinds, scope).find(candidate => name.test(nameOf(candidate)));
      control?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
      if (control && isOnTop(control) && !control.matches(':disabled, [aria-disabled=true]')) return control;
      clock.skipPauses();
    });
  }

  function lookAtList(list: HTMLElement) {
    const frame = list.getBoundingClientRect();
    const cards = all(CARDS, list)
      .map(card => ({ card, box: card.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > frame.top && box.top < frame.bottom)
      .sort((a, b) => a.box.top - b.box.top);
    return {
      text: cards.length === 0 ? textOf(list) : '',
      search: (all('[role=searchbox][aria-label="Search all orders"]')[0] as HTMLInputElement)?.value,
      isAtTop: list.scrollTop === 0,
      // A heading between two cards is lower than this.
      isFull: cards.length > 0 && frame.bottom - cards.at(-1).box.bottom < 100,
      cards: cards.map(({ card }) => ({
        number: numberOn(card),
        text: textOf(card),
        isTicked: !!card.querySelector('[aria-checked=true]'),
      })),
    };
  }

  const probe = {
    /** Waits until the app has heard of every event up to `cursor`, and has its answers. */
    async look(cursor = -1) {
      await until('the event feed', () => network.heardUpTo >= cursor);
      await wait(TAP_MS);
      const [alert] = all('[data-testid=alert] [role=button]');
      const [list, detail, sheet, badge] = [byId('order-list'), byId('order-detail'), frontSheet(), byId('tab-Orders')];
      const choices = all('[role=tab], [role=checkbox]').filter(choice => choice.hasAttribute('aria-label') && !sheet?.contains(choice));
      return {
        path: location.pathname.replace('/app/', ''),
        text: textOf(document.getElementById('root')),
        badge: badge && Number(badge.textContent.match(/\d+/)?.[0] ?? 0),
        alert: alert && { text: textOf(alert), isCovered: !isOnTop(alert) },
        seen: [...seen],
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
      control.click();
      await wait(TAP_MS);
      return label;
    },
    /** Fills a field, or chooses from a list. */
    async type(name: RegExp, text: string) {
      const input = await reach(name, undefined, 'input, textarea, select');
      input.focus();
      Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
      input.dispatchEvent(new Event(input.matches('select') ? 'change' : 'input', { bubbles: true }));
      await wait(TAP_MS);
    },
    async scrollList(share: number) {
      const list = await until('the list', () => byId('order-list'));
      list.scrollTop = share * list.scrollHeight;
      await nextFrame();
      await wait(TAP_MS);
    },
    async goBack() {
      await new Promise(resolve => (addEventListener('popstate', resolve, { once: true }), history.back()));
      await settle();
    },
    /** Returns the loss that was still to come, if the app wrote nothing since the last call. */
    setLoss(loss?: Loss) {
      const unspent = network.loss;
      network.loss = loss;
      return unspent;
    },
    async reconnect() {
      network.reconnect();
      // Every two seconds the app asks whether the server is back, and then what became of its write.
      await wait(2000);
      await wait(2000);
    },
    /** A move comes long enough after the last for the app to doubt that anybody still looks at its list. */
    setClock(time: number, withTick: boolean) {
      clock.pass(Math.max(3000, time - clock.now()));
      if (withTick) clock.tick();
    },
  };
  Object.assign(window, { probe });
  return probe;
}
