import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DIGIT_WIDTH = 11;
// The track shows around a key without taking from its 44-point target.
const KEY = 'rounded-[14px] border-[3px] bg-card';

interface StepperProps {
  /** Names the input, and the buttons after it. */
  label: string;
  value: number;
  /** A typed number arrives unchanged, so that the caller can say what is wrong with it. */
  onChange: (value: number) => void;
  step?: number;
  max?: number;
  /** Turns the minus into a bin at the lowest value; also called when 0 is typed. */
  onRemove?: () => void;
  /** Reports each keystroke, with 0 for an empty box. Otherwise typing is reported when it ends. */
  live?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  max = Number.MAX_SAFE_INTEGER,
  onRemove,
  live,
  invalid = false,
  disabled,
  className,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [draft, setDraft] = useState<string | null>(null);
  const text = draft ?? String(value);
  const track = invalid ? 'bg-bad-tint' : 'bg-accent-tint';
  const key = `${KEY} ${invalid ? 'border-bad-tint' : 'border-accent-tint'}`;

  // From a number between two steps, the buttons go to the nearest step on that side.
  const shown = Number(text);
  const above = (Math.floor(shown / step) + 1) * step;
  const below = Math.min(Math.ceil(shown / step) - 1, Math.floor(max / step)) * step;

  const stepTo = (next: number): void => {
    setDraft(null);
    onChange(next);
  };
  const type = (typed: string): void => {
    if (/^\d*$/.test(typed)) {
      setDraft(typed);
      if (live) {
        onChange(Number(typed));
      }
    }
  };
  const finishTyping = (): void => {
    setDraft(null);
    if (live || !draft || shown === value) {
      return;
    }
    if (shown === 0 && onRemove) {
      onRemove();
    } else {
      onChange(shown);
    }
  };

  return (
    <View className={twMerge('flex-row', className)}>
      <View className={`flex-row items-center rounded-[14px] ${track}`}>
        {below < step && onRemove ? (
          <IconButton
            icon="trash-can-outline"
            tone="bad"
            label={t('kit.remove', { label })}
            disabled={disabled}
            onPress={onRemove}
            className={key}
          />
        ) : (
          <IconButton
            icon="minus"
            tone="accent"
            label={t('kit.decrease', { label })}
            disabled={disabled || below < step}
            onPress={() => stepTo(below)}
            className={key}
          />
        )}
        <Input
          aria-label={label}
          aria-invalid={invalid}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxLength={7}
          editable={!disabled}
          value={text}
          onChangeText={type}
          onBlur={finishTyping}
          className={`text-center font-extrabold ${invalid ? 'text-bad' : 'text-ink'}`}
          style={{ width: (Math.max(text.length, 3) + 1) * DIGIT_WIDTH * Math.max(fontScale, 1) }}
        />
        <IconButton
          icon="plus"
          tone="accent"
          label={t('kit.increase', { label })}
          disabled={disabled || above > max}
          onPress={() => stepTo(above)}
          className={key}
        />
      </View>
    </View>
  );
}
