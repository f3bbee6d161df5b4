import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScannerSheet } from '../../components/ScannerSheet';
import { useRead } from '../../hooks/data/useRead';
import { useSettled } from '../../hooks/forms/useSettled';
import type { ProductDraft } from './useProductEditor';

export function BarcodeField({ form, productId }: { form: UseFormReturn<ProductDraft>; productId?: string }): ReactElement {
  const { t } = useTranslation();
  const [scanning, setScanning] = useState(false);
  const barcode = useSettled(useWatch({ control: form.control, name: 'barcode' })?.trim() ?? '');
  // Sharing a barcode is allowed, but a scan at the POS cannot tell the two apart.
  const holders = useRead('GET /stores/:id/products', { query: { barcode, limit: 2 }, enabled: barcode !== '' });
  const twin = holders.data?.items.find(product => product.id !== productId);

  const fill = (code: string): void => {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    setScanning(false);
  };
  return (
    <>
      <TextField
        control={form.control}
        name="barcode"
        kind="code"
        autoCapitalize="none"
        optional
        label={t('catalog.editor.barcode')}
        trailing={<IconButton icon="qr-code-scanner" label={t('catalog.scanner.title')} onPress={() => setScanning(true)} />}
      />
      {twin && <Notice tone="warning" message={t('catalog.editor.barcodeTaken', { name: twin.name })} />}
      {scanning && <ScannerSheet onCode={fill} onClose={() => setScanning(false)} />}
    </>
  );
}
