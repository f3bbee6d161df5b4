import { carrierNamed, CARRIERS } from '@storefront/core/rules/delivery/carriers';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';

export const OTHER_CARRIER = 'other';

export interface PostDraft {
  /** A common carrier's name, `OTHER_CARRIER`, or '' while none is chosen. */
  choice: string;
  otherName: string;
  parcels: { trackingNumber: string; trackingUrl: string }[];
}

export function carrierValues(carrier: string | null | undefined): Omit<PostDraft, 'parcels'> {
  const known = carrierNamed(carrier ?? '')?.name;
  return known || !carrier ? { choice: known ?? '', otherName: '' } : { choice: OTHER_CARRIER, otherName: carrier };
}

export const carrierIn = ({ choice, otherName }: Omit<PostDraft, 'parcels'>): string => (choice === OTHER_CARRIER ? otherName : choice);

export function CarrierFields({ control }: { control: Control<PostDraft> }): ReactElement {
  const choices = [
    ...CARRIERS.map(({ name }) => ({ value: name, label: name })),
    { value: OTHER_CARRIER, label: t('parcels.otherCarrier') },
  ];
  const isOther = useWatch({ control, name: 'choice' }) === OTHER_CARRIER;
  return (
    <>
      <ChoiceField control={control} name="choice" label={t('parcels.carrier')} choices={choices} />
      {isOther && <TextField control={control} name="otherName" label={t('parcels.carrierName')} />}
    </>
  );
}
