import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/shop';
import { usePickupLocator } from '../setup/usePickupLocator';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useRecordForm } from '../../hooks/forms/useRecordForm';
import { showFieldErrors } from '../../utils/formErrors';
import { AddressFields } from '../setup/AddressFields';
import { FormSheet } from './FormSheet';

export function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useShop();
  const { form } = useRecordForm({ pickupAddress: store.pickupAddress });
  const locator = usePickupLocator();
  const save = useStoreEdit(refusal => showFieldErrors(form, refusal));

  const onSave = async ({ pickupAddress }: { pickupAddress: string }): Promise<{ ok: boolean }> => {
    // Looking up an unchanged address could lose its exact position.
    const isPlaced = store.lat !== null && pickupAddress.trim() === store.pickupAddress && locator.status === 'unasked';
    return save.run({ body: { pickupAddress, ...(!isPlaced && (await locator.pointFor(pickupAddress))) } });
  };

  return (
    <FormSheet title={t('setup.address')} form={form} progress={save} onSave={onSave} onClose={onClose}>
      <AddressFields locator={locator} />
      {store.lat === null && locator.status === 'unasked' && <Notice tone="neutral" message={t('settings.notOnMap')} />}
    </FormSheet>
  );
}
