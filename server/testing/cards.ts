import type { Shop } from './shop';

/** Presses a button of the checkout page. */
export async function sendOutcome({ checkoutUrl }: { checkoutUrl: string }, outcome = 'paid') {
  const response = await fetch(checkoutUrl, { method: 'POST', body: new URLSearchParams({ outcome }) });
  return { status: response.status, page: await response.text() };
}

/** Places an online order and pays it on the test gateway. Returns it as the seller sees it. */
export async function placePaid(shop: Shop, lines, fields = {}, outcome = 'paid') {
  const order = await shop.place(lines, { paymentMethod: 'card', ...fields });
  await sendOutcome(order, outcome);
  return shop.reload(order);
}
