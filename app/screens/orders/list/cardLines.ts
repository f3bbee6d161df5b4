import { sumOf } from '@storefront/core/rules/money/amounts';

/** The items and the buyer's note share this many lines, so that the card's button stays on a phone's screen. */
const CARD_LINES = 14;
const MOST_NOTE_LINES = 8;
/** The items' own notes share these. */
const ITEM_NOTE_LINES = 4;
/** How many characters a phone fits on a line: of the widest kind, and of ordinary prose. */
const PER_LINE = { widest: 22, prose: 40 };

const linesOf = (text: string, perLine: number): number => sumOf(text.split('\n'), part => Math.ceil(part.length / perLine) || 1);

/** The most lines that each text of an order's card may take. A note that is cut leaves one more line to say so. */
export function cardLines(
  items: { label: string; note?: string | null }[],
  note: string | null
): { label: number; itemNote: number; note: number; isNoteCut: boolean } {
  const noted = items.filter(item => item.note).length;
  const label = note && noted > 0 ? 1 : 2;
  const itemNote = Math.floor(ITEM_NOTE_LINES / (noted || 1));
  const taken = (text: string | null | undefined, most: number): number => (text ? Math.min(most, linesOf(text, PER_LINE.widest)) : 0);
  const room = Math.min(MOST_NOTE_LINES, CARD_LINES - sumOf(items, item => taken(item.label, label) + taken(item.note, itemNote)));
  const isNoteCut = !!note && linesOf(note, PER_LINE.prose) > room;
  return { label, itemNote, note: isNoteCut ? room - 1 : room, isNoteCut };
}
