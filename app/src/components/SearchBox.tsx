import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { useFocused } from '../hooks/useFocused';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';
import { Spinner } from './Spinner';

interface SearchBoxProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also its name for screen readers, unless `aria-label` is given. */
  placeholder: string;
  busy?: boolean;
}

export function SearchBox({ busy, className, ...input }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const [focused, focusHandlers] = useFocused(input);
  return (
    <View
      className={twMerge(
        'min-h-11 flex-row items-center rounded-xl border bg-card pl-3',
        focused ? 'border-accent' : 'border-line',
        className,
      )}
    >
      <View className="w-7">
        {busy ? <Spinner /> : <Icon name="magnify" tone={focused ? 'accent' : 'muted'} />}
      </View>
      <Input
        role="searchbox"
        aria-label={input.placeholder}
        aria-busy={busy}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        className="flex-1 px-1"
        {...input}
        {...focusHandlers}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('kit.clearSearch')}
          onPress={() => input.onChangeText('')}
          className="-my-px"
        />
      )}
    </View>
  );
}
