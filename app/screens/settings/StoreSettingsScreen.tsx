import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Caption } from '../../components/Copy';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useFormats, useShop } from '../../contexts/shop';
import { useQueuedSaleCount } from '../../hooks/data/useQueuedSaleCount';
import { useRead } from '../../hooks/data/useRead';
import type { StackProps } from '../../navigation/routes';
import { copyText } from '../../services/device/clipboard';
import { rateLabel } from '../../utils/sumWords';
import { SPACE } from '../../utils/theme';
import { zoneLabel } from '../../utils/timeZones';
import { AccountButtons } from '../account/AccountButtons';
import { AddressSheet } from './AddressSheet';
import { AlertCards } from './AlertCards';
import { SheetRow } from './FormSheet';
import { PayoutRow } from './PayoutRow';
import { SignInsSheet } from './SignInsSheet';
import { CapacitySheet, ProfileSheet, RatesSheet } from './StoreSheets';
import { StoreSwitch } from './StoreSwitch';
import { TaxSheet } from './TaxSheet';

export default function StoreSettingsScreen({ navigation }: StackProps<'Settings'>): ReactElement {
  const store = useShop();
  const { money } = useFormats();
  const queuedSales = useQueuedSaleCount();
  const { base, perKm, perKg } = store.deliveryRates;
  const { tax, bookingCapacity } = store;
  const hasServices = !!useRead('GET /stores/:id/services', { query: { limit: 1 } }).data?.items.length;
  const profile = [store.name, store.currency, zoneLabel(store.timeZone)].join(' · ');
  const rates = t('settings.ratesSummary', { base: money(base), perKm: money(perKm), perKg: money(perKg) });
  const taxes = [t(`tax.modes.${tax.mode}`), ...(tax.mode === 'none' ? [] : tax.rates.map(rateLabel))].join(' · ');
  const capacity = bookingCapacity ? t('bookings.capacity.most', { count: bookingCapacity }) : t('bookings.capacity.none');
  const copyId = (): Promise<void> => copyText(store.id, t('settings.idCopied'));

  return (
    <Screen>
      <Card rows title={t('settings.store')}>
        <SheetRow icon="storefront" title={t('settings.profile')} subtitle={profile} opens={ProfileSheet} />
        <SheetRow icon="place" tone="danger" title={t('setup.address')} subtitle={store.pickupAddress} opens={AddressSheet} />
        <ListRow
          icon="schedule"
          tone="success"
          title={t('titles.Ordering')}
          subtitle={t('ordering.summary')}
          onPress={() => navigation.navigate('Ordering')}
        />
        <SheetRow icon="local-shipping" tone="warning" title={t('settings.rates')} subtitle={rates} opens={RatesSheet} />
        <SheetRow icon="percent" title={t('tax.title')} subtitle={taxes} opens={TaxSheet} />
        {hasServices && <SheetRow icon="event" title={t('bookings.capacity.title')} subtitle={capacity} opens={CapacitySheet} />}
        <PayoutRow />
        <ListRow
          icon="tag"
          tone="neutral"
          title={t('settings.storeId')}
          subtitle={t('settings.storeIdHint')}
          trailing={<IconButton icon="content-copy" label={t('settings.copyId')} onPress={copyId} />}
        >
          <Caption selectable>{store.id}</Caption>
        </ListRow>
        <Stack style={styles.switch}>
          <StoreSwitch
            label={t('settings.published')}
            hint={t('settings.publishedHint')}
            value={store.published}
            edit={published => ({ published })}
          />
        </Stack>
      </Card>

      <AlertCards />

      <Card rows>
        <SheetRow icon="devices" title={t('account.signIns.title')} subtitle={t('account.signIns.hint')} opens={SignInsSheet} />
      </Card>
      <AccountButtons queuedSales={queuedSales} money={money} />
    </Screen>
  );
}

const styles = StyleSheet.create({ switch: { paddingHorizontal: SPACE.md, paddingVertical: 12 } });
