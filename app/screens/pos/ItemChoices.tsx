import type { TillItem } from '@storefront/core/contract/pos';
import { unitPriceFor } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useFormats, useShop } from '../../contexts/shop';
import { supplyWords } from './ItemTile';
import type { BilledCart } from './useBill';

interface Props extends Pick<BilledCart, 'cart' | 'shelf'> {
  /** Left out for items that only share a code. */
  family?: string;
  items: TillItem[];
  onPick: (item: TillItem) => void;
  onClose: () => void;
}

/** Asks which of several items is meant. */
export function ItemChoices({ family, items, cart, shelf, onPick, onClose }: Props): ReactElement {
  const { money } = useFormats();
  const { audience } = useShop();
  const customer = cart.customer && shelf.customer(cart.customer.id);
  return (
    <Sheet title={family ?? t('pos.whichOne')} onClose={onClose}>
      <Card rows>
        {items.map(item => {
          const count = cart.lines.find(line => line.id === item.id)?.qty;
          return (
            <ListRow
              key={item.id}
              title={(family && item.variant) || item.name}
              subtitle={[supplyWords(item, shelf.stockOf(item)), count && t('pos.inCart', { count })].filter(Boolean).join(' · ')}
              trailing={money(unitPriceFor(item, audience, customer))}
              onPress={() => {
                onPick(item);
                onClose();
              }}
            />
          );
        })}
      </Card>
    </Sheet>
  );
}
