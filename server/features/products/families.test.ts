import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

const namesIn = async (client, path) => (await client.get(path)).items.map(product => product.name);

test('a variant copies all but the stock and codes, and its family is listed together, oldest first', async () => {
  const { seller, path, addProduct } = await openShop(server);
  const shirt = await addProduct({ name: 'Shirt', category: 'Tops', sku: 'S1', barcode: '123', weightGrams: 200 });
  await addProduct({ name: 'Shirt - Mending kit' });
  const addVariant = body => seller.send('POST', `${path}/products/${shirt.id}/variants`, body);

  expect((await addVariant({ variant: 'x'.repeat(120), originalVariant: 'XS' })).body.fields).toHaveProperty('variant');
  expect((await addVariant({ variant: 'M', originalVariant: 'S', price: 1200 })).body).toMatchObject({
    ...{ name: 'Shirt - M', family: 'Shirt', variant: 'M', price: 1200, category: 'Tops', weightGrams: 200 },
    ...{ stock: 0, sku: null, barcode: null },
  });
  await addVariant({ variant: 'L', originalVariant: 'Stale', stock: 2 });
  expect(await namesIn(seller, `${path}/products`)).toEqual(['Shirt - S', 'Shirt - M', 'Shirt - L', 'Shirt - Mending kit']);
  expect(await namesIn(seller, `${path}/products?family=shirt`)).toHaveLength(3);
});

test('categories ignore case, filter both lists, and go with their last product', async () => {
  const { seller, buyer, path, addProduct } = await openShop(server);
  await addProduct({ name: 'Tea', category: 'Drinks' });
  await addProduct({ name: 'Cola', category: 'drinks' });
  const bun = await addProduct({ name: 'Bun', category: 'Bakery' });
  await addProduct({ category: '' });

  expect((await seller.get(`${path}/products/categories`)).items).toEqual(['Bakery', 'Drinks']);
  expect(await namesIn(seller, `${path}/products?category=DRINKS`)).toEqual(['Cola', 'Tea']);
  expect(await namesIn(buyer, `/buyer${path}/products?category=Bakery`)).toEqual(['Bun']);
  await seller.delete(`${path}/products/${bun.id}`);
  expect((await seller.get(`${path}/products/categories`)).items).toEqual(['Drinks']);
});
