import type { DeliveryBlocker } from '@storefront/core/contract/common';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { WholeNumberField } from '../../components/form/NumberFields';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/shop';
import { useWrite } from '../../hooks/data/useWrite';
import { hasRates } from './tripWords';

interface Props {
  blockers: DeliveryBlocker[];
  onSaved: () => Promise<void>;
}

/** One row for each product that holds a delivery back, however many orders or reasons name it. */
export function WeightsForm({ blockers, onSaved }: Props): ReactElement | null {
  const byId = new Map(blockers.map(blocker => [blocker.productId, blocker]));
  const products = [...byId].flatMap(([productId, { name, weightGrams }]) => (productId ? { productId, name, weightGrams } : []));
  const { control, handleSubmit, setError } = useForm<Record<string, number | null>>({
    values: Object.fromEntries(products.map(({ productId, weightGrams }) => [productId, weightGrams ?? null])),
    resetOptions: { keepDirtyValues: true },
  });
  const saving = useWrite('POST /stores/:id/shipping-weights', { refresh: ['/products', '/delivery-check'], onDone: onSaved });
  const store = useShop();
  const firstId = products[0]?.productId;
  if (!firstId) return null;

  // A shop with no delivery rates needs no real weights, so 0 g is saved. The server asks again once weight has a price.
  if (!hasRates(store)) {
    const lines = products.map(({ productId, weightGrams = 0 }) => ({ productId, weightGrams }));
    const allow = (): void => void saving.run({ body: { lines } });
    return (
      <Notice tone="warning" title={t('delivery.notDeliverable')} message={products.map(({ name }) => name).join('\n')}>
        <Button compact label={t('delivery.allow', { count: lines.length })} progress={saving} onPress={allow} />
      </Notice>
    );
  }

  const save = handleSubmit(async weights => {
    const lines = products.flatMap(({ productId }) => {
      const weightGrams = weights[productId];
      return typeof weightGrams === 'number' ? { productId, weightGrams } : [];
    });
    if (lines.length > 0) await saving.run({ body: { lines } });
    else setError(firstId, { message: t('common.field.required') }, { shouldFocus: true });
  });

  return (
    <Card title={t('delivery.weights.title')}>
      <Hint>{t('delivery.weights.hint')}</Hint>
      {products.map(({ productId, name, weightGrams }) => (
        <WholeNumberField
          key={productId}
          control={control}
          name={productId}
          optional
          least={store.deliveryRates.perKg > 0 ? 1 : 0}
          most={LIMITS.weightGrams}
          unit={t('catalog.editor.grams')}
          label={name}
          hint={weightGrams === undefined ? undefined : t('delivery.weights.notShippable')}
          onSubmitEditing={save}
        />
      ))}
      <Button kind="secondary" label={t('delivery.weights.save')} progress={saving} onPress={save} />
    </Card>
  );
}
