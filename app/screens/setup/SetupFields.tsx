import { LIMITS } from '@storefront/core/rules/limits';
import { currencyChoices } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ChipChoices } from '../../components/Chip';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { CurrencyAmountField, DurationField, WholeNumberField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { PlaceCredits } from '../../components/PlaceCredits';
import type { PickupLocator } from './usePickupLocator';
import type { SetupValues } from './useStoreSetup';

const KINDS = ['product', 'service'] as const;
const AUDIENCES = ['consumer', 'business', 'both'] as const;

/** The store's name, category, currency and audience, in the form above it. */
export function ProfileFields(): ReactElement {
  const { control, formState } = useFormContext<Record<'name' | 'category' | 'currency' | 'audience', string>>();
  const { category = '', currency } = formState.defaultValues ?? {};
  const offered: string[] = Object.values(t('setup.categories', { returnObjects: true }));
  // A category is free text in the API, so a store may have one that the list lacks.
  const categories = [...new Set([...offered, category])].filter(Boolean).map(label => ({ value: label, label }));
  const currencies = currencyChoices(currency).map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
  const audiences = AUDIENCES.map(value => ({ value, label: t(`setup.audiences.${value}`) }));

  return (
    <>
      <TextField control={control} name="name" label={t('setup.name')} autoCapitalize="words" />
      <ChoiceField control={control} name="category" label={t('setup.category')} choices={categories} />
      <ChoiceField control={control} name="currency" label={t('setup.currency')} hint={t('setup.currencyHint')} choices={currencies} />
      <ChoiceField control={control} name="audience" label={t('setup.audience')} hint={t('setup.audienceHint')} choices={audiences} />
    </>
  );
}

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
        hint={t('newOrder.addressHint')}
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

export function FirstItemFields(): ReactElement {
  const { control, setValue } = useFormContext<SetupValues>();
  const [kind, currency] = useWatch({ control, name: ['item.kind', 'currency'] });
  return (
    <>
      <ChipChoices
        label={t('setup.kind')}
        choices={KINDS.map(value => ({ value, label: t(`setup.${value}`) }))}
        value={kind}
        onChange={chosen => setValue('item.kind', chosen)}
      />
      <TextField control={control} name="item.name" label={t('catalog.editor.name')} />
      <CurrencyAmountField control={control} name="item.price" label={t('catalog.editor.price')} currency={currency} />
      {kind === 'product' ? (
        <WholeNumberField control={control} name="item.stock" label={t('setup.stock')} most={LIMITS.stock} />
      ) : (
        <DurationField control={control} name="item.durationMin" hint={t('setup.hoursHint')} />
      )}
    </>
  );
}
