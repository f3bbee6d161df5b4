import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Copy, Hint, type Ink } from '../../../components/Copy';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { MaybeTappable } from '../../../components/Tappable';
import { RADIUS, ROW, SIZE, SPACE } from '../../../utils/theme';

interface Props {
  icon: IconName;
  title: string;
  detail?: string | null;
  amount?: string;
  color?: Ink;
  /** Left out where the fact can no longer be changed. `label` tells a screen reader what a tap does. */
  change?: { label: string; onPress: () => void } | false;
}

/** One fact of an order, such as its time, its address or a payment. Tapping it is how it is changed. */
export function FactRow({ icon, title, detail, amount, color, change }: Props): ReactElement {
  const tap = change && { onPress: change.onPress, 'aria-label': [change.label, title, detail, amount].filter(Boolean).join(', ') };
  return (
    <MaybeTappable {...tap} style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <Stack grow gap="none">
        <Copy color={color}>{title}</Copy>
        {!!detail && <Hint selectable={!change}>{detail}</Hint>}
      </Stack>
      {change && <Icon name="edit" size={18} color="primary" />}
      {!!amount && (
        <Copy color={color} style={styles.amount}>
          {amount}
        </Copy>
      )}
    </MaybeTappable>
  );
}

const styles = StyleSheet.create({
  row: { ...ROW, minHeight: SIZE.target, gap: 12, marginHorizontal: -SPACE.sm, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.md },
  amount: { fontVariant: ['tabular-nums'] },
});
