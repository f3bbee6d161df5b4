import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export type LongListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** As on a phone. The web's default draws twice as far beyond the screen. */
export const DRAW_DISTANCE = 250;
/** A screenful at once. By default rows come two at a time, with a layout after each pair. */
const FIRST_ROWS = 16;

/** Draws only the rows near the screen. They are recycled, so give a row that holds state a `key`. */
export function LongList<Item extends { id: string }>(props: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      keyExtractor={item => item.id}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: FIRST_ROWS }}
      // Otherwise a row that arrives at the top would land out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
