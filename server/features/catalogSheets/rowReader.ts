import { foldText } from '@storefront/core/rules/text/search';
import { textIn, Unclear, withoutHtml, yesOrNoIn } from './cells';
import type { Field } from './columns';
import type { Sheet, SheetRow } from './readSheet';

const WOO_KIND = /^(simple|variable|variation|grouped|external)\b/;
const LONGEST_QUOTE = 40;

export const cut = (text: string, most: number): string =>
  text.length > most ? `${text.slice(0, most - 1).replace(/\p{Cs}$/u, '')}…` : text;

/** One row's cells, and what was wrong with those that were read. */
export class RowReader {
  problems: string[] = [];
  isSkipped = false;

  /** The first row of its family, whose cells stand in for a variant's empty ones. */
  parent?: RowReader;
  readonly wooKind?: string;
  private plainDescription?: string;

  constructor(
    readonly sheet: Sheet,
    readonly row: SheetRow
  ) {
    if (this.has('parent') || /regular/i.test(this.header('price'))) this.wooKind = WOO_KIND.exec(foldText(this.own('type')))?.[0];
  }

  has(field: Field): boolean {
    return field in this.sheet.columns;
  }

  all(field: Field): string[] {
    return this.sheet.columns[field]?.map(place => this.row.cells[place] ?? '') ?? [];
  }

  own(field: Field): string {
    return this.all(field).find(Boolean) ?? '';
  }

  inherited(field: Field): string {
    return this.own(field) || (this.parent?.own(field) ?? '');
  }

  header(field: Field): string {
    const places = this.sheet.columns[field] ?? [];
    return this.sheet.headers[places.find(place => this.row.cells[place]) ?? places[0] ?? -1] ?? field;
  }

  /** Worked out once for all the variants that share it. */
  get description(): string {
    if (this.plainDescription === undefined) {
      const text = this.text(this.own('description'));
      // WooCommerce writes a line break as \n.
      this.plainDescription = this.isOurs ? text : text.replace(this.wooKind ? /\s?\\n ?|\r\n?/g : /\r\n?/g, '\n');
    }
    return this.plainDescription;
  }

  skip(problem: string): void {
    if (!this.isSkipped) this.problems = [problem];
    this.isSkipped = true;
  }

  note(problem: string): void {
    if (!this.isSkipped) this.problems.push(problem);
  }

  /** A cell that cannot be read is named, and is left out or has its row skipped. */
  read<T>(field: Field, meaning: (cell: string) => T | Unclear, otherwise: 'skip' | 'note', cell = this.own(field)): T | undefined {
    const value = cell === '' ? undefined : meaning(cell);
    if (!(value instanceof Unclear)) return value;
    const outcome = otherwise === 'skip' ? 'The row is skipped.' : 'It is left out.';
    this[otherwise](`${this.header(field)} "${cut(cell, LONGEST_QUOTE)}" ${value.reason}. ${outcome}`);
  }

  answers(field: Field, cells = this.all(field)): boolean[] {
    return cells.flatMap(cell => this.read(field, yesOrNoIn, 'note', cell) ?? []);
  }

  /** Our own export, whose cells are exactly what was stored. A shop may add Counted to a sheet of its own too. */
  get isOurs(): boolean {
    return this.has('counted') && (this.has('id') || this.has('family'));
  }

  /** For a name, where a wrapped cell or a pasted space would split a family or a category in two. */
  line(cell: string): string {
    return this.isOurs ? this.text(cell) : this.text(cell).replace(/[\t\r\n\u00a0]+/g, ' ');
  }

  private text(cell: string): string {
    return this.isOurs ? textIn(cell) : withoutHtml(textIn(cell));
  }
}
