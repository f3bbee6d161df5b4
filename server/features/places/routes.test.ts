import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { nominatim } from '../../gateways/geocoder/nominatim';
import { clientFor } from '../../testing/client';
import { openDeliveringShop } from '../../testing/deliveries';
import { startTestServer, useTestServer } from '../../testing/server';
import { signIn } from '../../testing/shop';

describe('with no set-up', () => {
  const server = useTestServer();

  test('an account with no store gets towns for points and points for towns', async () => {
    const { get } = await signIn(server);
    expect((await get('/places/reverse?lat=45.5152&lng=-122.6784')).place).toMatchObject({ address: 'Portland, OR', approximate: true });
    expect((await get('/places/search?q=2+Mill+Rd,+Cambridge&timeZone=Europe/London')).place).toMatchObject({
      lat: expect.closeTo(52.2, 1),
    });
    expect((await get('/places/search?q=Portland&lat=44&lng=-70')).place.address).toBe('Portland, ME');
    expect(await get('/places/search?q=the+old+mill')).toEqual({ place: null });
  });

  test('the time zone that a search names comes first', async () => {
    const { get } = await signIn(server);
    const zones = {
      India: 'Asia/Kolkata',
      utc: 'UTC',
      UK: 'Europe/London',
      Georgia: 'Asia/Tbilisi',
      Niger: 'Africa/Niamey',
      Kiev: 'Europe/Kyiv',
    };
    for (const [q, name] of Object.entries(zones)) expect((await get(`/places/time-zones?q=${q}`)).items[0].name).toBe(name);
  });

  test('a look-up needs a token and a real point', async () => {
    expect((await clientFor(server.url).send('GET', '/places/search?q=Paris')).status).toBe(401);
    const { send } = await signIn(server);
    for (const path of ['reverse?lat=91&lng=0', 'reverse?lat=&lng=', 'reverse?lat=north&lng=0', 'search?q=+'])
      expect((await send('GET', `/places/${path}`)).status).toBe(422);
  });
});

describe('with a Nominatim', () => {
  const HOUSE = { place_id: 1, lat: '45.4871', lon: '-122.8037', place_rank: 30, display_name: '12, Oak Street, Beaverton, Oregon' };
  const asked: URL[] = [];
  let answer: (response: ServerResponse) => void;
  const answerWith = (body, status = 200) => void (answer = response => response.writeHead(status).end(JSON.stringify(body)));
  const mock = createServer((request, response) => {
    asked.push(new URL(request.url, 'http://mock.test'));
    answer(response);
  });
  const lastAsked = () => ({ path: asked.at(-1).pathname, ...Object.fromEntries(asked.at(-1).searchParams) });
  const byAddress = (deliveryAddress: string) => ({ deliveryAddress, deliveryLat: null, deliveryLng: null });
  let nominatimUrl, server, shop;

  beforeAll(async () => {
    await once(mock.listen(0, '127.0.0.1'), 'listening');
    nominatimUrl = `http://127.0.0.1:${mock.address().port}/osm`;
    server = await startTestServer({ nominatimUrl });
    shop = await openDeliveringShop(server);
  });
  afterAll(async () => {
    await server.stop();
    mock.close().closeAllConnections();
  });

  test('a drop-off is exact, and is sought around the store', async () => {
    answerWith([HOUSE]);
    const order = await shop.accepted(undefined, byAddress('12 Oak St #2 & rear, Beaverton'));
    expect(await shop.quote(order)).toMatchObject({ dropoff: { lat: 45.4871, lng: -122.8037 }, dropoffApproximate: false });
    expect(lastAsked()).toEqual({
      path: '/osm/search',
      format: 'jsonv2',
      q: '12 Oak St #2 & rear, Beaverton',
      limit: '1',
      viewbox: '-123.1784,45.0152,-122.1784,46.0152',
    });
  });

  test('coordinates that came with the address are not looked up', async () => {
    const before = asked.length;
    await shop.quote(await shop.accepted());
    expect(asked).toHaveLength(before);
  });

  test('a match for a town alone is approximate, and no match is not deliverable', async () => {
    const order = await shop.accepted(undefined, byAddress('Beaverton'));
    answerWith([{ ...HOUSE, place_rank: 16 }]);
    expect(await shop.quote(order)).toMatchObject({ dropoffApproximate: true });
    answerWith([]);
    expect((await shop.tryRequest(order)).body.blockers).toEqual([{ problem: 'dropoff_not_found', name: 'Beaverton' }]);
  });

  test('a reverse look-up gives the street, or nothing', async () => {
    answerWith(HOUSE);
    const reverse = () => shop.seller.get('/places/reverse?lat=45.487&lng=-122.8');
    expect((await reverse()).place).toMatchObject({ address: HOUSE.display_name, approximate: false, source: 'openstreetmap' });
    expect(lastAsked()).toEqual({ path: '/osm/reverse', format: 'jsonv2', lat: '45.487', lon: '-122.8' });
    answerWith({ error: 'Unable to geocode' });
    expect(await reverse()).toEqual({ place: null });
  });

  test.each([
    [{ error: { code: 500, message: 'Query failed' } }, 500],
    ['<html>', 200],
  ])('when it answers %j, the gazetteer stands in and the operator is told', async (body, status) => {
    answerWith(body, status);
    server.printed.length = 0;
    expect((await shop.seller.get('/places/search?q=Beaverton,+OR')).place).toMatchObject({ address: 'Beaverton, OR', approximate: true });
    expect(server.printed).toEqual([expect.stringContaining('Nominatim did not answer')]);
  });

  test('while it is slow the store can still write, and a quote for the order as it was is no good', async () => {
    const order = await shop.accepted(undefined, byAddress('12 Oak St, Beaverton'));
    const waiting = new Promise<ServerResponse>(resolve => (answer = resolve));
    const quoting = shop.quote(order);
    const response = await waiting;
    await shop.act(order, 'address', { deliveryAddress: '3 Elm St, Salem' });
    response.end(JSON.stringify([HOUSE]));
    expect((await shop.tryRequest(order, { quoteId: (await quoting).quoteId })).body.code).toBe('quote_expired');
  });

  test('it is given up on when it never answers', async () => {
    answer = () => {};
    await expect(nominatim(nominatimUrl, 50).search('Salem', {})).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
