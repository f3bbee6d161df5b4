import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Copy, Hint } from '../../components/Copy';
import { DownloadButton } from '../../components/DownloadButton';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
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
}

function DownloadInvoices(): ReactElement {
  const { api } = useServices();
  const formats = useFormats();
  return <DownloadButton compact label={t('invoices.download')} name="invoices.html" read={() => everyInvoice(api, formats)} />;
}

function DeleteAccountSheet({ queuedSales, money, onClose }: Props & { onClose: () => void }): ReactElement {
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

  const footer = <Button kind="danger" label={t('settings.deleteForGood')} disabled={!isAllowed} progress={remove} onPress={remove.run} />;
  return (
    <Sheet title={t('settings.deleteAccount')} onClose={onClose} footer={footer}>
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

/** Store Setup gives no props, since there are no sales or amounts before there is a store. */
export function AccountButtons({ queuedSales = 0, money = String }: Partial<Props>): ReactElement {
  const { api, session } = useServices();
  const email = useRead('GET /account').data?.email;
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = (): void => setAsking(undefined);

  const signOut = (): void => {
    // The phone signs out even if the server cannot be told.
    api.call('POST /auth/sign-out').catch(() => undefined);
    void session.end();
  };

  return (
    <Stack gap="xs">
      {email !== undefined && <Hint center>{t('settings.signedInAs', { email })}</Hint>}
      <Stack row>
        <Button grow kind="quiet" label={t('settings.signOut')} onPress={() => setAsking('signOut')} />
        <Button grow kind="quietDanger" label={t('settings.deleteAccount')} onPress={() => setAsking('delete')} />
      </Stack>
      <ConfirmDialog
        visible={asking === 'signOut'}
        kind="primary"
        title={t('settings.signOutTitle')}
        message={t('settings.signOutMessage')}
        confirmLabel={t('settings.signOut')}
        onConfirm={signOut}
        onCancel={close}
      >
        {queuedSales > 0 && <Notice tone="warning" message={t('settings.salesKept', { count: queuedSales })} />}
      </ConfirmDialog>
      {asking === 'delete' && <DeleteAccountSheet queuedSales={queuedSales} money={money} onClose={close} />}
    </Stack>
  );
}
