import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { useColours, useScheme } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import type { DateFieldProps } from './DateFieldProps';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { PickerBox } from './PickerBox';

// The picker works in the device's time zone, where noon exists on every day.
const toDate = (day: string): Date => new Date(`${day}T12:00:00`);
const toDay = (date: Date): string =>
  new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

export function DateField({
  value,
  onChange,
  min,
  clearable,
  ...field
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();
  const { accent } = useColours();
  const [open, setOpen] = useState(false);
  const shownDay = value || min || format.today();

  // Android's dialog goes back to its first day whenever it is given other handlers.
  const report = useRef(onChange);
  useEffect(() => {
    report.current = onChange;
  });
  const dismiss = useCallback(() => setOpen(false), []);
  const pick = useCallback((_event: unknown, date: Date) => {
    // Android's dialog has closed itself; the iOS calendar also reports a change of month.
    setOpen(Platform.OS === 'ios');
    report.current(toDay(date));
  }, []);

  const toggle = (): void => {
    Keyboard.dismiss();
    // The iOS calendar reports no tap on the day it opens at, so that day is taken at once.
    if (Platform.OS === 'ios' && !open && !value) {
      onChange(shownDay);
    }
    setOpen(!open);
  };

  return (
    <Field {...field}>
      <View className="flex-row items-center gap-1">
        <PickerBox
          label={field.label}
          error={field.error}
          icon="calendar-outline"
          value={value ? format.day(value) : undefined}
          onPress={toggle}
        />
        {clearable && value !== '' && (
          <IconButton icon="close" label={t('kit.clearDate')} onPress={() => onChange('')} />
        )}
      </View>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={toDate(shownDay)}
          minimumDate={min ? toDate(min) : undefined}
          locale={format.dateLocale}
          themeVariant={scheme}
          accentColor={accent}
          onDismiss={dismiss}
          onValueChange={pick}
        />
      )}
    </Field>
  );
}
