import type { ComponentProps, ReactElement } from 'react';
import { Card } from './Card';
import { ListRow } from './ListRow';

/** A row of a long list, on a card of its own. */
export function CardRow(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <Card rows>
      <ListRow {...props} />
    </Card>
  );
}
