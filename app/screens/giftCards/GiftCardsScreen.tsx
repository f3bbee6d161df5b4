import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useFormats } from '../../contexts/shop';
import { useHeaderButtons } from '../../hooks/ui/useHeaderButtons';
import { usePagedList } from '../../hooks/data/usePagedList';
import { GiftCardStatus } from './GiftCardFacts';
import { GiftCardSheet } from './GiftCardSheet';
import { IssueSheet } from './IssueSheet';

export default function GiftCardsScreen(): ReactElement {
  const { money } = useFormats();
  const [q, setQ] = useState('');
  const [sheet, setSheet] = useState<ShopGiftCard | 'issue' | null>(null);
  const list = usePagedList('GET /stores/:id/gift-cards', { query: { q } });
  const issue = { label: t('giftCards.issue'), onPress: () => setSheet('issue') };
  useHeaderButtons([{ icon: 'add', ...issue }]);
  const close = (): void => setSheet(null);

  return (
    <Screen scroll={false}>
      <Toolbar>
        <SearchField label={t('giftCards.lookUp')} onSearch={setQ} />
      </Toolbar>
      <PagedList
        list={list}
        renderRow={card => (
          <Card rows>
            <ListRow
              icon="card-giftcard"
              title={t('giftCards.ending', { ending: card.code.slice(-4) })}
              subtitle={card.customerName ?? undefined}
              trailing={money(card.balance)}
              onPress={() => setSheet(card)}
            >
              <GiftCardStatus card={card} />
            </ListRow>
          </Card>
        )}
        empty={{ icon: 'card-giftcard', title: t('giftCards.emptyTitle'), message: t('giftCards.emptyMessage'), action: issue }}
      />
      {sheet === 'issue' ? <IssueSheet onClose={close} /> : sheet && <GiftCardSheet listed={sheet} onClose={close} />}
    </Screen>
  );
}
