// Debian's Postfix, with a folder of its own, on loopback. It discards all that it accepts, so nothing leaves the machine.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { MINUTE } from '@storefront/core/rules/time/durations';
import { until } from '../testing/cluster';
import { useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';
import { smtpMailer } from './mail';

const asRoot = (...command: string[]) =>
  process.getuid() === 0 ? promisify(execFile)(command[0], command.slice(1)) : promisify(execFile)('sudo', command);

/** One listener for each way in which an operator's Postfix may answer. */
const LISTENERS = {
  working: '',
  wantsLogin: '-o smtpd_relay_restrictions=permit_sasl_authenticated,reject',
  wantsOwnSender: '-o smtpd_sender_restrictions=$refuse_sender',
  overQuota: '-o smtpd_recipient_restrictions=$refuse_quota',
  hasNoSuchUser: '-o relay_recipient_maps=inline:{nobody@example.test=ok}',
  slow: '-o smtpd_end_of_data_restrictions=sleep,9',
};
const HELPERS = [
  'cleanup unix n - n - 0 cleanup',
  'qmgr unix n - n 300 1 qmgr',
  'rewrite unix - - n - - trivial-rewrite',
  'discard unix - - n - - discard',
  'bounce unix - - n - 0 bounce',
  'defer unix - - n - 0 bounce',
  'trace unix - - n - 0 bounce',
  'proxymap unix - - n - - proxymap',
  'anvil unix - - n - 1 anvil',
  'postlog unix-dgram n - n - 1 postlogd',
];

const server = useTestServer();
const folder = mkdtempSync(`${tmpdir()}/postfix-`);
const ports: Record<string, number> = {};
const postfix = (command: string) => asRoot('/usr/sbin/postfix', '-c', `${folder}/etc`, command);

beforeAll(async () => {
  const probes = Object.keys(LISTENERS).map(name => [name, createServer().listen(0, '127.0.0.1')] as const);
  await Promise.all(probes.map(([, probe]) => once(probe, 'listening')));
  for (const [name, probe] of probes) ports[name] = probe.address().port;
  await Promise.all(probes.map(([, probe]) => once(probe.close(), 'close')));

  const main = `compatibility_level = 3.6
queue_directory = ${folder}/queue
data_directory = ${folder}/data
maillog_file_prefixes = ${folder}
maillog_file = ${folder}/log
myhostname = mail.example.test
inet_interfaces = 127.0.0.1
inet_protocols = ipv4
mydestination =
mynetworks = 127.0.0.0/8
relay_domains = example.test
default_transport = discard
relay_transport = discard
alias_maps =
smtpd_peername_lookup = no
refuse_sender = check_sender_access static:{553 5.7.1 not owned by this login}
refuse_quota = check_recipient_access static:{550 5.4.5 Daily sending quota exceeded}
`;
  const master = [
    ...Object.entries(LISTENERS).map(([name, options]) => `127.0.0.1:${ports[name]} inet n - n - - smtpd ${options}`),
    ...HELPERS,
  ];
  writeFileSync(`${folder}/main.cf`, main);
  writeFileSync(`${folder}/master.cf`, `${master.join('\n')}\n`);
  writeFileSync(`${folder}/log`, '');
  await asRoot('install', '-d', '-m', '755', '-o', 'root', folder, `${folder}/etc`, `${folder}/queue`);
  await asRoot('install', '-m', '644', `${folder}/main.cf`, `${folder}/master.cf`, `${folder}/etc`);
  await postfix('start');
});
afterAll(() => postfix('stop').finally(() => asRoot('rm', '-rf', folder)));

const log = () => readFileSync(`${folder}/log`, 'utf8');

/** Places an order, whose mail `sendVia` then offers to one listener. */
async function placedOrder() {
  const shop = await openShop(server);
  const order = await shop.place([[await shop.addProduct(), 1]]);
  return {
    async sendVia(listener: keyof typeof LISTENERS) {
      const backend = server.backend;
      const keeper = backend.mailer;
      backend.mailer = await smtpMailer(`smtp://127.0.0.1:${ports[listener]}`, 'shop@example.test');
      server.advance(5 * MINUTE);
      await server.runJobs().finally(() => (backend.mailer = keeper));
    },
    taken: () =>
      log()
        .split('\n')
        .filter(line => line.includes(`to=<${shop.buyer.email}>`) && line.includes('status=sent')).length,
    flags: async () => (await shop.seller.get(`${shop.path}/orders/${order.id}`)).attention.map(flag => flag.code),
  };
}

const waitingJobs = () => server.backend.database.db.selectFrom('outbox').select('id').execute();

test.each([
  ['wantsLogin', '554 5.7.1'],
  ['wantsOwnSender', '553 5.7.1'],
  ['overQuota', '550 5.4.5'],
] as const)('a mail outlasts a Postfix that %s, and answers %s', async (listener, answer) => {
  const order = await placedOrder();
  await order.sendVia(listener);
  expect(server.printed.at(-1)).toContain(`will be tried again. (${answer})`);
  const [job] = await waitingJobs();
  await order.sendVia('working');
  await until(() => order.taken() === 1);
  expect(log()).toContain(`message-id=<${job.id}@example.test>`);
  expect(await order.flags()).toEqual([]);
});

test('a mailbox that does not exist is given up at once, and the seller is told', async () => {
  const order = await placedOrder();
  await order.sendVia('hasNoSuchUser');
  expect(server.printed.at(-1)).toContain('given up (550 5.1.1)');
  expect([await order.flags(), await waitingJobs()]).toEqual([['mail_failed'], []]);
});

test('a Postfix that takes 9 seconds to answer DATA gets the mail once', async () => {
  const order = await placedOrder();
  await order.sendVia('slow');
  expect(await waitingJobs()).toEqual([]);
  await until(() => order.taken() === 1);
});
