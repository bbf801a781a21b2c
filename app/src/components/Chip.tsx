import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ariaPressed } from '../utils/aria';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps extends Action {
  /** Left out on a chip that only opens something. */
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  trailingIcon,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? 'inverse' : 'muted';
  const frame = selected ? 'border-primary bg-primary' : 'border-line bg-card';
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      className={`min-h-11 max-w-full justify-center active:opacity-70 ${props.disabled ? 'opacity-40' : ''}`}
      {...(role === 'radio' ? { 'aria-checked': selected } : ariaPressed(selected))}
      {...props}
    >
      <View className={`min-h-9 flex-row items-center gap-1 rounded-[20px] border px-3.5 ${frame}`}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text tone={tone} className="shrink font-semibold text-[13px] leading-[18px]">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}
