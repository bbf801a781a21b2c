import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  detail?: string;
}

export interface ChoiceFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** One of a few options, all in view. */
export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-x-2">
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            icon={option.value === value ? 'check' : undefined}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
