import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ChipChoices } from '../../../components/Chip';
import { DayTimeField } from '../../../components/form/DayTimeField';
import { TextField } from '../../../components/form/TextField';
import type { NewOrderValues } from './useNewOrder';

const WAYS = ['pickup', 'delivery'] as const;

export function HandoverCard({ control }: { control: Control<NewOrderValues> }): ReactElement {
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
      <DayTimeField control={control} name="wanted" label={t('due.wantedFor')} optional />
      <TextField control={control} name="note" label={t('newOrder.note')} hint={t('newOrder.noteHint')} kind="note" optional />
    </Card>
  );
}
