import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { CardRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useFormats } from '../../../contexts/shop';
import { usePagedList } from '../../../hooks/data/usePagedList';
import type { StackProps } from '../../../navigation/routes';
import { progressOf } from '../tripWords';

export default function RunsScreen({ navigation }: StackProps<'Runs'>): ReactElement {
  const { money, dateTime } = useFormats();
  const list = usePagedList('GET /stores/:id/runs', { query: { limit: 20 } });
  return (
    <Screen
      scroll={false}
      footer={<Button icon="local-shipping" label={t('runs.sendToday')} onPress={() => navigation.navigate('SendRun')} />}
    >
      <PagedList
        list={list}
        empty={{ icon: 'local-shipping', title: t('runs.emptyTitle'), message: t('runs.emptyMessage') }}
        renderRow={run => (
          <CardRow
            icon={run.endedAt ? 'done-all' : 'local-shipping'}
            tone={run.endedAt ? 'neutral' : 'info'}
            title={dateTime(run.createdAt)}
            subtitle={progressOf(run)}
            onPress={() => navigation.navigate('Run', { runId: run.id })}
          >
            {run.cashToHandIn > 0 && <Copy variant="small">{t('runs.tookCash', { amount: money(run.cashToHandIn) })}</Copy>}
          </CardRow>
        )}
      />
    </Screen>
  );
}
