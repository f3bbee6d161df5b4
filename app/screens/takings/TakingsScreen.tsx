import type { TakingsDays } from '@storefront/core/contract/takings';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { ChipChoices } from '../../components/Chip';
import { DownloadButton } from '../../components/DownloadButton';
import { DateField } from '../../components/form/DateFields';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreDay } from '../../hooks/ui/useClock';
import { PERIODS, type Period } from './periods';
import { TakingsCards } from './TakingsCards';

const EXPORT_TIMEOUT_MS = 10 * 60_000;
const CHOICES: (Period | 'chosen')[] = [...(Object.keys(PERIODS) as Period[]), 'chosen'];

function ExportButton({ days }: { days: TakingsDays }): ReactElement {
  const { api } = useServices();
  const read = async (): Promise<ArrayBuffer> =>
    (await api.call('GET /stores/:id/takings.csv', { query: days, asFile: true, timeoutMs: EXPORT_TIMEOUT_MS })) as unknown as ArrayBuffer;
  return <DownloadButton label={t('takings.export')} name={`takings-${days.from}-to-${days.to}.csv`} read={read} />;
}

interface DaysProps {
  days: TakingsDays;
  onChoose: (days: TakingsDays) => void;
  onClose: () => void;
}

function DaysSheet({ days, onChoose, onClose }: DaysProps): ReactElement {
  const { today } = useStoreDay();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: days });
  const checkFirst = (day: string): string | undefined => (day > today ? t('takings.afterToday') : undefined);
  const checkLast = (day: string): string | undefined => (day < getValues('from') ? t('takings.beforeFirst') : undefined);
  // Days to come have no takings, so a period that runs on, such as this year, ends today.
  const submit = handleSubmit(({ from, to }) => onChoose({ from, to: to > today ? today : to }));
  return (
    <Sheet title={t('takings.periods.chosen')} onClose={onClose} footer={<Button label={t('takings.show')} onPress={submit} />}>
      <DateField control={control} name="from" label={t('takings.from')} check={checkFirst} />
      <DateField control={control} name="to" label={t('takings.to')} check={checkLast} />
    </Sheet>
  );
}

export default function TakingsScreen(): ReactElement {
  const { today } = useStoreDay();
  // Quarters are for tax returns. A store keeps its rates when it stops charging tax.
  const periods = useShop().tax.rates.length > 0 ? CHOICES : CHOICES.filter(period => period !== 'quarter' && period !== 'lastQuarter');
  const [shown, setShown] = useState<Period | TakingsDays>('today');
  const [choosing, setChoosing] = useState(false);
  const days = typeof shown === 'string' ? PERIODS[shown](today) : shown;
  const read = useRead('GET /stores/:id/takings', { query: days });
  const choose = (chosen: TakingsDays): void => {
    setShown(chosen);
    setChoosing(false);
  };

  return (
    <Screen>
      <ChipChoices<(typeof CHOICES)[number]>
        label={t('takings.period')}
        choices={periods.map(value => ({ value, label: t(`takings.periods.${value}`) }))}
        value={typeof shown === 'string' ? shown : 'chosen'}
        onChange={period => (period === 'chosen' ? setChoosing(true) : setShown(period))}
      />
      <AwaitRead read={read}>
        {takings => (
          <>
            <TakingsCards takings={takings} days={days} />
            <ExportButton days={days} />
          </>
        )}
      </AwaitRead>
      {choosing && <DaysSheet days={days} onChoose={choose} onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
