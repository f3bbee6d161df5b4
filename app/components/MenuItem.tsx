import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, ROW, SIZE, SPACE } from '../utils/theme';
import { Copy, Hint } from './Copy';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  /** What the action will do, where the label cannot say it all. */
  hint?: string;
  danger?: boolean;
  onPress: () => void;
}

/** One action in a sheet that lists several. */
export function MenuItem({ icon, label, hint, danger, onPress }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.item}>
      <Icon name={icon} color={danger ? 'danger' : 'muted'} />
      <Stack grow gap="none">
        <Copy color={danger ? 'danger' : 'text'}>{label}</Copy>
        {!!hint && <Hint>{hint}</Hint>}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: { ...ROW, minHeight: SIZE.control, gap: SPACE.md, marginHorizontal: -SPACE.sm, padding: SPACE.sm, borderRadius: RADIUS.md },
});
