import type { ShopGiftCard } from '@storefront/core/contract/giftCards';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Copy } from '../../components/Copy';
import { ListRow } from '../../components/ListRow';
import { Stack } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { ValueRow } from '../../components/ValueRow';
import { useFormats } from '../../contexts/shop';
import { useStoreDay } from '../../hooks/ui/useClock';
import { copyText } from '../../services/device/clipboard';
import { RADIUS, SPACE, themedStyles } from '../../utils/theme';

const TONES = { active: 'success', depleted: 'neutral', void: 'danger' } as const;

function GiftCardStatus({ card }: { card: ShopGiftCard }): ReactElement {
  return <StatusPill tone={TONES[card.status]} label={t(`giftCards.status.${card.status}`)} />;
}

export function GiftCardRow({ card, onPress }: { card: ShopGiftCard; onPress: () => void }): ReactElement {
  return (
    <ListRow
      icon="card-giftcard"
      title={t('giftCards.ending', { ending: card.code.slice(-4) })}
      subtitle={card.customerName ?? undefined}
      trailing={useFormats().money(card.balance)}
      onPress={onPress}
    >
      <GiftCardStatus card={card} />
    </ListRow>
  );
}

export function GiftCardFacts({ card }: { card: ShopGiftCard }): ReactElement {
  const styles = useStyles();
  const { money, day } = useFormats();
  const { dayOf } = useStoreDay();
  const code = card.code.replace(/.{4}(?!$)/g, '$& ');
  const copy = (): Promise<void> => copyText(code, t('giftCards.copied'));

  return (
    <>
      <Stack gap="xs" style={styles.face}>
        <Stack row spread>
          <Copy color="muted">{t('giftCards.balance')}</Copy>
          <GiftCardStatus card={card} />
        </Stack>
        <Copy variant="display">{money(card.balance)}</Copy>
        <Copy selectable variant="heading" style={styles.code} testID="gift-card-code">
          {code}
        </Copy>
      </Stack>
      <Stack>
        <ValueRow label={t('giftCards.initial')} value={money(card.initial)} />
        <ValueRow label={t('giftCards.issuedAt')} value={day(dayOf(card.issuedAt))} />
        {card.refund && <ValueRow label={t(`giftCards.refunded.${card.refund.via}`)} value={money(card.refund.amount)} />}
        {!!card.customerName && <ValueRow label={t('newOrder.customer')} value={card.customerName} />}
      </Stack>
      {card.status === 'active' && <Button kind="secondary" icon="content-copy" label={t('giftCards.copy')} onPress={() => void copy()} />}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  face: { padding: SPACE.md, borderRadius: RADIUS.lg, backgroundColor: colors.tones.info.tint },
  code: { marginTop: SPACE.md, letterSpacing: 1 },
}));
