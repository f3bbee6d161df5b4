import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScannerSheet } from '../../components/ScannerSheet';
import { useRead } from '../../hooks/data/useRead';
import { useSettled } from '../../hooks/forms/useSettled';
import type { ProductDraft } from './useProductEditor';

interface Props {
  form: UseFormReturn<ProductDraft>;
  productId?: string;
}

/** Sharing a code is allowed, but a scan at the POS cannot tell the two apart. */
function SharedCodeWarning({ form, productId, field }: Props & { field: 'sku' | 'barcode' }): ReactElement | null {
  const code = useSettled(useWatch({ control: form.control, name: field })?.trim() ?? '');
  const { dirtyFields } = useFormState({ control: form.control, name: field });
  const withCode = useRead('GET /stores/:id/products', { query: { [field]: code, limit: 2 }, enabled: code !== '' });
  const other = withCode.data?.items.find(product => product.id !== productId);
  return other ? (
    <Notice tone="warning" revealed={!!dirtyFields[field]} message={t(`catalog.editor.${field}Taken`, { name: other.name })} />
  ) : null;
}

export function CodeFields(props: Props): ReactElement {
  const { form } = props;
  const [scanning, setScanning] = useState(false);
  const fill = (code: string): void => {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  };
  return (
    <>
      <TextField control={form.control} name="sku" kind="code" optional label={t('catalog.editor.sku')} />
      <SharedCodeWarning {...props} field="sku" />
      <TextField
        control={form.control}
        name="barcode"
        kind="code"
        autoCapitalize="none"
        optional
        label={t('catalog.editor.barcode')}
        trailing={<IconButton icon="qr-code-scanner" label={t('catalog.scanner.title')} onPress={() => setScanning(true)} />}
      />
      <SharedCodeWarning {...props} field="barcode" />
      {scanning && <ScannerSheet onCode={fill} onClose={() => setScanning(false)} />}
    </>
  );
}
