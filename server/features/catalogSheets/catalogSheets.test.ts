import fc from 'fast-check';
import { ENDPOINTS } from '@storefront/core/contract/endpoints';
import { problemsIn, useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

async function openImporter(storeFields = {}) {
  const shop = await openShop(server, storeFields);
  const headers = { authorization: `Bearer ${shop.seller.token}`, 'content-type': 'text/csv' };
  async function send(body, query = '', more = {}) {
    const reply = await fetch(`${server.url}${shop.path}/products/import${query}`, {
      method: 'POST',
      headers: { ...headers, ...more },
      body,
    });
    const report = await reply.json();
    if (reply.ok) expect(ENDPOINTS['POST /stores/:id/products/import'].response.parse(report)).toEqual(report);
    return { status: reply.status, ...report };
  }
  const products = async (query = '') => (await shop.seller.get(`${shop.path}/products?limit=200${query}`)).items;
  return {
    ...shop,
    send,
    products,
    table: async (...fields) => (await products()).map(product => fields.map(field => product[field])),
    exported: (): Promise<string> => shop.seller.get(`${shop.path}/products.csv`),
  };
}

const rowsOf = report => report.problems.map(problem => problem.row);

describe('the exports of other shops', () => {
  const SHOPIFY_ROWS = `
shirt,Linen shirt,"<h2>Cool</h2><p>Light &amp; soft</p><ul><li>Linen</li></ul><img src=""https://example.test/a.jpg"">",Tops,active,Red,S,'007,200.0,shopify,3,40.00,true
shirt,,,,,Red,M,'008,0,shopify,-2,42.50,true
shirt,,,,,,,,,,,,
cake,Cake,,,draft,Default Title,,,0,,1,12,false`;
  test.each([
    'Handle,Title,Body (HTML),Type,Status,Option1 Value,Option2 Value,Variant SKU,Variant Grams,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Requires Shipping',
    'URL handle,Title,Description,Type,Status,Option1 value,Option2 value,SKU,Weight value (grams),Inventory tracker,Inventory quantity,Price,Requires shipping',
  ])('Shopify, with headers %#', async header => {
    const shop = await openImporter();
    expect(await shop.send(header + SHOPIFY_ROWS)).toMatchObject({ created: 3, problems: [] });
    const shirt = {
      family: 'Linen shirt',
      category: 'Tops',
      description: 'Cool\n\nLight & soft\n\n• Linen',
      active: true,
      shippable: true,
    };
    expect(await shop.products()).toMatchObject([
      { name: 'Cake', family: null, variant: null, price: 1200, madeToOrder: true, stock: 0, active: false },
      { ...shirt, name: 'Linen shirt - Red / S', variant: 'Red / S', sku: '007', stock: 3, price: 4000, weightGrams: 200 },
      { ...shirt, name: 'Linen shirt - Red / M', stock: 0, madeToOrder: false, price: 4250, weightGrams: null },
    ]);
    expect(await shop.send(header + SHOPIFY_ROWS)).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  });

  test('a family whose name is in another encoding is skipped whole', async () => {
    const shop = await openImporter();
    const file = Buffer.from('Handle,Title,Option1 Value,Price,Sale price\na,Caf\xe9,S,1\na,,M,2\nb,Tea,,3,0.00', 'latin1');
    expect(rowsOf(await shop.send(file))).toEqual([2, 3]);
    expect(await shop.table('name', 'price')).toEqual([['Tea', 300]]);
  });

  test('Square', async () => {
    const shop = await openImporter();
    const file = `Token,Item Name,Variation Name,Categories,Weight (lb),Price,Online Sale Price,Archived,Current Quantity North,New Quantity North,Price North,Current Quantity South,New Quantity South
A,Coffee,Regular,"Drinks (${'A1'.repeat(12)}), New",,3.00,,N,,,,,
B,Coffee,Large,,,4.00,3.50,N,,,,,
C,Mug,Regular,Home > Kitchen,0.5,9.00,,Y,2,,1.00,1,5
D,Repair,Regular,,,variable,,N,,,,,`;
    expect(await shop.send(file)).toMatchObject({
      created: 3,
      skipped: 1,
      problems: [{ row: 5, message: expect.stringContaining('custom amount') }],
    });
    expect(await shop.table('name', 'category', 'price', 'stock', 'madeToOrder', 'weightGrams', 'active')).toEqual([
      ['Coffee - Regular', 'Drinks', 300, 0, true, null, true],
      ['Coffee - Large', 'Drinks', 350, 0, true, null, true],
      ['Mug', 'Kitchen', 900, 7, false, 227, false],
    ]);
  });

  test('WooCommerce', async () => {
    const shop = await openImporter();
    const file = `ID,Type,SKU,Name,Published,Description,Date sale price starts,Date sale price ends,In stock?,Stock,Weight (oz),Sale price,Regular price,Categories,Parent,Attribute 1 value(s)
2,variation,hat-r,Hat - Red,1,,,,1,4,,8,10,,hat,Red
1.0,variable,hat,Hat,1,Warm\\nWool,,,1,,2,,,"Clothes > Hats\\, caps, Sale",,"Red, Blue"
3,variation,,Hat,1,,,2001-01-31 23:59:59,1,,,8,10,,id:1,Blue
4,"simple, virtual",,Song,-1,,1/2/2999,,1,,,1,2,Uncategorized,,Loud
5,grouped,,Set,1,,,,1,,,,,,,
6,external,,Link,1,,,,1,,,,30,,,`;
    expect(await shop.send(file)).toMatchObject({ created: 3, skipped: 0, problems: [] });
    expect(await shop.table('name', 'variant', 'category', 'description', 'price', 'stock', 'weightGrams', 'shippable', 'active')).toEqual([
      ['Hat - Red', 'Red', 'Hats, caps', 'Warm\nWool', 800, 4, 57, true, true],
      ['Hat - Blue', 'Blue', 'Hats, caps', 'Warm\nWool', 1000, 0, 57, true, true],
      ['Song', null, null, '', 200, 0, null, false, false],
    ]);
  });
});

describe('a hand-made sheet', () => {
  const CLEAN = 'Name,SKU,Price,Stock,Weight\nCafé,,12.50,3,250 g\n"Oven, 24""",,1234.50,1200,1.5kg\n';
  const utf16 = Buffer.from(
    '\ufeffName\tSKU\tPrice\tStock\tWeight (kg)\r\nCafé\t\t12.50\t3\t0.25\r\nOven, 24"\t\t1234.5\t1200\t1.500',
    'utf16le'
  );
  test.each([
    ['that is clean', CLEAN],
    ['with a byte-order mark and old line ends', `\ufeff${CLEAN.replaceAll('\n', '\r')}`],
    ['in UTF-16 with tabs', utf16],
    ['in the other UTF-16', Buffer.from(utf16).swap16()],
    [
      'with a title, semicolons and empty rows',
      'Price list, May\n\n QTY ;product_name;Price (EUR);Weight kg\n3,0;Café;12,50 €;0,25\n;;;\n1.200;Oven, 24";1.234,50 €;1,5',
    ],
    ['with thousands marks', 'Item, Price, In stock, Weight (g)\nCafé, €12.50, 3, 250\n"Oven, 24""", "1,234.50", "1,200", "1,500"'],
  ])('%s gives the same products', async (_how, file) => {
    const shop = await openImporter({ currency: 'EUR' });
    expect(await shop.send(file)).toMatchObject({ created: 2, problems: [] });
    expect(await shop.table('name', 'price', 'stock', 'weightGrams')).toEqual([
      ['Café', 1250, 3, 250],
      ['Oven, 24"', 123450, 1200, 1500],
    ]);
  });

  test('has each problem named by its row, and a dry run says the same and changes nothing', async () => {
    const shop = await openImporter();
    const file = Buffer.from(
      'My shop\n\nName,Price,Stock,Barcode\n"Two\nlines",1,1,5.01235E+12\n\nA,"1,234",1\nB,2,many\nC,,1\n,3,1\nCaf\xe9,4,1\nD,1,50,1,2\nE,5,,0012\nTotal,15,5',
      'latin1'
    );
    const preview = await shop.send(file, '?dryRun=true');
    expect(await shop.products()).toEqual([]);
    expect(preview).toMatchObject({ created: 2, skipped: 7, preview: [{ row: 4 }, { name: 'E', madeToOrder: true }] });
    const causes = {
      4: '5.01235E+12',
      6: 'two numbers',
      7: 'Stock "many"',
      8: 'no price',
      9: 'a name',
      10: 'CSV UTF-8',
      11: 'more cells',
      13: 'a total',
    };
    expect(preview.problems).toEqual(
      Object.entries(causes).map(([row, cause]) => ({ row: Number(row), message: expect.stringContaining(cause) }))
    );
    expect(await shop.send(file)).toEqual(preview);
    expect(await shop.table('barcode')).toEqual([['0012'], [null]]);
  });

  test.each([
    ['', 422, 'empty'],
    ['PK\x03\x04\x14\x00', 422, 'not a CSV file'],
    ['Bread,4.50\nCake,3', 422, 'Name and Price'],
    ['Name,Price\nA,1\n\n"B,2\nC,3', 422, 'Row 4'],
    [`Name,Price\nA,1${','.repeat(3e6)}`, 422, 'Row 2'],
    [`Name,Price\n${'A,1\n'.repeat(50_001)}`, 413, '50,000'],
    ['x'.repeat(20 * 2 ** 20 + 1), 413, 'too large'],
  ])('that cannot be read is refused with the cause: %#', async (file, status, cause) => {
    const shop = await openImporter();
    expect(await shop.send(file)).toMatchObject({ status, message: expect.stringContaining(cause) });
    expect(await shop.products()).toEqual([]);
  });
});

test('a row finds its product by id, SKU, barcode and then name, and leaves alone what it does not fill', async () => {
  const shop = await openImporter();
  const [first] = [
    await shop.addProduct({ name: 'A', description: 'Kept' }),
    await shop.addProduct({ name: 'B', sku: 'b-1' }),
    await shop.addProduct({ name: 'C', barcode: '0036000291452' }),
    await shop.addProduct({ name: 'D' }),
  ];
  const foreign = await (await openImporter()).addProduct();
  const file = `ID,SKU,Barcode,Name,Price,Stock,Description\n${foreign.id},,,A,9,1,\n${first.id},,,A2,1,1,\n,B-1,,,2,1,\n,,036000291452,,3,1,\n,,,d,,1,`;
  expect(await shop.send(file)).toMatchObject({ created: 1, updated: 4, counted: 4 });
  expect(await shop.table('name', 'price', 'stock', 'description')).toEqual([
    ['A', 900, 1, ''],
    ['A2', 100, 10, 'Kept'],
    ['B', 200, 10, ''],
    ['C', 300, 10, ''],
    ['d', 1000, 10, ''],
  ]);
  expect(await shop.send('SKU,Price\nb-1,7\nnone,8')).toMatchObject({ updated: 1, skipped: 1 });
});

test('importing any file a second time creates and changes nothing, whatever its rows share', async () => {
  const row = fc.tuple(
    fc.constantFrom('A', 'B', ''),
    fc.constantFrom('s', 't', ''),
    fc.constantFrom('1', '2', ''),
    fc.constantFrom('1', '2', '', 'x')
  );
  const property = fc.asyncProperty(fc.array(row, { minLength: 3, maxLength: 6 }), async rows => {
    const shop = await openImporter();
    const file = ['Name,SKU,Barcode,Price', ...rows].join('\n');
    const { created } = await shop.send(file);
    expect(await shop.send(file)).toMatchObject({ created: 0, updated: 0, unchanged: created });
  });
  await fc.assert(property, { seed: 1, numRuns: 25 });
});

test('an export keeps formulas and codes as text, comes back unchanged, and fills another store', async () => {
  const [shop, other] = [await openImporter({ currency: 'JOD' }), await openImporter({ currency: 'JOD' })];
  const texts = [
    '=1+1',
    "'Nduja",
    "'=x",
    "''",
    '007',
    '5012345678900',
    '1E+5',
    '="a"',
    'a;-b',
    'List:\r\n- one\n\'- "two"',
    '<b>x</b> &amp; y > z',
    'Regular',
  ];
  for (const [place, text] of texts.entries()) {
    const words = Object.fromEntries(['name', 'sku', 'barcode', 'category', 'variant', 'description'].map(field => [field, text]));
    const isOdd = place % 2 === 1;
    await shop.addProduct({
      ...words,
      family: isOdd ? text : null,
      price: 1250,
      stock: isOdd ? 0 : 1000,
      madeToOrder: isOdd,
      active: isOdd,
      weightGrams: 1250,
    });
  }
  const file = await shop.exported();
  expect(file).toContain("\r\n'=1+1,'=1+1,");
  expect(file).toContain(",'007,'007,");
  const before = await shop.products();
  expect(await shop.send(file, '?stock=replace')).toMatchObject({ unchanged: texts.length, problems: [] });
  expect(await shop.products()).toEqual(before);

  await other.send(file);
  const plain = products => products.map(({ id, storeId, updatedAt, ...product }) => product);
  expect(plain(await other.products())).toEqual(plain(before));
});

test('a stocktake takes only the filled Counted cells, less what is held, so an old export undoes no sale', async () => {
  const shop = await openImporter();
  await shop.send('Name,Price,Stock\nA,1,10\nB,1,10\nC,1,10');
  const [products, old] = [await shop.products(), await shop.exported()];
  const order = await shop.act(await shop.place(products.map(product => [product, 4])), 'accept');
  const file = old.replace('A,,,1.00,10,0,', '$&9').replace('B,,,1.00,10,0,', '$&3');

  expect(await shop.send(file)).toMatchObject({ unchanged: 3, counted: 2 });
  expect(await shop.send(file, '?stock=replace')).toMatchObject({ updated: 2, unchanged: 1 });
  expect((await shop.table('stock', 'held')).join(' ')).toBe('5,4 0,3 6,4');
  expect((await shop.reload(order)).attention).toMatchObject([{ code: 'stock_missing' }]);
  const history = await shop.seller.get(`${shop.path}/products/${products[0].id}/stock-history`);
  expect(history.items.map(move => `${move.cause} ${move.change}`)).toEqual(['imported -1', 'accept -4', 'imported 10']);
  expect(await shop.send(file, '?stock=replace')).toMatchObject({ unchanged: 3 });
});

test('a row that is not taxable takes a 0% rate, or is named', async () => {
  const shop = await openImporter();
  const file = 'Name,Price,Taxable\nBook,5,FALSE\nPen,2,TRUE';
  const setRates = async rates => (await shop.seller.patch(shop.path, { tax: { mode: 'added', rates } })).tax.rates;
  expect(rowsOf(await shop.send(file))).toEqual([]);
  const [standard] = await setRates([{ name: 'Standard', percent: 20 }]);
  expect(rowsOf(await shop.send(file))).toEqual([2]);
  const [, zero] = await setRates([standard, { name: 'Zero', percent: 0 }]);
  expect(await shop.send(file)).toMatchObject({ updated: 1, problems: [] });
  expect(await shop.table('taxRateId')).toEqual([[zero.id], [null]]);
});

test('an import that fails in the middle keeps whole products, and the next one finishes it', async () => {
  const shop = await openImporter();
  const file = ['Name,Price,Stock', ...Array.from({ length: 180 }, (_, place) => `Item ${place % 70},1,5`)].join('\n');
  const { database } = server.backend;
  const { writeInParts } = database;
  let steps = 0;
  jest
    .spyOn(database, 'writeInParts')
    .mockImplementationOnce((part, queue) =>
      writeInParts(
        db => (++steps > 4 ? Promise.reject(Object.assign(new Error('full'), { code: 'SQLITE_FULL' })) : part(db, () => true)),
        queue
      )
    );
  const key = { 'idempotency-key': 'moving in' };
  expect((await shop.send(file, '', key)).status).toBe(503);
  const kept = (await shop.products()).length;
  expect(kept).toBe(database.dialect === 'sqlite' ? 100 : 0);

  expect(await shop.send(file, '', key)).toMatchObject({ created: 180 - kept, unchanged: kept });
  expect((await shop.table('stock')).flat()).toEqual(Array(180).fill(5));
  expect(await problemsIn(database)).toEqual([]);
});

test("a Counted column in the shop's own sheet counts its variants, and renames none", async () => {
  const shop = await openImporter();
  await shop.send('Name,Variant,SKU,Price,Stock\nShirt,S,,40,3\nShirt,M,M1,40,3');
  await shop.send('Name,Variant,SKU,Price,Stock,Counted\nShirt,S,,40,3,2\nShirt,M,M1,40,9,', '?stock=replace');
  expect(await shop.table('name', 'stock')).toEqual([
    ['Shirt - S', 2],
    ['Shirt - M', 3],
  ]);
});

test('a code of "-" or "N/A" is none, and leads no row to another product', async () => {
  const shop = await openImporter();
  for (const name of ['Jam', 'Tea']) await shop.send(`Name,Price,SKU,Barcode,Category\n${name},1,-,N/A,-`);
  expect(await shop.table('name', 'sku', 'barcode', 'category')).toEqual(['Jam', 'Tea'].map(name => [name, null, null, null]));
});

test.each([
  'Item,Size,Colour,Price each,Stock level\nHoney,500 g,,8,1\nWool hat,S,Red,9,2\nWool hat,M,Red,9,3',
  'Name,Variant,Price incl. VAT,Stock count\nHoney,,8,1\nWool hat - Red / S,Red / S,9,2\nWool hat - Red / M,Red / M,9,3',
  'Name,Variant,Price,Stock\nHoney,,8,1\n"Wool\nhat",Red / S,9,2\nWool\u00a0hat,Red / M,9,3',
])('a hand-made sheet names its variants in way %#', async file => {
  const shop = await openImporter();
  await shop.send(file);
  expect(await shop.table('name', 'family', 'price', 'stock')).toEqual([
    ['Honey', null, 800, 1],
    ['Wool hat - Red / S', 'Wool hat', 900, 2],
    ['Wool hat - Red / M', 'Wool hat', 900, 3],
  ]);
  expect(await shop.send(file)).toMatchObject({ unchanged: 3 });
});

test('a price in another currency and a subtotal are named and skipped', async () => {
  const { send, table } = await openImporter({ currency: 'CAD' });
  const { problems } = await send('Name,Price,SKU\nJam,$4\nTea,£5\nSubtotal,9\nTotal,CA$3,OIL-1');
  expect(problems).toEqual([
    { row: 3, message: expect.stringContaining('is not in CAD') },
    { row: 4, message: expect.stringContaining('a total') },
  ]);
  expect(await table('name', 'price')).toEqual([
    ['Jam', 400],
    ['Total', 300],
  ]);
});
