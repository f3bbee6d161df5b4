import type { ShopBooking } from '@storefront/core/contract/bookings';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useFormats } from '../../contexts/shop';
import { useBookingStep } from './useBookingStep';
import { useRead } from '../../hooks/data/useRead';
import { TimeChooser } from './TimeChooser';

export function RescheduleSheet({ booking, onClose }: { booking: ShopBooking; onClose: () => void }): ReactElement {
  const { dateTime } = useFormats();
  const [start, setStart] = useState<string>();
  const { serviceId } = booking;
  // A deleted service cannot be read, and then no day is marked as closed.
  const service = useRead('GET /stores/:id/services/:serviceId', { params: { serviceId } }).data;
  const move = useBookingStep(booking, 'reschedule', { onDone: onClose });

  const label = start ? t('bookings.moveTo', { when: dateTime(start) }) : t('bookings.chooseTime');
  const footer = <Button label={label} disabled={!start} progress={move} onPress={() => start && move.run({ start })} />;
  return (
    <Sheet title={t('bookings.steps.reschedule')} onClose={onClose} footer={footer}>
      <TimeChooser serviceId={serviceId} slots={service?.slots} moving={booking} value={start} onChange={setStart} />
    </Sheet>
  );
}
