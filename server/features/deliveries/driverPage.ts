import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { html, type Markup } from '@storefront/core/rules/text/markup';
import { priceText } from '../../priceText';
import { mapLink, stopSection, type Setting } from './driverStop';
import { toRun, type RunInFull } from './runQueries';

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

function pickupSection({ stops }: RunInFull, setting: Setting): Markup | undefined {
  const live = stops.map(stop => stop.delivery).filter(delivery => isLive(delivery.status));
  const [first] = live;
  if (!first) return undefined;
  const isPickedUp = live.every(delivery => delivery.status === 'picked_up');
  // The button keeps its place, so that a double tap cannot land on a stop.
  return html`<section>
    <h2>${isPickedUp ? 'Picked up from' : 'Pick up from'}</h2>
    <p><strong>${setting.store.name}</strong><br />${first.pickupAddress}</p>
    ${mapLink(first.pickupAddress, first.pickupApproximate ? null : first.pickup, setting)}
    <form method="post">
      ${isPickedUp ? html`<button disabled>✓ Picked up</button>` : html`<button name="status" value="picked_up">Picked up</button>`}
    </form>
  </section>`;
}

/** The whole run as it stands. It has no script, and each question is already on it, so a stop costs one request. */
export function runPage(run: RunInFull, setting: Setting, { problem, check }: Remark): Markup {
  const { stops, toCollect, cashToHandIn, endedAt } = toRun(run);
  const price = (amount: number): string => priceText(amount, setting.store.currency);
  const left = stops.filter(stop => isLive(stop.status)).length;
  const progress = html`<p><strong>${left} of ${stops.length} ${stops.length === 1 ? 'stop' : 'stops'} to go</strong></p>
    <p class="soft">${price(toCollect)} to collect · ${price(cashToHandIn)} cash in hand</p>
    <a href="?">Check for changes</a>`;
  const ending = html`<h2>The run is finished. Cash to hand in</h2>
    <p class="amount">${price(cashToHandIn)}</p>`;
  return html`${problem && html`<p class="warning" role="alert">${problem}</p>`} ${!endedAt && html`<section>${progress}</section>`}
  ${pickupSection(run, setting)} ${run.stops.map((stop, index) => stopSection(stop, index + 1, setting, stop.delivery.id === check))}
  ${endedAt && html`<section>${ending}</section>`}`;
}
