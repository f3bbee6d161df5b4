import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { SmallButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { TapPause } from '../../components/TapShield';
import { changedFields, CLASH, mergeEdits, same, type Merge } from '../../utils/mergeEdits';

export interface RecordOptions<T> {
  /** Reads the record just before a save, since the feed may be behind. */
  latest?: () => Promise<T>;
  /** For fields that `mergeEdits` would not join well. */
  merge?: { [Field in keyof T]?: Merge<T[Field]> };
  /** Fields that make sense only together, such as a coupon's kind and its value. */
  together?: Path<T>[][];
  /** Fields that are saved as typed, with no question, because the server checks them. */
  unasked?: Path<T>[];
}

export interface RecordForm<T extends FieldValues> {
  /** `handleSubmit` first joins the seller's edits with those made elsewhere. Where it cannot, `clash` asks, in place of Save. */
  form: UseFormReturn<T> & { clash: ReactElement | undefined };
  /** Each field as the seller last saw it before changing it. */
  seen: () => T;
  /** The fields that the seller has changed. Sending only these never undoes a change made elsewhere. */
  changes: () => Partial<T>;
}

interface Clash<T> {
  fields: Path<T>[];
  theirs: T;
}

/** A form over a live record. Fields that the seller has not changed follow the server, and the rest keep what was typed. */
export function useRecordForm<T extends FieldValues>(record: T, options: RecordOptions<T> = {}): RecordForm<T> {
  const { latest, merge, together = [], unasked = [] } = options;
  const form = useForm<T>({ defaultValues: record as DefaultValues<T> });
  const seen = useRef(record);
  const live = useRef(record);
  const isReading = useRef(false);
  const [clash, setClash] = useState<Clash<T>>();

  const fields = Object.keys(record) as Path<T>[];
  const groupOf = (field: Path<T>): Path<T>[] => together.find(group => group.includes(field)) ?? [field];
  const differ = (field: Path<T>, a: T, b: T): boolean => groupOf(field).some(each => !same(a[each], b[each]));

  /** Makes `theirs` the fields' baseline, and puts `shown` in the form. Unlike `resetField`, it reaches hidden fields too. */
  function takeIn(taken: Path<T>[], theirs: T, shown: T): void {
    if (taken.length === 0) return;
    for (const field of taken) {
      seen.current = { ...seen.current, [field]: theirs[field] };
      if (!same(form.getValues(field), shown[field])) form.setValue(field, shown[field]);
    }
    form.clearErrors(taken);
    form.resetDefaultValues(seen.current);
  }

  /** Returns the fields that were changed both here and elsewhere. */
  function follow(theirs: T): Path<T>[] {
    const mine = form.getValues();
    const moved = fields.filter(field => differ(field, theirs, seen.current));
    const disputed = moved.filter(field => differ(field, mine, seen.current));
    const followed = moved.filter(field => !disputed.includes(field));
    takeIn(followed, theirs, theirs);
    return disputed;
  }

  /** Returns the fields whose two edits cannot both be kept. */
  function join(theirs: T): Path<T>[] {
    const disputed = follow(theirs).filter(field => !unasked.includes(field));
    const mine = form.getValues();
    const mergeOf = (field: Path<T>): unknown =>
      groupOf(field).length > 1 && differ(field, mine, theirs)
        ? CLASH
        : (merge?.[field] ?? mergeEdits)(seen.current[field], mine[field], theirs[field]);
    const merged = Object.fromEntries(disputed.map(field => [field, mergeOf(field)]));
    const joined = disputed.filter(field => merged[field] !== CLASH);
    takeIn(joined, theirs, merged as T);
    return disputed.filter(field => merged[field] === CLASH);
  }

  const followRecord = useEffectEvent(() => void follow((live.current = record)));
  const content = JSON.stringify(record);
  useEffect(() => followRecord(), [content]);

  async function joinAndSave(save: (values: T) => unknown): Promise<unknown> {
    if (isReading.current) return;
    isReading.current = true;
    // If the read fails, so will the save, which then says why.
    const theirs = (await latest?.().catch(() => undefined)) ?? live.current;
    isReading.current = false;

    const clashing = join(theirs);
    if (clashing.length === 0) return (await form.trigger()) ? save(form.getValues()) : undefined;
    for (const field of clashing) {
      form.setError(field, { message: t('common.clash.field'), types: { theirs: String(theirs[field] ?? '') } });
    }
    setClash({ fields: clashing, theirs });
  }

  const handleSubmit: typeof form.handleSubmit = (save, onInvalid) => async () => {
    // Within the tap, React would draw the whole form for each stage of the check. After it, they are drawn as one.
    await new Promise(resolve => setTimeout(resolve));
    return form.handleSubmit(() => joinAndSave(save), onInvalid)() as never;
  };

  function answer({ fields: clashing, theirs }: Clash<T>, keepsMine: boolean): void {
    setClash(undefined);
    takeIn(clashing, theirs, keepsMine ? form.getValues() : theirs);
  }
  const question = clash && (
    <TapPause atFirst>
      <Notice tone="danger" title={t('common.clash.title')} message={t('common.clash.message')}>
        <SmallButton label={t('common.clash.keepMine')} onPress={() => answer(clash, true)} />
        <SmallButton label={t('common.clash.takeTheirs')} onPress={() => answer(clash, false)} />
      </Notice>
    </TapPause>
  );

  return {
    form: { ...form, handleSubmit, clash: question },
    seen: () => seen.current,
    changes: () => changedFields(seen.current, form.getValues()),
  };
}
