import type { ShopAlert } from '@storefront/core/contract/alerts';
import { MOST_ALERTS } from '@storefront/core/rules/orders/alerts';
import { t } from 'i18next';

export interface AlertNews {
  title: string;
  detail: string;
  isTrouble: boolean;
  /** The alerts that these words stand for. */
  keys: string[];
  /** Set when they stand for one order. */
  orderId?: string;
}

export const isNewOrder = (alert: ShopAlert): boolean => alert.kind === 'new_order';

/** What the banner and the system notification say. New orders go first, and troubles follow once those are seen. */
export function alertNews(unseen: ShopAlert[]): AlertNews | undefined {
  const isTrouble = !unseen.some(isNewOrder);
  const told = isTrouble ? unseen : unseen.filter(isNewOrder);
  const [first] = told;
  if (!first) return undefined;
  const about = { isTrouble, keys: told.map(alert => alert.key) };
  const count = told.length;
  if (count > 1) {
    const words = isTrouble ? 'troubles' : count < MOST_ALERTS ? 'newOrders' : 'manyNewOrders';
    return { ...about, title: t(`alerts.${words}`, { count }), detail: t('alerts.tapToOpen') };
  }
  const { kind, order } = first;
  const whose = [isTrouble && order && t('orders.title', { number: order.number }), order?.customerName].filter(Boolean).join(' · ');
  return {
    ...about,
    title: t(`alerts.one.${kind}`, { number: order?.number ?? '' }),
    detail: whose || t('alerts.tapToOpen'),
    orderId: order?.id,
  };
}
