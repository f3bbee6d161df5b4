import { t } from 'i18next';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { ScannerWindow } from './ScannerWindow';
import { Sheet } from './Sheet';

interface Props extends Pick<ComponentProps<typeof ScannerWindow>, 'ignores'> {
  /** Called once, with a scanned or typed code. Close the sheet in it. */
  onCode: (code: string) => void;
  onClose: () => void;
}

export function ScannerSheet({ onCode, ignores, onClose }: Props): ReactElement {
  const form = useForm({ defaultValues: { code: '' } });
  const reported = useRef(false);

  const report = (code: string): void => {
    if (reported.current) return;
    reported.current = true;
    onCode(code.trim());
  };
  const submit = form.handleSubmit(({ code }) => report(code));

  return (
    <Sheet title={t('catalog.scanner.title')} onClose={onClose} footer={<Button label={t('catalog.scanner.use')} onPress={submit} />}>
      <ScannerWindow onCode={report} ignores={ignores} onUnavailable={() => form.setFocus('code')} />
      <TextField
        control={form.control}
        name="code"
        kind="code"
        autoCapitalize="none"
        label={t('catalog.scanner.type')}
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
