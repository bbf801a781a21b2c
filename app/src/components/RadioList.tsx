import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from './CheckRow';
import type { ChoiceFieldProps } from './ChoiceField';

/** One of several options, a row each. `label` names the group for screen readers. */
export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Pick<ChoiceFieldProps<Value>, 'label' | 'options' | 'value' | 'onChange'>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map(option => (
        <CheckRow
          key={option.value}
          role="radio"
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
