import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { RADIUS, themedStyles } from '../../utils/theme';
import type { TripEnd } from './tripWords';

export const MARKER_SIZE = 36;

/** Stands for one end of a trip, on the sketch and beside its address. */
export function EndMarker({ end, style }: { end: TripEnd; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[end], style]}>
      <Icon name={end === 'pickup' ? 'storefront' : 'home'} size={20} color="onFill" />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' },
  pickup: { backgroundColor: colors.primary },
  dropoff: { backgroundColor: colors.pay },
}));
