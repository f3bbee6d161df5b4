import type { HeldBackOrder, PlannedStop, ShopRun } from '@storefront/core/contract/runs';
import { isFarMatch } from '@storefront/core/rules/delivery/farMatch';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ReadPending } from '../../../components/AwaitRead';
import { Button, SmallButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PlaceCredits } from '../../../components/PlaceCredits';
import { Screen } from '../../../components/Screen';
import { TapShield } from '../../../components/TapShield';
import { ValueRow } from '../../../components/ValueRow';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import { useWrite } from '../../../hooks/data/useWrite';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import type { StackProps } from '../../../navigation/routes';
import { readKey } from '../../../services/api/reads';
import { FarAddressNotice, LostAddressNotice } from '../AddressNotice';
import { stopName } from '../tripWords';
import { WeightsForm } from '../WeightsForm';
import { StopRow } from './StopRow';

const PLAN = 'POST /stores/:id/runs/plan';

/** The orders that cannot go as they stand. What several of them share is asked for once. */
function HeldBack({ orders, onFixed }: { orders: HeldBackOrder[]; onFixed: () => Promise<void> }): ReactElement | null {
  if (orders.length === 0) return null;
  const blockers = orders.flatMap(order => order.blockers ?? []);
  const pickup = orders.flatMap(({ orderId, blockers: own = [] }) =>
    own.filter(({ problem }) => problem === 'pickup_not_found').map(blocker => ({ orderId, blocker }))
  )[0];
  const lineOf = (order: HeldBackOrder): string =>
    order.blockers ? stopName(order) : t(order.code === 'quote_too_large' ? 'runs.tooLarge' : 'runs.notWaiting', { name: stopName(order) });

  return (
    <>
      <Notice tone="warning" title={t('runs.heldBack', { count: orders.length })} message={orders.map(lineOf).join(' · ')} />
      <WeightsForm blockers={blockers} onSaved={onFixed} />
      {pickup && <LostAddressNotice {...pickup} />}
      {orders.map(order => {
        const blocker = order.blockers?.find(({ problem }) => problem === 'dropoff_not_found');
        return blocker && <LostAddressNotice key={order.orderId} orderId={order.orderId} blocker={blocker} title={stopName(order)} />;
      })}
    </>
  );
}

function Costs({ stop: { due, quote } }: { stop: PlannedStop }): ReactElement {
  const { money } = useFormats();
  const toCollect = due > 0 ? t('packing.collect', { amount: money(due) }) : t('orders.payment.paid');
  return <Copy variant="small">{[toCollect, quote > 0 && t('runs.quote', { amount: money(quote) })].filter(Boolean).join(' · ')}</Copy>;
}

/** A run before it is sent. With no orders named, it is all of today's. */
export default function SendRunScreen({ navigation, route }: StackProps<'SendRun'>): ReactElement {
  const { api, cache } = useServices();
  const { money } = useFormats();
  /** The orders that remain once the seller has left some out, and how many were left out. */
  const [trimmed, setTrimmed] = useState<{ orderIds: string[]; count: number }>();
  const orderIds = trimmed?.orderIds ?? route.params?.orders?.split(',');
  const [ownOrder, setOwnOrder] = useState<string[]>();
  const [hasChanged, setHasChanged] = useState(false);

  function onDone(run: ShopRun): void {
    cache.setQueryData(readKey('GET /stores/:id/runs/:runId', { params: { runId: run.id } }), run);
    navigation.replace('Run', { runId: run.id });
  }
  const send = useWrite('POST /stores/:id/runs', {
    onDone,
    onDoneLate: onDone,
    onRefused({ code }) {
      void retry();
      setHasChanged(code === 'quote_expired');
      return code === 'quote_expired';
    },
  });
  // The key starts with the route, so the store's events refresh it as they do any read.
  const read = useQuery({
    queryKey: [PLAN, orderIds],
    queryFn: ({ signal }) => api.call(PLAN, { body: { orderIds }, signal }),
    enabled: !send.busy,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { transient: true },
  });
  const plan = read.data;
  const retry = async (): Promise<void> => void (await read.refetch());

  // A stop that joins after the seller has reordered them goes last.
  const placeOf = (orderId: string): number => (ownOrder?.includes(orderId) ? ownOrder.indexOf(orderId) : Number.MAX_SAFE_INTEGER);
  const stops = [...(plan?.stops ?? [])].sort((a, b) => placeOf(a.orderId) - placeOf(b.orderId));
  const farStops = stops.filter(stop => isFarMatch(stop.match, stop.distanceMeters));
  const expected = plan && { quote: plan.quote, toCollect: plan.toCollect };
  // A double tap on Send with driver must not confirm stops that nobody has read.
  const paused = useTapPause(JSON.stringify([stops.length, expected]), { atFirst: true });

  const { heldBack = [], leftOut = 0 } = plan ?? {};
  const planned = [...stops, ...heldBack].map(order => order.orderId);
  const leaveOut = (orderId: string): void =>
    setTrimmed({ orderIds: planned.filter(id => id !== orderId), count: (trimmed?.count ?? 0) + 1 });
  // Until the new plan comes, the screen shows the one before.
  const isShielded = paused || read.isPlaceholderData;

  const footer = stops.length > 0 && plan && (
    <>
      {hasChanged && <Notice tone="warning" message={t('runs.changed')} />}
      {plan.quote > 0 && <ValueRow label={t('runs.quotes')} value={money(plan.quote)} />}
      <ValueRow strong label={t('delivery.toCollect')} value={plan.toCollect > 0 ? money(plan.toCollect) : t('delivery.nothingDue')} />
      <TapShield up={isShielded}>
        <Button
          icon="local-shipping"
          label={t(planned.length > stops.length ? 'runs.confirmSome' : 'runs.confirm', { count: stops.length, all: planned.length })}
          progress={send}
          onPress={() => send.run({ body: { orderIds: stops.map(stop => stop.orderId), keepOrder: true, expected } })}
        />
      </TapShield>
    </>
  );

  return (
    <Screen footer={footer}>
      {!plan && <ReadPending error={read.error} retry={retry} />}
      <HeldBack orders={heldBack} onFixed={retry} />
      {farStops.map(stop => (
        <FarAddressNotice key={stop.orderId} orderId={stop.orderId} title={stopName(stop)} />
      ))}
      {leftOut > 0 && <Notice message={t('runs.leftOut', { count: leftOut })} />}
      {plan && planned.length === 0 && (
        <EmptyState icon="local-shipping" title={t('runs.nothingToSend')} message={t('runs.nothingToSendHint')} />
      )}
      {plan && stops.length > 0 && (
        <TapShield up={isShielded}>
          <Card rows title={t(`runs.orderedBy.${ownOrder ? 'seller' : plan.orderedBy}`)}>
            {stops.map((stop, index) => (
              <StopRow key={stop.orderId} stops={stops} index={index} onReorder={setOwnOrder} onLeaveOut={leaveOut}>
                <Costs stop={stop} />
              </StopRow>
            ))}
          </Card>
        </TapShield>
      )}
      {trimmed && (
        <Notice message={t('runs.keptForLater', { count: trimmed.count })}>
          <SmallButton label={t('runs.putBack')} onPress={() => setTrimmed(undefined)} />
        </Notice>
      )}
      <PlaceCredits matches={stops.map(stop => stop.match)} />
    </Screen>
  );
}
