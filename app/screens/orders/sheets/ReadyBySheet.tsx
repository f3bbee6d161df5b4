import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Copy } from '../../../components/Copy';
import { Stack } from '../../../components/Stack';
import { useFormats } from '../../../contexts/shop';
import { clockTime } from '../../../utils/orderWords';
import { timeSpan } from '../../../utils/timeSpan';
import { ActionSheet } from '../../../components/ActionSheet';
import type { OrderSheetProps } from './sheetKinds';
import { useAccept } from './useAccept';

const MINUTE = 60_000;
const WAITS = [15, 30, 45, 60, 2 * 60, 4 * 60, 24 * 60, 48 * 60].map(minutes => minutes * MINUTE);
/** A promise of 10:35 reads better than one of 10:32, and is never earlier. */
const ROUND_UP_TO = 5 * MINUTE;

export function ReadyBySheet(props: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const accept = useAccept(props);
  const [openedAt] = useState(Date.now);
  const [chosen, setChosen] = useState<number>();

  const buttons = WAITS.map(wait => {
    const readyBy = new Date(Math.ceil((openedAt + wait) / ROUND_UP_TO) * ROUND_UP_TO).toISOString();
    return (
      <Button
        key={wait}
        compact
        kind="secondary"
        label={`${t('orders.readyIn', { span: timeSpan(wait) })}\n${clockTime(readyBy, formats)}`}
        progress={wait === chosen ? accept : undefined}
        disabled={accept.busy}
        style={styles.choice}
        onPress={() => {
          setChosen(wait);
          void accept.run(props.order, readyBy);
        }}
      />
    );
  });
  return (
    <ActionSheet title={t('orders.readyByTitle')} onClose={props.onClose}>
      <Copy color="muted">{t('orders.readyByHint', { number: props.order.number })}</Copy>
      <Stack row wrap>
        {buttons}
      </Stack>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' } });
