import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { sendOutcome } from '../testing/cards';
import { clientFor } from '../testing/client';
import { until, useScratchPaths } from '../testing/cluster';
import { uploadPhoto } from '../testing/furnishedShop';
import { runCommand, startCommand } from '../testing/process';
import { rawGet, startRequest } from '../testing/rawRequest';
import { openShop } from '../testing/shop';

const newPath = useScratchPaths();
const serve = (...flags: string[]) => ['serve', '--port', '0', '--data', newPath(), ...flags];
const refusedWith = (words: string) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${words}.*\\n$`)) });

test.each([
  [['--port', 'http'], {}, 'A port is a number'],
  [['--data', ''], {}, 'cannot be empty'],
  [['--data', 'package.json/data'], {}, 'not a directory'],
  [[], { PUBLIC_URL: 'shop.example.test' }, 'PUBLIC_URL must be'],
  [[], { PUBLIC_URL: 'http://example.test/shop' }, 'PUBLIC_URL must be an address with no path'],
  [[], { PUBLIC_URL: 'https://shop.example.test' }, 'needs SMTP_URL'],
  [[], { SMTP_URL: 'mail.example.test:25' }, 'SMTP_URL must be'],
  [[], { MAIL_FROM: 'The Shop' }, 'MAIL_FROM must be'],
  [[], { DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be'],
  [[], { NOMINATIM_URL: 'nominatim' }, 'NOMINATIM_URL must be'],
  [[], { PAYMENT_GATEWAY: 'no-such-module.mjs' }, 'PAYMENT_GATEWAY must be'],
  [[], { TRUST_PROXY: 'true' }, 'TRUST_PROXY must be'],
  [['--test-payments'], { PAYMENT_GATEWAY: 'package.json' }, 'not both'],
  [['--test-payments', '--host', '0.0.0.0'], {}, 'loopback only'],
  [['--no-rate-limit'], { PUBLIC_URL: 'http://shop.example.test' }, 'loopback only'],
])('serve %j with %j is refused in one line, and creates nothing', async (flags, env, words) => {
  const args = serve(...flags);
  expect(await runCommand(args, env)).toEqual(refusedWith(words));
  expect(existsSync(args[4])).toBe(false);
});

test('the demo refuses another host and a public address', async () => {
  expect(await runCommand(['demo', '--port', '0', '--host', '0.0.0.0'])).toEqual(refusedWith('loopback only'));
  expect(await runCommand(['demo', '--port', '0'], { PUBLIC_URL: 'https://shop.example.test' })).toEqual(refusedWith('loopback only'));
});

test('a busy port gets one line', async () => {
  const server = await startCommand(serve());
  const { port } = new URL(server.url);
  const second = await runCommand(serve('--port', port)).finally(server.stop);
  expect(second).toEqual(refusedWith(`Port ${port} is in use`));
});

test.each([
  ['serve --test-payments', () => serve('--test-payments'), 403],
  ['serve --no-rate-limit', () => serve('--no-rate-limit'), 403],
  ['demo', () => ['demo', '--port', '0'], 403],
  ['serve', serve, 200],
])('%s answers a forwarded request or a foreign Host with its own status', async (_name, args, status) => {
  const server = await startCommand(args());
  const headers = [{ host: 'localhost:1234' }, { host: 'shop.example.test' }, { 'x-forwarded-for': '127.0.0.1' }, { forwarded: 'for=a' }];
  const replies = await Promise.all(headers.map(each => rawGet(`${server.url}/health`, each))).finally(server.stop);
  expect(replies.map(reply => reply.status)).toEqual([200, status, status, status]);
});

test('SIGTERM ends a long poll, finishes an open request and exits with 0', async () => {
  const server = await startCommand(serve());
  const shop = await openShop(server);
  const authorization = `Bearer ${shop.seller.token}`;
  // The server sends "100 Continue" once it has taken a request on.
  const open = async (path: string, method: string) => {
    const started = startRequest(server.url + path, {
      method,
      headers: { authorization, expect: '100-continue', 'content-type': 'application/json' },
    });
    await once(started.sending, 'continue');
    return started;
  };
  const poll = await open(`${shop.path}/events?after=0&wait=25`, 'GET');
  poll.sending.end();
  const save = await open(`${shop.path}/customers`, 'POST');

  const stopped = server.stop();
  expect(JSON.parse(String((await poll.reply).body))).toEqual({ events: [], cursor: '0' });
  save.sending.end(JSON.stringify({ name: 'Last in' }));
  expect((await save.reply).status).toBe(201);
  await stopped;
  expect(server.child.exitCode).toBe(0);
});

test('the request log holds route patterns, and no token, link, query or name', async () => {
  const server = await startCommand(serve('--test-payments'));
  const shop = await openShop(server);
  await sendOutcome(await shop.place([[await shop.addProduct(), 1]], { paymentMethod: 'card' }));
  await fetch(await uploadPhoto(shop.seller));
  await shop.seller.get(`${shop.path}/orders?q=Sample+Buyer`);
  for (const path of ['/driver/a-secret', '/unknown/a-secret']) await clientFor(server.url).send('GET', path);
  await until(() => server.printed.some(line => line.includes('(no route)'))).finally(server.stop);

  const logged = server.printed.filter(line => !/^(SMTP_URL|Or open)/.test(line)).map(line => /^\S+Z (.+) \d+ms$/.exec(line)[1]);
  expect([...new Set(logged)]).toEqual([
    'POST /auth/email 204',
    'POST /auth/verify 200',
    'POST /stores 201',
    'POST /stores/:id/products 201',
    'POST /buyer/orders 201',
    'POST /checkout/:ref 200',
    'POST /uploads 201',
    'GET /photos/:file 200',
    'GET /stores/:id/orders 200',
    'GET /driver/:key 404',
    'GET (no route) 404',
  ]);
});
