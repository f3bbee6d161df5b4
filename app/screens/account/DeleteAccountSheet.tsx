import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../contexts/services';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';

const BLOCKERS = ['openOrders', 'bookingsToCome', 'unfinishedRefunds', 'queuedSales'] as const;

interface Props {
  queuedSales: number;
  money: (amount: number) => string;
  onClose: () => void;
}

export function DeleteAccountSheet({ queuedSales, money, onClose }: Props): ReactElement {
  const { session } = useServices();
  const standing = useRead('GET /account/deletion', { fresh: true });
  const remove = useWrite('DELETE /account', {
    onRefused: () => void standing.retry(),
    async onDone() {
      await session.end();
      showToast({ title: t('settings.deleted') });
    },
  });

  const counts = { openOrders: 0, bookingsToCome: 0, unfinishedRefunds: 0, ...standing.data, queuedSales };
  const blockers = BLOCKERS.filter(name => counts[name] > 0).map(name => t(`settings.${name}`, { count: counts[name] }));
  const isAllowed = standing.data?.blocked === false && queuedSales === 0;

  return (
    <Sheet
      title={t('settings.deleteAccount')}
      onClose={onClose}
      footer={
        <Button kind="danger" label={t('settings.deleteForGood')} disabled={!isAllowed} progress={remove} onPress={() => remove.run()} />
      }
    >
      <Copy>{t('settings.deleteWarning')}</Copy>
      <AwaitRead read={standing}>
        {({ giftValueOwed, customersOwe }) => (
          <>
            {!isAllowed && <Notice tone="danger" title={t('settings.notYet')} message={blockers.join('\n')} />}
            {customersOwe > 0 && <Notice tone="warning" message={t('settings.customersOwe', { amount: money(customersOwe) })} />}
            {giftValueOwed > 0 && <Notice tone="warning" message={t('settings.giftValueOwed', { amount: money(giftValueOwed) })} />}
          </>
        )}
      </AwaitRead>
    </Sheet>
  );
}
