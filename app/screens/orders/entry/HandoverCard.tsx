import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip, ChipChoices } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { usePagedList } from '../../../hooks/data/usePagedList';

const WAYS = ['pickup', 'delivery'] as const;

export interface HandoverValues extends Record<'deliveryAddress' | 'note', string> {
  fulfilment: ShopOrder['fulfilment'];
}

/** Offers the address of the customer's latest delivery while the field is blank. */
function LastAddress({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<HandoverValues>();
  const typed = useWatch({ control, name: 'deliveryAddress' });
  const latest = usePagedList('GET /stores/:id/orders', { query: { customerId, fulfilment: 'delivery', limit: 1 } }).data?.[0];
  const address = latest?.deliveryAddress;
  if (!address || typed !== '') return null;
  return (
    <Chip
      icon="history"
      label={t('newOrder.lastAddress', { address })}
      onPress={() => setValue('deliveryAddress', address, { shouldDirty: true, shouldValidate: true })}
    />
  );
}

/** It needs a `FormProvider` whose values hold `HandoverValues`. */
export function HandoverCard({ customerId, children }: { customerId: string | null | undefined; children?: ReactNode }): ReactElement {
  const { control } = useFormContext<HandoverValues>();
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'fulfilment' });
  return (
    <Card title={t('newOrder.handover')}>
      <ChipChoices
        label={t('newOrder.handover')}
        choices={WAYS.map(value => ({ value, label: t(`orders.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'delivery' && (
        <TextField
          control={control}
          name="deliveryAddress"
          label={t('newOrder.address')}
          hint={t('newOrder.addressHint')}
          most={LIMITS.address}
        />
      )}
      {field.value === 'delivery' && !!customerId && <LastAddress customerId={customerId} />}
      {children}
      <TextField control={control} name="note" label={t('newOrder.note')} hint={t('newOrder.noteHint')} kind="note" optional />
    </Card>
  );
}
