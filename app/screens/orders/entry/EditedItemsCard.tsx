import { LIMITS } from '@storefront/core/rules/limits';
import type { DraftLine } from '@storefront/core/rules/money/pricing';
import { t } from 'i18next';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SmallButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChargeSheet } from '../../../components/ChargeSheet';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { SPACE } from '../../../utils/theme';
import { CountedRow } from '../sheets/CountedRow';
import { RestockSwitch, type GoodsFate } from '../sheets/goodsFate';
import type { EditedLine, OrderEditing } from './useOrderEdit';
import { WantedRow } from './WantedRow';

function EditedRow(props: ComponentProps<typeof CountedRow>): ReactElement {
  return <CountedRow typable max={LIMITS.quantity} style={styles.row} {...props} />;
}

function KeptRow({ line, had, count, max, priceOfMore, setCount, fate }: EditedLine & { fate: GoodsFate }): ReactElement {
  const { money } = useFormats();
  const facts = [
    line.note && t('newOrder.quoted', { note: line.note }),
    t('sums.each', { amount: money(line.unitPrice) }),
    count !== had && t('orderChanges.edit.had', { had }),
    count > had && priceOfMore !== line.unitPrice && t('orderChanges.edit.moreAt', { amount: money(priceOfMore ?? 0) }),
  ];
  return (
    <EditedRow name={line.name} facts={facts.filter(Boolean).join(' · ')} value={count} max={max} onChange={setCount}>
      {count < had && <RestockSwitch line={line} qty={had - count} fate={fate} hint={t('orderChanges.edit.restockHint')} />}
    </EditedRow>
  );
}

/** The order's lines, and below them those that are being added. */
export function EditedItemsCard({ edit, onAdd }: { edit: OrderEditing; onAdd?: () => void }): ReactElement {
  const { money } = useFormats();
  const [charging, setCharging] = useState(false);
  const { charges, setCharges } = edit;
  const addCharge = (line: DraftLine): void => setCharges([...charges, line]);
  const recount = (place: number, qty: number): void =>
    setCharges(charges.map((line, index) => (index === place ? { ...line, qty } : line)).filter(line => line.qty > 0));

  return (
    <>
      <Card rows title={t('orders.detail.items')} testID="edited-items">
        {edit.kept.map(kept => (
          <KeptRow key={kept.line.id} {...kept} fate={edit.fate} />
        ))}
        {edit.cart.lines.map(line => (
          <WantedRow key={line.product.id} line={line} onQty={qty => edit.setQty(line.product, qty)} />
        ))}
        {charges.map(({ name, unitPrice, qty }, place) => (
          <EditedRow key={place} removesAtZero name={name} facts={money(unitPrice)} value={qty} onChange={next => recount(place, next)} />
        ))}
        <Stack row wrap style={styles.row}>
          {onAdd && <SmallButton icon="add" label={t('newOrder.addProducts')} style={styles.adder} onPress={onAdd} />}
          <SmallButton icon="add" label={t('orderChanges.charge.title')} style={styles.adder} onPress={() => setCharging(true)} />
        </Stack>
      </Card>
      {charging && <ChargeSheet words="orderChanges.charge" onAdd={addCharge} onClose={() => setCharging(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.md, paddingVertical: 12 }, adder: { flexGrow: 1 } });
