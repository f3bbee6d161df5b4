import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { TapShield } from '../../../components/TapShield';
import { useFormats, useShop } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useTapPause } from '../../../hooks/ui/useTapPause';
import { showToast } from '../../../services/toasts';
import { AddressButtons, Addressee } from '../../delivery/parcels/Addressee';
import { CarrierFields, carrierIn, carrierValues, OTHER_CARRIER, type PostDraft } from '../../delivery/parcels/CarrierFields';
import { BLANK_PARCEL, ParcelFields } from '../../delivery/parcels/ParcelFields';
import { useStepDone } from '../sheets/undo';

function draftOf({ parcels }: ShopOrder, lastCarrier: string | null): PostDraft {
  const carrier = carrierValues(parcels[0]?.carrier ?? lastCarrier);
  const saved = parcels.map(({ trackingNumber, trackingUrl }) => ({
    trackingNumber: trackingNumber ?? '',
    trackingUrl: (carrier.choice === OTHER_CARRIER && trackingUrl) || '',
  }));
  return { ...carrier, parcels: saved.length > 0 ? saved : [BLANK_PARCEL] };
}

/** Posts an order, or replaces the tracking of one that is posted. `ways` is the choice between driver and post. */
export function PostView({ order, ways }: { order: ShopOrder; ways?: ReactElement }): ReactElement {
  const { money } = useFormats();
  const form = useForm({ defaultValues: draftOf(order, useShop().lastCarrier) });
  const guard = useLeaveGuard(form.formState.isDirty);
  const isPosted = order.parcels.length > 0;
  // A double tap on the card's button must not post an order that has no number yet.
  const paused = useTapPause(order.version, { atFirst: true });

  const announcePosted = useStepDone('post', guard.leave);
  const post = useOrderAction('POST /orders/:id/post', {
    onDone(after) {
      if (!isPosted) return announcePosted(after);
      guard.leave();
      showToast({ title: t('parcels.saved') });
    },
  });
  const save = form.handleSubmit(draft => {
    const parcels = draft.parcels.map(({ trackingNumber, trackingUrl }) => ({
      carrier: carrierIn(draft),
      trackingNumber,
      trackingUrl: draft.choice === OTHER_CARRIER ? trackingUrl : undefined,
    }));
    return post.run(order, { parcels });
  });

  const footer = (
    <TapShield up={paused}>
      <Button icon="markunread-mailbox" label={t(isPosted ? 'parcels.save' : 'parcels.post')} progress={post} onPress={save} />
    </TapShield>
  );
  return (
    <Screen top={ways} footer={footer}>
      {isPosted && <Notice message={t('parcels.replacing')} />}
      <Card>
        <Addressee order={order} />
        <AddressButtons order={order} />
      </Card>
      <Card>
        <CarrierFields control={form.control} />
        <ParcelFields form={form} orderId={order.id} />
      </Card>
      {order.due > 0 && <Notice message={t('parcels.staysOwed', { amount: money(order.due) })} />}
      {guard.dialog}
    </Screen>
  );
}
