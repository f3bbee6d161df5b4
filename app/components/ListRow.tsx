import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/ui/useLayout';
import { ROW, SPACE, type Tone } from '../utils/theme';
import { Card } from './Card';
import { Copy, Hint } from './Copy';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { MaybeTappable } from './Tappable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as a photo. */
  leading?: ReactNode;
  /** A string, such as a price, or an element, such as a pill. */
  trailing?: ReactNode;
  /** A button of its own at the row's end, in place of the chevron. */
  action?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  /** For a row that opens others below it. */
  expanded?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, tone, leading, trailing, action, children, expanded, onPress, testID } = props;
  const isStacked = useLargeText();
  const figure = typeof trailing === 'string' ? <Copy bold>{trailing}</Copy> : trailing;
  const row = (
    <MaybeTappable aria-expanded={expanded} onPress={onPress} testID={testID} style={[styles.row, !!action && styles.fill]}>
      {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
      <View style={styles.words}>
        <Copy style={styles.title}>{title}</Copy>
        {!!subtitle && <Hint>{subtitle}</Hint>}
        {children}
        {isStacked && figure}
      </View>
      {!isStacked && figure}
      {onPress && !action && (
        <View style={styles.chevron}>
          <Icon name={expanded === undefined ? 'chevron-right' : expanded ? 'expand-less' : 'expand-more'} size={20} />
        </View>
      )}
    </MaybeTappable>
  );
  if (!action) return row;
  return (
    <View role="group" aria-label={title} style={ROW}>
      {row}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

/** A row of a long list, on a card of its own. */
export function CardRow(props: Props): ReactElement {
  return (
    <Card rows>
      <ListRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The card around a row would clip the keyboard's focus ring, so it is drawn inside.
  row: { ...ROW, minHeight: 56, gap: 12, paddingHorizontal: SPACE.md, paddingVertical: 12, outlineOffset: -6 },
  fill: { flex: 1 },
  action: { maxWidth: '40%', marginEnd: 12 },
  words: { flex: 1, gap: 2 },
  // A name in Arabic or Hebrew would otherwise sit at the far edge, away from its icon and the rows around it.
  title: { fontWeight: '500', textAlign: 'left' },
  chevron: { marginHorizontal: -SPACE.xs },
});
