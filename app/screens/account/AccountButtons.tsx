import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Hint } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useServices } from '../../contexts/services';
import { useRead } from '../../hooks/data/useRead';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Store Setup leaves both out, since there are no sales or amounts before there is a store. */
interface Props {
  queuedSales?: number;
  money?: (amount: number) => string;
}

export function AccountButtons({ queuedSales = 0, money = String }: Props): ReactElement {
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
