import { useIsFocused } from '@react-navigation/native';
import { blocksCharge } from '@storefront/core/rules/till/tillBill';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { ReadPending } from '../../components/AwaitRead';
import { Screen } from '../../components/Screen';
import { useTill } from '../../contexts/till';
import { useOnline } from '../../hooks/data/useOnline';
import { ScanContext } from '../../hooks/forms/useScanGuard';
import { useTwoPane } from '../../hooks/ui/useLayout';
import type { TabProps } from '../../navigation/routes';
import type { IndexedCopy } from '../../services/till/catalogCopy';
import { themedStyles } from '../../utils/theme';
import { BookingHandover, LapsedBooking } from './BookingHandover';
import { CartPane } from './CartPane';
import { ChargeBar } from './ChargeBar';
import { CheckoutSheet } from './CheckoutSheet';
import { ItemPane } from './ItemPane';
import { TillBanners } from './TillBanners';
import { useTypedCodes } from './typedCodes';
import { useBill } from './useBill';
import { useScanning } from './useScanning';

function OpenTill({ copy, navigation, route }: TabProps<'Pos'> & { copy: IndexedCopy }): ReactElement {
  const styles = useStyles();
  const twoPane = useTwoPane();
  const online = useOnline();
  const focused = useIsFocused();
  const priced = useBill(copy);
  const { state } = useTill().counter;
  const isClosingSale = useStore(state, ({ sellingAs, receipt }) => sellingAs !== null || receipt !== null);
  const hasCharge = useStore(state, ({ charge }) => charge !== null);
  const [view, setView] = useState<'items' | 'cart'>('items');
  const [checkingOut, setCheckingOut] = useState(false);

  const isCartShown = twoPane || view === 'cart';
  const blocker = priced.bill.problems.find(problem => blocksCharge(problem, online));
  const isBlocked = !hasCharge && blocker !== undefined;
  const bookingId = route.params?.bookingId;

  useEffect(() => {
    if (Platform.OS !== 'android' || !focused || twoPane || view !== 'cart') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setView('items');
      return true;
    });
    return () => back.remove();
  }, [focused, twoPane, view]);

  const closeCheckout = (next?: typeof view): void => {
    state.setState({ receipt: null, chargeEnd: null });
    setCheckingOut(false);
    if (next) setView(next);
  };
  const scanning = useScanning(copy.items, priced, () => state.getState().receipt && closeCheckout('items'));
  const codes = useTypedCodes();
  async function charge(): Promise<void> {
    const isClear = hasCharge || (!isBlocked && (await codes.apply('couponCode', 'giftCardCode')));
    if (isClear) setCheckingOut(true);
    else setView('cart');
  }

  const chargeBar = (
    <ChargeBar
      {...priced}
      problem={blocker ?? priced.bill.problems[0]}
      disabled={isBlocked && isCartShown}
      busy={codes.isApplying}
      onCharge={() => void charge()}
      onViewCart={isCartShown ? undefined : () => setView('cart')}
    />
  );

  return (
    <ScanContext value={scanning}>
      <Screen scroll={false} top={<TillBanners onCheckCharge={() => setCheckingOut(true)} />}>
        <View style={styles.panes}>
          {(twoPane || view === 'items') && (
            <ItemPane items={copy.items} {...priced} scanning={scanning} footer={twoPane ? null : chargeBar} />
          )}
          {isCartShown && (
            <View style={twoPane ? styles.side : styles.whole}>
              <CartPane {...priced} onBack={twoPane ? undefined : () => setView('items')} />
              {chargeBar}
            </View>
          )}
        </View>
        {focused && (checkingOut || isClosingSale) && <CheckoutSheet priced={priced} onClose={closeCheckout} />}
        <ScanContext value={null}>{scanning.sheets}</ScanContext>
        {focused && !(checkingOut || isClosingSale || hasCharge || bookingId) && <LapsedBooking />}
        {!!bookingId && (
          <BookingHandover
            key={bookingId}
            bookingId={bookingId}
            onEnd={() => {
              navigation.setParams({ bookingId: undefined });
              setView('cart');
            }}
          />
        )}
      </Screen>
    </ScanContext>
  );
}

export default function PosScreen(props: TabProps<'Pos'>): ReactElement {
  const { catalog } = useTill();
  const { copy, error } = useStore(catalog.state);
  if (copy) return <OpenTill {...props} copy={copy} />;
  return (
    <Screen top={<TillBanners />}>
      <ReadPending error={error} retry={() => catalog.refresh()} />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1, backgroundColor: colors.surface },
  side: { width: 380, backgroundColor: colors.surface, borderStartWidth: 1, borderStartColor: colors.divider },
}));
