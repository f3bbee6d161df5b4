import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '../utils/theme';
import { Copy } from './Copy';

interface Props {
  count: number | string;
  fill?: 'primary' | 'danger' | false;
  allowFontScaling?: boolean;
}

/** A number beside a chip's or a tab's label. It is grey unless it has a `fill`. */
export function CountBadge({ count, fill, ...text }: Props): ReactElement {
  const colors = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: fill ? colors[fill] : colors.tones.neutral.tint }]}>
      <Copy bold center variant="caption" color={fill ? 'onFill' : 'neutral'} {...text}>
        {count}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2, borderRadius: RADIUS.full } });
