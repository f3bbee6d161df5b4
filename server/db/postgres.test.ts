import pg from 'pg';
import { clientFor } from '../testing/client';
import { until, usesPostgres } from '../testing/cluster';
import { useTestServer } from '../testing/server';
import { openShop } from '../testing/shop';

(usesPostgres ? describe : describe.skip)('on PostgreSQL', () => {
  const server = useTestServer();

  test('requests that wait for one locked store leave connections for the others', async () => {
    const [locked, other] = [await openShop(server), await openShop(server)];
    const holder = new pg.Client(server.backend.settings.databaseUrl);
    await holder.connect();
    await holder.query('begin');
    await holder.query('select 1 from "storeCounters" where "storeId" = $1 for update', [locked.store.id]);
    const writes = jest.spyOn(server.backend.database, 'write');
    const waiting = Promise.all(Array.from({ length: 30 }, () => locked.addProduct()));
    try {
      await until(() => writes.mock.calls.length >= 30);
      expect((await clientFor(server.url).send('GET', '/health')).status).toBe(200);
      expect((await other.addProduct()).stock).toBe(10);
    } finally {
      await holder.end();
    }
    expect(await waiting).toHaveLength(30);
  });
});
