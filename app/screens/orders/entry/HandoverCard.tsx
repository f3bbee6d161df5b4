import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { Chip, ChipChoices } from '../../../components/Chip';
import { useField } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { PinQuestion } from '../../../components/PinQuestion';
import { usePagedList } from '../../../hooks/data/usePagedList';

const WAYS = ['pickup', 'delivery'] as const;

export interface HandoverValues extends Record<'deliveryAddress' | 'note', string> {
  fulfilment: ShopOrder['fulfilment'];
  /** The exact spot that came with `address`. `isKept` once the seller has said that it holds for other words too. */
  pin: { address: string; deliveryLat: number; deliveryLng: number; isKept: boolean } | null;
}

type Address = Pick<HandoverValues, 'deliveryAddress' | 'pin'>;

export function addressOf({ deliveryAddress, deliveryLat, deliveryLng }: ShopOrder): Address {
  const address = deliveryAddress ?? '';
  const pin = deliveryLat === null || deliveryLng === null ? null : { address, deliveryLat, deliveryLng, isKept: false };
  return { deliveryAddress: address, pin };
}

/** The address as a request takes it. */
export function dropoffOf({ deliveryAddress, pin }: Address): { deliveryAddress: string; deliveryLat?: number; deliveryLng?: number } {
  return { deliveryAddress, deliveryLat: pin?.deliveryLat, deliveryLng: pin?.deliveryLng };
}

const isPinInDoubt = (pin: HandoverValues['pin'], typed: string): boolean => !!pin && !pin.isKept && typed.trim() !== pin.address;

function AddressField(): ReactElement {
  const { control, setValue, getValues, clearErrors } = useFormContext<HandoverValues>();
  const [pin, typed] = useWatch({ control, name: ['pin', 'deliveryAddress'] });
  const answer = (next: HandoverValues['pin']): void => {
    setValue('pin', next);
    clearErrors('deliveryAddress');
  };
  return (
    <>
      <TextField
        control={control}
        name="deliveryAddress"
        label={t('newOrder.address')}
        hint={t('newOrder.addressHint')}
        most={LIMITS.address}
        check={address => (isPinInDoubt(getValues('pin'), address) ? t('newOrder.pinUnanswered') : undefined)}
      />
      {pin && typed !== '' && isPinInDoubt(pin, typed) && (
        <PinQuestion onKeep={() => answer({ ...pin, isKept: true })} onDrop={() => answer(null)} />
      )}
    </>
  );
}

/** Offers the address of the customer's latest delivery while the field is blank. */
function LastAddress({ customerId }: { customerId: string }): ReactElement | null {
  const { control, setValue } = useFormContext<HandoverValues>();
  const typed = useWatch({ control, name: 'deliveryAddress' });
  const latest = usePagedList('GET /stores/:id/orders', { query: { customerId, fulfilment: 'delivery', limit: 1 } }).data?.[0];
  const address = latest?.deliveryAddress;
  if (!address || typed !== '') return null;
  const fill = (): void => {
    setValue('pin', addressOf(latest).pin);
    setValue('deliveryAddress', address, { shouldDirty: true, shouldValidate: true });
  };
  return <Chip icon="history" label={t('newOrder.lastAddress', { address })} onPress={fill} />;
}

/** It needs a `FormProvider` whose values hold `HandoverValues`. */
export function HandoverCard({ customerId, children }: { customerId: string | null | undefined; children?: ReactNode }): ReactElement {
  const { control } = useFormContext<HandoverValues>();
  const way = useField({ control, name: 'fulfilment' });
  return (
    <Card title={t('newOrder.handover')}>
      <ChipChoices {...way} label={t('newOrder.handover')} choices={WAYS.map(value => ({ value, label: t(`orders.${value}`) }))} />
      {way.value === 'delivery' && <AddressField />}
      {way.value === 'delivery' && !!customerId && <LastAddress customerId={customerId} />}
      {children}
      <TextField control={control} name="note" label={t('newOrder.note')} hint={t('newOrder.noteHint')} kind="note" optional />
    </Card>
  );
}
