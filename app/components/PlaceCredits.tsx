import type { Place } from '@storefront/core/contract/places';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Linking, Pressable, StyleSheet } from 'react-native';
import { Copy } from './Copy';

const LICENCES = { openstreetmap: 'https://www.openstreetmap.org/copyright', geonames: 'https://www.geonames.org/about.html' };

/** The credit that a geocoder's data needs wherever it shows, once for each source. */
export function PlaceCredits({ matches }: { matches: (Partial<Pick<Place, 'source'>> | null | undefined)[] }): ReactElement[] {
  return [...new Set(matches.flatMap(match => match?.source ?? []))].map(source => (
    <Pressable
      key={source}
      role="link"
      onPress={() => void Linking.openURL(LICENCES[source])}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Copy variant="caption" color="muted">
        {t(`delivery.credit.${source}`)}
      </Copy>
    </Pressable>
  ));
}

const styles = StyleSheet.create({ link: { minHeight: 44, justifyContent: 'center', alignSelf: 'flex-start' }, pressed: { opacity: 0.6 } });
