import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { TextField } from '../../../components/form/TextField';
import { useServices } from '../../../contexts/services';
import { useWrite } from '../../../hooks/data/useWrite';
import { keepOrders } from '../../../services/orders/orderCache';
import { announce } from './announce';
import type { OrderSheetProps } from './sheetKinds';

/** A note is valid whatever else has happened to the order, so it is sent without a version. */
export function NoteSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { cache } = useServices();
  const form = useForm({ defaultValues: { text: '' } });
  const add = useWrite('POST /orders/:id/notes', {
    onDone(noted) {
      keepOrders(cache, [noted]);
      onClose();
      announce('note', noted);
    },
  });
  return (
    <ConfirmSheet
      title={t('orders.actions.note')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      label={t('common.save')}
      progress={add}
      onPress={form.handleSubmit(body => add.run({ params: { id: order.id }, body }))}
    >
      <TextField autoFocus control={form.control} name="text" kind="note" label={t('orders.noteLabel')} hint={t('orders.noteHint')} />
    </ConfirmSheet>
  );
}
