import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import type { WriteProgress } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';

interface Props<T extends FieldValues> {
  title: string;
  form: UseFormReturn<T>;
  progress: WriteProgress;
  onSave: (values: T) => Promise<{ ok: boolean }>;
  onClose: () => void;
  children: ReactNode;
}

/** A small form in a sheet, which closes once it is saved. */
export function FormSheet<T extends FieldValues>({ title, form, progress, onSave, onClose, children }: Props<T>): ReactElement {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = form.formState;
  const save = form.handleSubmit(async values => {
    if (!(await onSave(values)).ok) return;
    showToast({ title: t('common.saved') });
    onClose();
  });
  return (
    <Sheet
      title={title}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} busy={isSubmitting} progress={progress} onPress={save} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
