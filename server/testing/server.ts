import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Backend } from '../backend';
import type { Database } from '../db/database';
import { checkData } from '../commands/check/checkData';
import { JOB_HANDLERS } from '../features/jobs';
import { runDueJobs } from '../store/outbox/worker';
import type { Mail } from '../gateways/mail';
import type { Settings } from '../settings';
import { startServer } from '../start';

async function onPostgres(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty PostgreSQL database if `TEST_DATABASE_URL` is set. Otherwise its `url` is undefined, which means SQLite. */
export async function scratchDatabase() {
  if (!process.env.TEST_DATABASE_URL) return { url: undefined, drop: async () => {}, setReachable: undefined };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  const url = new URL(process.env.TEST_DATABASE_URL);
  url.pathname = name;
  return {
    url: url.href,
    drop: () => onPostgres(`drop database ${name} with (force)`),
    async setReachable(isReachable: boolean) {
      await onPostgres(`alter database ${name} allow_connections ${isReachable}`);
      if (!isReachable) await onPostgres(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free port. The test owns its clock, keeps its mail, and runs its outbox with `runJobs`. */
export async function startTestServer(settings: Partial<Settings> = {}, replacements: Partial<Backend> = {}) {
  const database = await scratchDatabase();
  const mails: Mail[] = [];
  const printed: string[] = [];
  let offset = 0;
  const now = () => new Date(Date.now() + offset).toISOString();
  const server = await startServer(
    {
      host: '127.0.0.1',
      port: 0,
      databaseUrl: database.url,
      mailFrom: 'shop@example.test',
      demo: false,
      testPayments: true,
      rateLimit: false,
      logRequests: false,
      ...settings,
    },
    { now, print: line => printed.push(line), mailer: { send: async mail => void mails.push(mail), close() {} }, ...replacements },
    { background: false }
  );
  return {
    ...server,
    mails,
    printed,
    codeFor: (email: string) => mails.findLast(mail => mail.to === email && mail.subject.includes('sign-in'))?.subject.match(/\d{6}/)[0],
    /** Tokens last an hour, so sign in after a long jump. */
    setTime: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
    runJobs: () => runDueJobs(server.backend, JOB_HANDLERS),
    stop: () => server.stop().then(database.drop),
  };
}

/** What `seller-storefront check` would name. */
export async function problemsIn(database: Database) {
  const problems: string[] = [];
  await checkData(database, problem => problems.push(problem));
  return problems;
}

/** One server for a whole test file. Its fields are there once the tests run. */
export function useTestServer(settings?: Partial<Settings>, replacements?: Partial<Backend>) {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startTestServer(settings, replacements)));
  afterAll(() => server.stop());
  return server;
}
