import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CustomerEntry } from '../../../components/customers/CustomerEntry';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { useFormats } from '../../../contexts/shop';
import { useLeaveGuard } from '../../../hooks/forms/useLeaveGuard';
import { useNewOrder } from './useNewOrder';
import { useTwoPane } from '../../../hooks/ui/useTwoPane';
import type { StackProps } from '../../../navigation/routes';
import { themedStyles } from '../../../utils/theme';
import { HandoverCard } from './HandoverCard';
import { PaymentTermsCard } from './PaymentTermsCard';
import { ProductChooser } from './ProductChooser';
import { WantedItemsCard } from './WantedItemsCard';

export default function NewOrderScreen({ navigation }: StackProps<'NewOrder'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { money } = useFormats();
  const twoPane = useTwoPane();
  const [choosing, setChoosing] = useState(false);
  const order = useNewOrder(({ id }) => {
    guard.release();
    if (navigation.isFocused()) navigation.replace('OrderDetail', { orderId: id });
  });
  const { form, cart, setQty } = order;
  const guard = useLeaveGuard(form.formState.isDirty);

  const hasItems = cart.lines.length > 0;
  const label = hasItems ? t('newOrder.createFor', { amount: money(cart.total) }) : t('newOrder.create');
  const doneLabel = hasItems ? t('newOrder.itemsDone', { amount: money(cart.subtotal) }) : t('common.done');
  const stopChoosing = (): void => setChoosing(false);

  return (
    <View style={styles.panes}>
      {twoPane && (
        <View style={styles.products}>
          <ProductChooser cart={cart} setQty={setQty} />
        </View>
      )}
      <Screen footer={<Button label={label} progress={order.progress} onPress={order.submit} />}>
        <FormProvider {...form}>
          <CustomerEntry />
        </FormProvider>
        <WantedItemsCard order={order} onAdd={twoPane ? undefined : () => setChoosing(true)} />
        <HandoverCard control={form.control} />
        <PaymentTermsCard control={form.control} cart={cart} />
      </Screen>
      {choosing && !twoPane && (
        <Sheet
          title={t('newOrder.addProducts')}
          scroll={false}
          onClose={stopChoosing}
          footer={<Button label={doneLabel} onPress={stopChoosing} />}
        >
          <ProductChooser cart={cart} setQty={setQty} onLeave={stopChoosing} />
        </Sheet>
      )}
      {guard.dialog}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  products: { flex: 1, borderEndWidth: 1, borderEndColor: colors.divider },
}));
