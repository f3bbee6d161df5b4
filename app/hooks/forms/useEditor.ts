import type { Refusal } from '@storefront/core/rules/refusal';
import { t } from 'i18next';
import type { FieldValues } from 'react-hook-form';
import type { RoutePart } from '../../services/api/reads';
import { showFieldErrors } from '../../utils/failureReason';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useRecordForm, type RecordForm, type RecordOptions } from './useRecordForm';

interface Options<T> extends RecordOptions<T> {
  /** Reads that a save makes out of date. */
  refresh: RoutePart[];
  /** Something outside the form would be lost on leaving, such as an upload. */
  isUnsaved?: boolean;
}

interface Editor<T extends FieldValues> extends RecordForm<T> {
  guard: LeaveGuard;
  /** The options of a write that saves the form: it leaves the screen, or shows a refusal beside its field. */
  outcome: { refresh: RoutePart[]; onDone: () => void; onRefused: (refusal: Refusal) => boolean };
}

/** A record as its form holds it: the fields of `blank`, which also stand in for those that are null. */
export const filledIn = <T extends object>(blank: T, record: NoInfer<{ [Field in keyof T]: T[Field] | null }>): T =>
  Object.fromEntries(Object.entries(blank).map(([field, empty]) => [field, record[field as keyof T] ?? empty])) as T;

/** The form of a screen that adds or changes one record. */
export function useEditor<T extends FieldValues>(values: T, { refresh, isUnsaved = false, ...options }: Options<T>): Editor<T> {
  const record = useRecordForm(values, options);
  const guard = useLeaveGuard(record.form.formState.isDirty || isUnsaved);
  const onDone = (): void => guard.finish(t('common.saved'));
  return { ...record, guard, outcome: { refresh, onDone, onRefused: refusal => showFieldErrors(record.form, refusal) } };
}
