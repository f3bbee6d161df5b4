import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { ROW, SIZE, SPACE, themedStyles } from '../utils/theme';
import type { Choice } from './Chip';
import { Label } from './Copy';
import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';

interface Props<T> {
  tabs: readonly (Choice<T> & { count?: number })[];
  /** Null while the list shows something that spans the tabs, such as a search. */
  value: T | null;
  onChange: (value: T) => void;
}

/** React Native gives `tab` no trait on iOS, so VoiceOver would not say that it can be tapped. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Underlined tabs across the top of a list. They scroll sideways when they do not fit. */
export function FilterTabs<T extends string>({ tabs, value, onChange }: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map(tab => {
            const selected = tab.value === value;
            return (
              <Tappable
                key={tab.value}
                role={TAB_ROLE}
                aria-selected={selected}
                aria-label={[tab.label, tab.count].join(' ').trim()}
                onPress={() => onChange(tab.value)}
                style={[styles.tab, selected && styles.selected]}
              >
                <Label color={selected ? 'primary' : 'muted'}>{tab.label}</Label>
                {tab.count !== undefined && <CountBadge count={tab.count} fill={selected && 'primary'} />}
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: { ...ROW, flexGrow: 1, minHeight: SIZE.control, justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: 6 },
  selected: { boxShadow: `inset 0 -3px 0 ${colors.primary}` },
}));
