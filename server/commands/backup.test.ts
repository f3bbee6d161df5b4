import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { dataFileIn } from '../db/open';
import { useScratchPaths } from '../testing/cluster';
import { uploadPhoto } from '../testing/furnishedShop';
import { runCommand, startCommand } from '../testing/process';
import { openShop, signIn } from '../testing/shop';

const newPath = useScratchPaths();
const [data, file] = [newPath(), newPath()];
const run = (command: string[], folder: string, env?: Record<string, string>) => runCommand([...command, '--data', folder], env);
const serve = (folder: string) => startCommand(['serve', '--port', '0', '--data', folder, '--no-rate-limit']);
const ending = (code: number, words: string) => ({ code, output: expect.stringContaining(words) });

function editedCopy(source: string, target: string, statement: string) {
  writeFileSync(target, readFileSync(source));
  new Sqlite(target).exec(statement).close();
  return target;
}

test('a backup taken under load restores whole, photos included', async () => {
  const server = await serve(data);
  const shop = await openShop(server);
  const photo = new URL(await uploadPhoto(shop.seller)).pathname;
  const loaf = await shop.addProduct({ stock: 10 ** 6 });
  const accept = async () => shop.act(await shop.place([[loaf, 1]]), 'accept');
  const early = await accept();
  let isRushing = true;
  const rush = Promise.all(
    [1, 2, 3, 4].map(async () => {
      while (isRushing) await accept();
    })
  );
  const results = [await run(['backup', file], data), await run(['check'], data)];
  isRushing = false;
  await rush.finally(server.stop);
  expect(results).toEqual([ending(0, 'Backed up'), ending(0, 'All invariants hold')]);
  expect(statSync(file).mode & 0o077).toBe(0);

  const restored = newPath();
  expect(await run(['restore', file], restored)).toEqual(ending(0, 'Restored'));
  expect(await run(['check'], restored)).toEqual(ending(0, 'All invariants hold'));
  const again = await serve(restored);
  const seller = await signIn(again, shop.seller.email);
  const [order, image] = await Promise.all([seller.get(`${shop.path}/orders/${early.id}`), seller.send('GET', photo)]).finally(again.stop);
  expect([order, image.status]).toEqual([early, 200]);
});

test('a backup replaces an earlier backup and nothing else', async () => {
  expect(await run(['backup', file], data)).toEqual(ending(0, 'in place of the earlier backup'));
  const notes = newPath();
  writeFileSync(notes, 'Notes');
  for (const other of [notes, dataFileIn(data)]) {
    const before = readFileSync(other);
    expect(await run(['backup', other], data)).toEqual(ending(1, 'is not a backup'));
    expect(readFileSync(other).equals(before)).toBe(true);
  }
});

test('restore refuses a folder with data, and a file that is missing, cut short, foreign or newer', async () => {
  expect(await run(['restore', file], data)).toEqual(ending(1, 'already holds data'));
  const [folder, cut] = [newPath(), newPath()];
  writeFileSync(cut, readFileSync(file).subarray(0, -8192));
  const newer = editedCopy(file, newPath(), "insert into migrations values ('9999-later')");
  expect(await run(['restore', newPath()], folder)).toEqual(ending(1, 'There is no file'));
  for (const bad of [cut, 'package.json']) expect(await run(['restore', bad], folder)).toEqual(ending(1, 'damaged or is not a backup'));
  expect(await run(['restore', newer], folder)).toEqual(ending(1, 'newer release'));
  expect(existsSync(folder)).toBe(false);
});

test('check and backup say so when there is no data, and create nothing', async () => {
  const [folder, target] = [newPath(), newPath()];
  for (const command of [['check'], ['backup', target]]) expect(await run(command, folder)).toEqual(ending(1, 'There is no data'));
  expect([existsSync(folder), existsSync(target)]).toEqual([false, false]);
});

test('backup and restore point to the tools of PostgreSQL', async () => {
  const env = { DATABASE_URL: 'postgres://never-contacted.invalid/shop' };
  expect(await run(['backup', newPath()], data, env)).toEqual(ending(1, 'pg_dump'));
  expect(await run(['restore', file], newPath(), env)).toEqual(ending(1, 'pg_restore'));
});

test('check names what is wrong and exits with 1', async () => {
  new Sqlite(dataFileIn(data)).exec('update products set stock = stock + 1').close();
  expect(await run(['check'], data)).toEqual(ending(1, 'Product "Sourdough loaf"'));
});

test('data from a newer release is refused untouched', async () => {
  new Sqlite(dataFileIn(data)).exec("insert into migrations values ('9999-later')").close();
  const before = readFileSync(dataFileIn(data));
  for (const command of [['serve', '--port', '0'], ['check']]) expect(await run(command, data)).toEqual(ending(1, 'newer release'));
  expect(readFileSync(dataFileIn(data)).equals(before)).toBe(true);
  expect(readdirSync(data)).toEqual(['serve.lock', 'storefront.sqlite']);
});
