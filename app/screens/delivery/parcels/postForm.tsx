// The form that posts an order: its carrier, and the tracking of each parcel.
import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import type { ShopStore } from '@storefront/core/contract/stores';
import { carrierNamed, CARRIERS, cleanTrackingNumber, isPostcodeBarcode, isTrackingLink } from '@storefront/core/rules/delivery/carriers';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { Fragment, useState, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceFields';
import { TextField } from '../../../components/form/TextField';
import { CloseButton, IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { ScannerSheet } from '../../../components/ScannerSheet';
import { useRead } from '../../../hooks/data/useRead';
import { useSettled } from '../../../hooks/forms/useSettled';
import { orderName } from '../../../utils/orderWords';

const SHORTEST_NUMBER = 6;
const OTHER_CARRIER = 'other';
const BLANK_PARCEL = { trackingNumber: '', trackingUrl: '' };

export interface PostDraft {
  /** A common carrier's name, `OTHER_CARRIER`, or '' while none is chosen. */
  choice: string;
  otherName: string;
  parcels: { trackingNumber: string; trackingUrl?: string }[];
}

/** Starts from the parcels that an order was posted in, or else from the carrier that the shop used last. */
export function postDraftOf({ lastCarrier }: ShopStore, posted: ShopOrder['parcels'] = []): PostDraft {
  const carrier = posted[0]?.carrier ?? lastCarrier ?? '';
  const choice = carrierNamed(carrier)?.name ?? (carrier && OTHER_CARRIER);
  const isOther = choice === OTHER_CARRIER;
  const parcels = posted.map(sent => ({ trackingNumber: sent.trackingNumber ?? '', trackingUrl: (isOther && sent.trackingUrl) || '' }));
  return { choice, otherName: isOther ? carrier : '', parcels: parcels.length > 0 ? parcels : [BLANK_PARCEL] };
}

/** The parcels as a request takes them. The server makes a common carrier's links itself. */
export const parcelsIn = ({ choice, otherName, parcels }: PostDraft): InputOf<'POST /orders/:id/post'>['parcels'] =>
  parcels.map(({ trackingNumber, trackingUrl }) =>
    choice === OTHER_CARRIER ? { carrier: otherName, trackingNumber, trackingUrl } : { carrier: choice, trackingNumber }
  );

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

/** Questions a tracking number that another order was posted with. Two orders may share a box, so it is allowed. */
export function UsedNumberNotice({ orderId, number: typed }: { orderId: string; number: string }): ReactElement | null {
  const number = useSettled(typed).toUpperCase();
  const { data } = useRead('GET /stores/:id/orders', { query: { q: number, limit: 5 }, enabled: number.length >= SHORTEST_NUMBER });
  const holder = data?.items.find(
    ({ id, parcels }) => id !== orderId && parcels.some(parcel => parcel.trackingNumber?.toUpperCase() === number)
  );
  return holder ? <Notice revealed tone="warning" message={t('parcels.alreadyOn', { number, name: orderName(holder) })} /> : null;
}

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
            {!isOnly && <CloseButton label={t('parcels.remove', { place })} onPress={() => remove(index)} />}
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
                kind="link"
                optional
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
