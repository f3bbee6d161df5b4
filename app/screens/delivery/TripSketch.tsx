import type { Trip } from '@storefront/core/contract/deliveries';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Caption, Label } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { CENTRED, RADIUS, SPACE, themedStyles } from '../../utils/theme';
import { distanceOf, type TripEnd } from './tripWords';

export const MAP_HEIGHT = 200;
const MARKER_SIZE = 36;

/** How far a marker may stand from the centre. It keeps both clear of the edges on the narrowest phone. */
const REACH = { x: 96, y: 56 };
const DOT_SIZE = 5;
const DOT_GAP = 12;
const GRID_GAP = 40;
const GRID_LINES = Array.from({ length: 18 }, (_, index) => index * GRID_GAP + GRID_GAP / 2);

/** From the centre to the drop-off, in its true direction with north up. */
function offsetOf({ pickup, dropoff }: Trip): { x: number; y: number } {
  const east = (((dropoff.lng - pickup.lng + 540) % 360) - 180) * Math.cos((pickup.lat * Math.PI) / 180);
  const south = pickup.lat - dropoff.lat;
  const scale = Math.max(Math.abs(east) / REACH.x, Math.abs(south) / REACH.y);
  return scale > 1e-9 ? { x: east / scale, y: south / scale } : { x: MARKER_SIZE, y: 0 };
}

/** Stands for one end of a trip, on the sketch and beside its address. */
export function EndMarker({ end, style }: { end: TripEnd; style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[end], style]}>
      <Icon name={end === 'pickup' ? 'storefront' : 'home'} size={20} color="onFill" />
    </View>
  );
}

/** The two ends of a trip where there is no map. */
export function TripSketch({ trip }: { trip: Trip }): ReactElement {
  const styles = useStyles();
  const distance = distanceOf(trip);
  const { x, y } = offsetOf(trip);
  const along = (share: number): ViewStyle => ({ transform: [{ translateX: x * share }, { translateY: y * share }] });
  const steps = Math.round((2 * Math.hypot(x, y)) / DOT_GAP);

  return (
    <View accessible role="img" aria-label={t('delivery.sketch', { distance })} style={styles.ground}>
      {GRID_LINES.map(left => (
        <View key={left} style={[styles.line, styles.upright, { left }]} />
      ))}
      {GRID_LINES.filter(top => top < MAP_HEIGHT).map(top => (
        <View key={top} style={[styles.line, styles.level, { top }]} />
      ))}
      {Array.from({ length: steps }, (_, step) => (
        <View key={step} style={[styles.dot, along((2 * step) / steps - 1)]} />
      ))}
      <EndMarker end="pickup" style={[styles.placed, along(-1)]} />
      <EndMarker end="dropoff" style={[styles.placed, along(1)]} />
      <View style={[styles.distance, x * y < 0 ? styles.right : styles.left]}>
        <Label>{distance}</Label>
      </View>
      <View style={[styles.north, x * y < 0 ? styles.left : styles.right]}>
        <Icon name="navigation" size={14} />
        <Caption bold>{t('delivery.north')}</Caption>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  ground: { ...CENTRED, height: MAP_HEIGHT, overflow: 'hidden', direction: 'ltr', backgroundColor: colors.tones.info.tint },
  line: { position: 'absolute', backgroundColor: colors.primary, opacity: 0.12 },
  upright: { top: 0, bottom: 0, width: StyleSheet.hairlineWidth },
  level: { left: 0, right: 0, height: StyleSheet.hairlineWidth },
  dot: { position: 'absolute', width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.full, backgroundColor: colors.primary },
  marker: { ...CENTRED, width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADIUS.full },
  pickup: { backgroundColor: colors.primary },
  dropoff: { backgroundColor: colors.pay },
  placed: { position: 'absolute', boxShadow: `0 0 0 3px ${colors.surface}` },
  distance: {
    position: 'absolute',
    bottom: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    boxShadow: colors.shadow,
  },
  north: { position: 'absolute', top: 12, alignItems: 'center' },
  left: { left: 12 },
  right: { right: 12 },
}));
