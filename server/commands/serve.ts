import { spawn } from 'node:child_process';
import type { Settings } from '../settings';
import { startServer, type RunningServer } from '../start';
import { readEnvironment, readPublicUrl, requireSafe } from './environment';

type Address = Pick<Settings, 'host' | 'port'>;

export interface ServeOptions extends Address, Pick<Settings, 'testPayments' | 'rateLimit'> {
  data: string;
}

async function runUntilStopped(settings: Settings, start: (settings: Settings) => Promise<RunningServer>): Promise<RunningServer> {
  requireSafe(settings);
  const server = await start(settings);
  // npm passes on the Ctrl-C that the terminal already sent, so a second signal must not cut the shutdown short.
  let stopped: Promise<void> | undefined;
  const stop = (): void => void (stopped ??= server.stop());
  process.on('SIGTERM', stop).on('SIGINT', stop);
  server.backend.print(`Seller Storefront is at ${server.url}/app/`);
  return server;
}

export async function serve({ data, ...options }: ServeOptions, webDir: string): Promise<void> {
  const settings = { ...readEnvironment(process.env), ...options, dataDir: data, webDir, demo: false, logRequests: true };
  const { backend } = await runUntilStopped(settings, startServer);
  if (!backend.mailer) backend.print('SMTP_URL is not set, so sign-in codes appear here and no mail is sent.');
}

function openBrowser(url: string): void {
  const opener = process.platform === 'darwin' ? 'open' : process.platform === 'win32' ? 'explorer' : 'xdg-open';
  // With no desktop, the printed address is enough.
  spawn(opener, [url], { stdio: 'ignore', detached: true })
    .on('error', () => {})
    .unref();
}

/** The demo takes no database, mail server or gateway from the environment, so it can touch nothing real. */
export async function demo(address: Address, webDir: string): Promise<void> {
  const modes = { demo: true, testPayments: true, rateLimit: false, logRequests: false };
  const settings = { ...readEnvironment({}), ...address, ...modes, publicUrl: readPublicUrl(process.env), webDir };
  const { startDemo } = await import('../demo/startDemo');
  const { url } = await runUntilStopped(settings, startDemo);
  if (process.stdout.isTTY) openBrowser(`${url}/app/`);
}
