import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../utils/theme';
import { Heading } from './Copy';
import { Stack } from './Stack';
import { MaybeTappable } from './Tappable';

interface Props {
  children: ReactNode;
  title?: string;
  /** For a card of `ListRow`s: no padding, and a line between the children. */
  rows?: boolean;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ children, title, rows, onPress, style, testID }: Props): ReactElement {
  const styles = useStyles();
  return (
    <MaybeTappable fades onPress={onPress} testID={testID} style={[styles.card, rows ? styles.clipped : styles.padded, style]}>
      {title !== undefined && <Heading style={rows && styles.rowsTitle}>{title}</Heading>}
      {rows
        ? Children.toArray(children).map((row, index) => (
            <Fragment key={isValidElement(row) ? row.key : index}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))
        : children}
    </MaybeTappable>
  );
}

/** A card of fields, which stand further apart than lines of text. */
export function FormCard({ title, children }: Pick<Props, 'title' | 'children'>): ReactElement {
  return (
    <Card title={title}>
      <Stack gap="md">{children}</Stack>
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles(colors => ({
  card: { backgroundColor: colors.surface, borderRadius: RADIUS.lg, boxShadow: colors.shadow },
  padded: { padding: SPACE.md, gap: SPACE.sm },
  clipped: { overflow: 'hidden' },
  rowsTitle: { padding: SPACE.md, paddingBottom: SPACE.xs },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
}));
