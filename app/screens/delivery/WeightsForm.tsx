import type { DeliveryBlocker } from '@storefront/core/contract/common';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { WholeNumberField } from '../../components/form/WholeNumberField';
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
  const products = new Map(blockers.flatMap(blocker => (blocker.productId ? [[blocker.productId, blocker] as const] : [])));
  const { control, handleSubmit, setError } = useForm<Record<string, number | null>>({
    values: Object.fromEntries([...products].map(([id, { weightGrams }]) => [id, weightGrams ?? null])),
    resetOptions: { keepDirtyValues: true },
  });
  const saving = useWrite('POST /stores/:id/shipping-weights', { refresh: ['/products', '/delivery-check'], onDone: onSaved });
  const store = useShop();
  const [firstId] = products.keys();
  if (!firstId) return null;

  // A shop with no delivery rates needs no real weights, so 0 g is saved. The server asks again once weight has a price.
  if (!hasRates(store)) {
    const lines = [...products].map(([productId, { weightGrams = 0 }]) => ({ productId, weightGrams }));
    return (
      <Notice tone="warning" title={t('delivery.notDeliverable')} message={[...products.values()].map(({ name }) => name).join('\n')}>
        <Button
          compact
          label={t('delivery.allow', { count: lines.length })}
          progress={saving}
          onPress={() => saving.run({ body: { lines } })}
        />
      </Notice>
    );
  }

  const save = handleSubmit(async weights => {
    const lines = [...products.keys()].flatMap(productId => {
      const weightGrams = weights[productId];
      return typeof weightGrams === 'number' ? { productId, weightGrams } : [];
    });
    if (lines.length > 0) await saving.run({ body: { lines } });
    else setError(firstId, { message: t('common.field.required') }, { shouldFocus: true });
  });

  return (
    <Card title={t('delivery.weights.title')}>
      <Hint>{t('delivery.weights.hint')}</Hint>
      {[...products].map(([id, { name, weightGrams }]) => (
        <WholeNumberField
          key={id}
          control={control}
          name={id}
          optional
          least={store.deliveryRates.perKg > 0 ? 1 : 0}
          most={LIMITS.weightGrams}
          unit={t('delivery.gramsUnit')}
          label={name}
          hint={weightGrams === undefined ? undefined : t('delivery.weights.notShippable')}
          onSubmitEditing={save}
        />
      ))}
      <Button kind="secondary" label={t('delivery.weights.save')} progress={saving} onPress={save} />
    </Card>
  );
}
