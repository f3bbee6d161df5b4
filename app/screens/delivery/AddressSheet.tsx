import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useShop } from '../../contexts/shop';
import { useOrderAction } from '../../hooks/data/useOrderAction';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { readPoint } from './coordinates';
import type { TripEnd } from './tripWords';

const formValues = (address: string | null, lat: number | null, lng: number | null): { address: string; point: string } => ({
  address: address ?? '',
  point: lat === null || lng === null ? '' : `${lat}, ${lng}`,
});

/** Corrects one end of a trip: the order's drop-off, or the store's own address. */
export function AddressSheet({ order, end, onClose }: { order: ShopOrder; end: TripEnd; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useShop();
  const saveDropoff = useOrderAction('POST /orders/:id/address', { onDone: onClose });
  const savePickup = useStoreEdit();
  const isPickup = end === 'pickup';
  const saved = isPickup
    ? formValues(store.pickupAddress, store.lat, store.lng)
    : formValues(order.deliveryAddress, order.deliveryLat, order.deliveryLng);
  const { control, handleSubmit, formState, getValues, setValue } = useForm({ defaultValues: saved });

  const save = handleSubmit(({ address, point }) => {
    const { lat = null, lng = null } = readPoint(point) ?? {};
    if (isPickup) return savePickup.run({ body: { pickupAddress: address, lat, lng } }).then(({ ok }) => ok && onClose());
    return saveDropoff.run(order, { deliveryAddress: address, deliveryLat: lat, deliveryLng: lng });
  });
  // The old coordinates would put the marker at the old address.
  const dropOldPoint = (): void => void (getValues('point') === saved.point && setValue('point', ''));

  return (
    <Sheet
      title={t(`delivery.edit.${end}`)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} progress={isPickup ? savePickup : saveDropoff} onPress={save} />}
    >
      <TextField
        control={control}
        name="address"
        kind="note"
        most={LIMITS.address}
        label={t('delivery.address')}
        hint={t(`delivery.addressHint.${end}`)}
        onChangeText={dropOldPoint}
      />
      <TextField
        control={control}
        name="point"
        optional
        autoCorrect={false}
        label={t('delivery.point')}
        hint={t('delivery.pointHint')}
        check={text => (readPoint(text) ? undefined : t('delivery.notAPoint'))}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
