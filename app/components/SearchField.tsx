import { LIMITS } from '@storefront/core/rules/limits';
import { t } from 'i18next';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { CloseButton } from './IconButton';
import { InputBox } from './InputBox';
import { Toolbar } from './Screen';

interface Props {
  /** Also the placeholder. */
  label: string;
  /** Called after a pause in typing, and at once on Enter or Clear. */
  onSearch: (text: string) => void;
  /** Called on Enter. Return true to empty the field, as after a scanned code. */
  onSubmit?: (text: string) => boolean | void;
  delayMs?: number;
  autoFocus?: boolean;
}

export function SearchField({ label, onSearch, onSubmit, delayMs = 200, autoFocus }: Props): ReactElement {
  const [text, setText] = useState('');
  const latest = useRef(onSearch);
  const search = useMemo(() => debounce((typed: string) => latest.current(typed.trim()), delayMs), [delayMs]);
  useEffect(() => void (latest.current = onSearch));
  useEffect(() => search.cancel, [search]);

  const type = (typed: string): void => {
    setText(typed);
    search(typed);
    if (typed === '') search.flush();
  };

  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={text}
      maxLength={LIMITS.name}
      onChangeText={type}
      onSubmitEditing={({ nativeEvent }) => (onSubmit?.((nativeEvent?.text ?? text).trim()) ? type('') : search.flush())}
      blurOnSubmit={!onSubmit}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus={autoFocus}
      trailing={text !== '' && <CloseButton label={t('common.clearSearch')} onPress={() => type('')} />}
    />
  );
}

/** A search field above a list, with any filters below it. */
export function SearchStrip({ children, ...field }: Props & { children?: ReactNode }): ReactElement {
  return (
    <Toolbar>
      <SearchField {...field} />
      {children}
    </Toolbar>
  );
}
