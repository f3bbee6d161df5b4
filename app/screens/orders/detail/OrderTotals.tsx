import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { subtotalOf } from '@storefront/core/rules/money/pricing';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { keptIn } from '@storefront/core/rules/orders/orderMoney';
import { planRefund } from '@storefront/core/rules/orders/refunds';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ValueRow } from '../../../components/ValueRow';
import { useFormats } from '../../../contexts/shop';
import { shownUnits, shownValue } from '../../../utils/orderWords';

type Figures = Record<'subtotal' | 'discount' | 'lowered' | 'giftCardApplied' | 'total', number>;

/** The record's own figures count removed units too. These add up to the lines as they stand, less refunds of an amount. */
function figuresOf(order: ShopOrder): Figures {
  const subtotal = subtotalOf(shownUnits(order));
  const value = shownValue(order);
  const discounted = isClosed(order) ? Math.min(value, subtotal) : sumOf(planRefund(order).lines, line => line.amount);
  const giftCardApplied = isClosed(order) ? Math.min(value, order.giftCardApplied) : keptIn(order, 'giftCard');
  return { subtotal, discount: subtotal - discounted, lowered: discounted - value, giftCardApplied, total: value - giftCardApplied };
}

export function OrderTotals({ order }: { order: ShopOrder }): ReactElement {
  const { money } = useFormats();
  const { subtotal, discount, lowered, giftCardApplied, total } = figuresOf(order);
  const less = (label: string, amount: number): ReactElement | false =>
    amount > 0 && <ValueRow label={label} value={t('orders.minus', { amount: money(amount) })} />;
  return (
    <>
      {total !== subtotal && <ValueRow label={t('orders.detail.subtotal')} value={money(subtotal)} />}
      {less(order.couponCode ? t('orders.detail.coupon', { code: order.couponCode }) : t('orders.detail.discount'), discount)}
      {less(t('orders.detail.lowered'), lowered)}
      {less(t('orders.detail.giftCard', { ending: order.giftCardEnding ?? '' }), giftCardApplied)}
      <ValueRow strong label={t('orders.detail.total')} value={money(total)} />
    </>
  );
}
