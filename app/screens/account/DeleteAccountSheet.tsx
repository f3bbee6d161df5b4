import { t } from 'i18next';
import type { ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { DownloadButton } from '../../components/DownloadButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';
import { everyInvoice } from '../invoices/invoicePages';

const BLOCKERS = ['openOrders', 'bookingsToCome', 'unfinishedRefunds', 'queuedSales'] as const;

interface Props {
  queuedSales: number;
  money: (amount: number) => string;
  onClose: () => void;
}

function DownloadInvoices(): ReactElement {
  const { api } = useServices();
  const formats = useFormats();
  return <DownloadButton compact label={t('invoices.download')} name="invoices.html" read={() => everyInvoice(api, formats)} />;
}

export function DeleteAccountSheet({ queuedSales, money, onClose }: Props): ReactElement {
  const { session } = useServices();
  const deletion = useRead('GET /account/deletion', { fresh: true });
  const remove = useWrite('DELETE /account', {
    onRefused: () => void deletion.retry(),
    async onDone() {
      await session.end();
      showToast({ title: t('settings.deleted') });
    },
  });

  const counts = { openOrders: 0, bookingsToCome: 0, unfinishedRefunds: 0, ...deletion.data, queuedSales };
  const blockers = BLOCKERS.filter(name => counts[name] > 0).map(name => t(`settings.${name}`, { count: counts[name] }));
  const isAllowed = deletion.data?.blocked === false && queuedSales === 0;

  return (
    <Sheet
      title={t('settings.deleteAccount')}
      onClose={onClose}
      footer={
        <Button kind="danger" label={t('settings.deleteForGood')} disabled={!isAllowed} progress={remove} onPress={() => remove.run()} />
      }
    >
      <Copy>{t('settings.deleteWarning')}</Copy>
      <AwaitRead read={deletion}>
        {({ giftValueOwed, customersOwe, bookingRequests, invoices }) => (
          <>
            {!isAllowed && <Notice tone="danger" title={t('settings.notYet')} message={blockers.join('\n')} />}
            {invoices > 0 && (
              <Notice tone="warning" message={t('invoices.deleted', { count: invoices })}>
                <DownloadInvoices />
              </Notice>
            )}
            {bookingRequests > 0 && <Notice tone="warning" message={t('settings.bookingRequests', { count: bookingRequests })} />}
            {customersOwe > 0 && <Notice tone="warning" message={t('settings.customersOwe', { amount: money(customersOwe) })} />}
            {giftValueOwed > 0 && <Notice tone="warning" message={t('settings.giftValueOwed', { amount: money(giftValueOwed) })} />}
          </>
        )}
      </AwaitRead>
    </Sheet>
  );
}
