import { chmodSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { useScratchPaths } from '../testing/cluster';
import { runCommand, startCommand } from '../testing/process';
import { openShop } from '../testing/shop';
import { dataFileIn } from './open';

const newPath = useScratchPaths();
const serve = (folder: string) => ['serve', '--port', '0', '--data', folder, '--no-rate-limit'];
const filesIn = (folder: string) => readdirSync(folder).map(name => join(folder, name));
const modesIn = (folder: string) => filesIn(folder).map(file => statSync(file).mode & 0o777);

test('in a folder that anyone can read, only the owner can read the data, old files included', async () => {
  const folder = newPath();
  mkdirSync(folder, { mode: 0o755 });
  await (await startCommand(serve(folder))).stop('SIGKILL');
  expect(modesIn(folder)).toEqual(Array(4).fill(0o600));
  for (const file of filesIn(folder)) chmodSync(file, 0o644);
  await (await startCommand(serve(folder))).stop('SIGKILL');
  expect(modesIn(folder)).toEqual(Array(4).fill(0o600));
});

test('a second server on a folder is refused, until the first has ended in any way', async () => {
  const folder = newPath();
  const first = await startCommand(serve(folder));
  const second = await runCommand(serve(folder)).finally(() => first.stop('SIGKILL'));
  expect(second).toEqual({ code: 1, output: expect.stringMatching(/^Another server is using .*\n$/) });
  await (await startCommand(serve(folder))).stop();
});

test("a deleted account's customers are gone from the bytes of the files", async () => {
  const folder = newPath();
  const server = await startCommand(serve(folder));
  const traces = (word: string) => filesIn(folder).flatMap(file => readFileSync(file, 'latin1').match(new RegExp(word, 'gi')) ?? []).length;
  try {
    const [leaving, staying] = [await openShop(server), await openShop(server)];
    for (const [shop, word] of [
      [leaving, 'leaving'],
      [staying, 'staying'],
    ] as const)
      Object.assign(shop, { word, loaf: await shop.addProduct() });
    async function trade(shop, index: number) {
      const customer = { name: `${shop.word} ${index}`, email: `${shop.word}${index}@example.test` };
      const { id } = await shop.seller.post(`${shop.path}/customers`, customer);
      const body = shop.orderBody([[shop.loaf, 1]], { customer: undefined, customerId: id, note: `${shop.word} `.repeat(index + 1) });
      await shop.act(await shop.seller.post(`${shop.path}/orders`, body), 'reject', { reason: 'Closed' });
    }
    for (let index = 0; index < 200; index++) await Promise.all([trade(leaving, index), trade(staying, index)]);
    // A free page as release 0.1.0 left them, with the old row still in it.
    new Sqlite(dataFileIn(folder)).exec(`create table old as select '${'leaving '.repeat(50_000)}' as text; drop table old`).close();
    await leaving.seller.delete('/account');
    expect([traces('leaving'), traces(leaving.seller.email)]).toEqual([0, 0]);
    expect(traces('staying')).toBeGreaterThan(200);
  } finally {
    await server.stop();
  }
}, 120_000);
