import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useLayoutEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Copy } from '../../components/Copy';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TapShield } from '../../components/TapShield';
import { useServices } from '../../contexts/services';
import { useTapPause } from '../../hooks/ui/useTapPause';
import { markSeen } from '../../repositories/alertMemory';
import { BELL_WIDTH, enterHeader, headerEnds, headerNews } from '../../services/toasts';
import { RADIUS, SIZE, SPACE, themedStyles } from '../../utils/theme';
import { alertNews, type AlertNews } from './alertNews';
import { useUnseenAlerts } from './useUnseenAlerts';

function NewsCard({ news: { title, detail, isTrouble, keys, orderId } }: { news: AlertNews }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { alertMemory } = useServices();
  useLayoutEffect(() => enterHeader('alert'), []);
  const isBell = useStore(headerNews, drawn => drawn.toast > 0);
  // A tap meant for the news before, or for a toast's Undo that has just gone, must not dismiss this.
  const justChanged = useTapPause(`${isTrouble} ${isBell}`);
  const icon = isTrouble ? 'error' : 'notifications-active';
  const ink = isTrouble ? 'onFill' : 'onAlert';
  const dismiss = (): void => markSeen(alertMemory, keys);
  const open = (): void => {
    dismiss();
    if (orderId) return navigation.navigate('OrderDetail', { orderId });
    const params = isTrouble ? ({ filter: 'attention' } as const) : ({ tab: 'new' } as const);
    navigation.navigate('Tabs', { screen: 'Orders', params }, { pop: true });
  };

  const card = [styles.card, isTrouble && styles.trouble];
  if (isBell) {
    return (
      <Pressable role="button" aria-label={title} onPress={open} style={({ pressed }) => [card, styles.bell, pressed && styles.pressed]}>
        <Icon name={icon} color={ink} />
        <Copy bold color={ink} numberOfLines={1} maxFontSizeMultiplier={1}>
          {keys.length}
        </Copy>
      </Pressable>
    );
  }
  return (
    <TapShield up={justChanged} style={card}>
      <Pressable role="button" onPress={open} style={({ pressed }) => [styles.opener, pressed && styles.pressed]}>
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          <Copy live bold color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </Copy>
          <Copy variant="caption" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {detail}
          </Copy>
        </View>
      </Pressable>
      <IconButton icon="close" color={ink} label={t('alerts.dismiss')} onPress={dismiss} />
    </TapShield>
  );
}

/** Lies over the header's title, between its buttons, so that it moves nothing and covers no control. */
export function AlertBanner(): ReactElement {
  const news = alertNews(useUnseenAlerts().elsewhere);
  const { start, end } = useStore(headerEnds);
  const { top, left, right } = useSafeAreaInsets();
  const place = { top: top + SPACE.xs, start: left + SPACE.sm + start * SIZE.target, end: right + SPACE.sm + end * SIZE.target };
  return (
    <View testID="alert" aria-live="assertive" style={[useStyles().region, place]}>
      {news && <NewsCard news={news} />}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  region: { position: 'absolute', pointerEvents: 'box-none' },
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.md, backgroundColor: colors.alert, boxShadow: colors.shadow },
  trouble: { backgroundColor: colors.danger },
  bell: { width: BELL_WIDTH, minHeight: SIZE.control, justifyContent: 'center', gap: 2 },
  opener: { flex: 1, minHeight: SIZE.control, flexDirection: 'row', alignItems: 'center', gap: 10, paddingStart: 12 },
  words: { flex: 1 },
  pressed: { opacity: 0.7 },
}));
