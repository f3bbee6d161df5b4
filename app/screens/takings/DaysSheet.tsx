import type { TakingsDays } from '@storefront/core/contract/takings';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { Sheet } from '../../components/Sheet';
import { useStoreDay } from '../../hooks/ui/useStoreDay';

interface Props {
  days: TakingsDays;
  onChoose: (days: TakingsDays) => void;
  onClose: () => void;
}

export function DaysSheet({ days, onChoose, onClose }: Props): ReactElement {
  const { today } = useStoreDay();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: days });
  // Days to come have no takings, so a period that runs on, such as this year, ends today.
  const submit = handleSubmit(({ from, to }) => onChoose({ from, to: to > today ? today : to }));
  return (
    <Sheet title={t('takings.periods.chosen')} onClose={onClose} footer={<Button label={t('takings.show')} onPress={submit} />}>
      <DateField
        control={control}
        name="from"
        label={t('takings.from')}
        check={day => (day > today ? t('takings.afterToday') : undefined)}
      />
      <DateField
        control={control}
        name="to"
        label={t('takings.to')}
        check={day => (day < getValues('from') ? t('takings.beforeFirst') : undefined)}
      />
    </Sheet>
  );
}
