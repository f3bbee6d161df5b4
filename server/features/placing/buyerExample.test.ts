import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

test("the manual's buyer app places an order that reaches the seller", async () => {
  const shop = await openShop(server);
  await shop.addProduct();
  const run = promisify(execFile)(process.execPath, ['docs/examples/buyer.mjs', server.url, shop.store.id, 'buyer@example.com']);
  await once(run.child.stdout, 'data');
  run.child.stdin.end(`${server.codeFor('buyer@example.com')}\n`);

  expect((await run).stdout).toContain('Order #1001 is new: 2 × Sourdough loaf');
  expect((await shop.seller.get(`${shop.path}/orders?tab=new`)).items).toMatchObject([{ total: 2000 }]);
});
