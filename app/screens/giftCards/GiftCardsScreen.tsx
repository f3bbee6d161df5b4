import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchStrip } from '../../components/SearchField';
import { useHeaderButtons } from '../../hooks/ui/useHeader';
import { usePagedList } from '../../hooks/data/usePagedList';
import { GiftCardSheet, IssueSheet } from './GiftCardSheets';
import { GiftCardRow } from './GiftCardViews';

export default function GiftCardsScreen(): ReactElement {
  const [q, setQ] = useState('');
  const [sheet, setSheet] = useState<ShopGiftCard | 'issue' | null>(null);
  const list = usePagedList('GET /stores/:id/gift-cards', { query: { q } });
  const issue = { label: t('giftCards.issue'), onPress: () => setSheet('issue') };
  useHeaderButtons([{ icon: 'add', ...issue }]);
  const close = (): void => setSheet(null);

  return (
    <Screen scroll={false}>
      <SearchStrip label={t('giftCards.lookUp')} onSearch={setQ} />
      <PagedList
        list={list}
        renderRow={card => (
          <Card rows>
            <GiftCardRow card={card} onPress={() => setSheet(card)} />
          </Card>
        )}
        empty={{ icon: 'card-giftcard', title: t('giftCards.emptyTitle'), message: t('giftCards.emptyMessage'), action: issue }}
      />
      {sheet === 'issue' ? <IssueSheet onClose={close} /> : sheet && <GiftCardSheet listed={sheet} onClose={close} />}
    </Screen>
  );
}
