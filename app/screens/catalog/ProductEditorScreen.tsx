import type { ShopProduct } from '@storefront/core/contract/products';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { AwaitRead } from '../../components/AwaitRead';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRead } from '../../hooks/data/useRead';
import { useScreenTitle } from '../../hooks/ui/useScreenTitle';
import type { StackProps } from '../../navigation/routes';
import { GroupingCard } from './GroupingCard';
import { InventoryCard, ListingCard, SellingCard } from './ProductCards';
import { PhotosField } from './PhotosField';
import { useProductEditor } from './useProductEditor';

function ProductForm({ product, reread }: { product?: ShopProduct; reread: () => Promise<void> }): ReactElement {
  const [uploading, setUploading] = useState(false);
  const { form, leaveDialog, saving, save, typedStock, staleCount, saveOverStale, deleting, remove } = useProductEditor(
    product,
    reread,
    uploading
  );
  const { control } = form;

  const isStale = product && staleCount !== null && typedStock !== null && typedStock >= 0;
  const footer = isStale ? (
    <Notice
      tone="danger"
      title={t('catalog.editor.staleTitle')}
      message={t('catalog.editor.stale', { was: staleCount, now: product.stock })}
    >
      {[...new Set([product.stock, typedStock])].map(count => (
        <Button
          key={count}
          compact
          kind="secondary"
          label={t('catalog.editor.saveWith', { count })}
          progress={saving}
          disabled={uploading}
          onPress={() => saveOverStale(count)}
        />
      ))}
    </Notice>
  ) : (
    <Button label={t('common.save')} busy={form.formState.isSubmitting} progress={saving} disabled={uploading} onPress={save} />
  );

  return (
    <Screen footer={form.clash ?? footer}>
      <ListingCard control={control} />
      <InventoryCard form={form} product={product} isRecounted={typedStock !== null} />
      <GroupingCard form={form} product={product} />
      <PhotosField control={control} onBusy={setUploading} />
      <SellingCard control={control} />
      {product && (
        <DeleteButton
          label={t('catalog.editor.delete')}
          question={t('catalog.editor.deleteTitle', { name: product.name })}
          consequence={t('catalog.editor.deleteMessage')}
          progress={deleting}
          onConfirm={remove}
        />
      )}
      {leaveDialog}
    </Screen>
  );
}

export default function ProductEditorScreen({ route }: StackProps<'ProductEditor'>): ReactElement {
  const productId = route.params?.productId ?? '';
  const read = useRead('GET /stores/:id/products/:productId', { params: { productId }, enabled: productId !== '' });
  useScreenTitle(productId ? undefined : t('catalog.editor.new'));

  if (!productId) return <ProductForm reread={read.retry} />;
  return <AwaitRead read={read}>{product => <ProductForm key={product.id} product={product} reread={read.retry} />}</AwaitRead>;
}
