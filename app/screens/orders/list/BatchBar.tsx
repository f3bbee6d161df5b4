import { useNavigation } from '@react-navigation/native';
import type { ReplyOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { isToConfirm } from '@storefront/core/rules/orders/laterDay';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { useServices } from '../../../contexts/services';
import { useFormats } from '../../../contexts/shop';
import type { PagedRead } from '../../../hooks/data/usePagedList';
import { useWrite } from '../../../hooks/data/useWrite';
import { useStoreClock } from '../../../hooks/ui/useClock';
import { keepOrders } from '../../../services/orders/orderCache';
import { showToast } from '../../../services/toasts';
import { failureReason } from '../../../utils/failureReason';
import { whatHappened } from '../../../utils/orderWords';
import { PostOrdersSheet } from '../../delivery/parcels/PostOrdersSheet';
import { packingSlips } from '../../printing/packingSlips';
import { usePrinting } from '../../printing/usePrinting';
import { shortProducts } from '../sheets/shortProducts';
import type { BatchResult } from './BatchResultSheet';
import type { Selection } from './useSelection';

export type BatchAction = 'accept' | 'ready';

type BatchReply = ReplyOf<'POST /stores/:id/orders/batch'>;
type HeldBack = BatchReply['heldBack'][number];

interface Props {
  action: BatchAction;
  list: PagedRead<ShopOrder>;
  selection: Selection;
  onHeldBack: (result: BatchResult) => void;
}

/** Starts a run of those of the orders that wait to go out, as many as one run takes. */
function SendWithDriverButton({ orders, onOpened }: { orders: ShopOrder[]; onOpened: () => void }): ReactElement | null {
  const navigation = useNavigation();
  const ids = orders.flatMap(order => (canTake(order, 'requestDelivery') ? order.id : [])).slice(0, LIMITS.runStops);
  if (ids.length === 0) return null;

  function open(): void {
    navigation.navigate('SendRun', { orders: ids.join(',') });
    onOpened();
  }

  return <Button grow compact label={t('runs.send', { count: ids.length })} onPress={open} />;
}

export function BatchBar({ action, list, selection, onHeldBack }: Props): ReactElement {
  const { cache } = useServices();
  const formats = useFormats();
  const rows = list.data ?? [];
  const chosen = rows.filter(order => selection.ticked?.has(order.id));
  const eligible = chosen.filter(order => canTake(order, action));
  const clock = useStoreClock();
  const toConfirm = chosen.filter(order => isToConfirm(order, clock));
  const toSend = chosen.filter(order => canTake(order, 'post'));
  const [isPosting, setPosting] = useState(false);
  const offered = rows.slice(0, LIMITS.bulkOrders);
  const hasAll = offered.every(order => selection.ticked?.has(order.id));
  const isCapped = list.hasMore || rows.length > offered.length;
  const printing = usePrinting(
    t('packing.slips'),
    (store, _, isTwoSided) => packingSlips(chosen, store, formats, isTwoSided),
    undefined,
    chosen.length > 1
  );

  function reasonFor({ order, refusal }: HeldBack): string {
    const seen = selection.ticked?.get(order.id);
    const shortages = shortProducts({ ...order, shortages: refusal.lines }).map(short => t('orders.shortProduct', { ...short }));
    return (
      shortages.join('\n') || (seen && whatHappened(seen, order, formats)) || failureReason(new Refusal(409, refusal.code, refusal.message))
    );
  }

  function showUndone({ done, heldBack }: BatchReply): void {
    keepOrders(cache, [...done, ...heldBack.map(held => held.order)]);
    const title = t('orderChanges.undo.batch', { count: done.length });
    const changed = heldBack.map(held => `#${held.order.number}`).join(', ');
    showToast(changed ? { tone: 'danger', title, detail: t('orderChanges.undo.heldBack', { orders: changed }) } : { title });
  }
  const undo = useWrite('POST /stores/:id/orders/batch', { onDone: showUndone, onDoneLate: showUndone });

  function takeBack(done: ShopOrder[]): void {
    void undo.run({ body: { action: 'undo', orders: done.map(({ id, version }) => ({ id, version })) } });
  }
  const offerUndo = (title: string, done: ShopOrder[]): void =>
    showToast({ title, action: { label: t('orderChanges.undo.action'), onPress: () => takeBack(done) } });
  function showResult({ done, heldBack }: BatchReply): void {
    keepOrders(cache, [...done, ...heldBack.map(held => held.order)]);
    const wereConfirmed = done.some(order => order.scheduled);
    // Today's orders stay ticked, to be accepted next.
    if (!wereConfirmed || done.length >= chosen.length) selection.stop();
    const summary = t(`orders.batch.${wereConfirmed ? 'schedule' : action}Done`, { count: done.length });
    if (heldBack.length === 0) return offerUndo(summary, done);
    // The sheet would cover a toast, so it has the Undo.
    onHeldBack({
      summary: done.length > 0 ? { text: summary, undo: () => takeBack(done) } : undefined,
      heldBack: heldBack.map(held => ({ ...held, reason: reasonFor(held) })),
    });
  }
  const batch = useWrite('POST /stores/:id/orders/batch', { onDone: showResult, onDoneLate: showResult });

  function onPosted(done: ShopOrder[]): void {
    selection.stop();
    offerUndo(t('parcels.posted', { count: done.length }), done);
  }

  const allLabel = isCapped ? t('orders.batch.oldest', { count: offered.length }) : t('orders.batch.all');
  const asTicked = ({ id }: ShopOrder): { id: string; version?: number } => ({ id, version: selection.ticked?.get(id)?.version });
  return (
    <Stack gap="xs">
      <Stack row gap="xs">
        <IconButton icon="close" color="muted" label={t('orders.batch.stop')} disabled={batch.busy} onPress={selection.stop} />
        <Stack grow>
          <Copy bold>{t('packing.selected', { count: chosen.length })}</Copy>
        </Stack>
        <Button
          compact
          kind="quiet"
          label={hasAll ? t('orders.batch.none') : allLabel}
          busy={list.hasMore && !list.error && rows.length < LIMITS.bulkOrders}
          disabled={batch.busy}
          onPress={() => selection.replace(hasAll ? [] : offered)}
        />
        <IconButton icon="print" label={t('packing.printSlips')} disabled={chosen.length === 0 || printing.busy} onPress={printing.start} />
      </Stack>
      {toConfirm.length > 0 && (
        <Button
          compact
          label={t('orders.batch.schedule', { count: toConfirm.length })}
          progress={batch}
          onPress={() => batch.run({ body: { action: 'schedule', orders: toConfirm.map(asTicked) } })}
        />
      )}
      <Stack row>
        {(eligible.length > 0 || toSend.length === 0) && (
          <Button
            grow
            compact
            kind={toConfirm.length > 0 ? 'secondary' : 'primary'}
            label={t(`orders.batch.${action}`, { count: eligible.length })}
            disabled={eligible.length === 0}
            progress={batch}
            onPress={() => batch.run({ body: { action, orders: eligible.map(asTicked) } })}
          />
        )}
        <SendWithDriverButton orders={chosen} onOpened={selection.stop} />
        {toSend.length > 0 && (
          <Button grow compact label={t('parcels.sendMany', { count: toSend.length })} onPress={() => setPosting(true)} />
        )}
      </Stack>
      {isPosting && <PostOrdersSheet orders={toSend} onPosted={onPosted} onClose={() => setPosting(false)} />}
      {printing.sheet}
    </Stack>
  );
}
