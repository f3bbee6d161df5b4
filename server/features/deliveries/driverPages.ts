import type { ShopDelivery } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { LIMITS } from '@storefront/core/rules/limits';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { priceText } from '../../priceText';

/** All that a driver's link gives sight of. */
export interface DriverJob {
  delivery: ShopDelivery;
  order: ShopOrder;
  store: ShopStore;
}

const USUAL_REASONS = ['Nobody home', 'Address not found', 'Buyer refused it'];
// It keeps its place, so that a double tap cannot land on Delivered.
const PICKED_UP = html`<button disabled>✓ Picked up</button>`;
const BACK = html`<a href="">Back to the delivery</a>`;

const amountDue = ({ order, store }: DriverJob): string => priceText(order.due, store.currency);
const warning = (text?: string): Markup => html`${text && html`<p class="warning" role="alert">${text}</p>`}`;

export const messagePage = (heading: string, text: string): Markup =>
  html`<section>
    <p class="amount">${heading}</p>
    <p>${text}</p>
  </section>`;

export function jobPage(job: DriverJob, problem?: string): Markup {
  const { delivery, order, store } = job;
  const phone = order.customer?.phone;
  const isPickedUp = delivery.status === 'picked_up';
  return html`${warning(problem)}
    <section>
      <h2>${isPickedUp ? 'Picked up from' : 'Pick up from'}</h2>
      <p><strong>${store.name}</strong></p>
      <p>${delivery.pickupAddress}</p>
    </section>
    <section>
      <h2>Deliver to</h2>
      <p><strong>${order.customer?.name}</strong></p>
      <p>${delivery.dropoffAddress}</p>
      ${order.note && html`<p class="soft">Buyer's note: ${order.note}</p>`}
      ${phone && html`<a href="tel:${phone.replace(/[^\d+]/g, '')}">Call ${phone}</a>`}
    </section>
    <section>
      <h2>To collect</h2>
      ${order.due > 0 ? html`<p class="amount">${amountDue(job)}</p>` : html`<p><strong>Nothing. It is paid.</strong></p>`}
    </section>
    <form method="post">
      ${isPickedUp ? PICKED_UP : html`<button name="status" value="picked_up">Picked up</button>`}
      <button name="status" value="delivered" class="${isPickedUp ? 'pay' : 'plain'}">Delivered</button>
      <button name="status" value="failed" class="danger">Failed</button>
    </form>`;
}

export const collectPage = (job: DriverJob, problem?: string): Markup =>
  html`${warning(problem)}
    <section>
      <h2>Did you collect this?</h2>
      <p class="amount">${amountDue(job)}</p>
    </section>
    <form method="post">
      <input type="hidden" name="status" value="delivered" />
      <input type="hidden" name="due" value="${job.order.due}" />
      <button name="collect" value="cash" class="pay">Collected in cash</button>
      <button name="collect" value="card" class="plain">Collected by card</button>
      <button name="collect" value="none" class="plain">Not collected</button>
    </form>
    ${BACK}`;

export const reasonPage = (problem?: string): Markup =>
  html`${warning(problem)}
    <section>
      <h2>Why did it fail?</h2>
      <form method="post">
        <input type="hidden" name="status" value="failed" />
        ${USUAL_REASONS.map(reason => html`<button name="reason" value="${reason}" class="plain">${reason}</button>`)}
      </form>
    </section>
    <section>
      <form method="post">
        <input type="hidden" name="status" value="failed" />
        <label for="reason">Another reason</label>
        <input id="reason" name="reason" required maxlength="${LIMITS.note}" autocomplete="off" />
        <button class="danger">Report as failed</button>
      </form>
    </section>
    ${BACK}`;
