// Categories and families are only words on a product. Those that differ only in case are one.
import { groupBy } from '../groupBy';

export const groupKey = (words: string): string => words.toLowerCase();

export const variantName = (family: string, variant: string): string => `${family} - ${variant}`;

/** A till that an earlier release saved has neither field. */
interface Grouped {
  id: string;
  category?: string | null;
  family?: string | null;
}

export interface Family<Item> {
  id: string;
  name: string;
  /** Two or more, oldest first. */
  variants: Item[];
}

/** The items, with each family as one entry where its first variant stood. A variant that is alone stays as it is. */
export function byFamily<Item extends Grouped>(items: readonly Item[]): (Item | Family<Item>)[] {
  const families = groupBy(items, item => item.family && groupKey(item.family));
  return items.flatMap((item): (Item | Family<Item>)[] => {
    const variants = item.family ? families.get(groupKey(item.family)) : undefined;
    if (!item.family || !variants || variants.length === 1) return [item];
    if (variants[0] !== item) return [];
    return [{ id: `family ${groupKey(item.family)}`, name: item.family, variants: [...variants].sort((a, b) => (a.id < b.id ? -1 : 1)) }];
  });
}

export function categoriesOf(items: readonly Grouped[]): string[] {
  const spellings = new Set(items.map(item => item.category));
  const names = new Map([...spellings].flatMap(category => (category ? [[groupKey(category), category]] : [])));
  return [...names].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, name]) => name);
}

/** With no category, all of them. */
export const inCategory = <Item extends Grouped>(items: Item[], category: string | undefined): Item[] =>
  category ? items.filter(item => item.category && groupKey(item.category) === groupKey(category)) : items;

/** Sorts what has no category last. */
export const compareCategories = ({ category: a }: Pick<Grouped, 'category'>, { category: b }: Pick<Grouped, 'category'>): number =>
  a && b ? groupKey(a).localeCompare(groupKey(b)) : Number(!a) - Number(!b);

/** Whether an item of a list that is sorted by category needs a heading. In a list with no category, none does. */
export const startsCategory = (items: readonly Pick<Grouped, 'category'>[], place: number): boolean =>
  compareCategories(items[place - 1] ?? {}, items[place] ?? {}) !== 0;
