import type { ShopStore } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { PinQuestion } from '../../components/PinQuestion';
import { useShop } from '../../contexts/shop';
import { AddressFields } from '../setup/SetupFields';
import { usePickupLocator } from '../setup/usePickupLocator';
import { useStoreForm } from '../../hooks/forms/useStoreForm';
import { FormSheet, type Question, type SettingProps } from './FormSheet';

type Pin = Pick<ShopStore, 'lat' | 'lng'>;
type Values = Pin & Pick<ShopStore, 'pickupAddress'>;

export function AddressSheet(sheet: SettingProps): ReactElement {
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

  const aboutPin: Question<Values> = saveBy => <PinQuestion onKeep={saveBy(keepPin)} onDrop={saveBy(lookUp)} />;
  return (
    <FormSheet<Values> {...sheet} form={form} progress={save} onSave={onSave} question={asksAboutPin && aboutPin}>
      <AddressFields locator={locator} />
      {store.lat === null && locator.status === 'unasked' && <Notice tone="neutral" message={t('settings.notOnMap')} />}
    </FormSheet>
  );
}
