import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFormats } from '../../contexts/shop';
import { SPACE } from '../../utils/theme';

const NARROWEST_COLUMN = 104;

interface Props {
  starts: string[];
  value: string | undefined;
  onChange: (start: string) => void;
}

/** Times in even columns, which are quicker to scan than a ragged row. */
export function TimeGrid({ starts, value, onChange }: Props): ReactElement {
  const { time } = useFormats();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(3 * NARROWEST_COLUMN);
  const columns = Math.max(1, Math.floor(width / (NARROWEST_COLUMN * fontScale)));
  const cell = { width: `${Math.floor(1000 / columns) / 10}%` } as const;

  return (
    <View
      role="radiogroup"
      aria-label={t('bookings.time')}
      style={styles.grid}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {starts.map(start => (
        <View key={start} style={[styles.cell, cell]}>
          <Chip role="radio" label={time(start)} selected={start === value} onPress={() => onChange(start)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  cell: { paddingHorizontal: SPACE.xs },
});
