import escapeHtml from 'escape-html';

export interface Markup {
  readonly html: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'html' in content ? content.html : content.map(render).join('');
}

/** A template whose values stay text, unless they came from this function too. */
export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  html: parts.map((part, index) => part + render(values[index])).join(''),
});
