import type { InputOf } from '@storefront/core/contract/endpoints';
import type { ShopStore } from '@storefront/core/contract/stores';
import { amountAsText, isKnownCurrency, readAmount } from '@storefront/core/rules/money/amounts';
import { Refusal } from '@storefront/core/rules/refusal';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../contexts/services';
import { showFieldErrors } from '../../utils/failureReason';
import { changedFields } from '../../utils/mergeEdits';
import { pickSpreadsheet } from '../../services/device/pickSpreadsheet';
import { showToast } from '../../services/toasts';
import { phoneTimeZone } from '../../utils/timeZones';
import { OFFICE_HOURS, slotsOf } from '../../utils/weeklyHours';
import { useImport, type Importing, type ImportSource } from '../importing/useImport';
import { usePickupLocator, type PickupLocator } from './usePickupLocator';
import { useWrite, type WriteProgress } from '../../hooks/data/useWrite';

export interface SetupValues extends Pick<ShopStore, 'name' | 'category' | 'currency' | 'audience' | 'pickupAddress'> {
  item: { kind: 'product' | 'service'; name: string; price: number | null; stock: number | null; durationMin: number | null };
}

export const SETUP_STEPS = ['profile', 'address', 'item'] as const;

interface StoreSetup {
  form: UseFormReturn<SetupValues>;
  step: number;
  locator: PickupLocator;
  progress: WriteProgress;
  back: () => void;
  next: () => void;
  skip: () => void;
  /** Set once a product file has been picked. */
  importing: Importing | undefined;
  pickFile: () => void;
}

function startingValues(): SetupValues {
  const local = getLocales()[0].currencyCode ?? '';
  const item = { kind: 'product', name: '', price: null, stock: null, durationMin: 60 } as const;
  return { name: '', category: '', currency: isKnownCurrency(local) ? local : '', audience: 'consumer', pickupAddress: '', item };
}

/** Nothing is sent before the last step. If a save fails there, the form stays, and the next try carries on from it. */
export function useStoreSetup(): StoreSetup {
  const { api, session } = useServices();
  const form = useForm({ defaultValues: startingValues() });
  const locator = usePickupLocator();
  const [step, setStep] = useState(0);
  const [finishing, setFinishing] = useState(false);
  const storeId = useRef<string>(undefined);
  /** What this form's store holds, or may hold if a reply was lost. */
  const sent = useRef<InputOf<'POST /stores'>>(undefined);
  const pricedIn = useRef('');

  const showOnItsStep = (refusal: Refusal): boolean => {
    if (!showFieldErrors(form, refusal)) return false;
    setStep(refusal.details.fields?.pickupAddress ? 1 : 0);
    return true;
  };
  const create = useWrite('POST /stores', { onRefused: refusal => refusal.code === 'store_exists' || showOnItsStep(refusal) });
  const edit = useWrite('PATCH /stores/:id', { onRefused: showOnItsStep });
  const addProduct = useWrite('POST /stores/:id/products');
  const addService = useWrite('POST /stores/:id/services');
  const underWay = [create, edit, addProduct, addService].find(write => write.busy);

  const existingStore = (): Promise<string | undefined> =>
    api.call('GET /account').then(
      account => account.storeId ?? undefined,
      () => undefined
    );

  async function enter(id: string): Promise<void> {
    const { tokens } = session.state.getState();
    if (tokens) await session.keep({ ...tokens, storeId: id });
  }

  // Setup may have been finished on another phone, or just before the app was closed.
  const onShown = useEffectEvent(() => existingStore().then(id => (id ? enter(id) : undefined)));
  useEffect(() => void onShown(), []);

  async function saveStore({ item, ...profile }: SetupValues): Promise<string | undefined> {
    const body = { ...profile, ...(await locator.pointFor(profile.pickupAddress)), timeZone: phoneTimeZone(), published: true };
    if (!storeId.current) {
      const created = await create.run({ body });
      if (created.ok) sent.current = body;
      else if (!(created.error instanceof Refusal)) sent.current ??= body;
      if (created.ok) return (storeId.current = created.reply.id);
      if (created.error instanceof Refusal && created.error.code === 'store_exists') storeId.current = await existingStore();
    }
    const id = storeId.current;
    if (!id) return undefined;
    if (!sent.current) {
      await enter(id);
      return void showToast({ tone: 'info', title: t('setup.doneElsewhere') });
    }
    const changes = changedFields(sent.current, body);
    if (Object.keys(changes).length > 0 && !(await edit.run({ params: { id }, body: changes })).ok) return undefined;
    sent.current = body;
    return id;
  }

  async function saveItem(id: string, { kind, name, price, stock, durationMin }: SetupValues['item']): Promise<boolean> {
    const [params, basics] = [{ id }, { name, price: Number(price) }];
    const saved = await (kind === 'product'
      ? addProduct.run({ params, body: { ...basics, stock: Number(stock) } })
      : addService.run({ params, body: { ...basics, durationMin: Number(durationMin), capacity: 1, slots: slotsOf(OFFICE_HOURS) } }));
    return saved.ok;
  }

  async function finish(withItem: boolean): Promise<void> {
    if (finishing) return;
    setFinishing(true);
    const values = form.getValues();
    const id = await saveStore(values);
    if (id && (!withItem || (await saveItem(id, values.item)))) {
      await enter(id);
      showToast({ title: t('setup.live') });
    }
    setFinishing(false);
  }

  const [source, setSource] = useState<ImportSource>();
  const importing = useImport(source, () => void (source && enter(source.storeId)));
  async function pickFile(): Promise<void> {
    const file = await pickSpreadsheet();
    // The server reads prices in the store's currency, so the store comes first.
    const id = file && (await saveStore(form.getValues()));
    if (id) setSource({ file, storeId: id });
  }

  // Minor units differ between currencies, so 20 typed in euros must not become 2000 yen.
  function keepPriceAsTyped({ currency, item: { price } }: SetupValues): void {
    if (price) form.setValue('item.price', readAmount(amountAsText(price, pricedIn.current), currency).amount ?? null);
    pricedIn.current = currency;
  }

  return {
    form,
    step,
    locator,
    progress: underWay ?? { busy: finishing, stalled: false, retry() {} },
    importing: source && importing,
    pickFile: () => void pickFile(),
    back: () => (source ? setSource(undefined) : setStep(step - 1)),
    skip: () => void finish(false),
    next: form.handleSubmit(values => {
      if (step === SETUP_STEPS.length - 1) return finish(true);
      if (step === 0) keepPriceAsTyped(values);
      setStep(step + 1);
    }),
  };
}
