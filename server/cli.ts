#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { startServer } from './start';

const program = new Command('seller-storefront');

program
  .command('serve')
  .description('serve the API, and the web app under /app')
  .option('--port <port>', 'port to listen on', '4000')
  .option('--host <host>', 'address to listen on', '127.0.0.1')
  .option('--data <dir>', 'folder for the database and photos', 'data')
  .option('--test-payments', 'use the test gateway, where no money moves', false)
  .option('--no-rate-limit', 'switch rate limits off')
  .action(async (options: { port: string; host: string; data: string; testPayments: boolean; rateLimit: boolean }) => {
    const { env } = process;
    const server = await startServer({
      host: options.host,
      port: Number(options.port),
      dataDir: options.data,
      databaseUrl: env.DATABASE_URL,
      publicUrl: env.PUBLIC_URL,
      smtpUrl: env.SMTP_URL,
      mailFrom: env.MAIL_FROM ?? 'storefront@localhost',
      webDir: fileURLToPath(new URL('web', import.meta.url)),
      demo: false,
      testPayments: options.testPayments,
      rateLimit: options.rateLimit,
      logRequests: true,
    });
    server.backend.print(`Seller Storefront is at ${server.backend.publicUrl}/app/`);
    process.once('SIGTERM', server.stop).once('SIGINT', server.stop);
  });

await program.parseAsync();
