import { startsCategory } from '@storefront/core/rules/catalog/families';
import { sumOf } from '@storefront/core/rules/money/amounts';
import type { PickNeed } from '@storefront/core/rules/orders/preparing';
import { addDays } from '@storefront/core/rules/time/days';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ReadPending } from '../../../components/AwaitRead';
import { Heading, Hint } from '../../../components/Copy';
import { DateInput } from '../../../components/DateInput';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LongList } from '../../../components/LongList';
import { Screen, Toolbar } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { useRead } from '../../../hooks/data/useRead';
import { useStoreDay } from '../../../hooks/ui/useClock';
import { useHeaderButtons } from '../../../hooks/ui/useHeader';
import { useBottomInset } from '../../../hooks/ui/useLayout';
import type { StackProps } from '../../../navigation/routes';
import { dayName } from '../../../utils/dueWords';
import type { PickItem } from '../../../utils/pickWords';
import { COLUMN, SPACE } from '../../../utils/theme';
import { pickSheet } from '../../printing/pickSheet';
import { usePrinting } from '../../printing/usePrinting';
import type { PickList } from './PackBox';
import { NeedRow, ProductRow } from './PickRows';

const isDay = (text: string): boolean => /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;

function DayBar({ day, today, onChange }: { day: string; today: string; onChange: (day: string) => void }): ReactElement {
  // A browser's field passes through blank and long-gone dates while one is typed.
  const [typed, setTyped] = useState<{ over: string; day: string | null }>();
  const type = (next: string | null): void => {
    const isWhole = next && next >= today;
    setTyped(isWhole ? undefined : { over: day, day: next });
    if (isWhole) onChange(next);
  };
  return (
    <Toolbar>
      <Stack row>
        <IconButton
          tinted
          icon="chevron-left"
          label={t('packing.dayBefore')}
          disabled={day === today}
          onPress={() => type(addDays(day, -1))}
        />
        <Stack grow>
          <DateInput label={t('packing.day')} value={typed?.over === day ? typed.day : day} earliest={today} onChange={type} />
        </Stack>
        <IconButton tinted icon="chevron-right" label={t('packing.dayAfter')} onPress={() => type(addDays(day, 1))} />
      </Stack>
    </Toolbar>
  );
}

function Products({ list: { items, orderCount }, dayLabel }: { list: PickList; dayLabel: string }): ReactElement {
  const [openId, setOpenId] = useState<string>();
  const padding = { paddingBottom: SPACE.md + useBottomInset() };
  const rows = items.flatMap((item, place): { id: string; item: PickItem; need?: PickNeed; isFirst?: boolean }[] => [
    { id: item.productId, item, isFirst: startsCategory(items, place) },
    ...(item.productId === openId ? item.orders.map(need => ({ id: item.productId + need.id, item, need })) : []),
  ]);
  const units = t('packing.units', { count: sumOf(items, item => item.qty) });
  function renderItem({ item: { id, item, need, isFirst } }: { item: (typeof rows)[number] }): ReactElement {
    if (need) return <NeedRow key={id} item={item} need={need} />;
    const isOpen = item.productId === openId;
    return (
      <>
        {isFirst && <Heading style={styles.summary}>{item.category ?? t('catalog.noCategory')}</Heading>}
        <ProductRow item={item} isOpen={isOpen} onPress={() => setOpenId(isOpen ? undefined : item.productId)} />
      </>
    );
  }
  return (
    <LongList
      data={rows}
      getItemType={({ need }) => (need ? 'need' : 'product')}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <Hint bold style={styles.summary}>
          {t('packing.summary', { day: dayLabel, count: orderCount, units })}
        </Hint>
      }
      renderItem={renderItem}
    />
  );
}

export default function PickListScreen({ navigation, route }: StackProps<'PickList'>): ReactElement {
  const { today } = useStoreDay();
  // Today's list takes in what is left from earlier days.
  const asked = route.params?.day ?? '';
  const day = isDay(asked) && asked > today ? asked : today;
  const dayLabel = dayName(day, today, useFormats());
  const { data: list, ...read } = useRead('GET /stores/:id/pick-list', { query: { day } });
  const printing = usePrinting(t('orders.pickList'), (store, formats) => pickSheet(list?.items ?? [], day, store, formats));
  useHeaderButtons(list?.items.length ? [{ icon: 'print', label: t('packing.printList'), onPress: printing.start }] : []);
  const seeNewOrders = (): void => navigation.navigate('Tabs', { screen: 'Orders', params: { tab: 'new' } }, { pop: true });

  return (
    <Screen scroll={false} top={<DayBar day={day} today={today} onChange={next => navigation.setParams({ day: next })} />}>
      {!list ? (
        <ReadPending {...read} />
      ) : list.items.length === 0 ? (
        <EmptyState
          icon="checklist"
          title={t('packing.nothingToPick', { day: dayLabel })}
          message={t('packing.nothingToPickHint')}
          action={{ label: t('packing.seeNewOrders'), icon: 'receipt-long', onPress: seeNewOrders }}
        />
      ) : (
        <Products key={day} list={list} dayLabel={dayLabel} />
      )}
      {printing.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { ...COLUMN, paddingHorizontal: SPACE.md, paddingVertical: 12 } });
