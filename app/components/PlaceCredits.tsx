import type { Place } from '@storefront/core/contract/places';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { SIZE } from '../utils/theme';
import { Copy } from './Copy';
import { Tappable } from './Tappable';

const LICENCES = { openstreetmap: 'https://www.openstreetmap.org/copyright', geonames: 'https://www.geonames.org/about.html' };

/** The credit that a geocoder's data needs wherever it shows, once for each source. */
export function PlaceCredits({ matches }: { matches: (Partial<Pick<Place, 'source'>> | null | undefined)[] }): ReactElement[] {
  return [...new Set(matches.flatMap(match => match?.source ?? []))].map(source => (
    <Tappable fades key={source} role="link" onPress={() => void Linking.openURL(LICENCES[source])} style={styles.link}>
      <Copy variant="caption" color="muted">
        {t(`delivery.credit.${source}`)}
      </Copy>
    </Tappable>
  ));
}

const styles = StyleSheet.create({ link: { minHeight: SIZE.target, justifyContent: 'center', alignSelf: 'flex-start' } });
