import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { MenuItem } from '../../components/MenuItem';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../contexts/services';
import { useShop } from '../../contexts/shop';
import type { PickedFile } from '../../services/device/pickSpreadsheet';
import { saveFile } from '../../services/device/saveFile';
import { failureReason } from '../../utils/failureReason';
import { ImportButton, ImportPreview } from '../importing/ImportPreview';
import { useImport } from '../importing/useImport';

interface Props {
  file: PickedFile | undefined;
  onPickFile: () => void;
  onClose: () => void;
}

/** Import and Export. A picked file's preview takes their place in the same sheet, since iOS cannot swap two under its picker. */
export function CatalogMenu({ file, onPickFile, onClose }: Props): ReactElement {
  const { api } = useServices();
  const { id: storeId, currency } = useShop();
  const importing = useImport(file && { file, storeId }, onClose);
  const exporting = useMutation({
    mutationFn: async () =>
      saveFile('products.csv', (await api.call('GET /stores/:id/products.csv', { asFile: true })) as unknown as ArrayBuffer),
    onSuccess: onClose,
  });

  if (file) {
    return (
      <Sheet title={t('catalog.import.action')} onClose={onClose} footer={<ImportButton importing={importing} onPickFile={onPickFile} />}>
        <ImportPreview importing={importing} currency={currency} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('catalog.menu')} onClose={onClose}>
      <MenuItem icon="upload-file" label={t('catalog.import.action')} hint={t('catalog.import.hint')} onPress={onPickFile} />
      <MenuItem
        icon="download"
        label={t('catalog.export.action')}
        hint={t(exporting.isPending ? 'catalog.export.busy' : 'catalog.export.hint')}
        onPress={() => exporting.isPending || exporting.mutate()}
      />
      {exporting.error && <Notice tone="danger" message={failureReason(exporting.error)} />}
    </Sheet>
  );
}
