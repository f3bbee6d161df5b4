import type { ShopAlert } from '@storefront/core/contract/alerts';
import { MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { t } from 'i18next';
import type { StoreFormats } from '../../utils/formats';

/** The banner shows one topic at a time: the first of these that has an alert. */
const TOPICS = ['newOrders', 'troubles', 'newBookings', 'cancels'] as const;

export type AlertTopic = (typeof TOPICS)[number];

const TOPIC_OF_KIND: Partial<Record<ShopAlert['kind'], AlertTopic>> = {
  new_order: 'newOrders',
  new_booking: 'newBookings',
  order_cancelled: 'cancels',
  booking_cancelled: 'cancels',
};

export const topicOf = ({ kind }: ShopAlert): AlertTopic => TOPIC_OF_KIND[kind] ?? 'troubles';

export interface AlertNews {
  topic: AlertTopic;
  title: string;
  detail: string;
  /** The alerts that these words stand for. */
  alerts: ShopAlert[];
}

function detailOf({ kind, order, booking }: ShopAlert, formats: StoreFormats): (string | null)[] {
  if (booking) return [booking.customerName, formats.dateTime(booking.start), booking.serviceName];
  if (!order) return [];
  const isNumberInTitle = kind === 'new_order' || kind === 'order_cancelled';
  return [isNumberInTitle ? null : t('orders.title', { number: order.number }), order.customerName];
}

/** What the banner and the system notification say. */
export function alertNews(all: ShopAlert[], formats: StoreFormats): AlertNews | undefined {
  const topic = TOPICS.find(name => all.some(alert => topicOf(alert) === name));
  const alerts = all.filter(alert => topicOf(alert) === topic);
  const [first] = alerts;
  if (!topic || !first) return undefined;
  if (alerts.length > 1) {
    const names = new Set(alerts.flatMap(alert => (alert.order ?? alert.booking)?.customerName ?? []));
    const amount = alerts.length < MOST_ALERTS ? String(alerts.length) : `${MOST_ALERTS}+`;
    return { topic, alerts, title: t(`alerts.many.${topic}`, { amount }), detail: [...names].join(', ') };
  }
  const detail = detailOf(first, formats).filter(Boolean).join(' · ');
  return { topic, alerts, title: t(`alerts.one.${first.kind}`, { number: first.order?.number ?? '' }), detail };
}
