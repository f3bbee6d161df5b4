// npm runs this after an install and before a pack.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { INSTALL_STAMP, lockFingerprint, stamp } from './stamps.mjs';

if (existsSync('node_modules/esbuild')) {
  if (process.env.npm_command !== 'pack') stamp(INSTALL_STAMP, lockFingerprint());
  if (existsSync('.git')) (await import('husky')).default();
  await import('./ready.mjs');
} else {
  // A global install from a git URL gets here without the dev dependencies.
  const install = ['ci', '--global=false', '--prefix=.', '--install-links=false', '--include=dev', '--ignore-scripts'];
  execFileSync(process.execPath, [process.env.npm_execpath, ...install], { stdio: ['ignore', 2, 2] });
  execFileSync(process.execPath, ['scripts/build.mjs'], { stdio: ['ignore', 2, 2] });
}
