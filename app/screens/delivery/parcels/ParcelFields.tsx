import { cleanTrackingNumber, isPostcodeBarcode, isTrackingLink } from '@storefront/core/rules/delivery/carriers';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { Fragment, useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { ScannerSheet } from '../../../components/ScannerSheet';
import { OTHER_CARRIER, type PostDraft } from './CarrierFields';
import { UsedNumberNotice } from './UsedNumberNotice';

export const BLANK_PARCEL = { trackingNumber: '', trackingUrl: '' };

/** The tracking of each parcel of one order. */
export function ParcelFields({ form, orderId }: { form: UseFormReturn<PostDraft>; orderId: string }): ReactElement {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'parcels' });
  const [choice, parcels] = useWatch({ control, name: ['choice', 'parcels'] });
  const [scanningFor, setScanningFor] = useState<number>();
  const clean = (typed = ''): string => cleanTrackingNumber(choice, typed);

  function repeatOf(typed: string, index: number): string | undefined {
    const first = form.getValues('parcels').findIndex(parcel => clean(parcel.trackingNumber) === clean(typed));
    return first < index ? t('parcels.twice', { place: first + 1 }) : undefined;
  }
  function fill(code: string): void {
    form.setValue(`parcels.${scanningFor ?? 0}.trackingNumber`, clean(code), { shouldDirty: true, shouldValidate: true });
    setScanningFor(undefined);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const place = index + 1;
        const isOnly = fields.length === 1;
        const label = t(isOnly ? 'parcels.number' : 'parcels.numberOf', { place });
        const buttons = (
          <>
            <IconButton icon="qr-code-scanner" label={t('parcels.scanNumber', { field: label })} onPress={() => setScanningFor(index)} />
            {!isOnly && <IconButton icon="close" color="muted" label={t('parcels.remove', { place })} onPress={() => remove(index)} />}
          </>
        );
        return (
          <Fragment key={id}>
            <TextField
              control={control}
              name={`parcels.${index}.trackingNumber`}
              kind="code"
              optional
              label={label}
              check={typed => repeatOf(typed, index)}
              trailing={buttons}
            />
            <UsedNumberNotice orderId={orderId} number={clean(parcels[index]?.trackingNumber)} />
            {choice === OTHER_CARRIER && (
              <TextField
                control={control}
                name={`parcels.${index}.trackingUrl`}
                optional
                most={LIMITS.link}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                label={t(isOnly ? 'parcels.link' : 'parcels.linkOf', { place })}
                check={link => (isTrackingLink(link) ? undefined : t('parcels.notALink'))}
              />
            )}
          </Fragment>
        );
      })}
      {fields.length < LIMITS.parcels && (
        <Button compact kind="quiet" icon="add" label={t('parcels.add')} onPress={() => append(BLANK_PARCEL)} />
      )}
      {scanningFor !== undefined && <ScannerSheet onCode={fill} ignores={isPostcodeBarcode} onClose={() => setScanningFor(undefined)} />}
    </>
  );
}
