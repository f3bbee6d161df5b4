import type { Point } from '@storefront/core/contract/common';
import type { Trip } from '@storefront/core/contract/deliveries';
import Constants from 'expo-constants';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { PALETTES } from '../../utils/theme';
import { MAP_HEIGHT, TripSketch } from './TripSketch';
import { TRIP_ENDS } from './tripWords';

const PIN_COLORS = { pickup: PALETTES.light.primary, dropoff: PALETTES.light.pay };
const LEAST_DEGREES = 0.01;
/** The view is this many times the trip, so that the pins' heads fit. */
const MARGIN = 2;

const coordinateOf = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function regionAround({ pickup, dropoff }: Trip): Region {
  const span = (from: number, to: number, most: number): number => Math.min(most, Math.max(LEAST_DEGREES, Math.abs(to - from) * MARGIN));
  return {
    ...coordinateOf({ lat: (pickup.lat + dropoff.lat) / 2, lng: (pickup.lng + dropoff.lng) / 2 }),
    latitudeDelta: span(pickup.lat, dropoff.lat, 170),
    longitudeDelta: span(pickup.lng, dropoff.lng, 350),
  };
}

/** Two markers on Google Maps. A build with no key would crash or show a blank map, so it gets the sketch. */
export function TripMap({ trip }: { trip: Trip }): ReactElement {
  if (!Constants.expoConfig?.extra?.maps[Platform.OS]) return <TripSketch trip={trip} />;
  const region = regionAround(trip);
  return (
    <MapView
      key={JSON.stringify(region)}
      provider={PROVIDER_GOOGLE}
      initialRegion={region}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      style={styles.map}
    >
      {TRIP_ENDS.map(end => (
        <Marker
          key={end}
          coordinate={coordinateOf(trip[end])}
          title={t(`delivery.${end}`)}
          description={trip[`${end}Address`]}
          pinColor={PIN_COLORS[end]}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT } });
