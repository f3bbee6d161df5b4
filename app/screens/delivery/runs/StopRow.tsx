import { useNavigation } from '@react-navigation/native';
import type { PlannedStop } from '@storefront/core/contract/runs';
import { t } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Caption, Copy, Hint, Label } from '../../../components/Copy';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { Tappable } from '../../../components/Tappable';
import { useFormats } from '../../../contexts/shop';
import { clockTime } from '../../../utils/orderWords';
import { RADIUS, SPACE, themedStyles } from '../../../utils/theme';
import { stopName } from '../tripWords';

interface Props {
  stops: PlannedStop[];
  index: number;
  /** Gets the orders as they are once this stop has moved. Left out, it cannot be moved. */
  onReorder?: (orderIds: string[]) => void;
  /** Takes the stop off a run that is not sent yet. */
  onLeaveOut?: (orderId: string) => void;
  /** The last line: what the stop costs, or how it went. */
  children: ReactNode;
}

export function StopRow({ stops, index, onReorder, onLeaveOut, children }: Props): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const formats = useFormats();
  const stop = stops[index];
  if (!stop) return null;
  const name = stopName(stop);

  function moveTo(place: number): void {
    const ids = stops.map(({ orderId }) => orderId);
    ids.splice(place, 0, ...ids.splice(index, 1));
    onReorder?.(ids);
  }
  const arrow = (icon: IconName, label: string, place: number): ReactElement => (
    <IconButton icon={icon} label={label} disabled={!stops[place]} onPress={() => moveTo(place)} />
  );

  return (
    <Stack row gap="none" testID={`stop-${index + 1}`}>
      <Tappable onPress={() => navigation.navigate('OrderDetail', { orderId: stop.orderId })} style={styles.body}>
        <View style={styles.place}>
          <Label color="info">{index + 1}</Label>
        </View>
        <Stack grow gap="xs">
          <Stack row wrap spread gap="xs">
            <Copy bold>{name}</Copy>
            {stop.promisedAt && <Copy variant="small">{t('runs.by', { time: clockTime(stop.promisedAt, formats) })}</Copy>}
          </Stack>
          <Hint>{stop.address}</Hint>
          {stop.match && <Caption numberOfLines={2}>{t('delivery.matched', { name: stop.match.name })}</Caption>}
          {children}
        </Stack>
      </Tappable>
      {onLeaveOut && stops.length > 1 && (
        <View style={styles.leaveOut}>
          <IconButton icon="remove-circle-outline" label={t('runs.leaveOut', { name })} onPress={() => onLeaveOut(stop.orderId)} />
        </View>
      )}
      {onReorder && stops.length > 1 && (
        <View style={styles.arrows}>
          {arrow('arrow-upward', t('runs.earlier', { name }), index - 1)}
          {arrow('arrow-downward', t('runs.later', { name }), index + 1)}
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  body: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'flex-start', gap: 12, padding: 12, paddingStart: SPACE.md },
  place: { minWidth: 24, alignItems: 'center', padding: 2, borderRadius: RADIUS.full, backgroundColor: colors.tones.info.tint },
  leaveOut: { position: 'absolute', start: 6, bottom: 0 },
  arrows: { paddingEnd: SPACE.xs },
}));
