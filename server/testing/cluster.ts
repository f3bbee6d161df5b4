import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { clientFor } from './client';
import { runCommand, startCommand } from './process';
import { scratchDatabase } from './server';

export const usesPostgres = Boolean(process.env.TEST_DATABASE_URL);

const scratchFolder = () => mkdtempSync(join(tmpdir(), 'storefront-test-'));

/** Returns a maker of new paths, in a folder that is removed after the test file. */
export function useScratchPaths() {
  const folder = scratchFolder();
  afterAll(() => rmSync(folder, { recursive: true }));
  return () => join(folder, randomUUID());
}

/** Asks again until the answer is truthy. */
export async function until<T>(ask: () => Promise<T> | T): Promise<T> {
  for (const deadline = Date.now() + 120_000; Date.now() < deadline;) {
    const answer = await ask();
    if (answer) return answer;
    await pause(25);
  }
  throw new Error(`This never came true: ${ask}`);
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** The built server as operators run it: one process on SQLite, or two that start together on one PostgreSQL database. */
export async function startCluster(flags = ['--test-payments', '--no-rate-limit'], variables: Record<string, string> = {}) {
  const database = await scratchDatabase();
  const folder = scratchFolder();
  const env = { DATABASE_URL: database.url ?? '', ...variables };
  const start = () => startCommand(['serve', '--port', '0', '--data', folder, ...flags], env);
  const nodes = await Promise.all(usesPostgres ? [start(), start()] : [start()]);
  return {
    database,
    folder,
    nodes,
    get url() {
      return nodes[0].url;
    },
    codeFor: (email: string) => nodes[0].codeFor(email),
    /** A client of the same account, on the process whose turn it is. */
    via: (turn: number, client?: { token?: string }) => clientFor(nodes[turn % nodes.length].url, client?.token),
    restart: async (index: number) => void (nodes[index] = await start()),
    check: () => runCommand(['check', '--data', folder], env),
    async stop() {
      await Promise.all(nodes.map(node => node.stop()));
      await database.drop();
      rmSync(folder, { recursive: true });
    },
  };
}

/** One cluster for a whole test file. Its fields are there once the tests run. */
export function useCluster(...options: Parameters<typeof startCluster>) {
  const cluster = {} as Cluster;
  beforeAll(async () => void Object.setPrototypeOf(cluster, await startCluster(...options)));
  afterAll(() => cluster.stop());
  return cluster;
}
