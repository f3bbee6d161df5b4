import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';

/** Asked once, when a shop has saved a further service, since one person cannot give two at once. */
export function SameTimeQuestion({ onAnswered }: { onAnswered: () => void }): ReactElement {
  const save = useStoreEdit();
  const answer = (bookingCapacity: number | null): void =>
    // No limit is the default, so that answer holds even if it cannot be saved.
    void save.run({ body: { bookingCapacity } }).then(({ ok }) => (ok || !bookingCapacity) && onAnswered());
  return (
    <ConfirmDialog
      visible
      kind="primary"
      title={t('bookings.capacity.question')}
      message={t('bookings.capacity.explanation')}
      confirmLabel={t('bookings.capacity.oneAtATime')}
      cancelLabel={t('bookings.capacity.together')}
      progress={save}
      onConfirm={() => answer(1)}
      onCancel={() => answer(null)}
    />
  );
}
