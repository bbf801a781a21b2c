import type { ReactElement } from 'react';
import { useScheme } from '../context/ThemeContext';
import type { DateFieldProps } from './DateFieldProps';
import { Field, fieldFrame } from './Field';

/** The browser's own date input, which can always be cleared. */
export function DateField({ value, onChange, min, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        min={min}
        max="9999-12-31"
        onChange={event => onChange(event.target.value)}
        className={`${fieldFrame(field)} box-border w-full border-solid px-3.5 font-semibold text-[16px] text-ink focus:border-accent`}
        style={{ colorScheme: useScheme() }}
      />
    </Field>
  );
}
