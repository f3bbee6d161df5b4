import { useNavigation } from '@react-navigation/native';
import { blocksCharge, type BillProblem, type TillCart } from '@storefront/core/rules/till/tillBill';
import { t } from 'i18next';
import { useTransition, type ReactElement } from 'react';
import { Button, SmallButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFormats } from '../../contexts/shop';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { useWrite } from '../../hooks/data/useWrite';
import { codeRefusal } from '../../utils/sumWords';

/** The goods are in the seller's hand, so the count was wrong by at least `qty`. */
function SellAnyway({ productId, qty }: { productId: string; qty: number }): ReactElement {
  const { catalog } = useTill();
  // Until the till has the new count, a second tap would add the units again.
  const [isCatchingUp, catchUp] = useTransition();
  const correct = useWrite('POST /stores/:id/products/:productId/stock', { onDone: () => catchUp(() => catalog.refresh()) });
  const addFound = (): void => void correct.run({ params: { productId }, body: { cause: 'found', qty } });
  return <Button compact label={t('pos.problem.sellAnyway')} progress={correct} busy={isCatchingUp} onPress={addFound} />;
}

/** What stands in the way of charging, with its fix. */
export function CartProblem({ problem, cart }: { problem: BillProblem; cart: TillCart }): ReactElement {
  const { counter } = useTill();
  const { money } = useFormats();
  const navigation = useNavigation();
  const blocks = blocksCharge(problem, useOnline());
  const fix = (label: string, onPress: () => void): ReactElement => <SmallButton label={label} onPress={onPress} />;

  if (problem.code === 'too_large') return <Notice tone="danger" message={t('pos.problem.too_large')} />;
  if (problem.code === 'item_gone') {
    return (
      <Notice tone="danger" message={t('pos.problem.item_gone', { name: problem.name })}>
        {fix(t('pos.remove'), () => counter.setQty(problem.id, 0))}
      </Notice>
    );
  }
  if (problem.code === 'short_stock') {
    const { id, name, available: count } = problem;
    const reason = count === 0 ? t('pos.problem.sold_out', { name }) : t('pos.problem.short_stock', { name, count });
    if (!blocks) return <Notice tone="warning" title={reason} message={t('pos.problem.shortOffline')} />;
    return (
      <Notice tone="danger" message={reason}>
        {fix(count === 0 ? t('pos.remove') : t('pos.problem.sellFewer', { count }), () => counter.setQty(id, count))}
        <SellAnyway key={id} productId={id} qty={(cart.lines.find(line => line.id === id)?.qty ?? 0) - count} />
        {fix(t('pos.problem.editStock'), () => navigation.navigate('ProductEditor', { productId: id }))}
      </Notice>
    );
  }
  const isGiftCard = problem.code === 'gift_card_unusable';
  const title = isGiftCard ? undefined : t('sums.coupon', { code: cart.couponCode ?? '' });
  return (
    <Notice tone="danger" title={title} message={codeRefusal(problem, money)}>
      {fix(t('pos.remove'), () => counter.edit(isGiftCard ? { giftCardCode: null } : { couponCode: null }))}
    </Notice>
  );
}
