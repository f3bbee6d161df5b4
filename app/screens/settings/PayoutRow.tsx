import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Copy } from '../../components/Copy';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import { failureReason, showFieldErrors } from '../../utils/failureReason';
import { FormSheet, SheetRow, type SettingProps } from './FormSheet';

function PayoutSheet(sheet: SettingProps): ReactElement {
  const holder = useRead('GET /stores/:id/payout').data?.account?.holder ?? '';
  const form = useForm({ defaultValues: { holder, number: '' } });
  const save = useWrite('PUT /stores/:id/payout', { refresh: ['/payout'], onRefused: refusal => showFieldErrors(form, refusal) });
  return (
    <FormSheet {...sheet} form={form} progress={save} onSave={body => save.run({ body })}>
      <Copy color="muted">{t('settings.payoutIntro')}</Copy>
      <TextField control={form.control} name="holder" label={t('settings.holder')} autoCapitalize="words" />
      <TextField control={form.control} name="number" kind="code" label={t('settings.number')} autoComplete="off" />
    </FormSheet>
  );
}

export function PayoutRow(): ReactElement {
  const { data, error, retry } = useRead('GET /stores/:id/payout');
  const row = { icon: 'account-balance', tone: 'success', title: t('settings.payout') } as const;

  if (!data) return <ListRow {...row} subtitle={error ? failureReason(error) : t('common.loading')} onPress={retry} />;
  if (!data.needed) return <ListRow {...row} subtitle={t('settings.payoutNotNeeded')} />;
  const { account } = data;
  return (
    <SheetRow {...row} subtitle={account ? `${account.holder} · ${account.masked}` : t('settings.payoutMissing')} opens={PayoutSheet} />
  );
}
