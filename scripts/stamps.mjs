// Tells whether an install or a build is out of date. It uses only Node, because it runs before the first install.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';

const NOT_SOURCE = /^(node_modules|\.expo|android|ios|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;

export const SOURCES = {
  server: ['package-lock.json', 'scripts/build.mjs', 'core', 'server'],
  web: ['package-lock.json', 'scripts/build.mjs', 'scripts/webFiles.mjs', 'core', 'app'],
};

function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap(name => (NOT_SOURCE.test(name) ? [] : filesUnder(`${path}/${name}`)));
}

export function fingerprint(paths) {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

export const stamp = writeFileSync;
export const isStamped = (file, value) => existsSync(file) && readFileSync(file, 'utf8') === value;

export const INSTALL_STAMP = 'node_modules/.install-stamp';
export const lockFingerprint = () => fingerprint(['package-lock.json']);
export const staleParts = () => Object.keys(SOURCES).filter(part => !isStamped(`dist/.${part}-stamp`, fingerprint(SOURCES[part])));
