import { LIMITS } from '@storefront/core/rules/limits';
import { supplyOf } from '@storefront/core/rules/orders/shortages';
import { t } from 'i18next';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Hint } from '../../../components/Copy';
import { InputBox } from '../../../components/InputBox';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { TapPause } from '../../../components/TapShield';
import { SPACE } from '../../../utils/theme';
import type { NewOrder } from './useNewOrder';
import { WantedRow } from './WantedRow';

interface Props {
  order: NewOrder;
  /** Left out where the products stand beside the form. */
  onAdd?: () => void;
}

export function WantedItemsCard({ order: { cart, setQty, setNote, linesError }, onAdd }: Props): ReactElement {
  const short = cart.lines.some(line => line.qty > supplyOf(line.product));
  const hint = linesError ?? (!onAdd && cart.lines.length === 0 && t('newOrder.tapToAdd'));
  const [showsNotes, setShowsNotes] = useState(cart.lines.some(line => line.note));
  const offersNotes = !showsNotes && cart.lines.length > 0;

  return (
    // Removing a row moves the next one's minus under the finger.
    <TapPause after={cart.lines.length}>
      <Card rows title={t('orders.detail.items')} testID="wanted-items">
        {cart.lines.map(line => (
          <Fragment key={line.product.id}>
            <WantedRow line={line} onQty={qty => setQty(line.product, qty)} />
            {showsNotes && (
              <Stack style={styles.note}>
                <InputBox
                  aria-label={t('newOrder.lineNote', { name: line.product.name })}
                  placeholder={t('newOrder.lineNoteExample')}
                  maxLength={LIMITS.lineNote}
                  value={line.note ?? ''}
                  onChangeText={note => setNote(line.product, note)}
                />
              </Stack>
            )}
          </Fragment>
        ))}
        {!!(short || hint || onAdd || offersNotes) && (
          <Stack style={styles.foot}>
            {short && <Notice tone="warning" message={t('newOrder.shortHint')} />}
            {onAdd && <Button kind="secondary" icon="add" label={t('newOrder.addProducts')} onPress={onAdd} />}
            {offersNotes && <Button compact kind="quiet" label={t('newOrder.addLineNotes')} onPress={() => setShowsNotes(true)} />}
            {!!hint && <Hint color={linesError ? 'danger' : 'muted'}>{hint}</Hint>}
          </Stack>
        )}
      </Card>
    </TapPause>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  foot: { padding: SPACE.md, paddingTop: 12 },
});
