import type { DeliveryQuote } from '@storefront/core/contract/deliveries';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card, Divider } from '../../components/Card';
import { Hint } from '../../components/Copy';
import { ValueRow } from '../../components/ValueRow';
import { useFormats, useShop } from '../../contexts/shop';
import { distanceOf, hasRates, weightOf } from './tripWords';

export function QuoteCard({ quote, due }: { quote: DeliveryQuote; due: number }): ReactElement {
  const { money } = useFormats();
  const isPriced = hasRates(useShop());
  return (
    <Card>
      <ValueRow label={t('delivery.distance')} value={distanceOf(quote)} />
      {isPriced && quote.weightGrams > 0 && <ValueRow label={t('delivery.weight')} value={weightOf(quote)} />}
      <ValueRow label={t('delivery.toCollect')} value={due > 0 ? money(due) : t('delivery.nothingDue')} />
      <Divider />
      {isPriced && <ValueRow strong label={t('delivery.quote')} value={money(quote.quote)} />}
      <Hint>{t(isPriced ? 'delivery.quoteHint' : 'delivery.ownDriverHint')}</Hint>
    </Card>
  );
}
