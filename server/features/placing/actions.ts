import type { Account } from '@storefront/core/contract/accounts';
import type { ShopCustomer } from '@storefront/core/contract/customers';
import type { BodyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { OrderCart } from '@storefront/core/contract/orders';
import type { ShopStore } from '@storefront/core/contract/stores';
import { deliveryFeeOf } from '@storefront/core/rules/orders/deliveryFee';
import { openOrder } from '@storefront/core/rules/orders/newOrder';
import { keptFromSeller } from '@storefront/core/rules/orders/orderFacts';
import { requireWithinTerms } from '@storefront/core/rules/orders/shopTerms';
import { requireComingTime } from '@storefront/core/rules/orders/orderTimes';
import { goodsSubtotal, productLine, unitPriceFor } from '@storefront/core/rules/money/pricing';
import { taxTermsFor } from '@storefront/core/rules/money/tax';
import { conflict, found, tooOften } from '@storefront/core/rules/refusal';
import { takesCardsOnline } from '../../gateways/payment/gateway';
import { customerForBuyer, customerForSeller } from '../customers/actions';
import { findBuyerCustomer } from '../customers/queries';
import { priceText } from '../../priceText';
import { newPaymentRef, openPayment } from '../payments/actions';
import { payBy } from '../payments/outcomes';
import { offersFor, type Offer } from '../products/queries';
import { loadPublishedStore, loadStore } from '../stores/queries';
import type { StoreTx } from '../../store/storeWriter';
import { checkedPrice } from '../orders/checkedPrice';
import { countUnansweredUnpaid } from '../orders/queries';
import { saveOrder } from '../orders/saveOrder';

const MOST_UNANSWERED_UNPAID = 30;

/** All that drafting an order needs. It writes nothing, so a quote runs it outside a transaction. */
type Reader = Pick<StoreTx, 'backend' | 'db' | 'storeId' | 'now' | 'newId'>;

/** `meters` is the way from the shop to the door, where that is known exactly. */
type BuyerCart = OrderCart & { meters: number | undefined };

/** The order that a cart makes, still without its number and its customer. */
async function draftOrder(
  reader: Reader,
  store: ShopStore,
  customer: ShopCustomer | undefined,
  cart: OrderCart & { deliveryFee?: number }
): Promise<{ order: ShopOrder; products: Offer[] }> {
  const products = await offersFor(reader, cart.lines);
  const lines = cart.lines.map(({ productId, qty, note }) => {
    const product = found(products.get(productId), 'product');
    return { note: note ?? undefined, ...productLine(product, qty, unitPriceFor(product, store.audience, customer)) };
  });
  const { fulfilment, paymentMethod, deliveryAddress = null, deliveryLat = null, deliveryLng = null, note = null, wantedAt = null } = cart;
  requireComingTime('wantedAt', wantedAt, reader.now);
  const price = await checkedPrice(
    reader,
    store,
    { lines, tax: taxTermsFor(store.tax, customer), delivery: deliveryFeeOf(store.ordering, cart) },
    cart
  );
  const address = fulfilment === 'delivery' && { deliveryAddress, deliveryLat, deliveryLng };
  const order = openOrder({ storeId: store.id, number: 0, fulfilment, paymentMethod, note, wantedAt, ...price, ...address }, reader);
  return { order, products: [...products.values()] };
}

function requireExpectedTotal({ total }: ShopOrder, { expectedTotal = total }: OrderCart, { currency }: ShopStore): void {
  if (total !== expectedTotal) throw conflict('price_changed', `The total is now ${priceText(total, currency)}.`);
}

const numbered = (tx: StoreTx, order: ShopOrder, { id, name, email, phone }: ShopCustomer): ShopOrder => ({
  ...order,
  number: ++tx.counters.lastNumber,
  customerId: id,
  customer: { name, email, phone },
});

const paysOnline = (order: ShopOrder): boolean => order.paymentMethod === 'card' && order.due > 0;

/** Keeps an order from the seller until its card has paid. */
async function holdForCard(tx: StoreTx, order: ShopOrder): Promise<ShopOrder> {
  const paymentRef = newPaymentRef();
  const held = await saveOrder(tx, null, keptFromSeller({ ...order, paymentRef }));
  await openPayment(tx, { paymentRef, amount: order.due, orderId: order.id });
  tx.enqueue('cardExpiry', { orderId: order.id }, payBy(order));
  return held;
}

/** An order costs its buyer nothing until it is paid, yet holds a coupon's use and the seller's attention. */
async function requireFewUnpaid(reader: Reader, customerId: string, buyerId: string): Promise<void> {
  if (!reader.backend.settings.rateLimit || (await countUnansweredUnpaid(reader, customerId, buyerId)) < MOST_UNANSWERED_UNPAID) return;
  throw tooOften(`You have ${MOST_UNANSWERED_UNPAID} unpaid orders that this shop has not answered yet. Wait for it, or cancel one.`, 600);
}

/** Every refusal that a buyer can get is raised here, so a quote and the order that follows it agree. */
async function draftForBuyer(
  reader: Reader,
  store: ShopStore,
  buyer: Account,
  customer: ShopCustomer | undefined,
  cart: BuyerCart
): Promise<ShopOrder> {
  const { order, products } = await draftOrder(reader, store, customer, cart);
  const { fulfilment, wantedAt, lines } = order;
  const wish = { fulfilment, wantedAt, products, goodsPrice: goodsSubtotal(lines), meters: cart.meters };
  requireWithinTerms(store, wish, reader.now, amount => priceText(amount, store.currency));
  requireExpectedTotal(order, cart, store);
  if (customer && order.due > 0) await requireFewUnpaid(reader, customer.id, buyer.id);
  if (paysOnline(order) && !takesCardsOnline(reader.backend.gateway)) {
    throw conflict('card_unavailable', 'This shop does not take cards online. Pay on pickup or delivery.');
  }
  return { ...order, buyerId: buyer.id };
}

export async function quoteOrder(reader: Reader, buyer: Account, cart: BuyerCart): Promise<ShopOrder> {
  return draftForBuyer(reader, await loadPublishedStore(reader), buyer, await findBuyerCustomer(reader, buyer), cart);
}

export async function placeBuyerOrder(tx: StoreTx, buyer: Account, cart: BodyOf<'POST /buyer/orders'> & BuyerCart): Promise<ShopOrder> {
  const store = await loadPublishedStore(tx);
  const customer = await customerForBuyer(tx, buyer, cart.customer);
  const contact = { name: cart.customer.name, phone: cart.customer.phone ?? null, email: buyer.email };
  const order = numbered(tx, await draftForBuyer(tx, store, buyer, customer, cart), { ...customer, ...contact });
  return paysOnline(order) ? holdForCard(tx, order) : saveOrder(tx, null, order);
}

export async function enterOrder(tx: StoreTx, body: BodyOf<'POST /stores/:id/orders'>): Promise<ShopOrder> {
  const [store, customer] = [await loadStore(tx), await customerForSeller(tx, body)];
  const { order } = await draftOrder(tx, store, customer, body);
  requireExpectedTotal(order, body, store);
  return saveOrder(tx, null, numbered(tx, order, customer));
}
