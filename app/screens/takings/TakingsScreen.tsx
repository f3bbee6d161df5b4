import type { TakingsDays } from '@storefront/core/contract/takings';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { ChipChoices } from '../../components/Chip';
import { DownloadButton } from '../../components/DownloadButton';
import { Screen } from '../../components/Screen';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import { useRead } from '../../hooks/data/useRead';
import { useStoreDay } from '../../hooks/ui/useStoreDay';
import { DaysSheet } from './DaysSheet';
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
