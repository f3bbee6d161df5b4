import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { cleanTrackingNumber, isPostcodeBarcode } from '@storefront/core/rules/delivery/carriers';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button, SmallButton } from '../../../components/Button';
import { Hint } from '../../../components/Copy';
import { TextField } from '../../../components/form/TextField';
import { IconButton } from '../../../components/IconButton';
import { MenuItem } from '../../../components/MenuItem';
import { Notice } from '../../../components/Notice';
import { ScannerWindow } from '../../../components/ScannerWindow';
import { Stack } from '../../../components/Stack';
import { useFormats, useShop } from '../../../contexts/shop';
import { useOrderAction } from '../../../hooks/data/useOrderAction';
import { orderName } from '../../../utils/orderWords';
import { AddressButtons, Addressee } from './Addressee';
import { CarrierFields, parcelsIn, postDraftOf, UsedNumberNotice } from './postForm';

const FIELD = 'parcels.0.trackingNumber';

interface Props {
  /** As they stand. One that is posted or cancelled meanwhile drops out. */
  orders: ShopOrder[];
  onPosted: (orders: ShopOrder[]) => void;
  onClose: () => void;
}

/** Each scanned or typed number goes to the next order. Nothing is sent, and no buyer mailed, until the seller has seen them all. */
export function PostOrdersSheet({ orders, onPosted, onClose }: Props): ReactElement {
  const { money } = useFormats();
  const form = useForm({ defaultValues: postDraftOf(useShop()) });
  const [choice, typed] = useWatch({ control: form.control, name: ['choice', FIELD] });
  /** By order id. An order that was passed over has ''. */
  const [codes, setCodes] = useState<Record<string, string>>({});
  const [chosenId, setChosenId] = useState<string>();
  const [repeat, setRepeat] = useState<{ number: string; name: string }>();
  const [isScanning, setScanning] = useState(false);
  const posted = useRef<ShopOrder[]>([]);
  const post = useOrderAction('POST /orders/:id/post', { onDone: order => void posted.current.push(order) });
  const current = orders.find(({ id }) => id === chosenId) ?? orders.find(({ id }) => !(id in codes));
  const numberOf = ({ id }: ShopOrder): string => cleanTrackingNumber(choice, codes[id] ?? '');

  function showOrder(order?: ShopOrder): void {
    setChosenId(order?.id);
    setRepeat(undefined);
    form.setValue(FIELD, order ? numberOf(order) : '', { shouldValidate: true });
  }

  /** Gives the code to the order in view. It returns false if the code is questioned instead. */
  function take(code: string, mayRepeat = false): boolean {
    const number = cleanTrackingNumber(choice, code);
    const holder =
      number && !mayRepeat && orders.find(order => order !== current && numberOf(order).toUpperCase() === number.toUpperCase());
    if (number.length > LIMITS.code) return (form.setValue(FIELD, code, { shouldValidate: true }), false);
    showOrder(holder ? current : undefined);
    if (holder) setRepeat({ number, name: orderName(holder) });
    else if (current) setCodes({ ...codes, [current.id]: number });
    return !holder;
  }

  const postAll = form.handleSubmit(async draft => {
    if (typed.trim() && !take(typed)) return;
    for (const order of orders) {
      const trackingNumber = order === current ? typed : numberOf(order);
      await post.run(order, { parcels: parcelsIn({ ...draft, parcels: [{ trackingNumber }] }) });
      // The failure has been shown. The orders that are left keep their numbers.
      if (posted.current.at(-1)?.id !== order.id) return;
    }
    onPosted(posted.current);
  });

  const unnumbered = orders.filter(order => !(order === current ? typed : numberOf(order))).length;
  const footer = (
    <>
      {unnumbered > 0 && <Hint center>{t('parcels.unnumbered', { count: unnumbered })}</Hint>}
      <Button
        icon="markunread-mailbox"
        kind={current ? 'secondary' : 'primary'}
        label={t('parcels.postMany', { count: orders.length })}
        disabled={orders.length === 0}
        progress={post}
        busy={form.formState.isSubmitting}
        onPress={postAll}
      />
    </>
  );
  const camera = (
    <IconButton
      icon={isScanning ? 'no-photography' : 'qr-code-scanner'}
      label={t(isScanning ? 'parcels.stopScanning' : 'parcels.scan')}
      onPress={() => setScanning(!isScanning)}
    />
  );

  return (
    <ActionSheet
      title={t('parcels.ways.post')}
      dirty={unnumbered < orders.length}
      sending={form.formState.isSubmitting}
      onClose={onClose}
      footer={footer}
    >
      <CarrierFields control={form.control} />
      {current ? (
        <Stack>
          <Hint>{t('parcels.place', { place: orders.indexOf(current) + 1, count: orders.length, number: current.number })}</Hint>
          <Addressee order={current} />
          {repeat && (
            <Notice revealed tone="warning" message={t('parcels.alreadyOn', repeat)}>
              <SmallButton label={t('parcels.useAnyway')} onPress={() => take(repeat.number, true)} />
            </Notice>
          )}
          {isScanning && <ScannerWindow height={150} onCode={take} ignores={isPostcodeBarcode} />}
          <TextField
            control={form.control}
            name={FIELD}
            kind="code"
            optional
            label={t('parcels.number')}
            enterKeyHint="next"
            blurOnSubmit={false}
            onSubmitEditing={() => take(form.getValues(FIELD))}
            trailing={camera}
          />
          <Button compact kind="quiet" label={t(typed ? 'parcels.next' : 'parcels.skip')} onPress={() => take(typed)} />
        </Stack>
      ) : (
        <Notice tone="success" message={t('parcels.allScanned')} />
      )}
      <AddressButtons order={current} orders={orders} />
      <View>
        {orders.map(order => (
          <View key={order.id}>
            <MenuItem
              icon={order === current ? 'arrow-forward' : numberOf(order) ? 'check-circle' : 'radio-button-unchecked'}
              label={orderName(order)}
              hint={[numberOf(order) || t('parcels.noNumber'), order.due > 0 && t('orders.payment.due', { amount: money(order.due) })]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => showOrder(order)}
            />
            <UsedNumberNotice orderId={order.id} number={numberOf(order)} />
          </View>
        ))}
      </View>
    </ActionSheet>
  );
}
