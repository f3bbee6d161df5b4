import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, themedStyles } from '../utils/theme';
import { Hint } from './Copy';
import { Stack } from './Stack';

/** A bar in segments, and the same in words. */
export function ProgressSteps({ done, all, label }: { done: number; all: number; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack>
      <Stack row gap="xs">
        {Array.from({ length: all }, (_, index) => (
          <View key={index} style={[styles.segment, index < done && styles.done]} />
        ))}
      </Stack>
      <Hint live>{label}</Hint>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  done: { backgroundColor: colors.primary },
}));
