import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../utils/theme';
import { Copy } from './Copy';
import { IconButton } from './IconButton';
import { Stack } from './Stack';

interface Props {
  /** What is counted. The buttons are called "More of …" and "Less of …". */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ name, value, onChange, min = 0, max = Infinity }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack row gap="xs">
      <IconButton tinted icon="remove" label={t('common.decrease', { name })} disabled={value <= min} onPress={() => onChange(value - 1)} />
      <Copy bold center aria-live="polite" style={styles.value}>
        {value}
      </Copy>
      <IconButton tinted icon="add" label={t('common.increase', { name })} disabled={value >= max} onPress={() => onChange(value + 1)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { minWidth: SPACE.xl, fontVariant: ['tabular-nums'] } });
