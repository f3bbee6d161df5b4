import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles } from '../utils/theme';
import { Copy, Hint } from './Copy';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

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
  const styles = useStyles();
  return (
    <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => [styles.item, pressed && styles.pressed]}>
      <Icon name={icon} color={danger ? 'danger' : 'muted'} />
      <Stack grow gap="none">
        <Copy color={danger ? 'danger' : 'text'}>{label}</Copy>
        {!!hint && <Hint>{hint}</Hint>}
      </Stack>
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  item: {
    minHeight: SIZE.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: -SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  pressed: { backgroundColor: colors.pressed },
}));
