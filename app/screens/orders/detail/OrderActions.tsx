import { useNavigation } from '@react-navigation/native';
import { isClosed } from '@storefront/core/rules/orders/orderFacts';
import { canTake, nextStep } from '@storefront/core/rules/orders/transitions';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { NextStepButton } from '../sheets/NextStepButton';
import type { AboutOrder } from '../sheets/sheetKinds';

/** The next step, the likeliest other action beside it, and the menu for the rest. */
export function OrderActions({ order, ask }: AboutOrder): ReactElement {
  const hasStep = nextStep(order) !== null;
  const navigation = useNavigation();

  function likeliest(): { label: string; onPress: () => void } | undefined {
    if (order.status === 'new') return { label: t('orders.actions.reject'), onPress: () => ask('reject', order) };
    if (order.status === 'fulfilled') return { label: t('orders.actions.refund'), onPress: () => ask('refund', order) };
    if (isClosed(order)) return { label: t('orderChanges.again'), onPress: () => navigation.navigate('NewOrder', { again: order.id }) };
    const edit = (): void => navigation.navigate('EditOrder', { orderId: order.id });
    return canTake(order, 'edit') ? { label: t('orderChanges.edit.action'), onPress: edit } : undefined;
  }
  const beside = likeliest();

  return (
    <Stack row wrap>
      <IconButton tinted icon="more-horiz" label={t('orders.actions.more')} onPress={() => ask('menu', order)} />
      {beside && <Button kind="secondary" style={styles.beside} {...beside} />}
      {hasStep && (
        <View style={styles.step}>
          <NextStepButton order={order} ask={ask} />
        </View>
      )}
    </Stack>
  );
}

// With large text or on a narrow phone, the step takes a row of its own. Only then is there room to spare beside it.
const styles = StyleSheet.create({ beside: { flexGrow: 1 }, step: { flexGrow: 1000, maxWidth: '100%', minWidth: 170 } });
