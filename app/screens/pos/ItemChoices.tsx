import type { TillItem } from '@storefront/core/contract/pos';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFormats } from '../../contexts/shop';
import { supplyWords } from './ItemTile';
import type { BilledCart } from './useBill';

interface Props extends BilledCart {
  /** Left out for items that only share a code. */
  family?: string;
  items: TillItem[];
  onPick: (item: TillItem) => void;
  onClose: () => void;
}

/** Asks which of several items is meant. */
export function ItemChoices({ family, items, shelf, priceOf, qtyOf, onPick, onClose }: Props): ReactElement {
  const { money } = useFormats();
  function row(item: TillItem): ReactElement {
    const count = qtyOf(item);
    const facts = [supplyWords(item, shelf.stockOf(item)), count && t('pos.inCart', { count })].filter(Boolean).join(' · ');
    const title = (family && item.variant) || item.name;
    const pick = (): void => {
      onPick(item);
      onClose();
    };
    return <ListRow key={item.id} title={title} subtitle={facts} trailing={money(priceOf(item))} onPress={pick} />;
  }
  return (
    <Sheet title={family ?? t('pos.whichOne')} onClose={onClose}>
      <Card rows>{items.map(row)}</Card>
    </Sheet>
  );
}
