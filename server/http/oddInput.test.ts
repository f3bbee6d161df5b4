import fc from 'fast-check';
import { furnishShop } from '../testing/furnishedShop';
import { documentedRoutes, placesIn, requestOf, rowReader, sampleFor, withValueAt } from '../testing/sampleRequests';
import { problemsIn, useTestServer } from '../testing/server';

const server = useTestServer();
const SETTINGS = { seed: Number(process.env.FUZZ_SEED ?? 1), numRuns: Number(process.env.FUZZ_RUNS ?? 8) };

const WRONG_TYPES = [undefined, null, true, [], [[]], [null], {}, { toString: 1 }, { length: 1e9 }];
const NUMBERS = [0, -1, 0.5, 100_000, 10 ** 9, 2 ** 31, 10 ** 12, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, '1', '1e999', 'NaN'];
const TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e\u200b',
  '\u0301',
  'İ',
  '\ufdfa'.repeat(60),
  '😀'.repeat(60),
  '%',
  '%_\\',
  '\'"--',
  '\r\nBcc: x',
];
const WORDS = ['__proto__', 'constructor', '-', 'a '.repeat(100), 'a-'.repeat(100), 'x'.repeat(3000)];
const TIMES = ['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00+23:59', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'];
const odd = fc.oneof(
  ...[WRONG_TYPES, NUMBERS, TEXTS, WORDS, TIMES].map(values => fc.constantFrom<unknown>(...values)),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 })
);
const asText = (value: unknown) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

test('no odd value in any field gives a 500, and a refused request writes nothing', async () => {
  const rowsOf = await rowReader(server.backend.database.db);
  for (const { name, bodySchema, queryNames } of await documentedRoutes(server.url)) {
    const shop = await furnishShop(server, 'Odd');
    const client = name.includes(' /buyer/') || name === 'POST /stores' ? shop.buyer : shop.seller;
    const sample = sampleFor(name, shop);
    const optional = [
      ...Object.keys(bodySchema?.properties ?? {}).map(field => ['body', field]),
      ...queryNames.map(field => ['query', field]),
    ];
    const wholeBody = name.startsWith('GET') ? [] : [['body']];
    const places = [...placesIn(sample).filter(place => place.length > 1), ...optional, ...wholeBody];
    if (places.length === 0) continue;

    let rows = await rowsOf(shop.store.id);
    const property = fc.asyncProperty(fc.constantFrom(...places), odd, async (place, value) => {
      const request = requestOf(name, withValueAt(sample, place, place[0] === 'body' ? value : asText(value)));
      const { status } = await client.send(...request);
      const before = rows;
      rows = await rowsOf(shop.store.id);
      if (status >= 500 || (status >= 400 && rows !== before)) throw new Error(`${name} answered ${status}, or wrote while refusing.`);
    });
    await fc.assert(property, { ...SETTINGS, numRuns: SETTINGS.numRuns * places.length, endOnFailure: true });
  }
  await server.runJobs();
  expect(await problemsIn(server.backend.database)).toEqual([]);
}, 3_600_000);

test.each([
  ['cut-off JSON', 'application/json', '{"email":'],
  ['a poisoned prototype', 'application/json', '{"__proto__":{"email":"a@example.test"}}'],
  ['another type', 'text/xml', '<email/>'],
  ['bytes that are no text', 'application/json', Buffer.from([0xff, 0xfe, 0x00])],
])('a body of %s is 400', async (_what, type, body) => {
  const response = await fetch(`${server.url}/auth/email`, { method: 'POST', headers: { 'content-type': type }, body });
  expect([response.status, (await response.json()).code]).toEqual([400, 'unreadable']);
});
