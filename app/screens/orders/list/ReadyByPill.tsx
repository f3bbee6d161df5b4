import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components/StatusPill';
import { useFormats } from '../../../contexts/shop';
import { clockTime } from '../../../utils/orderWords';

/** The time that was promised, until the order is ready. */
export function ReadyByPill({ order: { status, readyBy }, now }: { order: ShopOrder; now: number }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  if (status !== 'accepted' || !readyBy) return null;
  const isLate = Date.parse(readyBy) < now;
  const label = t(isLate ? 'orders.late' : 'orders.readyBy', { time: clockTime(readyBy, formats, now) });
  return <StatusPill icon="schedule" tone={isLate ? 'danger' : 'neutral'} label={label} />;
}
