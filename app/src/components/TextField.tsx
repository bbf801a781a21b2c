import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFocused } from '../hooks/useFocused';
import { Field, fieldFrame, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  /** A unit after the value, such as "%" or "days". */
  suffix?: string;
}

export function TextField({
  label,
  error,
  hint,
  className,
  suffix,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [focused, focusHandlers] = useFocused(input);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <View className={fieldFrame({ error, focused })}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          secureTextEntry={secureTextEntry && !revealed}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`flex-1 px-3.5 ${input.multiline ? 'min-h-24 py-3.5' : ''}`}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...input}
          {...focusHandlers}
        />
        {suffix ? (
          <Text tone="muted" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'kit.hidePassword' : 'kit.showPassword')}
            onPress={() => setRevealed(!revealed)}
            className="mr-1"
          />
        )}
      </View>
    </Field>
  );
}
