import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';

/** Asked when a shop has saved its second service, since one person cannot give two at once. */
export function SameTimeQuestion({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const save = useStoreEdit();
  return (
    <ConfirmDialog
      visible
      kind="primary"
      title={t('bookings.capacity.question')}
      message={t('bookings.capacity.explanation')}
      confirmLabel={t('bookings.capacity.oneAtATime')}
      cancelLabel={t('bookings.capacity.together')}
      progress={save}
      onConfirm={() => void save.run({ body: { bookingCapacity: 1 } }).then(({ ok }) => ok && onAnswered())}
      onCancel={onAnswered}
    />
  );
}
