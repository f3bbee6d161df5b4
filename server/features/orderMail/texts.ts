import { DateTime } from 'luxon';
import type { OrderRefund, Parcel, ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { hasReachedSeller, isClosed } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf, joinUnits } from '@storefront/core/rules/orders/orderItems';
import { byTender, keptTotal, remainingValue } from '@storefront/core/rules/orders/orderMoney';
import { partsOf } from '@storefront/core/rules/orders/statement';
import type { Mail } from '../../gateways/mail';
import { priceText } from '../../priceText';
import { HEADLINES, type News } from './news';
import { statementText, unitsText } from './statementText';

type Paragraph = string | false | null | undefined;
type Words = Pick<Mail, 'subject' | 'text'>;

interface Story extends News {
  order: ShopOrder;
  store: ShopStore;
  isGiftCardVoid: boolean;
}

const lines = (...parts: Paragraph[]): string => parts.filter(Boolean).join('\n');
const paragraphs = (...parts: Paragraph[]): string => `${parts.filter(Boolean).join('\n\n')}\n`;

function addedItems({ order, store, addedLineIds }: Story): string {
  const added = itemsOf({ lines: order.lines.filter(line => addedLineIds.includes(line.id)) });
  return lines('Added to the order:', ...added.map(item => `${unitsText(item)}, ${priceText(item.net, store.currency)}`));
}

function takenOff({ order, store }: Story, refund: OrderRefund): string {
  if (refund.lines.length === 0) return `Taken off the price: ${priceText(refund.amount, store.currency)}`;
  const units = order.lines.map(line => ({ ...line, qty: sumOf(refund.lines, ({ lineId, qty }) => (lineId === line.id ? qty : 0)) }));
  return lines('Taken off the order:', ...joinUnits(units).map(unitsText));
}

const dueTime = ({ dueAt }: ShopOrder, { timeZone }: ShopStore): string =>
  DateTime.fromISO(dueAt, { zone: timeZone, locale: 'en-US' }).toFormat("h:mm a 'on' cccc d LLLL");

const tracking = ({ carrier, trackingNumber, trackingUrl }: Parcel): string =>
  lines(`Sent with ${carrier}`, trackingNumber && `Tracking number: ${trackingNumber}`, trackingUrl);

function explanation({ topic, order, store }: Story): Paragraph {
  if (topic === 'arrived') {
    return lines(
      'The shop has yet to accept it. We will write again when it answers.',
      order.wantedAt && `You asked for ${dueTime(order, store)}.`
    );
  }
  if (topic === 'rejected') return `Reason: ${order.rejectReason}`;
  if (topic === 'cancelled' && !hasReachedSeller(order)) return 'Its card payment was not completed.';
  if (topic === 'cancelled' && keptTotal(order) > 0)
    return `The shop keeps ${priceText(keptTotal(order), store.currency)} of what you paid.`;
  if (topic === 'notConfirmed' || topic === 'notAccepted' || topic === 'notReady' || topic === 'notPosted')
    return 'Our earlier mail about this was a mistake. Sorry! We will write again.';
  if (topic === 'paidLate')
    return `It had already been cancelled, so the shop owes you ${priceText(order.paid.gateway, store.currency)}. We will write again once that is settled.`;
  if (topic === 'delayed') return 'The delivery did not go through. Contact the shop if you do not hear what happens next.';
  if (topic === 'posted' || topic === 'newTracking') return order.parcels.map(tracking).join('\n\n');
  if (topic !== 'confirmed' && topic !== 'accepted' && topic !== 'retimed') return null;
  return (order.readyBy ?? order.wantedAt) && `It should be ready by ${dueTime(order, store)}.`;
}

function money({ order, store, endsCardRefund, isGiftCardVoid }: Story, refund: OrderRefund): string {
  const giftCard = `your gift card ending ${order.giftCardEnding}`;
  const to = byTender(tender => (endsCardRefund && tender !== 'gateway' ? 0 : refund.to[tender]));
  const sentences = partsOf(order, { ...refund, to }).map(({ way, amount }) => {
    const price = priceText(amount, store.currency);
    return {
      cash: `${price} was refunded in cash.`,
      terminal: `${price} was refunded to your card.`,
      gateway: `${price} was refunded to your card.`,
      transfer: `${price} was refunded by transfer.`,
      byHand: `${price} was refunded to you directly by the shop.`,
      owed: `The shop owes you ${price}. We will write again once that is settled.`,
      giftCard: isGiftCardVoid
        ? `${price} was paid with ${giftCard}, which is now void. Ask the shop about it.`
        : `${price} is back on ${giftCard}.`,
    }[way];
  });
  return lines(...sentences);
}

const whereTo = (order: ShopOrder, store: ShopStore): string =>
  order.fulfilment === 'pickup' ? `Pickup at ${store.pickupAddress}` : `Delivery to ${order.deliveryAddress}`;

/** Of all that the seller types on an order, only the names of lines and the reason for rejecting it are for the buyer. */
export function buyerWords(story: Story): Words {
  const { topic, order, store, refund } = story;
  const isPartial = topic === 'refunded' && (remainingValue(order) > 0 || order.refunds.some(({ status }) => status !== 'done'));
  const headline = `${isPartial ? 'Part of your' : 'Your'} order #${order.number} from ${store.name} ${HEADLINES[topic]}`;
  const isUnderWay = !isClosed(order) && (!order.fulfilledAt || topic === 'posted');
  return {
    subject: headline,
    text: paragraphs(
      `Hello ${order.customer?.name},`,
      `${headline}.`,
      explanation(story),
      refund && (topic === 'changed' || isPartial || !isClosed(order)) && takenOff(story, refund),
      story.addedLineIds.length > 0 && addedItems(story),
      refund && money(story, refund),
      (isUnderWay || story.addedLineIds.length > 0) && lines('Your order:', statementText(order, store.currency)),
      lines(isUnderWay && whereTo(order, store), order.due > 0 && `To pay: ${priceText(order.due, store.currency)}`),
      store.name
    ),
  };
}

export function ownerWords(order: ShopOrder, store: ShopStore, publicUrl: string): Words {
  return {
    subject: `New order #${order.number} from ${order.customer?.name}`,
    text: paragraphs(
      statementText(order, store.currency),
      lines(whereTo(order, store), order.due > 0 ? `To collect: ${priceText(order.due, store.currency)}` : 'It is paid.'),
      order.wantedAt && `Wanted for ${dueTime(order, store)}`,
      order.note && `The buyer's note: ${order.note}`,
      `Accept or reject it at ${publicUrl}/app/orders/${order.id}`
    ),
  };
}
