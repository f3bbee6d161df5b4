import type { ShopOrder } from '@storefront/core/contract/orderRecord';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SmallButton } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { orderName } from '../../../utils/orderWords';
import { SPACE } from '../../../utils/theme';
import { ActionSheet } from '../../../components/ActionSheet';

export interface BatchResult {
  /** What did go through, if anything. */
  summary?: { text: string; undo: () => void };
  heldBack: { order: ShopOrder; reason: string }[];
}

interface Props {
  result: BatchResult;
  onOpen: (order: ShopOrder) => void;
  onClose: () => void;
}

export function BatchResultSheet({ result: { summary, heldBack }, onOpen, onClose }: Props): ReactElement {
  return (
    <ActionSheet
      title={t('orders.batch.heldBack', { count: heldBack.length })}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {summary && (
        <Notice tone="success" message={summary.text}>
          <SmallButton
            label={t('orderChanges.undo.action')}
            onPress={() => {
              onClose();
              summary.undo();
            }}
          />
        </Notice>
      )}
      <View style={styles.rows}>
        {heldBack.map(({ order, reason }) => (
          <ListRow
            key={order.id}
            icon="pause"
            tone="warning"
            title={orderName(order)}
            subtitle={reason}
            onPress={() => {
              onClose();
              onOpen(order);
            }}
          />
        ))}
      </View>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACE.md } });
