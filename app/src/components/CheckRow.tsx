import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const marks = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  detail?: string;
  /** A short text at the right, such as a count. */
  trailing?: string;
  role?: keyof typeof marks;
  disabled?: boolean;
}

export function CheckRow({
  label,
  checked,
  onChange,
  detail,
  trailing,
  role = 'checkbox',
  disabled,
}: CheckRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      className={`min-h-12 flex-row items-center gap-2.5 rounded-xl px-2 py-1.5 active:bg-raised ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={marks[role][checked ? 'on' : 'off']} tone={checked ? 'accent' : 'muted'} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
      {trailing ? (
        <Text variant="caption" className="font-semibold">
          {trailing}
        </Text>
      ) : null}
    </Pressable>
  );
}
