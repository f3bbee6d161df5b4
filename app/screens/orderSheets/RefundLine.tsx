import type { OrderLine } from '@storefront/core/contract/orderRecord';
import { plainDigits } from '@storefront/core/rules/amounts';
import { remainingQty } from '@storefront/core/rules/orderFacts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy } from '../../components/Copy';
import { InputBox } from '../../components/InputBox';
import { Stack } from '../../components/Stack';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormats } from '../../contexts/shop';

/** Past this many units, the number is typed. */
const MOST_STEPS = 20;

interface Props {
  line: OrderLine;
  qty: number;
  /** Undefined where there is nothing to ask. */
  restock?: boolean;
  onQty: (qty: number) => void;
  onRestock: (restock: boolean) => void;
}

export function RefundLine({ line, qty, restock, onQty, onRestock }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const left = remainingQty(line);
  const type = (text: string): void => {
    const digits = plainDigits(text).trim();
    if (/^\d*$/.test(digits)) onQty(Math.min(Number(digits), left));
  };

  return (
    <Stack gap="none">
      <Stack row>
        <Stack grow gap="none">
          <Copy bold numberOfLines={2}>
            {line.name}
          </Copy>
          <Copy variant="small" color="muted">
            {t('orders.refund.ofUnits', { count: left, amount: money(line.unitPrice) })}
          </Copy>
        </Stack>
        {left > MOST_STEPS ? (
          <View style={styles.typed}>
            <InputBox
              aria-label={t('orders.refund.howMany', { name: line.name })}
              inputMode="numeric"
              selectTextOnFocus
              value={String(qty)}
              onChangeText={type}
            />
          </View>
        ) : (
          <Stepper name={line.name} value={qty} max={left} onChange={onQty} />
        )}
      </Stack>
      {restock !== undefined && (
        <SwitchRow
          label={t('orders.refund.restock')}
          spokenLabel={t('orders.refund.restockOf', { name: line.name })}
          value={restock && qty > 0}
          disabled={qty === 0}
          onChange={onRestock}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ typed: { width: 96 } });
