import { DateTime } from 'luxon';
import type { Point } from '@storefront/core/contract/common';
import type { DeliveryStatus } from '@storefront/core/contract/deliveries';
import type { ShopStore } from '@storefront/core/contract/stores';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { cashHeldFrom, doorPayments, overpayments, toGiveBack } from '@storefront/core/rules/delivery/driverMoney';
import { shownAtStop, undoableReport } from '@storefront/core/rules/delivery/driverReports';
import { goodsToReturn, notCollectedAt, wasHandedOver } from '@storefront/core/rules/delivery/stopOutcome';
import { LIMITS } from '@storefront/core/rules/limits';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { unitsLeft } from '@storefront/core/rules/orders/orderItems';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { dialString } from '@storefront/core/rules/text/phones';
import { canUndoPickup, type Stop } from './runQueries';

export interface PageContext {
  store: ShopStore;
  now: string;
  price: (amount: number) => string;
  /** Apple's devices do not open `geo:` links. */
  isApple: boolean;
}

const USUAL_REASONS = ['Nobody home', 'Address not found', 'Buyer refused it'];

const OUTCOMES: Partial<Record<DeliveryStatus, Markup>> = {
  delivered: html`<p class="done">✓ Delivered</p>`,
  failed: html`<p><strong>Failed.</strong> The shop can see why. Take the parcel back.</p>`,
  cancelled: html`<p class="warning">Cancelled by the shop. Do not deliver it.</p>`,
};
const DELIVERED_ANYWAY = html`<p><strong>This stop had already ended.</strong> The shop can see that you delivered it.</p>`;

const degreesOf = ({ lat, lng }: Point): string[] => [lat.toFixed(6), lng.toFixed(6)];

/** Opens the phone's own map app at the point or, where only the town is known, has it search for the address. */
export function mapLink(address: string, point: Point | null, { isApple }: PageContext): Markup {
  const spot = point && degreesOf(point).join(',');
  const place = spot ?? encodeURIComponent(address);
  const url = isApple ? `https://maps.apple.com/?daddr=${place}` : `geo:${spot ?? '0,0'}?q=${place}`;
  return html`<a href="${url}">Open in maps</a>`;
}

function timeText(at: string, { store, now }: PageContext): string {
  const time = DateTime.fromISO(at, { zone: store.timeZone, locale: 'en-US' });
  return time.toFormat(time.hasSame(DateTime.fromISO(now, { zone: store.timeZone }), 'day') ? 'h:mm a' : "h:mm a 'on' ccc d LLL");
}

export const itemsText = (items: { name: string; qty: number }[]): string => items.map(({ name, qty }) => `${qty} × ${name}`).join(', ');

function report({ delivery, order }: Stop, status: string, controls: Markup): Markup {
  const fields = Object.entries({ stop: delivery.id, status, ...shownAtStop(order, delivery.id) });
  return html`<form method="post">
    ${fields.map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}${controls}
  </form>`;
}

/** A button that opens a question, with no script and no request. A browser that has no popovers shows the question in place. */
function question(id: string, label: string, look: string, content: Markup): Markup {
  return html`<button type="button" class="${look}" popovertarget="${id}">${label}</button>
    <div id="${id}" popover>
      ${content}<button type="button" class="quiet" popovertarget="${id}" popovertargetaction="hide">Back</button>
    </div>`;
}

function outcomeButtons(stop: Stop, due: string): Markup {
  const { delivery, order } = stop;
  const collected = html`<button name="collect" value="cash" class="pay">Collected in cash</button>
    <button name="collect" value="card" class="plain">Collected by card</button>
    <button name="collect" value="none" class="plain">Not collected</button>`;
  const handover = html`<h3>Order #${order.number}: did you collect this?</h3>
    <p class="amount">${due}</p>
    ${report(stop, 'delivered', collected)}`;
  const delivered = report(stop, 'delivered', html`<button class="pay">Delivered</button>`);
  const usual = html`${USUAL_REASONS.map(reason => html`<button name="reason" value="${reason}" class="plain">${reason}</button>`)}`;
  const typed = html`<label>Another reason <input name="reason" required maxlength="${LIMITS.note}" autocomplete="off" /></label>
    <button class="danger">Report as failed</button>`;
  const why = html`<h3>Order #${order.number}: why did it fail?</h3>
    ${report(stop, 'failed', usual)}${report(stop, 'failed', typed)}`;
  return html`<div class="pair">
    ${question(`failed-${delivery.id}`, 'Failed', 'danger', why)}
    ${order.due > 0 ? question(`delivered-${delivery.id}`, 'Delivered', 'pay', handover) : delivered}
  </div>`;
}

