import type { ShortLine } from '@storefront/core/contract/common';
import type { OrderLine } from '@storefront/core/contract/orderRecord';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { canTake } from '@storefront/core/rules/orders/transitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { lineHistories, shownUnits } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { PackBox } from '../picking/PackBox';
import { PackedPill } from '../picking/PackedPill';
import type { AboutOrder } from '../sheets/sheetKinds';
import { shortProducts } from '../sheets/shortProducts';
import { OrderTotals } from './OrderTotals';

/** The number in front is what to pack, so on an open order it leaves out units that were refunded. */
function ItemRow({ line, qty, history, short }: { line: OrderLine; qty: number; history?: string; short?: ShortLine }): ReactElement {
  const { t } = useTranslation();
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
          {line.qty > 1 && (
            <Copy variant="small" color="muted">
              {t('orders.detail.each', { amount: money(line.unitPrice) })}
            </Copy>
          )}
          {!!history && (
            <Copy variant="small" color="muted">
              {history}
            </Copy>
          )}
          {short && (
            <Copy bold variant="small" color="danger">
              {t('orders.shortLine', { ...short })}
            </Copy>
          )}
        </Stack>
        <Stack gap="none">
          <Copy style={styles.amount}>{money(line.unitPrice * qty)}</Copy>
          {qty < line.qty && (
            <Copy variant="small" color="muted" style={[styles.amount, styles.gone]}>
              {money(line.unitPrice * line.qty)}
            </Copy>
          )}
        </Stack>
      </Stack>
    </View>
  );
}

export function ItemsCard({ order, ask }: AboutOrder): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = new Map(shownUnits(order).map(line => [line.id, line.qty]));
  const histories = lineHistories(order);
  const shortages = new Map(order.shortages?.map(short => [short.lineId, short]));

  return (
    <Card>
      <Stack row spread style={styles.title}>
        <Copy role="heading" variant="heading">
          {t('orders.detail.items')}
        </Copy>
        <PackedPill order={order} />
      </Stack>
      <Stack gap="xs">
        {order.lines.map(line => {
          const row = (
            <ItemRow
              key={line.id}
              line={line}
              short={shortages.get(line.id)}
              qty={counts.get(line.id) ?? 0}
              history={histories.get(line.id)}
            />
          );
          if (!canTake(order, 'pack') || remainingQty(line) === 0) return row;
          const label = t('orders.units', { qty: remainingQty(line), name: line.name });
          return (
            <PackBox key={line.id} orderId={order.id} lineIds={[line.id]} packed={order.packedLineIds.includes(line.id)} label={label}>
              {row}
            </PackBox>
          );
        })}
      </Stack>
      {shortProducts(order).map(({ productId, name }, _, { length }) => (
        <Button
          key={productId}
          compact
          kind="secondary"
          icon="swap-horiz"
          label={length > 1 ? t('orderChanges.replace.named', { name }) : t('orderChanges.replace.action')}
          onPress={() => ask('shortage', order, { replacing: productId })}
        />
      ))}
      <Divider />
      <OrderTotals order={order} />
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
