import { useTestServer } from '../../testing/server';
import { openShop } from '../../testing/shop';

const server = useTestServer();

async function orderWith(shop, couponCode) {
  const { body } = await shop.buyer.send('POST', '/buyer/orders', shop.orderBody([[await shop.addProduct(), 1]], { couponCode }));
  return body.code ?? body.discount;
}

test('a code is unique whatever its case, until its coupon is deleted', async () => {
  const shop = await openShop(server);
  const coupon = await shop.addCoupon({ code: 'Spring' });
  expect(coupon).toMatchObject({ minSubtotal: 0, endsAt: null, maxUses: null, used: 0, active: true });
  await expect(shop.addCoupon({ code: ' SPRING ' })).rejects.toThrow(/409.*code_taken/);
  expect(await orderWith(shop, 'spring')).toBe(100);
  await shop.seller.delete(`${shop.path}/coupons/${coupon.id}`);
  expect(await orderWith(shop, 'spring')).toBe('coupon_unknown');
  const again = await shop.addCoupon({ code: 'spring' });
  expect((await shop.seller.get(`${shop.path}/coupons?q=spr`)).items).toEqual([again]);
});

test('an edit is checked against the whole coupon', async () => {
  const shop = await openShop(server);
  const coupon = await shop.addCoupon({ type: 'fixed', value: 500, startsAt: '2020-03-01' });
  await orderWith(shop, 'SAVE');
  await orderWith(shop, 'SAVE');
  const edit = async body => (await shop.seller.send('PATCH', `${shop.path}/coupons/${coupon.id}`, body)).body;
  expect((await edit({ type: 'percent' })).fields).toHaveProperty('value');
  expect((await edit({ endsAt: '2020-02-29' })).fields).toHaveProperty('endsAt');
  expect((await edit({ endsAt: '2021-02-29' })).fields).toHaveProperty('endsAt');
  expect((await edit({ maxUses: 1 })).fields).toHaveProperty('maxUses');
  expect(await edit({ maxUses: 2, used: 0 })).toEqual({ ...coupon, maxUses: 2, used: 2 });
  expect(await orderWith(shop, 'SAVE')).toBe('coupon_used_up');
});

test('a Bangkok coupon that ends on 22 February is valid at 23:59 there, and refused a minute later', async () => {
  server.setTime('2031-02-22T16:59:00Z');
  const shop = await openShop(server, { timeZone: 'Asia/Bangkok' });
  await shop.addCoupon({ endsAt: '2031-02-22' });
  expect(await orderWith(shop, 'SAVE')).toBe(100);
  server.setTime('2031-02-22T17:00:00Z');
  expect(await orderWith(shop, 'SAVE')).toBe('coupon_expired');
  expect((await shop.addCoupon({ code: 'NEXT' })).startsAt).toBe('2031-02-23');
});

test('a last day in the past ends a coupon whose first day is today by default', async () => {
  const shop = await openShop(server);
  await shop.addCoupon({ code: 'OLD', endsAt: '2020-01-01' });
  expect(await orderWith(shop, 'OLD')).toBe('coupon_expired');
  const path = `${shop.path}/coupons/${(await shop.addCoupon()).id}`;
  const ended = await shop.seller.patch(path, { endsAt: '2020-01-01' });
  expect(await orderWith(shop, 'SAVE')).toBe('coupon_expired');
  expect(await shop.seller.patch(path, { ...ended, value: 20 })).toEqual({ ...ended, value: 20 });
  await expect(shop.seller.patch(path, { startsAt: '2021-01-01' })).rejects.toThrow(/422.*endsAt/);
  await expect(shop.addCoupon({ code: 'NEVER', startsAt: '2021-01-01', endsAt: '2020-01-01' })).rejects.toThrow(/422.*endsAt/);
});

test('a Turkish code is taken as typed on any keyboard, and a coupon of nothing is refused', async () => {
  const shop = await openShop(server);
  await shop.addCoupon({ code: 'İNDİRİM' });
  expect(await orderWith(shop, 'indirim')).toBe(100);
  await expect(shop.addCoupon({ code: 'NIL', type: 'fixed', value: 0 })).rejects.toThrow(/422/);
});