function liveDetails(stop: Stop, context: PageContext): Markup {
  const { delivery, order } = stop;
  const { phone, name } = order.customer ?? {};
  const dial = dialString(phone);
  const time = order.readyBy ?? order.wantedAt;
  const takenOff = goodsToReturn(order, delivery);
  const due = context.price(order.due);
  return html`<p><strong>${name}</strong><br />${delivery.dropoffAddress}</p>
    ${!delivery.dropoffMatch && !delivery.dropoffApproximate && html`<p class="soft">Exact spot: ${degreesOf(delivery.dropoff).join(', ')}</p>`}
    ${time && html`<p>${order.readyBy ? 'Promised' : 'Wanted'} by <strong>${timeText(time, context)}</strong></p>`}
    <div class="links">
      ${mapLink(delivery.dropoffAddress, delivery.dropoffApproximate ? null : delivery.dropoff, context)}
      ${dial ? html`<a href="tel:${dial}">Call ${phone}</a>` : phone && html`<p>Phone: ${phone}</p>`}
    </div>
    <ul>
      ${unitsLeft(order).map(({ qty, name }) => html`<li>${qty} × ${name}</li>`)}
    </ul>
    ${takenOff.length > 0 && html`<p class="warning">Taken off the order, so take it back to the shop: ${itemsText(takenOff)}</p>`}
    ${order.note && html`<p class="soft">Buyer's note: ${order.note}</p>`}
    ${order.due > 0 ? html`<p class="amount">Collect ${due}</p>` : html`<p class="done">Nothing is due. It is paid.</p>`}
    ${outcomeButtons(stop, due)}`;
}

function giveBackNotice(stop: Stop, price: (amount: number) => string): Markup | undefined {
  const { delivery, order } = stop;
  const amount = toGiveBack(order, delivery.id);
  if (amount === 0) return undefined;
  const byCard = overpayments(order, delivery.id).some(entry => entry.method === 'card');
  const kept = sumOf(doorPayments(order, delivery.id), payment => payment.amount);
  const rest = kept > 0 && `, and keep the other ${price(kept)}`;
  return html`<p class="warning" role="alert">
      You took ${price(amount)} that is not due. Give it back${byCard && ' to the card'}${rest}. If you cannot, tell the shop.
    </p>
    ${report(stop, 'gave_back', html`<button>I gave back ${price(amount)}</button>`)}`;
}

/** A stop that has ended shows its outcome and none of the buyer's details. `onward` is a link to the stop that comes next. */
export function stopSection(stop: Stop, place: number, context: PageContext, mustCheck: boolean, onward?: Markup): Markup {
  const { delivery, order } = stop;
  const { price } = context;
  const cash = cashHeldFrom(order, delivery.id);
  const owed = notCollectedAt(order, delivery);
  const isOpen = isLive(delivery.status);
  const isHandedOver = wasHandedOver(order, delivery);
  const outcome = isHandedOver && delivery.status !== 'delivered' ? DELIVERED_ANYWAY : OUTCOMES[delivery.status];
  const canUndo = undoableReport(order, delivery.id, context.now).length > 0 && !canUndoPickup(stop, context.now);
  const nothing = doorPayments(order, delivery.id).length > 0 ? 'Nothing more' : 'Nothing';
  const change = isOpen
    ? `The shop changed this order, so it is not marked delivered yet. ${order.due > 0 ? price(order.due) : nothing} is due now. Check it and tap Delivered again.`
    : 'This stop had already ended, so it is not marked delivered. If you handed the parcel over, tell the shop.';
  return html`<section id="stop-${delivery.id}" class="stop ${onward && 'alone'}" aria-label="Stop ${place}">
    <h2>Stop ${place} · Order #${order.number}</h2>
    ${mustCheck && !isHandedOver && html`<p class="warning" role="alert">${change}</p>`} ${giveBackNotice(stop, price)}
    ${isOpen ? liveDetails(stop, context) : outcome}
    ${cash > 0 && html`<p class="soft">You hold ${price(cash)} in cash from this stop.</p>`}
    ${owed > 0 && html`<p class="soft">${price(owed)} not collected.</p>`}
    ${
      canUndo &&
      html`<div class="pair">
        ${report(stop, 'undo', html`<button class="plain">Undo</button>`)}
        <p class="soft">Works for a minute</p>
      </div>`
    }
    ${!isOpen && onward}
  </section>`;
}
