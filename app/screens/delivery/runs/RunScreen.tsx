import type { DeliveryStatus } from '@storefront/core/contract/deliveries';
import type { RunStop } from '@storefront/core/contract/runs';
import { isLive } from '@storefront/core/rules/delivery/deliverySteps';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ReadPending } from '../../../components/AwaitRead';
import { Card, Divider } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { Notice } from '../../../components/Notice';
import { PlaceCredits } from '../../../components/PlaceCredits';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import { ValueRow } from '../../../components/ValueRow';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { useRead } from '../../../hooks/data/useRead';
import { useWrite } from '../../../hooks/data/useWrite';
import type { StackProps } from '../../../navigation/routes';
import { readKey } from '../../../services/api/reads';
import { listOfUnits } from '../../../utils/orderWords';
import type { Tone } from '../../../utils/theme';
import { DriverLink } from '../DriverLink';
import { progressOf } from '../tripWords';
import { StopRow } from './StopRow';

const TONES: Record<DeliveryStatus, Tone> = {
  requested: 'neutral',
  assigned: 'neutral',
  picked_up: 'info',
  delivered: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

function Outcome({ stop: { status, reason, due, cash, overpaid, notCollected } }: { stop: RunStop }): ReactElement {
  const { money } = useFormats();
  const facts = [reason, due > 0 && t('packing.collect', { amount: money(due) }), cash > 0 && t('runs.tookCash', { amount: money(cash) })];
  return (
    <Stack row wrap>
      <StatusPill tone={TONES[status]} label={t(`delivery.statuses.${status}`)} />
      <Copy variant="small">{facts.filter(Boolean).join(' · ')}</Copy>
      {notCollected > 0 && <StatusPill tone="warning" label={t('runs.owes', { amount: money(notCollected) })} />}
      {overpaid > 0 && <StatusPill tone="danger" icon="flag" label={t('runs.overpaid', { amount: money(overpaid) })} />}
    </Stack>
  );
}

function GoodsToReturn({ stops }: { stops: RunStop[] }): ReactElement | null {
  const lines = stops.flatMap(({ number, toReturn }) =>
    toReturn.length > 0 ? t('runs.goodsOf', { number, items: listOfUnits(toReturn.map(units => ({ ...units, kind: 'product' }))) }) : []
  );
  return lines.length > 0 ? <Notice tone="warning" icon="inventory-2" title={t('runs.toReturn')} message={lines.join('\n')} /> : null;
}

/** A run as it goes, and at its end the cash that the driver must hand in. */
export default function RunScreen({ route: { params } }: StackProps<'Run'>): ReactElement {
  const { cache } = useServices();
  const { money } = useFormats();
  const { data: run, ...read } = useRead('GET /stores/:id/runs/:runId', { params });
  const reorder = useWrite('PATCH /stores/:id/runs/:runId', {
    onDone: saved => void cache.setQueryData(readKey('GET /stores/:id/runs/:runId', { params }), saved),
  });
  const saveOrder = (orderIds: string[]): void => void reorder.run({ params, body: { orderIds } });

  if (!run) return <ReadPending {...read} />;
  return (
    <Screen>
      {!run.endedAt && run.driverUrl && <DriverLink url={run.driverUrl} />}
      <Card title={t(run.endedAt ? 'runs.finished' : 'runs.underWay')} testID="run-summary">
        <Copy live color="muted">
          {progressOf(run)}
        </Copy>
        <Divider />
        {run.quote > 0 && <ValueRow label={t('runs.quotes')} value={money(run.quote)} />}
        {!run.endedAt && <ValueRow label={t('runs.stillToCollect')} value={money(run.toCollect)} />}
        {run.notCollected > 0 && <ValueRow label={t('runs.notCollected')} value={money(run.notCollected)} />}
        <ValueRow strong label={t('runs.cashToHandIn')} value={money(run.cashToHandIn)} />
        <GoodsToReturn stops={run.stops} />
      </Card>
      <Card rows>
        {run.stops.map((stop, index) => (
          <StopRow key={stop.deliveryId} stops={run.stops} index={index} onReorder={isLive(stop.status) ? saveOrder : undefined}>
            <Outcome stop={stop} />
          </StopRow>
        ))}
      </Card>
      <PlaceCredits matches={run.stops.map(stop => stop.match)} />
    </Screen>
  );
}
