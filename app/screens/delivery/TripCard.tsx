import type { Trip } from '@storefront/core/contract/deliveries';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Caption, Copy, Hint } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { PlaceCredits } from '../../components/PlaceCredits';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { SPACE } from '../../utils/theme';
import { TripMap } from './TripMap';
import { EndMarker } from './TripSketch';
import { TRIP_ENDS, type TripEnd } from './tripWords';

export function TripCard({ trip, onEdit }: { trip: Trip; onEdit?: (end: TripEnd) => void }): ReactElement {
  return (
    <>
      <Card rows>
        <TripMap trip={trip} />
        {TRIP_ENDS.map(end => (
          <Stack key={end} row gap="md" style={styles.end}>
            <EndMarker end={end} />
            <Stack grow gap="none">
              <Caption>{t(`delivery.${end}`)}</Caption>
              <Stack gap="xs">
                <Copy>{trip[`${end}Address`]}</Copy>
                {trip[`${end}Match`] && <Hint>{t('delivery.matched', { name: trip[`${end}Match`]?.name ?? '' })}</Hint>}
                {trip[`${end}Approximate`] && <StatusPill tone="warning" icon="location-searching" label={t('delivery.approximate')} />}
              </Stack>
            </Stack>
            {onEdit && <IconButton icon="edit" color="primary" label={t(`delivery.edit.${end}`)} onPress={() => onEdit(end)} />}
          </Stack>
        ))}
      </Card>
      <PlaceCredits matches={[trip.pickupMatch, trip.dropoffMatch]} />
    </>
  );
}

const styles = StyleSheet.create({ end: { paddingVertical: 12, paddingStart: SPACE.md, paddingEnd: SPACE.sm } });
