import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { testGateway } from '../../gateways/payment/builtIn';
import { diceFor } from '../dice';
import { startTestServer } from '../server';
import { Refused } from './modelOrder';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** Fails unless `actual` has all that `expected` has. Lists must be equally long. */
export function expectLike(actual, expected, what: string) {
  const trimmed = (value, shape) => {
    if (Array.isArray(value) && Array.isArray(shape)) return value.map((item, index) => trimmed(item, shape[index]));
    if (!value || !shape || typeof shape !== 'object') return value;
    return Object.fromEntries(Object.keys(shape).map(key => [key, trimmed(value[key], shape[key])]));
  };
  assert.deepEqual({ [what]: trimmed(actual, expected) }, { [what]: expected });
}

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
  const outcomes = new Map<string, number>();

  async function send(actor, method, url: string, payload?, headers = {}) {
    traffic.requests++;
    const authorization = `Bearer ${actor?.accessToken}`;
    const reply = await server.app.inject({ method, url, payload, headers: { ...headers, ...(actor && { authorization }) } });
    if (reply.statusCode === 401 && actor) {
      Object.assign(actor, await must(null, 'POST', '/auth/refresh', { refreshToken: actor.refreshToken }));
      return send(actor, method, url, payload, headers);
    }
    return { status: reply.statusCode, body: String(reply.headers['content-type']).includes('json') ? reply.json() : reply.body };
  }

  async function must(actor, method, url: string, payload?) {
    const { status, body } = await send(actor, method, url, payload);
    assert.ok(status < 300, `${method} ${url} answered ${status} ${JSON.stringify(body)}`);
    return body;
  }

  /** One POST as a poor network delivers it: once, again after a lost reply, or twice at once. */
  async function post(actor, url: string, body) {
    const headers = { 'idempotency-key': randomUUID() };
    const once = () => send(actor, 'POST', url, body, headers);
    const luck = dice.between(1, 12);
    const [reply, repeat = reply] = luck === 1 ? [await once(), await once()] : await Promise.all(luck === 2 ? [once(), once()] : [once()]);
    assert.deepEqual(repeat, reply);
    if (reply.status < 300) successes.push({ at: clock.now, once, reply });
    return reply;
  }

  /** Applies `rule` to the model and sends the request. They must agree on whether it is refused, and why. */
  async function attempt(actor, url: string, body, rule: () => unknown) {
    let expected = 'done';
    try {
      rule();
    } catch (error) {
      if (!(error instanceof Refused)) throw error;
      expected = error.message;
    }
    const reply = await post(actor, url, body);
    const outcome = reply.status < 300 ? 'done' : reply.body.code;
    assert.ok(outcome === expected, `POST ${url} ${JSON.stringify(body)} should be ${expected}, but gave ${JSON.stringify(reply)}`);
    outcomes.set(outcome, (outcomes.get(outcome) ?? 0) + 1);
    return outcome === 'done' ? reply.body : null;
  }

  async function signIn(email: string) {
    await must(null, 'POST', '/auth/email', { email });
    return must(null, 'POST', '/auth/verify', { email, code: server.codeFor(email) });
  }

  async function submitForm(link: string, fields: Record<string, string>) {
    const headers = { 'content-type': 'application/x-www-form-urlencoded' };
    return (await send(null, 'POST', new URL(link).pathname, String(new URLSearchParams(fields)), headers)).status;
  }

  return { dice, clock, bank, server, traffic, successes, outcomes, shops: [], buyers: [], send, must, attempt, signIn, submitForm };
}
