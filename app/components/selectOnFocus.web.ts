// On the web, `selectTextOnFocus` selects after a timer. A scanner's first keys can come before it, and would be typed over.
export const SELECT_ON_FOCUS = {
  onFocus({ target: input }: { target: HTMLInputElement }): void {
    input.select();
    // Safari drops a selection that is made during the tap.
    const again = setTimeout(() => document.activeElement === input && input.select());
    input.addEventListener('input', () => clearTimeout(again), { once: true });
  },
};
