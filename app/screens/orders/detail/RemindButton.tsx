import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { recentReminder, uncollectedSince } from '@storefront/core/rules/orders/orderTimes';
import { dialString } from '@storefront/core/rules/text/phones';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { SmallButton } from '../../../components/Button';
import { Hint } from '../../../components/Copy';
import { useFormats } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { textNumber, writeTo } from '../../../services/device/contactLinks';
import { showToast } from '../../../services/toasts';
import { clockTime } from '../../../utils/orderWords';
import { useMailsBuyer } from '../sheets/useMailsBuyer';

/** Mails the buyer. One whom mail cannot reach is written to from the seller's own phone. */
function Remind({ order }: { order: ShopOrder }): ReactElement | null {
  const byMail = useMailsBuyer(order);
  const remind = useOrderAction('POST /orders/:id/remind', {
    onDone: () => showToast({ title: t('due.reminderSent', { number: order.number }) }),
  });
  const phone = dialString(order.customer?.phone ?? null);
  const email = order.customer?.email;
  const ways = [
    byMail && { label: t('due.remind'), onPress: () => remind.run(order) },
    phone && { label: t('due.remindByText'), onPress: () => textNumber(phone) },
    email && { label: t('due.remindByOwnMail'), onPress: () => writeTo(email) },
  ];
  const way = ways.find(Boolean);
  if (!way) return null;
  return <SmallButton {...way} spokenLabel={t('orders.onOrder', { action: way.label, number: order.number })} progress={remind} />;
}

/** Shows only on an order that nobody has collected. */
export function RemindButton({ order, now }: { order: ShopOrder; now: number }): ReactElement | null {
  const formats = useFormats();
  const clock = { now: new Date(now).toISOString(), zone: formats.timeZone };
  if (!uncollectedSince(order, clock)) return null;
  const remindedAt = recentReminder(order, clock.now);
  if (!remindedAt) return <Remind key={order.id} order={order} />;
  return <Hint>{t('due.reminded', { time: clockTime(remindedAt, formats, now) })}</Hint>;
}
