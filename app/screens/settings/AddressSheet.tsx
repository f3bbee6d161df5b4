import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { PinQuestion } from '../../components/PinQuestion';
import { useShop } from '../../contexts/shop';
import { usePickupLocator } from '../setup/usePickupLocator';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { AddressFields } from '../setup/AddressFields';
import { FormSheet } from './FormSheet';

type Pin = Pick<ShopStore, 'lat' | 'lng'>;
type Values = Pin & Pick<ShopStore, 'pickupAddress'>;

export function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const store = useShop();
  const { form, seen, save } = useStoreForm<Values>(({ pickupAddress, lat, lng }) => ({ pickupAddress, lat, lng }));
  const locator = usePickupLocator();
  const [asksAboutPin, setAsksAboutPin] = useState(false);

  function saveAt(point: Pin, { pickupAddress }: Values): Promise<{ ok: boolean }> {
    setAsksAboutPin(false);
    return save.run({ body: { pickupAddress, ...point } });
  }
  const keepPin = (values: Values): Promise<{ ok: boolean }> => saveAt({ lat: values.lat, lng: values.lng }, values);
  async function lookUp(values: Values): Promise<{ ok: boolean }> {
    setAsksAboutPin(false);
    return saveAt(await locator.pointFor(values.pickupAddress), values);
  }

  async function onSave(values: Values): Promise<{ ok: boolean }> {
    if (values.lat === null) return lookUp(values);
    const isLocated = locator.status === 'exact' || locator.status === 'approximate';
    const point = isLocated ? await locator.pointFor(values.pickupAddress) : undefined;
    if (point && point.lat !== null) return saveAt(point, values);
    if (values.pickupAddress.trim() === seen().pickupAddress) return keepPin(values);
    setAsksAboutPin(true);
    return { ok: false };
  }

  return (
    <FormSheet<Values>
      title={t('setup.address')}
      form={form}
      progress={save}
      onSave={onSave}
      question={asksAboutPin && (saveBy => <PinQuestion onKeep={saveBy(keepPin)} onDrop={saveBy(lookUp)} />)}
      onClose={onClose}
    >
      <AddressFields locator={locator} />
      {store.lat === null && locator.status === 'unasked' && <Notice tone="neutral" message={t('settings.notOnMap')} />}
    </FormSheet>
  );
}
