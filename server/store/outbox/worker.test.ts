import { HOUR, SECOND } from '@storefront/core/rules/time/durations';
import { JOB_HANDLERS } from '../../features/jobs';
import { until } from '../../testing/cluster';
import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';
import { writeStore } from '../storeWriter';
import { TryLater } from './jobs';
import { runDueJobs, startOutbox } from './worker';

const server = useTestServer();

const mailOf = (subject: string) => ({ to: 'owner@example.test', subject, text: '' });
const queue = (shop, ...subjects: string[]) =>
  writeStore(server.backend, shop.store.id, async tx => subjects.forEach(subject => tx.enqueue('mail', mailOf(subject))));
const handling = handle => ({ ...JOB_HANDLERS, mail: async (_backend, _storeId, { subject }, origin) => handle(subject, origin) });

test('jobs that hang hold up neither the next job nor another store', async () => {
  const [stuck, slow, other] = await Promise.all([openShop(server), openShop(server), openShop(server)]);
  const done: string[] = [];
  let release;
  const released = new Promise(resolve => (release = resolve));
  const stop = startOutbox(
    server.backend,
    handling(async subject => done.push(subject === 'hangs' ? await released : subject))
  );
  try {
    await queue(stuck, ...Array(40).fill('hangs'));
    await queue(slow, 'hangs');
    await queue(slow, ...Array(40).fill('next'));
    await queue(other, 'other');
    await until(() => done.length === 41);
    expect(new Set(done)).toEqual(new Set(['next', 'other']));
  } finally {
    release('released');
    await stop();
  }
  expect(done).toHaveLength(82);
});

test('a clock that is set back stalls no job, and hurries no timer', async () => {
  const shop = await openShop(server);
  const done: string[] = [];
  await queue(shop, 'failed once');
  await runDueJobs(
    server.backend,
    handling(() => Promise.reject(new TryLater('down')))
  );
  await queue(shop, 'queued');
  await writeStore(server.backend, shop.store.id, async tx => tx.enqueue('mail', mailOf('timer'), tx.now));
  const run = () =>
    runDueJobs(
      server.backend,
      handling(subject => done.push(subject))
    );

  server.advance(-HOUR);
  await run();
  expect(done).toContain('queued');
  server.advance(60 * SECOND);
  await run();
  expect(done.sort()).toEqual(['failed once', 'queued']);
  server.advance(HOUR);
  await run();
  expect(done).toContain('timer');
});

test("a job's own bug is printed with its id and stack, and an outage with its code alone", async () => {
  await queue(await openShop(server), 'bug', 'outage');
  const ids = {};
  const failing = (subject, { id }) => {
    ids[subject] = id;
    throw subject === 'bug' ? new TypeError('no such field') : new TryLater('ETIMEDOUT');
  };
  await runDueJobs(server.backend, handling(failing));
  const lineFor = subject => server.printed.find(line => line.includes(ids[subject]));
  expect(lineFor('bug')).toMatch(/TypeError: no such field\n +at .*worker\.test\.ts/);
  expect(lineFor('outage')).toMatch(/tried again\. \(ETIMEDOUT\)$/);
});
