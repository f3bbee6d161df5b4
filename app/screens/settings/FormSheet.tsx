import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TapShield } from '../../components/TapShield';
import type { WriteProgress } from '../../hooks/data/useWrite';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { showToast } from '../../services/toasts';

type Saver<T> = (values: T) => Promise<{ ok: boolean }>;

interface Props<T extends FieldValues> {
  title: string;
  form: UseFormReturn<T> & { clash?: ReactElement };
  progress: WriteProgress;
  onSave: Saver<T>;
  /** Takes the place of Save. `saveBy` turns a way to save into the handler of an answer. */
  question?: ((saveBy: (saver: Saver<T>) => () => Promise<void>) => ReactNode) | false;
  onClose: () => void;
  children: ReactNode;
}

/** A small form in a sheet, which closes once it is saved. */
export function FormSheet<T extends FieldValues>({ title, form, progress, onSave, question, onClose, children }: Props<T>): ReactElement {
  const { isDirty, isSubmitting } = form.formState;
  const saveBy = (saver: Saver<T>): (() => Promise<void>) =>
    form.handleSubmit(async values => {
      if (!(await saver(values)).ok) return;
      showToast({ title: t('common.saved') });
      onClose();
    });
  const paused = useTapPause(Boolean(question));
  const footer = question ? (
    question(saveBy)
  ) : (
    <Button label={t('common.save')} busy={isSubmitting} progress={progress} onPress={saveBy(onSave)} />
  );
  return (
    <Sheet title={title} dirty={isDirty} onClose={onClose} footer={form.clash ?? <TapShield up={paused}>{footer}</TapShield>}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
