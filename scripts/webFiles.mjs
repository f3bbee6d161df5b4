// Finishes the web export.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const WORKER = 'service-worker.js';

// The sound is left out: Safari plays only what comes in byte ranges, and a saved copy is whole.
const filesIn = folder =>
  readdirSync(folder, { recursive: true })
    .map(file => file.replaceAll('\\', '/'))
    .filter(file => /\.(js|css|html|ttf|png|ico|wasm|webmanifest)$/.test(file))
    .sort();

/** Tells the service worker which files to keep. */
export function finishWebExport(folder) {
  rmSync(`${folder}/metadata.json`);
  const files = filesIn(folder).filter(file => file !== WORKER);
  const hash = createHash('sha256');
  for (const file of files) hash.update(readFileSync(`${folder}/${file}`));
  const build = { name: hash.digest('hex').slice(0, 16), files };
  writeFileSync(`${folder}/${WORKER}`, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(`${folder}/${WORKER}`)}`);
}
