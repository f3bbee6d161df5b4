import { readEnvironment } from '../../commands/environment';
import { startTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';

const STORE = { name: 'Shop', category: 'Tea', currency: 'EUR', audience: 'both', pickupAddress: 'Here', timeZone: 'UTC' };
const PUBLIC = { testPayments: false, rateLimit: true, publicUrl: 'http://shop.example.test' };

/** Each address tries to open a store, all at once. */
async function outcomes(settings, emails: string[], afterwards = async (_clients, _server) => {}) {
  const server = await startTestServer(settings);
  try {
    const clients = await Promise.all(emails.map(email => signIn(server, email)));
    const foretold = await Promise.all(clients.map(async client => (await client.get('/account')).mayOpenStore));
    const replies = await Promise.all(clients.map(client => client.send('POST', '/stores', STORE)));
    if (settings.sellers) expect(foretold).toEqual(replies.map(({ status }) => status === 201));
    for (const client of clients) expect((await client.get('/account')).mayOpenStore).toBe(false);
    await afterwards(clients, server);
    return replies.map(({ status, body }) => body.code ?? status);
  } finally {
    await server.stop();
  }
}

const FOUR = ['ana@example.test', 'bo@team.test', 'cy@sub.team.test', 'di@myteam.test'];

test('a server that others can reach lets only its first store be opened', async () => {
  expect((await outcomes(PUBLIC, FOUR)).sort()).toEqual([201, ...Array(3).fill('sellers_closed')]);
});

test.each([
  ['on loopback', {}],
  ['with SELLERS=anyone', { ...PUBLIC, sellers: ['anyone'] }],
])('%s, anyone opens a store', async (_where, settings) => {
  expect(await outcomes(settings, FOUR)).toEqual([201, 201, 201, 201]);
});

test('SELLERS names addresses and whole domains, and never affects a store that exists', async () => {
  const { sellers } = readEnvironment({ SELLERS: ' Ana@Example.test, @TEAM.test, ' });
  const afterDelisting = async ([ana], server) => {
    server.backend.settings.sellers = ['other@example.test'];
    const { storeId } = await ana.get('/account');
    expect(await ana.patch(`/stores/${storeId}`, { name: 'Still mine' })).toMatchObject({ name: 'Still mine' });
    expect((await ana.send('POST', '/stores', STORE)).body.code).toBe('store_exists');
  };
  expect(await outcomes({ sellers }, FOUR, afterDelisting)).toEqual([201, 201, 'sellers_closed', 'sellers_closed']);
});

test.each(['example.test', 'everyone', '@', ','])('SELLERS=%s stops the server', SELLERS => {
  expect(() => readEnvironment({ SELLERS })).toThrow('SELLERS must be');
});
