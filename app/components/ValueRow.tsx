import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Copy, type Ink } from './Copy';
import { Stack } from './Stack';

interface Props {
  label: string;
  value: ReactNode;
  /** For a total. */
  strong?: boolean;
  color?: Ink;
}

export function ValueRow({ label, value, strong, color }: Props): ReactElement {
  const variant = strong ? 'heading' : 'body';
  return (
    <Stack row spread gap="md">
      <Copy variant={variant} color={strong ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Copy>
      {typeof value === 'object' ? (
        value
      ) : (
        <Copy variant={variant} color={color} style={styles.value}>
          {value}
        </Copy>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
