import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TillRecords } from '@storefront/core/contract/pos';

export interface TillCopy extends TillRecords {
  /** Missing on a copy that an earlier release saved. The till sells from that until it has fetched a new one. */
  cursor?: number;
  /** The offline ids of this device's sales that the figures include. */
  counted: string[];
}

/** Raise it when a record gains a field, so that a new release fetches a whole copy. The till must do without that field until then. */
const SHAPE = 3;
const HEAD = 'till-copy';
// Records are spread by id over parts, so that a sale rewrites a sixteenth of them. In all 3.5 MB at most, of Android's 6.
const PARTS = Array.from({ length: 16 }, (_, part) => `${HEAD}:${part}`);
const MOST_PART_BYTES = 220_000;
const KINDS = ['items', 'coupons', 'giftCards', 'customers'] as const;

type Row = Record<string, unknown>;
/** Field names once, then each record's values. */
type Table = [fields: string[], ...rows: unknown[][]];

const partOf = (id: string): number => parseInt(id.slice(-1), 36) % PARTS.length;

function packed(rows: Row[]): Table {
  const fields = Object.keys(rows[0] ?? {});
  return [fields, ...rows.map(row => fields.map(field => row[field]))];
}

const unpacked = ([fields, ...rows]: Table): Row[] =>
  rows.map(values => Object.fromEntries(fields.map((field, at) => [field, values[at]])));

export const forgetSavedTill = (): Promise<void> => AsyncStorage.multiRemove([HEAD, ...PARTS]);

export async function readSavedTill(storeId: string): Promise<TillCopy | null> {
  const [head, ...parts] = (await AsyncStorage.multiGet([HEAD, ...PARTS])).map(([, text]) => JSON.parse(text ?? 'null'));
  if (!(head?.shape <= SHAPE) || head.storeId !== storeId || parts.includes(null)) return null;
  const records = Object.fromEntries(KINDS.map((kind, at) => [kind, parts.flatMap(tables => unpacked(tables[at]))]));
  return { ...(records as TillRecords), cursor: head.shape === SHAPE ? head.cursor : undefined, counted: head.counted };
}

/** Writes the parts that hold `changedIds`, or all for null. A copy that does not fit leaves nothing behind, and rejects. */
export async function saveTill(storeId: string, copy: TillCopy, changedIds: string[] | null): Promise<void> {
  const changed = changedIds && (await AsyncStorage.getItem(HEAD)) ? new Set(changedIds.map(partOf)) : null;
  try {
    const parts = PARTS.flatMap((key, part): [string, string][] => {
      if (changed && !changed.has(part)) return [];
      const text = JSON.stringify(KINDS.map(kind => packed(copy[kind].filter(({ id }) => partOf(id) === part))));
      if (new TextEncoder().encode(text).length > MOST_PART_BYTES) throw new Error('The catalog is too large to keep on the device');
      return [[key, text]];
    });
    await AsyncStorage.multiSet([...parts, [HEAD, JSON.stringify({ shape: SHAPE, storeId, cursor: copy.cursor, counted: copy.counted })]]);
  } catch (error) {
    await forgetSavedTill();
    throw error;
  }
}
