import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PlaceCredits } from '../../components/PlaceCredits';
import type { PickupLocator } from './usePickupLocator';

/** The pickup address, in the form above it. An empty one is filled in from the phone's position, if that is allowed. */
export function AddressFields({ locator: { status, source, locate } }: { locator: PickupLocator }): ReactElement {
  const { control, getValues, setValue } = useFormContext<{ pickupAddress: string }>();

  const fillIn = async (): Promise<void> => {
    const before = getValues('pickupAddress');
    const address = await locate();
    // What the seller typed in the meantime wins.
    if (address && getValues('pickupAddress') === before) setValue('pickupAddress', address, { shouldDirty: true, shouldValidate: true });
  };
  const onShown = useEffectEvent(() => status === 'unasked' && getValues('pickupAddress') === '' && fillIn());
  useEffect(() => void onShown(), []);

  return (
    <>
      <TextField
        control={control}
        name="pickupAddress"
        kind="note"
        most={LIMITS.address}
        label={t('setup.address')}
        hint={t('setup.addressHint')}
        autoComplete="street-address"
      />
      <PlaceCredits matches={[{ source }]} />
      {(status === 'denied' || status === 'unknown' || status === 'approximate') && <Notice message={t(`setup.located.${status}`)} />}
      {status !== 'denied' && (
        <Button kind="secondary" icon="my-location" label={t('setup.useLocation')} busy={status === 'locating'} onPress={fillIn} />
      )}
    </>
  );
}
