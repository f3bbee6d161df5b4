import Sqlite from 'better-sqlite3';
import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer({ databaseUrl: undefined });
afterEach(() => jest.restoreAllMocks());

test.each([
  ...['summary', 'pick-list', 'pick-list?day=2031-03-02', 'orders?status=accepted&day=2031-03-02&sort=due'],
  ...['orders?status=ready&fulfilment=pickup&sort=due', 'orders?tab=in_progress&fulfilment=delivery&sort=due', 'orders?scheduled=true'],
])('%s finds open orders without reading the finished ones', async read => {
  const shop = await openShop(server);
  const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
  await shop.seller.get(`${shop.path}/${read}`);
  const steps = prepare.mock.results.flatMap(({ value: { database, source } }) =>
    database.prepare(`explain query plan ${source.replaceAll('?', '1')}`).all()
  );
  const ofOrders = steps.map(step => step.detail).filter(detail => /^(SCAN|SEARCH) orders\b/.test(detail));
  expect(ofOrders).not.toEqual([]);
  expect(ofOrders.filter(detail => !/\(storeId=\? AND (tab=|lateKey)/.test(detail))).toEqual([]);
});
