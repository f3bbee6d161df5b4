import { LIMITS } from '@storefront/core/rules/limits';
import type { DraftLine } from '@storefront/core/rules/money/pricing';
import { remainingQty } from '@storefront/core/rules/orders/orderFacts';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SmallButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChargeSheet } from '../../../components/ChargeSheet';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { SPACE } from '../../../utils/theme';
import { CountedRow } from '../sheets/CountedRow';
import { RestockSwitch } from '../sheets/goodsFate';
import type { EditedLine, OrderEditing } from './useOrderEdit';
import { WantedRow } from './WantedRow';

function KeptRow({ kept: { line, count, priceOfMore }, edit }: { kept: EditedLine; edit: OrderEditing }): ReactElement {
  const { money } = useFormats();
  const had = remainingQty(line);
  const facts = [
    line.note && t('newOrder.quoted', { note: line.note }),
    t('sums.each', { amount: money(line.unitPrice) }),
    count !== had && t('orderChanges.edit.had', { had }),
    count > had && priceOfMore !== line.unitPrice && t('orderChanges.edit.moreAt', { amount: money(priceOfMore ?? 0) }),
  ];
  const max = priceOfMore === undefined ? had : LIMITS.quantity;
  return (
    <CountedRow
      name={line.name}
      facts={facts.filter(Boolean).join(' · ')}
      typable
      value={count}
      max={max}
      onChange={next => edit.setCount(line.id, next)}
      style={styles.row}
    >
      {count < had && <RestockSwitch line={line} qty={had - count} fate={edit.fate} hint={t('orderChanges.edit.restockHint')} />}
    </CountedRow>
  );
}

/** The order's lines, and below them those that are being added. */
export function EditedItemsCard({ edit, onAdd }: { edit: OrderEditing; onAdd?: () => void }): ReactElement {
  const { money } = useFormats();
  const [charging, setCharging] = useState(false);
  const { charges, setCharges } = edit;
  const addCharge = (line: DraftLine): void => setCharges([...charges, line]);
  const recount = (line: DraftLine, qty: number): void =>
    setCharges(charges.map(other => (other === line ? { ...line, qty } : other)).filter(other => other.qty > 0));

  return (
    <>
      <Card rows title={t('orders.detail.items')} testID="edited-items">
        {edit.kept.map(kept => (
          <KeptRow key={kept.line.id} kept={kept} edit={edit} />
        ))}
        {edit.cart.lines.map(line => (
          <WantedRow key={line.product.id} line={line} onQty={qty => edit.setQty(line.product, qty)} />
        ))}
        {charges.map((line, index) => (
          <CountedRow
            key={index}
            name={line.name}
            facts={money(line.unitPrice)}
            typable
            removesAtZero
            value={line.qty}
            max={LIMITS.quantity}
            onChange={qty => recount(line, qty)}
            style={styles.row}
          />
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
