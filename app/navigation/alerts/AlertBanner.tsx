import { useIsFocused, useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { ALERT_PLACES, type AlertSlotProps } from '../../components/AlertSlot';
import { Copy } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { TapCover } from '../../components/TapShield';
import { useServices } from '../../contexts/services';
import { useFormats } from '../../contexts/shop';
import { useAlerts } from '../../hooks/data/useAlerts';
import { useBottomInset } from '../../hooks/ui/useLayout';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { markSeen } from '../../repositories/alertMemory';
import { SPACE, usePalette } from '../../utils/theme';
import { alertNews, type AlertNews } from './alertNews';

const HEIGHT = 56;
const LOOKS = {
  newOrders: { icon: 'notifications-active', fill: 'alert', ink: 'onAlert' },
  troubles: { icon: 'error', fill: 'danger', ink: 'onFill' },
  newBookings: { icon: 'event', fill: 'alert', ink: 'onAlert' },
  cancels: { icon: 'block', fill: 'inverse', ink: 'onInverse' },
} as const;

function NewsBar({ news: { topic, title, detail, alerts }, place }: AlertSlotProps & { news: AlertNews }): ReactElement {
  const { navigate } = useNavigation();
  const { alertMemory } = useServices();
  const { icon, fill, ink } = LOOKS[topic];
  const inset = useBottomInset();
  const ground = { backgroundColor: usePalette()[fill], paddingBottom: place === 'screenFoot' ? inset : 0 };
  const keys = alerts.map(alert => alert.key);

  // The screen that shows the record ends the alert, not this tap, since an unsaved form may block the navigation.
  function open(): void {
    // A sheet would hide the list that it lies on, and no one list holds all cancels.
    const single = alerts.length === 1 || place === 'sheet' || topic === 'cancels' ? alerts[0] : undefined;
    if (single?.order) return navigate('OrderDetail', { orderId: single.order.id });
    if (single?.booking) return navigate('BookingDetail', { bookingId: single.booking.id });
    if (topic === 'newBookings') return navigate('Bookings', { view: 'pending', show: 'alerts' });
    const list = topic === 'troubles' ? ({ filter: 'attention' } as const) : ({ tab: 'new' } as const);
    navigate('Tabs', { screen: 'Orders', params: { ...list, show: 'alerts' } }, { pop: true });
  }

  return (
    <View style={[styles.bar, ground]}>
      <Tappable fades onPress={open} style={styles.opener}>
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          <Copy live bold color={ink} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Copy>
          <Copy variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {detail}
          </Copy>
        </View>
        <Copy bold variant="small" color={ink} maxFontSizeMultiplier={1.3} style={styles.link}>
          {t('alerts.open')}
        </Copy>
      </Tappable>
      {/* A cross would be taken for the Close of the sheet below it. */}
      <IconButton icon="notifications-off" color={ink} label={t('alerts.dismiss')} onPress={() => markSeen(alertMemory, keys)} />
    </View>
  );
}

function AlertRegion({ place }: AlertSlotProps): ReactElement {
  const news = alertNews(useAlerts(), useFormats());
  // A tap meant for what was here a moment ago must land neither on the banner nor on what takes its place.
  const justChanged = useTapPause(news?.topic);
  return (
    <View testID="alert" aria-live="assertive" style={justChanged && styles.kept}>
      {news && <NewsBar news={news} place={place} />}
      {justChanged && <TapCover />}
    </View>
  );
}

/** The slots on show, with the one that has the banner last. */
const useSlots = create<{ slots: { id: string; rank: number }[] }>(() => ({ slots: [] }));

/** Fills an `AlertSlot`, if no better one is on show. */
export function AlertBanner({ place }: AlertSlotProps): ReactNode {
  const id = useId();
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return;
    useSlots.setState(({ slots }) => ({ slots: [...slots, { id, rank: ALERT_PLACES.indexOf(place) }].sort((a, b) => a.rank - b.rank) }));
    return () => useSlots.setState(({ slots }) => ({ slots: slots.filter(slot => slot.id !== id) }));
  }, [id, place, isFocused]);
  return useSlots(({ slots }) => slots.at(-1)?.id === id) && <AlertRegion place={place} />;
}

const styles = StyleSheet.create({
  kept: { minHeight: HEIGHT },
  bar: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACE.xs },
  opener: { flex: 1, minHeight: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 12, paddingStart: SPACE.md },
  words: { flex: 1, paddingVertical: SPACE.xs },
  link: { textDecorationLine: 'underline', marginEnd: SPACE.sm },
});
