import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SmallButton } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Copy, Hint } from '../../components/Copy';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { failureReason } from '../../utils/failureReason';
import { listOfUnits } from '../../utils/orderWords';

const MOST_SHOWN = 50;

export function QueueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { money, dateTime } = useFormats();
  const { queue } = useTill();
  const { entries, unreadable } = useStore(queue.state);
  const [discarding, setDiscarding] = useState<string | null>(null);
  const listed = [...entries.filter(({ status }) => status === 'refused'), ...entries.filter(({ status }) => status === 'waiting')];
  const discardButton = (offlineId: string): ReactElement => (
    <SmallButton label={t('common.discard')} onPress={() => setDiscarding(offlineId)} />
  );

  return (
    <Sheet title={t('pos.queue.title')} onClose={onClose}>
      {listed.length + unreadable.length === 0 ? (
        <EmptyState icon="cloud-done" tone="success" title={t('pos.queue.allSent')} />
      ) : (
        <Hint>{t('pos.queue.explain')}</Hint>
      )}
      {unreadable.map(offlineId => (
        <Notice key={offlineId} tone="danger" message={t('pos.queue.unreadable')}>
          {discardButton(offlineId)}
        </Notice>
      ))}
      {listed.slice(0, MOST_SHOWN).map(({ sale, status, error }) => (
        <Stack key={sale.offlineId}>
          <Divider />
          <ValueRow label={dateTime(sale.soldAt)} value={<Copy bold>{money(sale.total + sale.giftCardApplied)}</Copy>} />
          <Copy variant="small">{listOfUnits(sale.lines)}</Copy>
          {error !== undefined && (
            <Notice tone={status === 'refused' ? 'danger' : 'warning'} message={failureReason(error)}>
              <SmallButton label={t('common.retry')} onPress={() => void queue.retry(sale.offlineId)} />
              {status === 'refused' && discardButton(sale.offlineId)}
            </Notice>
          )}
        </Stack>
      ))}
      {listed.length > MOST_SHOWN && <Copy color="muted">{t('pos.queue.more', { count: listed.length - MOST_SHOWN })}</Copy>}
      <ConfirmDialog
        visible={discarding !== null}
        title={t('pos.queue.discardTitle')}
        message={t('pos.queue.discardMessage')}
        confirmLabel={t('common.discard')}
        onConfirm={() => void queue.discard(discarding ?? '').finally(() => setDiscarding(null))}
        onCancel={() => setDiscarding(null)}
      />
    </Sheet>
  );
}
