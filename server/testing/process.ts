import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

// Tests must never reach the database or mail server that a developer's shell names.
const UNSET = {
  DATABASE_URL: '',
  PUBLIC_URL: '',
  SMTP_URL: '',
  MAIL_FROM: '',
  NOMINATIM_URL: '',
  PAYMENT_GATEWAY: '',
  TRUST_PROXY: '',
  SELLERS: '',
};

/** Runs the built command to its end. */
export function runCommand(args: string[], env: Record<string, string> = {}) {
  return new Promise<{ code: number; output: string }>(resolve => {
    const options = { env: { ...process.env, ...UNSET, ...env }, timeout: 50_000 };
    const child = execFile(process.execPath, ['dist/cli.js', ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, output: stdout + stderr })
    );
  });
}

/** Starts the built command, as an operator would, and waits until it prints its address. Run from the project's root. */
export async function startCommand(args: string[], env: Record<string, string> = {}, program = 'dist/cli.js') {
  const child = spawn(process.execPath, [program, ...args], {
    env: { ...process.env, ...UNSET, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // The tests that take the database away would fill the screen with these.
  createInterface(child.stderr).on('line', line => /Try again in a moment/.test(line) || process.stderr.write(`${line}\n`));
  const exited = once(child, 'close');
  const lines = createInterface(child.stdout).setMaxListeners(0);
  const printed: string[] = [];
  lines.on('line', line => printed.push(line));

  /** Takes the first printed line that `read` makes something of, waiting for it if need be. */
  async function takeLine(read: (line: string) => string | undefined) {
    for (;;) {
      const index = printed.findIndex(read);
      if (index >= 0) return read(printed.splice(index, 1)[0]);
      const ended = exited.then(() => Promise.reject(new Error(`The server ended. It printed:\n${printed.join('\n')}`)));
      await Promise.race([once(lines, 'line'), ended]);
    }
  }

  return {
    child,
    printed,
    takeLine,
    url: await takeLine(line => /(http:\S+)\/app/.exec(line)?.[1]),
    codeFor: (email: string) => takeLine(line => (line.includes(` ${email}:`) ? line.slice(-6) : undefined)),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
