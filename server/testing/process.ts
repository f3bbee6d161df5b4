import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Starts the built command, as an operator would, and waits until it prints its address. Run from the project's root. */
export async function startCommand(args: string[], env: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['dist/cli.js', ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface(child.stdout);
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
    url: await takeLine(line => /(http:\S+)\/app/.exec(line)?.[1]),
    codeFor: (email: string) => takeLine(line => (line.includes(` ${email}:`) ? line.slice(-6) : undefined)),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
