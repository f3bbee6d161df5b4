import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useRead } from '../../../hooks/data/useRead';
import { useSettled } from '../../../hooks/forms/useSettled';
import { orderName } from '../../../utils/orderWords';

const SHORTEST_NUMBER = 6;

/** Questions a tracking number that another order was posted with. Two orders may share a box, so it is allowed. */
export function UsedNumberNotice({ orderId, number: typed }: { orderId: string; number: string }): ReactElement | null {
  const number = useSettled(typed).toUpperCase();
  const { data } = useRead('GET /stores/:id/orders', { query: { q: number, limit: 5 }, enabled: number.length >= SHORTEST_NUMBER });
  const holder = data?.items.find(
    ({ id, parcels }) => id !== orderId && parcels.some(parcel => parcel.trackingNumber?.toUpperCase() === number)
  );
  return holder ? <Notice revealed tone="warning" message={t('parcels.alreadyOn', { number, name: orderName(holder) })} /> : null;
}
