import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmSheet } from '../../../components/ActionSheet';
import { TextField } from '../../../components/form/TextField';
import { announce, useSheetAction } from './announce';
import type { OrderSheetProps } from './sheetKinds';

export function NoteSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const form = useForm({ defaultValues: { text: '' } });
  const add = useSheetAction('POST /orders/:id/notes', onClose, after => announce('note', after), { anyVersion: true });
  return (
    <ConfirmSheet
      title={t('orders.actions.note')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      label={t('common.save')}
      progress={add}
      onPress={form.handleSubmit(body => add.run(order, body))}
    >
      <TextField autoFocus control={form.control} name="text" kind="note" label={t('orders.noteLabel')} hint={t('orders.noteHint')} />
    </ConfirmSheet>
  );
}
