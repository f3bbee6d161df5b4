/** A phone hands a keyboard's keys only to the focused field, so there a scanner types into the search field. */
export function useKeyboardScanner(_onCode: (code: string) => void, _enabled: boolean): void {}
