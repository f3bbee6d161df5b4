import { BUILDING_PARTS, LINK_WORDS, STREET_WORDS, TOWN_SUFFIXES, wordsOf } from './placeNames';
import type { Town, TownIndex } from './towns';

/** The words between two commas or numbers. */
interface Phrase {
  words: string[];
  /** A house number or postcode beside it. */
  number?: string;
}

/** A state or country after the town. A short code may mean somewhere that is not listed, so only a name is certain. */
interface Qualifier {
  areas: string[];
  certain: boolean;
}

interface Atlas extends TownIndex {
  /** Whether a town may be taken where the address leaves doubt. */
  isPlausible: (town: Town) => boolean;
  /** Whether a town may be meant by its name alone, with no state or country. */
  needsNoArea: (town: Town) => boolean;
}

const LONGEST_NAME = 6;
const MOST_QUALIFIERS = 2;
const POSTCODE = /^\d{5,}$/;
// These suffixes part a Japanese or Korean address as commas do: "Kanagawa-ken Kamakura-shi Komachi".
const BETWEEN_PARTS = /[,;\n()]| [-–] |(?<=\p{L}-(?:shi|si|ku|gu|gun|ken|to|fu|do)) /iu;
/** The words between a leading postcode, if there is one, and a house number. */
const BEFORE_HOUSE_NUMBER = /^(?:(?:[A-Z]{1,2}-|〒)?\d[\d -]{2,}\d)?([^\d#]+)\d{1,3}(?!\d)/;

function phrasesOf(address: string): Phrase[] {
  return address.split(BETWEEN_PARTS).flatMap(part => {
    const phrases: Phrase[] = [];
    let open: Phrase = { words: [] };
    for (const word of wordsOf(part)) {
      if (/\d/.test(word)) {
        open.number ??= word;
        open = { words: [], number: word };
      } else if (open.words.push(word) === 1) phrases.push(open);
    }
    return phrases;
  });
}

/** The longest name that the words end with, and the words before it. */
function endingIn<T>(names: Map<string, T[]>, words: string[]): { name: string; before: string[]; found: T[] } | undefined {
  for (let start = Math.max(0, words.length - LONGEST_NAME); start < words.length; start++) {
    const name = words.slice(start).join(' ');
    const found = names.get(name);
    if (found) return { name, before: words.slice(0, start), found };
  }
  return undefined;
}

function splitQualifiers(all: Phrase[], index: Atlas): { phrases: Phrase[]; qualifiers: Qualifier[] } {
  const phrases = [...all];
  const qualifiers: Qualifier[] = [];
  for (let last = phrases.at(-1); last && qualifiers.length < MOST_QUALIFIERS; last = phrases.at(-1)) {
    const area = endingIn(index.areas, last.words);
    if (!area || STREET_WORDS.has(area.name)) break;
    const endsTownName = (endingIn(index.byName, last.words)?.before.length ?? Infinity) < area.before.length;
    // What stands before a state is its town, even one named like a state: "Washington, DC", "Ontario, CA".
    const followsState = qualifiers.some(
      ({ areas }) => areas.some(code => code.includes('.')) && !areas.includes(area.found[0]?.slice(0, 2) ?? '')
    );
    if (endsTownName || followsState) break;
    qualifiers.push({ areas: area.found, certain: area.name.length > 3 });
    phrases.splice(-1, 1, ...(area.before.length > 0 ? [{ ...last, words: area.before }] : []));
  }
  return { phrases, qualifiers };
}

/** The towns that a phrase can name. `whole` is true if the name is all of it. */
function townsIn({ words, number }: Phrase, isStreet: boolean, isLast: boolean, index: Atlas): { towns: Town[]; whole: boolean } | null {
  const lastWord = words.at(-1) ?? '';
  const hasSuffix = TOWN_SUFFIXES.has(lastWord) || (lastWord.length === 2 && !STREET_WORDS.has(lastWord));
  const asWritten = endingIn(index.byName, words);
  // A bare suffix is no town, though the gazetteer has one called "City".
  const match = asWritten && !TOWN_SUFFIXES.has(asWritten.name) ? asWritten : endingIn(index.byName, hasSuffix ? words.slice(0, -1) : []);
  if (!match) return null;
  const { name, before, found: towns } = match;
  const whole = before.length === 0;
  if (STREET_WORDS.has(name) && (number || !whole)) return null;
  // In "Rue de Paris" and "12 North Lincoln", the town's name is the street's.
  const onlyLeadIn = before.every(word => STREET_WORDS.has(word) || LINK_WORDS.has(word));
  if (onlyLeadIn && before.some(word => STREET_WORDS.has(word))) return null;
  // Any sentence may end in some town's name, as "over the rainbow" does.
  const isProse = !whole && !number && !before.some(word => STREET_WORDS.has(word));
  if (!isStreet) return { towns: isProse ? towns.filter(index.isPlausible) : towns, whole };
  const followsStreet = !onlyLeadIn && (isLast || STREET_WORDS.has(before.at(-1) ?? ''));
  return followsStreet || (whole && POSTCODE.test(number ?? '')) ? { towns, whole: false } : null;
}

function likeliestTowns(phrases: Phrase[], index: Atlas): Town[] {
  const street = phrases[0]?.number ? phrases[0] : phrases.slice(0, -1).find(phrase => phrase.number);
  const matches = phrases.flatMap(phrase => townsIn(phrase, phrase === street, phrase === phrases.at(-1), index) ?? []);
  const wholes = matches.filter(match => match.whole);
  return (wholes.length > 0 ? wholes : matches).flatMap(match => match.towns);
}

/** A town that stands before its street: "1051 Budapest, Példa utca 9". */
function leadingTowns(address: string, { byName }: Atlas): Town[] {
  const lead = BEFORE_HOUSE_NUMBER.exec(address.trim())?.[1] ?? '';
  const [words = [], ...street] = lead.split(BETWEEN_PARTS).map(wordsOf);
  const all = [...words, ...street.flat()];
  if (BUILDING_PARTS.has(all.at(-1) ?? '')) return [];
  for (let end = Math.min(words.length, all.length - 1, LONGEST_NAME); end > 0; end--) {
    const towns = byName.get(words.slice(0, end).join(' '));
    if (towns && !STREET_WORDS.has(words[0] ?? '') && !STREET_WORDS.has(words[end] ?? '')) return towns;
  }
  return [];
}

const liesIn = (town: Town, { areas }: Qualifier): boolean =>
  areas.includes(town.country) || areas.includes(`${town.country}.${town.region}`);

/** Every town that an address can mean. A street that is named after a town does not count, and a state or country narrows the rest. */
export function townsInAddress(address: string, index: Atlas): Town[] {
  const all = phrasesOf(address);
  const { phrases, qualifiers } = splitQualifiers(all, index);
  const isQualified = (town: Town): boolean => qualifiers.some(qualifier => liesIn(town, qualifier));
  const narrowed = (towns: Town[]): Town[] =>
    qualifiers.reduce((kept, qualifier) => {
      const within = kept.filter(town => liesIn(town, qualifier));
      return within.length > 0 || qualifier.certain ? within : kept;
    }, towns);
  const readings = [
    narrowed(likeliestTowns(phrases, index)),
    narrowed(leadingTowns(address, index)),
    // What looked like a state or country may be the town: "New York", "Singapore", "Lebanon".
    qualifiers.length > 0 ? likeliestTowns(all, index).filter(town => index.isPlausible(town) || isQualified(town)) : [],
  ];
  return readings.map(towns => towns.filter(town => isQualified(town) || index.needsNoArea(town))).find(towns => towns.length > 0) ?? [];
}
