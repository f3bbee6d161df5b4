import { useNavigation } from '@react-navigation/native';
import type { DeliveryQuote } from '@storefront/core/contract/deliveries';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { Stack } from '../../components/Stack';
import { ValueRow } from '../../components/ValueRow';
import { useFormats, useShop } from '../../contexts/shop';
import { distanceOf, weightOf } from './tripWords';

export function QuoteCard({ quote, due }: { quote: DeliveryQuote; due: number }): ReactElement {
  const navigation = useNavigation();
  const { money } = useFormats();
  const hasRates = Object.values(useShop().deliveryRates).some(rate => rate > 0);
  return (
    <Card>
      <ValueRow label={t('delivery.distance')} value={distanceOf(quote)} />
      <ValueRow label={t('delivery.weight')} value={weightOf(quote)} />
      <ValueRow label={t('delivery.toCollect')} value={due > 0 ? money(due) : t('delivery.nothingDue')} />
      <Divider />
      <ValueRow strong label={t('delivery.quote')} value={money(quote.quote)} />
      <Stack row>
        <Stack grow>
          <Copy variant="small" color="muted">
            {t(hasRates ? 'delivery.quoteHint' : 'delivery.noRates')}
          </Copy>
        </Stack>
        {!hasRates && <Button compact kind="quiet" label={t('delivery.setRates')} onPress={() => navigation.navigate('Settings')} />}
      </Stack>
    </Card>
  );
}
