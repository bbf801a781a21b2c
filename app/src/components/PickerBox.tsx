import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Action } from './Button';
import { fieldFrame } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PickerBoxProps extends Action {
  value: string | undefined;
  icon: IconName;
  error?: string;
  disabled?: boolean;
}

/** A field's box that opens a picker in place of a keyboard. */
export function PickerBox({
  label,
  value,
  icon,
  error,
  disabled,
  onPress,
}: PickerBoxProps): ReactElement {
  const { t } = useTranslation();
  const shown = value ?? t('kit.choose');
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      disabled={disabled}
      onPress={onPress}
      className={`${fieldFrame({ error, disabled })} grow gap-2 px-3.5 py-2 active:opacity-70`}
    >
      <Text variant="strong" tone={value ? 'ink' : 'muted'} className="flex-1 text-[16px]">
        {shown}
      </Text>
      <Icon name={icon} />
    </Pressable>
  );
}
