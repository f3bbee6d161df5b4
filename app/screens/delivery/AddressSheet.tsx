import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { PinQuestion } from '../../components/PinQuestion';
import { Sheet } from '../../components/Sheet';
import { TapPause } from '../../components/TapShield';
import { useShop } from '../../contexts/shop';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useFeeOffer } from '../../hooks/forms/useFeeOffer';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { readPoint } from './coordinates';
import type { TripEnd } from './tripWords';

const formValues = (address: string | null, lat: number | null, lng: number | null): { address: string; point: string } => ({
  address: address ?? '',
  point: lat === null || lng === null ? '' : `${lat}, ${lng}`,
});

/** Corrects one end of a trip: the order's drop-off, or the store's own address. */
export function AddressSheet({ order, end, onClose }: { order: ShopOrder; end: TripEnd; onClose: () => void }): ReactElement {
  const store = useShop();
  const saveDropoff = useOrderAction('POST /orders/:id/address', { onDone: onClose });
  const savePickup = useStoreEdit();
  const isPickup = end === 'pickup';
  const { fee, offer } = useFeeOffer(order, !isPickup);
  const saveWithFee = useOrderAction('POST /orders/:id/edit', { onDone: onClose });
  const saved = isPickup
    ? formValues(store.pickupAddress, store.lat, store.lng)
    : formValues(order.deliveryAddress, order.deliveryLat, order.deliveryLng);
  const { control, handleSubmit, formState, getValues, clash } = useRecordForm(saved, { together: [['address', 'point']] }).form;
  const [asksAboutPin, setAsksAboutPin] = useState(false);

  async function send(point: string): Promise<void> {
    const address = getValues('address');
    const { lat = null, lng = null } = readPoint(point) ?? {};
    setAsksAboutPin(false);
    const dropoff = { deliveryAddress: address, deliveryLat: lat, deliveryLng: lng };
    if (fee > 0) return saveWithFee.run(order, { ...dropoff, deliveryFee: fee });
    if (!isPickup) return saveDropoff.run(order, dropoff);
    if ((await savePickup.run({ body: { pickupAddress: address, lat, lng } })).ok) onClose();
  }
  const save = handleSubmit(({ address, point }) =>
    saved.point && point === saved.point && address.trim() !== saved.address ? setAsksAboutPin(true) : send(point)
  );
  const footer = asksAboutPin ? (
    <PinQuestion onKeep={handleSubmit(({ point }) => send(point))} onDrop={handleSubmit(() => send(''))} />
  ) : (
    <Button label={t('common.save')} progress={isPickup ? savePickup : fee > 0 ? saveWithFee : saveDropoff} onPress={save} />
  );

  return (
    <Sheet
      title={t(order.fulfilment === 'pickup' ? 'ordering.toDelivery' : `delivery.edit.${end}`)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={clash ?? <TapPause after={asksAboutPin}>{footer}</TapPause>}
    >
      <TextField
        control={control}
        name="address"
        kind="note"
        most={LIMITS.address}
        label={t('delivery.address')}
        hint={t(`delivery.addressHint.${end}`)}
      />
      <TextField
        control={control}
        name="point"
        optional
        autoCorrect={false}
        label={t('delivery.point')}
        onChangeText={() => setAsksAboutPin(false)}
        hint={t('delivery.pointHint')}
        check={text => (readPoint(text) ? undefined : t('delivery.notAPoint'))}
        onSubmitEditing={save}
      />
      {offer}
    </Sheet>
  );
}
