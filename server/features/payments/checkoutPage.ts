import type { FastifyReply } from 'fastify';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { awaitsCard, isLatePayment } from '@storefront/core/rules/orders/cardSteps';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import type { Backend } from '../../backend';
import type { CheckoutForm } from '../../gateways/payment/gateway';
import { sendPage } from '../../http/page';
import { priceText } from '../../priceText';
import { checkoutUrlOf } from '../orders/buyerView';
import { payBy } from './outcomes';
import type { Checkout } from './queries';

/** `order` is there for an online order, and not for a POS cart. */
export interface CheckoutState {
  checkout: Checkout;
  order?: ShopOrder;
}

type Message = [heading: string, detail: string];

/** Why there is nothing to pay any more, or null while there is. */
export function endingOf(backend: Backend, { checkout, order }: CheckoutState): Message | null {
  if (checkout.status === 'failed')
    return [
      'Declined',
      order ? 'Nothing was charged, and the order is cancelled.' : 'Nothing was charged. Go back to the app, where the cart is waiting.',
    ];
  if (checkout.status === 'paid') {
    if (!order) return ['Paid', 'Go back to the app for the receipt.'];
    if (order.timeline.some(isLatePayment))
      return ['Paid too late', 'The order had already been cancelled, so this payment goes back to the card.'];
    return [
      'Paid',
      isClosed(order) ? 'The order has since been cancelled or refunded.' : 'The shop has your order. You can close this page.',
    ];
  }
  if (order && (!awaitsCard(order) || backend.now() >= payBy(order)))
    return ['Cancelled', 'This order is no longer open. Please order again.'];
  if (checkout.gateway !== backend.gateway.name)
    return ['No longer available', 'The shop has changed how it takes cards. Please start again.'];
  return null;
}

const formOf = ({ gateway }: Backend): CheckoutForm | undefined => (typeof gateway.checkout === 'function' ? undefined : gateway.checkout);

function sendFramed(reply: FastifyReply, backend: Backend, content: Markup): FastifyReply {
  const { title = 'Card payment', warning } = formOf(backend) ?? {};
  return sendPage(reply, title, html`${warning && html`<p class="warning">${warning}</p>`}${content}`);
}

const message = ([heading, detail]: Message): Markup =>
  html`<section role="status">
    <p class="amount">${heading}</p>
    <p>${detail}</p>
  </section>`;

const buttons = (form: CheckoutForm): Markup =>
  html`<p>${form.instruction}</p>
    <form method="post">
      ${form.buttons.map(({ outcome, label, look }) => html`<button name="outcome" value="${outcome}" class="${look}">${label}</button>`)}
    </form>`;

function waiting(backend: Backend, { id }: Checkout): Markup {
  const url = checkoutUrlOf(backend, id);
  return html`${message(['Not confirmed yet', 'The payment service has not confirmed this payment.'])}
    <a href="${url}/return">Check again</a><a href="${url}">Go to the payment page</a>`;
}

export function sendCheckoutPage(reply: FastifyReply, backend: Backend, state: CheckoutState): FastifyReply {
  const { checkout, order } = state;
  const ending = endingOf(backend, state);
  const form = formOf(backend);
  return sendFramed(
    reply,
    backend,
    html`<section>
        <h2><bdi>${checkout.storeName}</bdi>${order && ` · Order #${order.number}`}</h2>
        <p class="amount">${priceText(checkout.amount, checkout.currency)}</p>
      </section>
      ${ending ? message(ending) : form ? buttons(form) : waiting(backend, checkout)}`
  );
}

export const sendProblemPage = (reply: FastifyReply, backend: Backend, detail: string): FastifyReply =>
  sendFramed(reply, backend, message(['That did not work', detail]));
