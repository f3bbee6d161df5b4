import type { ShopRun } from '@storefront/core/contract/runs';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { itemsText, mapLink, stopSection, type PageContext } from './driverStop';
import { canUndoPickup, toRun, type RunInFull } from './runQueries';

/** What the page has to say about the last thing that the driver sent. */
export interface Remark {
  problem?: string;
  /** The stop whose Delivered did not go through. */
  check?: unknown;
}

export const LAPSED_PAGE = html`<section>
  <p class="amount">This link no longer works</p>
  <p>A link works until a day after its last stop. Ask the shop if you need anything more.</p>
</section>`;

function pickupSection({ stops }: RunInFull, context: PageContext): Markup | undefined {
  const live = stops.map(stop => stop.delivery).filter(delivery => isLive(delivery.status));
  const [first] = live;
  if (!first) return undefined;
  const isPickedUp = live.every(delivery => delivery.status === 'picked_up');
  const canUndo = stops.some(stop => canUndoPickup(stop, context.now));
  // The button keeps its place, so that a double tap cannot land on a stop.
  return html`<section>
    <h2>${isPickedUp ? 'Picked up from' : 'Pick up from'}</h2>
    <p><strong>${context.store.name}</strong><br />${first.pickupAddress}</p>
    <div class="pair">
      ${mapLink(first.pickupAddress, first.pickupApproximate ? null : first.pickup, context)}
      ${canUndo && html`<form method="post"><button name="status" value="undo" class="quiet">Undo pickup</button></form>`}
    </div>
    <form method="post">
      ${isPickedUp ? html`<button disabled>✓ Picked up</button>` : html`<button name="status" value="picked_up">Picked up</button>`}
    </form>
  </section>`;
}

/** What the driver has to settle at the shop, besides the cash. */
const looseEnds = ({ stops }: ShopRun, price: (amount: number) => string): Markup[] =>
  stops.map(
    ({ number, notCollected, toReturn }) =>
      html`${notCollected > 0 && html`<p>Not collected for #${number}: <strong>${price(notCollected)}</strong></p>`}
      ${toReturn.length > 0 && html`<p>Bring back from #${number}: <strong>${itemsText(toReturn)}</strong></p>`}`
  );

/** The whole run as it stands. It has no script, and each question is already on it, so a stop costs one request. */
export function runPage(run: RunInFull, context: PageContext, { problem, check }: Remark): Markup {
  const summary = toRun(run);
  const { stops, toCollect, cashToHandIn, endedAt } = summary;
  const { price } = context;
  const left = stops.filter(stop => isLive(stop.status));
  const progress = html`<p><strong>${left.length} of ${stops.length} ${stops.length === 1 ? 'stop' : 'stops'} to go</strong></p>
    <p class="soft">${price(toCollect)} to collect · ${price(cashToHandIn)} cash in hand</p>
    ${looseEnds(summary, price)}<a href="?">Check for changes</a>`;
  const ending = html`<h2>The run is finished. Cash to hand in</h2>
    <p class="amount">${price(cashToHandIn)}</p>
    ${looseEnds(summary, price)}`;
  const sections = run.stops.map((stop, index) => {
    const next = stops.slice(index + 1).find(later => isLive(later.status)) ?? left[0];
    const onward = next && html`<a class="onward" href="#stop-${next.deliveryId}">Next stop</a>`;
    return stopSection(stop, index + 1, context, stop.delivery.id === check, onward);
  });
  return html`${problem && html`<p class="warning" role="alert">${problem}</p>`} ${!endedAt && html`<section>${progress}</section>`}
  ${pickupSection(run, context)} ${sections} ${endedAt && html`<section>${ending}</section>`}`;
}
