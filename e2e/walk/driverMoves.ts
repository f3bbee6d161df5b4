// Drivers at their links. The page has no script, so a driver keeps its HTML and posts the forms in it, as a browser would.
import assert from 'node:assert/strict';
import { driverOf } from '../../server/testing/deliveries';
import { afterCollecting, pocketAt, type Driver } from './driverCash';
import { money } from './facts';
import type { Move, Turn } from './moves';
import type { Truth, World } from './world';

const [MINUTE, DAY] = [60_000, 86_400_000];

/** Each new run gets a driver, who opens its link at once. */
export async function handOutLinks({ drivers }: World, { runs }: Truth) {
  for (const { id, driverUrl } of runs.filter(run => !drivers.some(({ runId }) => runId === run.id))) {
    const { page } = await driverOf(driverUrl).open();
    drivers.push({ runId: id, url: driverUrl, page, pockets: new Map(), reports: new Map() });
  }
}

const runOf = (driver: Driver, { runs }: Truth) => runs.find(({ id }) => id === driver.runId);
const orderAt = (driver: Driver, stop: string, truth: Truth) =>
  truth.orders.find(({ id }) => id === runOf(driver, truth).stops.find(({ deliveryId }) => deliveryId === stop)?.orderId);

interface Button {
  driver: Driver;
  label: string;
  form: Record<string, string>;
}

function buttonsOf(driver: Driver): Button[] {
  const fieldsIn = (html: string) => Object.fromEntries([...html.matchAll(/name="(\w+)" value="(.*?)"/g)].map(match => match.slice(1)));
  return (driver.page.match(/<form.*?<\/form>/gs) ?? []).flatMap(form => {
    const hidden = fieldsIn((form.match(/<input type="hidden".*?>/g) ?? []).join(''));
    const buttons = [...form.matchAll(/<button(.*?)>(.*?)<\/button>/gs)];
    return buttons.map(([, attributes, label]) => ({ driver, label, form: { ...hidden, ...fieldsIn(attributes) } }));
  });
}

/** On the pages whose links still work. */
function buttonsNamed(name: RegExp, { world, truth }: Turn) {
  const hasLapsed = (driver: Driver) => Date.parse(truth.now) - Date.parse(runOf(driver, truth).endedAt) > DAY - MINUTE;
  return world.drivers.flatMap(driver => (hasLapsed(driver) ? [] : buttonsOf(driver))).filter(({ label }) => name.test(label));
}

/** If the reply is lost, the driver's browser sends the form again. Returns whether the server took it. */
async function submit({ dice }: Turn, { driver, form }: Button) {
  if (dice.chance(0.3)) await driverOf(driver.url).send(form);
  const { status, page } = await driverOf(driver.url).send(form);
  driver.page = page;
  return status === 200;
}

async function report(turn: Turn, button: Button) {
  const { driver, label, form } = button;
  const { stop, status, collect } = form;
  const [order, pocket, last] = [orderAt(driver, stop, turn.truth), pocketAt(driver, stop), driver.reports.get(stop)];
  const at = turn.world.time().toMillis();
  const mustWork = label !== 'Undo' || (last.version === order.version && at - last.at < MINUTE);
  assert.equal(await submit(turn, button), mustWork, `"${label}" was ${mustWork ? 'refused' : 'taken, though it came too late'}.`);
  if (!order || !mustWork) return mustWork ? label : 'too late';

  const after = orderAt(driver, stop, await turn.world.readTruth());
  if (status === 'undo') driver.pockets.set(stop, last.pocket);
  else if (after.version > order.version) driver.reports.set(stop, { pocket, version: after.version, at });
  if (status === 'gave_back')
    driver.pockets.set(stop, { ...pocket, cash: pocket.cash - pocket.tooMuch.cash, tooMuch: { cash: 0, card: 0 } });
  if (collect && collect !== 'none') {
    const right = afterCollecting(pocket, order, stop, collect, Number(form.due));
    driver.pockets.set(stop, right.pocket);
    assert.equal(
      after.due,
      right.due,
      `The driver took ${money(Number(form.due))} of ${money(order.due)}, and ${money(after.due)} is due.`
    );
  }
  return `#${order.number} ${label}`;
}

function presses(weight: number, name: RegExp, suits: (button: Button, turn: Turn) => unknown = () => true): Move {
  const buttons = (turn: Turn) => buttonsNamed(name, turn).filter(button => suits(button, turn));
  return { weight, when: turn => buttons(turn).length, play: turn => report(turn, turn.dice.pick(buttons(turn))) };
}

/** The shop has ended the stop, or changed what is due, since the page was loaded. */
function isStale({ driver, form }: Button, { truth }: Turn) {
  const order = orderAt(driver, form.stop, truth);
  return order.status !== 'out_for_delivery' || order.delivery.id !== form.stop || order.due !== Number(form.due);
}

const OUTCOMES = /^(Delivered|Collected .*|Not collected|Nobody home)$/;

export const DRIVER_MOVES: Record<string, Move> = {
  'a driver picks up': presses(1.5, /^Picked up$/),
  'a driver reports': presses(2.5, OUTCOMES),
  'a driver reports cash from a stale page': presses(6, /^Collected in cash$/, isStale),
  'a driver gives money back': presses(2, /^I gave back/),
  'a driver undoes': presses(
    5,
    /^Undo$/,
    ({ driver, form }, { truth }) => Date.parse(truth.now) - driver.reports.get(form.stop).at < 2 * MINUTE
  ),
  'a driver reloads': {
    weight: 0.7,
    when: turn => buttonsNamed(OUTCOMES, turn).length,
    async play(turn) {
      const { driver } = turn.dice.pick(buttonsNamed(OUTCOMES, turn));
      driver.page = (await driverOf(driver.url).open()).page;
    },
  },
};
