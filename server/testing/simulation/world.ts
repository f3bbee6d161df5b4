import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { testGateway } from '../../gateways/payment/builtIn';
import { diceFor } from '../dice';
import { startTestServer } from '../server';
import { refusalsOf } from './model/basics';

/** A processor that keeps its own books. When `deaf`, it moves the money and its answer is lost. */
function flakyBank() {
  const bank = { weather: 'up', returned: new Map<string, number>(), doneKeys: new Set<string>() };
  async function refund({ paymentRef, amount, idempotencyKey }) {
    if (bank.weather === 'down') throw new Error('No connection.');
    if (!bank.doneKeys.has(idempotencyKey)) {
      if (bank.weather === 'refusing') return 'refused' as const;
      bank.doneKeys.add(idempotencyKey);
      bank.returned.set(paymentRef, (bank.returned.get(paymentRef) ?? 0) + amount);
    }
    if (bank.weather === 'deaf') throw new Error('No answer.');
    return 'done' as const;
  }
  return { bank, gateway: { ...testGateway(), refund } };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

export async function openWorld(seed: string) {
  const dice = diceFor(seed);
  // A week before the clocks change in Los Angeles.
  const clock = { now: Date.parse('2031-03-02T12:00:00Z'), latest: 0 };
  const { bank, gateway } = flakyBank();
  const server = await startTestServer({}, { gateway, now: () => new Date(clock.now).toISOString() });
  const traffic = { requests: 0 };
  const successes = [];
  const refreshes = new Map<string, Promise<object>>();
  const outcomes = new Map<string, number>();
  const count = (outcome: string) => void outcomes.set(outcome, (outcomes.get(outcome) ?? 0) + 1);

  async function send(actor, method, url: string, payload?, headers = {}) {
    traffic.requests++;
    const { accessToken, refreshToken } = actor ?? {};
    const authorization = `Bearer ${accessToken}`;
    const reply = await server.app.inject({ method, url, payload, headers: { ...headers, ...(actor && { authorization }) } });
    if (reply.statusCode === 401 && actor) {
      // As in the app, requests share one refresh. A second would be refused once the first one's tokens had been used.
      if (!refreshes.has(refreshToken)) refreshes.set(refreshToken, must(null, 'POST', '/auth/refresh', { refreshToken }));
      Object.assign(actor, await refreshes.get(refreshToken));
      return send(actor, method, url, payload, headers);
    }
    return { status: reply.statusCode, body: String(reply.headers['content-type']).includes('json') ? reply.json() : reply.body };
  }

  async function must(actor, method, url: string, payload?) {
    const { status, body } = await send(actor, method, url, payload);
    assert.ok(status < 300, `${method} ${url} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  async function readAll({ seller, path }, list: string, query = '') {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await must(seller, 'GET', `${path}/${list}?limit=200&cursor=${cursor}${query}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** One POST as a poor network delivers it: once, again after a lost reply, or twice at once. */
  async function post(actor, url: string, body) {
    const headers = { 'idempotency-key': randomUUID() };
    const once = () => send(actor, 'POST', url, body, headers);
    const luck = dice.between(1, 12);
    const [reply, repeat = reply] = luck === 1 ? [await once(), await once()] : await Promise.all(luck === 2 ? [once(), once()] : [once()]);
    assert.deepEqual(repeat, reply);
    if (reply.status < 300) successes.push({ at: clock.now, once, reply });
    if (successes.length > 200) successes.shift();
    return reply;
  }

  /** Applies `rule` to the model, which must agree with the reply on whether the request is refused, and why. */
  function judge(request: string, body, reply, rule: () => unknown = () => {}) {
    const refusals = refusalsOf(rule);
    const expected = refusals.length > 0 ? refusals : ['done'];
    const outcome = reply.status < 300 ? 'done' : reply.body.code;
    if (!expected.includes(outcome))
      assert.fail(`${request} ${JSON.stringify(body)} should be ${expected.join(' or ')}, but gave ${JSON.stringify(reply)}`);
    count(outcome === 'done' ? `done: ${request.replace(/[^/]{20,}/g, ':id')}` : `refused: ${outcome}`);
    return outcome === 'done' ? reply.body : null;
  }

  const attempt = async (actor, url: string, body, rule?) => judge(`POST ${url}`, body, await post(actor, url, body), rule);
  const sendOnce = (method: string) => async (actor, url: string, body, rule?) =>
    judge(`${method} ${url}`, body, await send(actor, method, url, body), rule);

  async function signIn(email: string) {
    await must(null, 'POST', '/auth/email', { email });
    return must(null, 'POST', '/auth/verify', { email, code: server.codeFor(email) });
  }

  async function submitForm(link: string, fields: Record<string, string>) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return (await send(null, 'POST', new URL(link).pathname, String(new URLSearchParams(fields)), headers)).status;
  }

  return {
    ...{ dice, clock, bank, server, traffic, successes, outcomes, count, shops: [], buyers: [] },
    ...{ send, must, readAll, attempt, ask: sendOnce('POST'), patch: sendOnce('PATCH'), signIn, submitForm },
    /** The order that a seller is busy with. */
    inHand: undefined,
    /** The server's money ledger, as it was last read. */
    ledger: new Map<string, object>(),
  };
}
