import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useOrderAction } from '../../hooks/useOrderAction';
import { ActionSheet } from './ActionSheet';
import { closeAndAnnounce } from './announce';
import type { OrderSheetProps } from './sheetKinds';

export function NoteSheet({ order, onClose, onOvertaken }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { text: '' } });
  const add = useOrderAction('POST /orders/:id/notes', { onDone: closeAndAnnounce('note', onClose), onOvertaken });
  return (
    <ActionSheet
      title={t('orders.actions.note')}
      onClose={onClose}
      dirty={form.formState.isDirty}
      sending={add.busy}
      footer={<Button label={t('common.save')} progress={add} onPress={form.handleSubmit(note => add.run(order, note))} />}
    >
      <TextField autoFocus control={form.control} name="text" kind="note" label={t('orders.noteLabel')} hint={t('orders.noteHint')} />
    </ActionSheet>
  );
}
