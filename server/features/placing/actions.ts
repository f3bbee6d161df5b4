import type { Account } from '@storefront/core/contract/accounts';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { OrderCart } from '@storefront/core/contract/orders';
import type { ShopStore } from '@storefront/core/contract/stores';
import { openOrder } from '@storefront/core/rules/orders/newOrder';
import { keptFromSeller } from '@storefront/core/rules/orders/orderFacts';
import { isPausedAt } from '@storefront/core/rules/orders/pause';
import { requireWantable } from '@storefront/core/rules/orders/orderTimes';
import { productLine, unitPriceFor } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import { conflict, missing, tooOften } from '@storefront/core/rules/refusal';
import { takesCardsOnline } from '../../gateways/payment/gateway';
import { customerForBuyer, customerForSeller } from '../customers/actions';
import { newPaymentRef, openPayment } from '../payments/actions';
import { payBy } from '../payments/outcomes';
import { productsById } from '../products/queries';
import { loadPublishedStore, loadStore } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';
import { checkedPrice } from '../orders/checkedPrice';
import { countUnansweredUnpaid } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';

const MOST_UNANSWERED_UNPAID = 30;

async function orderFromCart(tx: StoreTx, store: ShopStore, customer: ShopCustomer, cart: OrderCart): Promise<ShopOrder> {
  const products = await productsById(
    tx,
    cart.lines.map(line => line.productId)
  );
  const lines = cart.lines.map(({ productId, qty }) => {
    const product = products.get(productId);
    if (!product?.active || product.deleted) throw missing('product');
    return productLine(product, qty, unitPriceFor(product, store.audience, customer));
  });
  const { fulfilment, paymentMethod, deliveryAddress = null, deliveryLat = null, deliveryLng = null, note = null, wantedAt = null } = cart;
  if (wantedAt) requireWantable(wantedAt, tx.now);
  const draft = {
    ...(await checkedPrice(tx, store, { lines, tax: taxTermsFor(store.tax, customer) }, cart)),
    ...(fulfilment === 'delivery' && { deliveryAddress, deliveryLat, deliveryLng }),
    storeId: store.id,
    number: ++tx.counters.lastNumber,
    customerId: customer.id,
    customer: { name: customer.name, email: customer.email, phone: customer.phone },
    fulfilment,
    paymentMethod,
    note,
    wantedAt,
  };
  return openOrder(draft, tx);
}

/** Keeps an order from the seller until its card has paid. */
async function holdForCard(tx: StoreTx, order: ShopOrder): Promise<ShopOrder> {
  if (!takesCardsOnline(tx.backend.gateway))
    throw conflict('card_unavailable', 'This shop does not take cards online. Pay on pickup or delivery.');
  const paymentRef = newPaymentRef();
  const held = await saveOrder(tx, null, keptFromSeller({ ...order, paymentRef }));
  await openPayment(tx, { paymentRef, amount: order.due, orderId: order.id });
  tx.enqueue('cardExpiry', { orderId: order.id }, payBy(order));
  return held;
}

/** An order costs its buyer nothing until it is paid, yet holds a coupon's use and the seller's attention. */
async function requireFewUnpaid(tx: StoreTx, customerId: string, buyerId: string): Promise<void> {
  if (!tx.backend.settings.rateLimit || (await countUnansweredUnpaid(tx, customerId, buyerId)) < MOST_UNANSWERED_UNPAID) return;
  throw tooOften(`You have ${MOST_UNANSWERED_UNPAID} unpaid orders that this shop has not answered yet. Wait for it, or cancel one.`, 600);
}

export async function placeBuyerOrder(tx: StoreTx, buyer: Account, body: BodyOf<'POST /buyer/orders'>): Promise<ShopOrder> {
  const store = await loadPublishedStore(tx);
  const customer = await customerForBuyer(tx, buyer, body.customer);
  const contact = { name: body.customer.name, phone: body.customer.phone ?? null, email: buyer.email };
  const order = { ...(await orderFromCart(tx, store, { ...customer, ...contact }, body)), buyerId: buyer.id };
  if (isPausedAt(store, tx.now) && isPausedAt(store, order.wantedAt ?? tx.now)) {
    throw conflict(
      'store_paused',
      store.pauseMessage ?? 'This shop has paused its online orders. Order for a later time, or try again then.'
    );
  }
  if (order.due > 0) await requireFewUnpaid(tx, customer.id, buyer.id);
  return order.paymentMethod === 'card' && order.due > 0 ? holdForCard(tx, order) : saveOrder(tx, null, order);
}

export async function enterOrder(tx: StoreTx, body: BodyOf<'POST /stores/:id/orders'>): Promise<ShopOrder> {
  const customer = await customerForSeller(tx, body);
  return saveOrder(tx, null, await orderFromCart(tx, await loadStore(tx), customer, body));
}
