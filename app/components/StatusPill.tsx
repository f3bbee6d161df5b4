import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, ROW, SPACE, usePalette, type Tone } from '../utils/theme';
import { Copy } from './Copy';
import { Icon, type IconName } from './Icon';

export function StatusPill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }): ReactElement {
  const { ink, tint } = usePalette().tones[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {icon ? <Icon name={icon} size={14} color={tone} /> : <View style={[styles.dot, { backgroundColor: ink }]} />}
        <Copy bold variant="caption" color={tone} style={styles.label}>
          {label}
        </Copy>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words in a column, and centred in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  pill: { ...ROW, flexShrink: 1, gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.full },
  dot: { width: 6, height: 6, borderRadius: RADIUS.full },
  label: { flexShrink: 1 },
});
