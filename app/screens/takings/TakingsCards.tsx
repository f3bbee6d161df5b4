import { useNavigation } from '@react-navigation/native';
import type { Takings, TakingsDays } from '@storefront/core/contract/takings';
import { sumOf } from '@storefront/core/rules/money/amounts';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Copy } from '../../components/Copy';
import { CardRow, ListRow } from '../../components/ListRow';
import { useFormats } from '../../contexts/shop';
import type { StackRoutes } from '../../navigation/routes';
import { METHOD_ICONS } from '../../utils/orderWords';
import { daysName } from './periods';
import { SalesBars } from './SalesBars';

const TENDERS = Object.keys(METHOD_ICONS) as (keyof Takings['received'])[];

export function TakingsCards({ takings, days }: { takings: Takings; days: TakingsDays }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const { money } = formats;
  const { received, returned, taxes, bookedLater } = takings;
  const opens = (figure: Omit<StackRoutes['TakingsMoves'], keyof TakingsDays>) => (): void =>
    navigation.navigate('TakingsMoves', { ...days, ...figure });
  function tenderRow(kind: 'received' | 'returned', tender: (typeof TENDERS)[number]): ReactElement {
    const isIn = kind === 'received';
    const look = { icon: METHOD_ICONS[tender], tone: isIn ? 'success' : 'neutral', title: t(`takings.tenders.${tender}`) } as const;
    const net = isIn && returned[tender] > 0 ? t('takings.afterRefunds', { amount: money(received[tender] - returned[tender]) }) : '';
    return <ListRow key={tender} {...look} subtitle={net} trailing={money(takings[kind][tender])} onPress={opens({ kind, tender })} />;
  }
  const taken = TENDERS.filter(tender => tender === 'cash' || tender === 'card' || received[tender] > 0);
  const refunded = TENDERS.filter(tender => returned[tender] > 0);

  return (
    <>
      {bookedLater > 0 && (
        <CardRow
          icon="history"
          tone="warning"
          title={t('takings.bookedLater')}
          subtitle={t('takings.changedSince', { day: formats.day(days.to) })}
          trailing={t('takings.entries', { count: bookedLater })}
          onPress={opens({ bookedLater: true })}
        />
      )}
      <Card rows>
        <ListRow title={t('takings.kinds.sale')} subtitle={daysName(days, formats)} onPress={opens({ kind: 'sale' })}>
          <Copy variant="display" maxFontSizeMultiplier={1.4}>
            {money(takings.sales)}
          </Copy>
        </ListRow>
        <SalesBars days={days} />
      </Card>
      {taxes.length > 0 && (
        <Card rows title={t('tax.title')} testID="taxes">
          {taxes.map(({ percent, base, tax }) => (
            <ListRow
              key={percent}
              title={t('takings.taxAt', { percent })}
              subtitle={t('takings.taxBase', { amount: money(base) })}
              trailing={money(tax)}
            />
          ))}
          {taxes.length > 1 && <ListRow title={t('takings.allTax')} trailing={money(sumOf(taxes, ({ tax }) => tax))} />}
        </Card>
      )}
      <Card rows title={t('takings.kinds.received')} testID="received">
        {taken.map(tender => tenderRow('received', tender))}
      </Card>
      {refunded.length > 0 && (
        <Card rows title={t('takings.kinds.returned')} testID="returned">
          {refunded.map(tender => tenderRow('returned', tender))}
        </Card>
      )}
      <Card rows>
        <ListRow
          icon="redeem"
          title={t('takings.kinds.giftCardSold')}
          subtitle={t('takings.giftCardsHint')}
          trailing={money(takings.giftCardsSold)}
          onPress={opens({ kind: 'giftCardSold' })}
        />
        <ListRow
          icon="hourglass-bottom"
          tone={takings.owed > 0 ? 'warning' : 'neutral'}
          title={t('takings.owed')}
          subtitle={t('takings.owedHint')}
          trailing={money(takings.owed)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Orders', params: { filter: 'owed' } }, { pop: true })}
        />
      </Card>
    </>
  );
}
