#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';
import type { ServeOptions } from './commands/serve';
import { storageProblem } from './db/problems';
import { OperatorError } from './operatorError';

type DataOption = Pick<ServeOptions, 'data'>;

const WEB_DIR = fileURLToPath(new URL('web', import.meta.url));

function readPort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

// An empty variable in a script would otherwise mean every address, or data that is kept nowhere.
function readFilled(text: string): string {
  if (text.trim() === '') throw new InvalidArgumentError('It cannot be empty.');
  return text;
}

const port = new Option('--port <port>', 'port to listen on').default(4000).argParser(readPort);
const host = new Option('--host <host>', 'address to listen on').default('127.0.0.1').argParser(readFilled);
const data = new Option('--data <dir>', 'folder for the database, which holds the photos too').default('data').argParser(readFilled);
const program = new Command('seller-storefront').description('The server of Seller Storefront. Its settings are in docs/server.md.');

program
  .command('serve')
  .description('serve the API, and the web app under /app')
  .addOption(port)
  .addOption(host)
  .addOption(data)
  .option('--test-payments', 'use the test gateway, where no money moves (loopback only)', false)
  .option('--no-rate-limit', 'switch rate limits off (loopback only)')
  .action(async (options: ServeOptions) => (await import('./commands/serve')).serve(options, WEB_DIR));

program
  .command('demo')
  .description('serve a sample shop from memory, with simulated buyers (loopback only)')
  .addOption(port)
  .addOption(host)
  .action(async (options: ServeOptions) => (await import('./commands/serve')).demo(options, WEB_DIR));

const dataCommand = (name: string, description: string): Command => program.command(name).description(description).addOption(data);

dataCommand('check', 'check that stock, money and counts add up, also while the server runs').action(async (options: DataOption) =>
  (await import('./commands/check/checkData')).check(options.data)
);

dataCommand('backup <file>', 'copy the data to one file, also while the server runs').action(async (file: string, options: DataOption) =>
  (await import('./commands/backup')).backup(file, options.data)
);

dataCommand('restore <file>', 'put a backup into a folder that holds no data').action(async (file: string, options: DataOption) =>
  (await import('./commands/backup')).restore(file, options.data)
);

dataCommand('restored', 'make the data safe to serve after a disk snapshot or a point-in-time recovery').action(
  async (options: DataOption) => (await import('./commands/backup')).restored(options.data)
);

// A log on a full disk, or a closed pipe, must not stop the shop.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof OperatorError) return error.message;
  const problem = storageProblem(error);
  if (problem) return `${problem} (${error.message || error.code})`;
  if (error.syscall) return error.message;
  throw error;
}

await program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  process.stderr.write(`${explain(error)}\n`);
  process.exitCode = 1;
});
