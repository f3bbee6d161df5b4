import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

test('a card is found by its code in any spelling, its last four or its customer', async () => {
  const shop = await openShop(server);
  const { seller, path } = shop;
  const customer = await seller.post(`${path}/customers`, { name: 'Olivia Inoue' });
  const card = await seller.post(`${path}/gift-cards`, { initial: 2500, customerId: customer.id });
  const newer = await shop.addGiftCard(100);
  expect(card).toMatchObject({ balance: 2500, status: 'active', customerName: 'Olivia Inoue', code: expect.stringMatching(/^\w{16}$/) });
  const spaced = card.code.toLowerCase().replace(/.{4}/g, '$& ');
  for (const query of [
    { code: spaced },
    { code: spaced.replaceAll(' ', '–') },
    { q: spaced },
    { q: card.code.slice(-4) },
    { q: 'inoue' },
  ]) {
    expect((await seller.get(`${path}/gift-cards?${new URLSearchParams(query)}`)).items).toEqual([card]);
  }
  expect((await seller.get(`${path}/gift-cards`)).items).toEqual([newer, card]);
});

test('a card needs an amount, and only a customer of this store', async () => {
  const [shop, other] = [await openShop(server), await openShop(server)];
  const stranger = await other.seller.post(`${other.path}/customers`, { name: 'Sam' });
  const issue = async body => (await shop.seller.send('POST', `${shop.path}/gift-cards`, body)).status;
  expect(await issue({ initial: 0 })).toBe(422);
  expect(await issue({ initial: 100, customerId: stranger.id })).toBe(404);
  expect((await shop.seller.get(`${shop.path}/gift-cards`)).items).toEqual([]);
});

test('a void card cannot be spent, revived or topped up', async () => {
  const shop = await openShop(server);
  const card = await shop.addGiftCard(500);
  const edit = body => shop.seller.send('PATCH', `${shop.path}/gift-cards/${card.id}`, body);
  expect((await edit(card)).body).toEqual(card);
  expect((await edit({ status: 'depleted' })).status).toBe(422);
  expect((await edit({ status: 'void' })).body).toEqual({ ...card, status: 'void' });
  expect((await edit({ status: 'active' })).status).toBe(422);
  expect((await edit({ balance: 900 })).body).toEqual({ ...card, status: 'void' });
  await expect(shop.place([[await shop.addProduct(), 1]], { giftCardCode: card.code })).rejects.toThrow(/422.*gift_card_unusable/);
});
