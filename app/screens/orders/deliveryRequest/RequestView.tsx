import type { DeliveryQuote, ShopDelivery } from '@storefront/core/contract/deliveries';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { isFarMatch } from '@storefront/core/rules/delivery/farMatch';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ReadPending } from '../../../components/AwaitRead';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Hint } from '../../../components/Copy';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ValueRow } from '../../../components/ValueRow';
import { useFormats, useShop } from '../../../contexts/shop';
import { useStalled } from '../../../hooks/data/useStalled';
import { useWrite } from '../../../hooks/data/useWrite';
import { FarAddressNotice, LostAddressNotice } from '../../delivery/AddressNotice';
import { AddressSheet } from '../../delivery/AddressSheet';
import { TripCard } from '../../delivery/TripCard';
import { distanceOf, hasRates, weightOf, type TripEnd } from '../../delivery/tripWords';
import { useDeliveryQuote } from '../../delivery/useDeliveryQuote';
import { useKeepDelivery } from '../../delivery/useKeepDelivery';
import { WeightsForm } from '../../delivery/WeightsForm';
import { useOrderSheets } from '../sheets/useOrderSheets';

function QuoteCard({ quote, due }: { quote: DeliveryQuote; due: number }): ReactElement {
  const { money } = useFormats();
  const isPriced = hasRates(useShop());
  return (
    <Card>
      <ValueRow label={t('delivery.distance')} value={distanceOf(quote)} />
      {isPriced && quote.weightGrams > 0 && <ValueRow label={t('delivery.weight')} value={weightOf(quote)} />}
      <ValueRow label={t('delivery.toCollect')} value={due > 0 ? money(due) : t('delivery.nothingDue')} />
      <Divider />
      {isPriced && <ValueRow strong label={t('delivery.quote')} value={money(quote.quote)} />}
      <Hint>{t(isPriced ? 'delivery.quoteHint' : 'delivery.ownDriverHint')}</Hint>
    </Card>
  );
}

export function RequestView({ order, ways }: { order: ShopOrder; ways: ReactElement }): ReactElement {
  const { money } = useFormats();
  const answer = useDeliveryQuote(order);
  const keep = useKeepDelivery(order.id);
  const [editing, setEditing] = useState<TripEnd | null>(null);
  const { ask, sheet } = useOrderSheets();
  const [renewed, setRenewed] = useState(false);
  const [slow, restartCount] = useStalled(answer.asking);
  const { quote, blockers } = answer.data ?? {};
  const failure = order.attention.find(flag => flag.code === 'delivery_failed');

  const confirm = useWrite('POST /deliveries', {
    onDone: delivery => keep(delivery as ShopDelivery),
    onRefused({ code }) {
      // A new quote may cost more, so it is shown and never confirmed unseen.
      void keep().then(answer.retry);
      setRenewed(code === 'quote_expired');
      return code === 'quote_expired' || code === 'not_deliverable';
    },
  });
  const renewing = { busy: true, stalled: slow, retry: () => (restartCount(), void answer.retry()) };

  const footer = (
    <>
      {renewed && quote && !answer.asking && <Notice tone="warning" message={t('delivery.renewed')} />}
      <Button
        icon="local-shipping"
        label={quote?.quote ? t('delivery.confirmAt', { amount: money(quote.quote) }) : t('delivery.confirm')}
        disabled={!quote}
        progress={quote && answer.asking && !confirm.busy ? renewing : confirm}
        onPress={() => confirm.run({ body: { orderId: order.id, quoteId: quote?.quoteId, version: order.version } })}
      />
    </>
  );

  return (
    // A double tap on Request delivery must not confirm a price that nobody has read.
    <Screen top={ways} figures={quote?.quote} footer={footer}>
      {failure && <Notice tone="warning" title={t('delivery.lastFailed')} message={failure.detail ?? t('delivery.noReason')} />}
      {!answer.data && <ReadPending {...answer} />}
      {quote && isFarMatch(quote.dropoffMatch, quote.distanceMeters) && <FarAddressNotice orderId={order.id} />}
      {quote && <TripCard trip={quote} onEdit={setEditing} />}
      {quote && <QuoteCard quote={quote} due={order.due} />}
      {blockers && <WeightsForm blockers={blockers} onSaved={answer.retry} />}
      {blockers?.map(blocker => !blocker.productId && <LostAddressNotice key={blocker.problem} orderId={order.id} blocker={blocker} />)}
      <Button kind="quiet" icon="storefront" label={t('orders.actions.pickup')} onPress={() => ask('pickup', order)} />
      {editing && <AddressSheet order={order} end={editing} onClose={() => setEditing(null)} />}
      {sheet}
    </Screen>
  );
}
