import { t } from 'i18next';
import { useState, type ComponentProps, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { SaveButton } from '../../components/form/SaveButton';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TapPause } from '../../components/TapShield';
import type { WriteProgress } from '../../hooks/data/useWrite';
import { showToast } from '../../services/toasts';

export interface SettingProps {
  title: string;
  onClose: () => void;
}

type RowProps = ComponentProps<typeof ListRow> & { opens: ComponentType<SettingProps> };

/** A setting's row, which opens the sheet that edits it. */
export function SheetRow({ opens: EditSheet, ...row }: RowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setIsOpen(true)} />
      {isOpen && <EditSheet title={row.title} onClose={() => setIsOpen(false)} />}
    </>
  );
}

type Saver<T> = (values: T) => Promise<{ ok: boolean }>;

/** Takes the place of Save. `saveBy` turns a way to save into the handler of an answer. */
export type Question<T> = (saveBy: (saver: Saver<T>) => () => Promise<void>) => ReactElement;

interface Props<T extends FieldValues> extends SettingProps {
  form: UseFormReturn<T> & { clash?: ReactElement };
  progress: WriteProgress;
  onSave: Saver<T>;
  question?: Question<T> | false;
  children: ReactNode;
}

/** A small form in a sheet, which closes once it is saved. */
export function FormSheet<T extends FieldValues>({ title, form, progress, onSave, question, onClose, children }: Props<T>): ReactElement {
  const saveBy = (saver: Saver<T>): (() => Promise<void>) =>
    form.handleSubmit(async values => {
      if (!(await saver(values)).ok) return;
      showToast({ title: t('common.saved') });
      onClose();
    });
  const footer = (
    <TapPause after={!!question}>
      <SaveButton form={form} blocker={question && question(saveBy)} progress={progress} onPress={saveBy(onSave)} />
    </TapPause>
  );
  return (
    <Sheet title={title} dirty={form.formState.isDirty} onClose={onClose} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
    </Sheet>
  );
}
