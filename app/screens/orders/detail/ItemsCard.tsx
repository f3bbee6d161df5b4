import type { ShortLine } from '@storefront/core/contract/common';
import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { isGoods } from '@storefront/core/rules/money/pricing';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { itemsOf, type OrderItem } from '@storefront/core/rules/orders/orderItems';
import { packedQty } from '@storefront/core/rules/orders/preparing';
import { shownLines, statementOf } from '@storefront/core/rules/orders/statement';
import { canTake } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SmallButton } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Copy, Heading, Hint, Label } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { SumRows } from '../../../components/SumRows';
import { useFormats } from '../../../contexts/shop';
import { useNow } from '../../../hooks/ui/useClock';
import { itemHistories } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { PackBox } from '../picking/PackBox';
import { PackedPill } from '../picking/PackedPill';
import type { AboutOrder } from '../sheets/sheetKinds';
import { shortProducts, withTodaysShortages } from '../sheets/shortProducts';

interface RowProps {
  line: OrderItem;
  qty: number;
  history?: { ordered: number; words: string };
  packed: number;
  short?: ShortLine;
}

/** The number in front is what to pack, so on an open order it leaves out units that were refunded. */
function ItemRow({ line, qty, history, packed, short }: RowProps): ReactElement {
  const { money } = useFormats();
  const styles = useStyles();
  return (
    <View testID={short ? 'short-line' : 'order-line'} style={[styles.item, short && styles.short]}>
      <Copy bold color={qty === 0 ? 'muted' : 'text'} style={styles.qty}>
        {t('orders.detail.times', { qty })}
      </Copy>
      <Stack grow row wrap style={styles.facts}>
        <Stack gap="none" style={styles.words}>
          <Copy color={qty === 0 ? 'muted' : 'text'} style={qty === 0 && styles.gone}>
            {line.name}
          </Copy>
          {!!line.note && <Hint color="info">{t('newOrder.quoted', { note: line.note })}</Hint>}
          {line.qty > 1 && <Hint>{t('sums.each', { amount: money(line.unitPrice) })}</Hint>}
          {history && <Hint>{history.words}</Hint>}
          {packed > 0 && packed < qty && <Label color="warning">{t('packing.partPacked', { packed, all: qty })}</Label>}
          {short && <Label color="danger">{t('orders.shortLine', { ...short })}</Label>}
        </Stack>
        <Stack gap="none">
          <Copy style={styles.amount}>{money(line.unitPrice * qty)}</Copy>
          {history && qty < history.ordered && <Hint style={[styles.amount, styles.gone]}>{money(line.unitPrice * history.ordered)}</Hint>}
        </Stack>
      </Stack>
    </View>
  );
}

function Goods({ order }: { order: ShopOrder }): ReactElement[] {
  const counts = new Map(shownLines(order).map(line => [line.id, line.qty]));
  const histories = itemHistories(order);
  const goods = itemsOf(order).filter(isGoods);
  return goods.map(item => {
    const lineIds = item.parts.map(line => line.id);
    const left = remainingQty(item);
    const isPackable = canTake(order, 'pack') && left > 0;
    const packed = isPackable ? packedQty(item, order) : 0;
    const short = order.shortages?.find(({ lineId }) => lineIds.includes(lineId));
    const qty = sumOf(lineIds, id => counts.get(id) ?? 0);
    const row = <ItemRow key={item.id} line={item} short={short} qty={qty} history={histories.get(item.id)} packed={packed} />;
    if (!isPackable) return row;
    const label = t('orders.units', { qty: left, name: item.name });
    return (
      <PackBox key={item.id} orderId={order.id} lineIds={lineIds} packed={packed === left} label={label}>
        {row}
      </PackBox>
    );
  });
}

export function ItemsCard({ order, ask }: AboutOrder): ReactElement {
  const styles = useStyles();
  const today = withTodaysShortages(order, useNow(), useFormats());

  return (
    <Card>
      <Stack row spread style={styles.title}>
        <Heading>{t('orders.detail.items')}</Heading>
        <PackedPill order={order} />
      </Stack>
      <Stack gap="xs">
        <Goods order={today} />
      </Stack>
      {shortProducts(today).map(({ productId, name }, _, { length }) => (
        <SmallButton
          key={productId}
          icon="swap-horiz"
          label={length > 1 ? t('orderChanges.replace.named', { name }) : t('orderChanges.replace.action')}
          onPress={() => ask('shortage', order, { replacing: productId })}
        />
      ))}
      <Divider />
      <SumRows sums={statementOf(order)} giftCardEnding={order.giftCardEnding} />
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  // As tall with the pill as without, so that the first tick moves no box.
  title: { minHeight: 28 },
  item: { flexDirection: 'row', gap: SPACE.sm, marginHorizontal: -SPACE.sm, paddingHorizontal: SPACE.sm, paddingVertical: 6 },
  short: { borderRadius: RADIUS.md, backgroundColor: colors.tones.danger.tint },
  qty: { minWidth: 34, fontVariant: ['tabular-nums'] },
  // The amount drops below the name where both do not fit.
  facts: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  gone: { textDecorationLine: 'line-through' },
  amount: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
