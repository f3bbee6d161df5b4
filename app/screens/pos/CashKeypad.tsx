import { amountAsText, minorDigits } from '@storefront/core/rules/money/amounts';
import { afterKey, keyedAmount, roundTenders } from '@storefront/core/rules/till/cashKeys';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ChipChoices } from '../../components/Chip';
import { Copy, Hint } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Tappable } from '../../components/Tappable';
import { useFormats } from '../../contexts/shop';
import { deviceLanguage } from '../../services/device/deviceLanguage';
import { CENTRED, RADIUS, SIZE, themedStyles } from '../../utils/theme';

interface Props {
  total: number;
  /** What was keyed in. Nothing means the exact amount. */
  keyed: string;
  onChange: (keyed: string) => void;
}

export const cashReceived = (keyed: string, total: number, currency: string): number =>
  keyed === '' ? total : keyedAmount(keyed, minorDigits(currency));

const decimalMark = (): string => (1.5).toLocaleString(deviceLanguage()).replace(/\p{Nd}/gu, '');

/** Keys and no text field, so that a scanner cannot type here and no separator can be misread. */
export function CashKeypad({ total, keyed, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { money, currency } = useFormats();
  const [mark] = useState(decimalMark);
  const [isFromChip, setIsFromChip] = useState(false);
  const digits = minorDigits(currency);
  const received = cashReceived(keyed, total, currency);
  const isShort = received < total;
  const rounded = roundTenders(total, 10 ** digits).map(value => ({ value, label: money(value) }));
  const quickAmounts = [{ value: total, label: t('pos.exact') }, ...rounded];
  const rows = [[...'123'], [...'456'], [...'789'], [digits > 0 ? '.' : '000', '0', 'erase']];
  const spoken: Record<string, string> = { '.': t('pos.keypad.decimal'), erase: t('pos.keypad.erase') };

  function pick(value: number): void {
    setIsFromChip(true);
    onChange(value === total ? '' : amountAsText(value, currency));
  }
  function press(key: string): void {
    setIsFromChip(false);
    onChange(afterKey(isFromChip ? '' : keyed, key, digits));
  }

  return (
    <Stack>
      <Stack row spread wrap testID="cash-figures">
        <Stack gap="none">
          <Hint>{t('pos.tendered')}</Hint>
          <Copy live variant="figure" color={keyed === '' ? 'muted' : 'text'}>
            {money(received)}
          </Copy>
        </Stack>
        <Stack gap="none" style={styles.outcome}>
          <Hint>{isShort ? t('pos.tenderedShort') : t('pos.change')}</Hint>
          <Copy variant="figure" color={isShort ? 'danger' : 'success'}>
            {money(Math.abs(received - total))}
          </Copy>
        </Stack>
      </Stack>
      <ChipChoices label={t('pos.quickAmounts')} choices={quickAmounts} value={received} onChange={pick} />
      <Stack role="group" aria-label={t('pos.keypad.label')}>
        {rows.map(row => (
          <Stack row key={row[0]}>
            {row.map(key => (
              <Tappable fades key={key} aria-label={spoken[key] ?? key} onPress={() => press(key)} style={styles.key}>
                {key === 'erase' ? <Icon name="backspace" color="text" /> : <Copy variant="title">{key === '.' ? mark : key}</Copy>}
              </Tappable>
            ))}
          </Stack>
        ))}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  outcome: { flexGrow: 1, alignItems: 'flex-end' },
  key: { ...CENTRED, flex: 1, minHeight: SIZE.control, borderRadius: RADIUS.md, backgroundColor: colors.tones.neutral.tint },
}));
