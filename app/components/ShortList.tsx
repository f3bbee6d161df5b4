import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { PagedRead } from '../hooks/data/usePagedList';
import { Button } from './Button';
import { Card } from './Card';

export const SHORT_PAGE = 5;

interface Props<Item> {
  title: string;
  list: PagedRead<Item>;
  renderRow: (item: Item) => ReactElement;
}

/** A list as one card among others. It shows nothing until it has a row. */
export function ShortList<Item>({ title, list, renderRow }: Props<Item>): ReactElement | null {
  if (!list.data?.length) return null;
  const more = t('common.showMore');
  return (
    <Card rows title={title}>
      {list.data.map(renderRow)}
      {list.hasMore && <Button kind="quiet" label={more} spokenLabel={`${more}, ${title}`} onPress={list.loadMore} />}
    </Card>
  );
}
