import { useNavigation } from '@react-navigation/native';
import type { StoreSummary } from '@storefront/core/contract/stores';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AwaitRead } from '../../components/AwaitRead';
import { Button, SmallButton } from '../../components/Button';
import { Copy, Heading } from '../../components/Copy';
import { Notice } from '../../components/Notice';
import { PauseBanner } from '../../components/PauseBanner';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useFormats, useShop } from '../../contexts/shop';
import { useStoreEdit } from '../../hooks/data/useStoreEdit';
import { useSummary } from '../../hooks/data/useSummary';
import { useNow } from '../../hooks/ui/useClock';
import { useTwoPane } from '../../hooks/ui/useLayout';
import type { TabProps } from '../../navigation/routes';
import { SPACE } from '../../utils/theme';
import { Checklist } from './Checklist';
import { RunningLow, UpNext } from './HomeLists';
import { TodayTiles } from './TodayTiles';

function Figures({ figures }: { figures: StoreSummary }): ReactElement {
  const navigation = useNavigation<TabProps<'Home'>['navigation']>();
  const isWide = useTwoPane();
  return (
    <>
      {figures.needsAttention > 0 && (
        <Notice tone="warning" message={t('home.attention', { count: figures.needsAttention })}>
          <SmallButton label={t('home.review')} onPress={() => navigation.navigate('Orders', { filter: 'attention' })} />
        </Notice>
      )}
      <Stack row wrap gap="md" style={styles.columns}>
        <Stack gap="md" style={styles.figures}>
          {figures.totalOrders + figures.totalBookings === 0 ? <Checklist summary={figures} /> : <TodayTiles summary={figures} />}
          {figures.lowStock > 0 && <RunningLow count={figures.lowStock} />}
        </Stack>
        {isWide && figures.toPrepare > 0 && (
          <View style={styles.aside}>
            <UpNext count={figures.toPrepare} />
          </View>
        )}
      </Stack>
    </>
  );
}

export default function HomeScreen(): ReactElement {
  const store = useShop();
  const date = useFormats().date(useNow());
  const summary = useSummary();
  const publish = useStoreEdit();

  return (
    <Screen scroll={false} top={<PauseBanner />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Stack gap="none">
          <Heading variant="figure" numberOfLines={2}>
            {store.name}
          </Heading>
          <Copy color="muted">{date}</Copy>
        </Stack>
        {!store.published && (
          <Notice tone="warning" icon="visibility-off" message={t('home.hidden')}>
            <Button compact label={t('home.publish')} progress={publish} onPress={() => publish.run({ body: { published: true } })} />
          </Notice>
        )}
        <AwaitRead read={summary}>{figures => <Figures figures={figures} />}</AwaitRead>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: 1200, alignSelf: 'center', padding: SPACE.md, gap: SPACE.md },
  // The two lie side by side where there is room for both.
  columns: { alignItems: 'flex-start' },
  figures: { flexGrow: 3, flexShrink: 1, flexBasis: 400 },
  aside: { flexGrow: 2, flexShrink: 1, flexBasis: 300 },
});
