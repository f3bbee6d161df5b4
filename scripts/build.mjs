// Builds dist/: the server as `cli.js` and the app's web export as `web/`. Name `server` or `web` to build only that.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { fingerprint, SOURCES, stamp } from './stamps.mjs';
import { finishWebExport } from './webFiles.mjs';

/** The server sends these copies to browsers that accept them. Brotli's top level would slow every build. */
function precompress(folder) {
  for (const name of readdirSync(folder, { recursive: true }).filter(name => /\.(js|css|html|wasm|ttf)$/.test(name))) {
    const file = resolve(folder, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
  }
}

const BUILDERS = {
  async server() {
    rmSync('dist/chunks', { recursive: true, force: true });
    await build({
      entryPoints: ['server/cli.ts'],
      outdir: 'dist',
      chunkNames: 'chunks/[name]-[hash]',
      bundle: true,
      splitting: true,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
      banner: { js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);" },
    });
  },
  web() {
    const expo = createRequire(resolve('app/package.json')).resolve('expo/bin/cli');
    execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', '../dist/web'], {
      cwd: 'app',
      // Progress goes to stderr, which keeps the output of `npm pack` clean.
      stdio: ['ignore', 2, 2],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    });
    finishWebExport('dist/web');
    precompress('dist/web');
  },
};

const named = process.argv.slice(2);
for (const part of named.length > 0 ? named : Object.keys(BUILDERS)) {
  console.error(`Building the ${part}…`);
  const sources = fingerprint(SOURCES[part]);
  await BUILDERS[part]();
  stamp(`dist/.${part}-stamp`, sources);
}
