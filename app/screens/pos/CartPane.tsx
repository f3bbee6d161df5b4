import { LIMITS } from '@storefront/core/rules/limits';
import { sumsOfCart } from '@storefront/core/rules/orders/statement';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Copy, Heading, Hint, Label } from '../../components/Copy';
import { EmptyState } from '../../components/EmptyState';
import { FormScroll } from '../../components/FormScroll';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { SumRows } from '../../components/SumRows';
import { TapPause } from '../../components/TapShield';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useLargeText } from '../../hooks/ui/useLayout';
import { cartIdOf, EMPTY_CART } from '../../services/till/counter';
import { SIZE, SPACE } from '../../utils/theme';
import { CartCustomer } from './AppliedRow';
import { TillCustomerSheet } from './TillCustomerSheet';
import { CodeEntry } from './typedCodes';
import type { BilledCart } from './useBill';

export function CartPane({ onBack, ...priced }: BilledCart & { onBack?: () => void }): ReactElement {
  const { money } = useFormats();
  const { counter } = useTill();
  const [asking, setAsking] = useState<'clear' | 'customer' | null>(null);
  const { cart, bill } = priced;
  const isStacked = useLargeText();
  // Removing a row moves the next one's button under the finger.
  const rows = [cart.lines.length, cart.customer?.id, cart.couponCode, cart.giftCardCode].join();

  const clear = (): void => {
    counter.edit(EMPTY_CART);
    setAsking(null);
    onBack?.();
  };

  return (
    <>
      <Stack row gap="xs" style={[styles.header, !onBack && styles.inset]}>
        {onBack && <IconButton icon="arrow-back" label={t('pos.backToItems')} onPress={onBack} />}
        <Heading grow>{t('pos.cart')}</Heading>
        {cart.lines.length > 0 && <Button compact kind="quietDanger" label={t('pos.clear')} onPress={() => setAsking('clear')} />}
      </Stack>
      <Divider />
      <FormScroll contentContainerStyle={styles.grow}>
        <TapPause after={rows} style={styles.content}>
          {cart.lines.length === 0 && (
            <EmptyState icon="shopping-cart" tone="neutral" title={t('pos.emptyCart')} message={t('pos.emptyCartHint')} />
          )}
          {bill.lines.map(line => {
            const { name, unitPrice, qty } = line;
            const id = cartIdOf(line);
            const notes = [qty > 1 && t('sums.each', { amount: money(unitPrice) }), id === cart.booking?.serviceId && t('pos.forBooking')];
            return (
              <Stack row={!isStacked} key={id}>
                <Stack grow={!isStacked} gap="none">
                  <Copy>{name}</Copy>
                  <Hint>
                    <Label>{money(unitPrice * qty)}</Label>
                    {notes.map(note => note && ` · ${note}`)}
                  </Hint>
                </Stack>
                <Stepper typable removesAtZero name={name} value={qty} max={LIMITS.quantity} onChange={next => counter.setQty(id, next)} />
              </Stack>
            );
          })}
          <Divider />
          {cart.customer ? (
            <CartCustomer {...priced} />
          ) : (
            <Button kind="secondary" icon="person-add" label={t('customers.add')} onPress={() => setAsking('customer')} />
          )}
          {cart.lines.length > 0 && (
            <>
              <CodeEntry field="couponCode" {...priced} />
              <CodeEntry field="giftCardCode" {...priced} />
              <Stack gap="xs" testID="sale-totals" style={styles.totals}>
                <SumRows sums={sumsOfCart(bill)} />
              </Stack>
            </>
          )}
        </TapPause>
      </FormScroll>
      <ConfirmDialog
        visible={asking === 'clear'}
        title={t('pos.clearTitle')}
        confirmLabel={t('pos.clear')}
        onConfirm={clear}
        onCancel={() => setAsking(null)}
      />
      {asking === 'customer' && <TillCustomerSheet onPick={customer => counter.edit({ customer })} onClose={() => setAsking(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZE.control + SPACE.xs, paddingHorizontal: SPACE.sm },
  inset: { paddingStart: SPACE.md },
  totals: { marginTop: 'auto' },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACE.md, gap: 12 },
});
