import { type Locale, percentToRate, rateToPercent } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../components/TextField';
import { useLanguage } from '../hooks/useLanguage';
import { readDecimal, readInteger, readPercent, writeNumber } from '../utils/numbers';
import type { Bound } from './fields';
import { useFormField } from './useFormField';

/** The form's value while the text is no number. Every schema for a number refuses it. */
const UNREADABLE = 'unreadable';

type NumberValue = string | number | null;
type NumberProps = Bound<TextFieldProps>;

interface NumberFieldProps extends NumberProps {
  read: (typed: string, language: Locale) => NumberValue;
  /** The decimal string to show for a value. */
  show?: (value: string) => string;
  /** An example for text that is no number. */
  example?: string;
}

/** Shows the text as it was typed, and gives the form its meaning: null when it is empty. */
function NumberField({
  name,
  read,
  show = String,
  example,
  ...props
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, error, onChange, onBlur } = useFormField<NumberValue | undefined>(name);
  const [typed, setTyped] = useState<{ text: string; value: NumberValue }>();
  const write = (exact: string): string => writeNumber(exact, language, { grouped: false });
  const hasNumber = value !== null && value !== undefined && value !== '' && value !== UNREADABLE;
  const shown = hasNumber ? write(show(String(value))) : '';
  const advice = example && value === UNREADABLE;
  return (
    <TextField
      {...props}
      value={typed && typed.value === value ? typed.text : shown}
      error={error && advice ? t('shell.unreadableNumber', { example: write(example) }) : error}
      onBlur={onBlur}
      onChangeText={text => {
        const meaning = text.trim() === '' ? null : (read(text, language) ?? UNREADABLE);
        setTyped({ text, value: meaning });
        onChange(meaning);
      }}
    />
  );
}

/** Its value is a decimal string, such as "8.50". */
export function FormDecimal(props: NumberProps): ReactElement {
  return <NumberField inputMode="decimal" read={readDecimal} example="1234.50" {...props} />;
}

/** Its value is a number. */
export function FormInteger(props: NumberProps): ReactElement {
  return <NumberField inputMode="numeric" read={readInteger} {...props} />;
}

function readRate(typed: string, language: Locale): string | null {
  const percent = readPercent(typed, language);
  return percent && percentToRate(percent);
}

/** Typed as "19"; its value is the rate "0.19". */
export function FormPercent(props: NumberProps): ReactElement {
  return (
    <NumberField inputMode="decimal" suffix="%" read={readRate} show={rateToPercent} {...props} />
  );
}
