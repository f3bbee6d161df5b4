import type { ShopBooking } from '@storefront/core/contract/bookings';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StatusPill } from '../../components/StatusPill';
import type { Tone } from '../../utils/theme';

const TONES: Record<ShopBooking['status'], Tone> = {
  pending: 'warning',
  confirmed: 'info',
  completed: 'success',
  no_show: 'danger',
  declined: 'neutral',
  cancelled: 'neutral',
};

export function BookingStatusPill({ status }: Pick<ShopBooking, 'status'>): ReactElement {
  return <StatusPill label={t(`bookings.status.${status}`)} tone={TONES[status]} />;
}
