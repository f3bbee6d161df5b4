import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';
import { FONT, PALETTES, RADIUS, SIZE, usePalette } from '../utils/theme';
import type { DateInputProps } from './DateInput';

/** The browser's own date field, which takes a date in the order that the reader's language writes it. */
export function DateInput({ label, value, onChange, earliest, invalid }: DateInputProps): ReactElement {
  const colors = usePalette();
  const look: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: SIZE.control,
    padding: '0 12px',
    border: `1px solid ${invalid ? colors.danger : colors.outline}`,
    borderRadius: RADIUS.md,
    outlineColor: colors.primary,
    font: `${FONT.body}px -apple-system, 'Segoe UI', Roboto, sans-serif`,
    color: colors.text,
    backgroundColor: colors.surface,
    colorScheme: colors === PALETTES.dark ? 'dark' : 'light',
  };
  // A half-typed or impossible date has no value and fires no change, but it must not pass for a blank.
  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void => {
    const day = input.validity.badInput ? '' : input.value || null;
    if (day !== value) onChange(day);
  };
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      min={earliest}
      max="9999-12-31"
      onChange={report}
      onKeyUp={report}
      onBlur={report}
      style={look}
    />
  );
}
