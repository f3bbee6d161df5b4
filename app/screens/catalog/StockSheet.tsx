import type { ShopProduct } from '@storefront/core/contract/products';
import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { FilterTabs } from '../../components/FilterTabs';
import { HeldUnitsField } from '../../components/form/HeldUnitsField';
import { WholeNumberField } from '../../components/form/NumberFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useRead } from '../../hooks/data/useRead';
import { useWrite } from '../../hooks/data/useWrite';
import type { RoutePart } from '../../services/api/reads';
import { showToast } from '../../services/toasts';
import type { ListedProduct } from './useCatalog';

const KINDS = ['received', 'wasted', 'counted'] as const;
const refresh: RoutePart[] = ['/products', '/summary'];

/** Received and Wasted move the stock as it then stands. Counted replaces the figure that was shown when typing began. */
export function StockSheet({ listed, onClose }: { listed: ListedProduct; onClose: () => void }): ReactElement {
  const params = { productId: listed.id };
  const read = useRead('GET /stores/:id/products/:productId', { params, fresh: true });
  const { name, stock, held } = read.data ?? listed;
  const [kind, setKind] = useState<(typeof KINDS)[number]>('received');
  const form = useForm<{ units: number | null; heldInCount?: number }>({ defaultValues: { units: null } });
  const { control } = form;
  const units = useWatch({ control, name: 'units' });
  const [seenStock, setSeenStock] = useState(stock);
  if (units === null && seenStock !== stock) setSeenStock(stock);
  const [isStale, setIsStale] = useState(false);

  function onDone(product: ShopProduct): void {
    showToast({ title: t('catalog.change.saved', { name, count: product.stock }) });
    onClose();
  }
  const move = useWrite('POST /stores/:id/products/:productId/stock', { refresh, onDone, onDoneLate: onDone });
  const recount = useWrite('PATCH /stores/:id/products/:productId', {
    refresh,
    onDone,
    onDoneLate: onDone,
    onRefused({ code }) {
      if (code === 'stock_changed') void read.retry().then(() => setIsStale(true));
      return code === 'stock_changed';
    },
  });
  const save = form.handleSubmit(({ units: typed, heldInCount }) => {
    const qty = typed ?? 0;
    if (kind !== 'counted') return move.run({ params, body: { cause: kind, qty } });
    return recount.run({ params, body: { stock: qty, heldInCount, expectedStock: isStale ? stock : seenStock } });
  });
  function choose(next: typeof kind): void {
    setKind(next);
    form.clearErrors();
  }

  const after = kind === 'counted' || !units ? NaN : stock + (kind === 'received' ? units : -units);
  return (
    <Sheet
      title={name}
      dirty={units !== null}
      onClose={onClose}
      footer={<Button label={t('common.save')} progress={kind === 'counted' ? recount : move} onPress={() => void save()} />}
    >
      <Copy color="muted">
        {[t('catalog.inStock', { count: stock }), held > 0 && t('catalog.held.short', { count: held })].filter(Boolean).join(' · ')}
      </Copy>
      <FilterTabs tabs={KINDS.map(value => ({ value, label: t(`catalog.change.kinds.${value}`) }))} value={kind} onChange={choose} />
      <WholeNumberField
        autoFocus
        control={control}
        name="units"
        label={t(`catalog.change.labels.${kind}`)}
        hint={after >= 0 ? t('catalog.change.becomes', { count: after }) : undefined}
        least={kind === 'counted' ? 0 : 1}
        most={LIMITS.stock}
        check={qty => (kind === 'wasted' && qty > stock ? t('catalog.change.onlyLeft', { count: stock }) : undefined)}
        onSubmitEditing={() => void save()}
      />
      {kind === 'counted' && <HeldUnitsField control={control} name="heldInCount" held={held} count={units} />}
      {kind === 'counted' && isStale && seenStock !== stock && (
        <Notice tone="danger" title={t('catalog.change.staleTitle')} message={t('catalog.change.stale', { was: seenStock, now: stock })} />
      )}
    </Sheet>
  );
}
