import type { TextInputProps } from 'react-native';

/** Props for a field whose text is replaced by what is typed next. */
export const SELECT_ON_FOCUS: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = { selectTextOnFocus: true };
