import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChoiceFieldProps } from './ChoiceField';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { RadioList } from './RadioList';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';

const FINDER_FROM = 8;
const MOST_ROWS = 60;

/** One of many options, chosen in a sheet. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [query, setQuery] = useState('');

  const wanted = query.trim().toLowerCase();
  const matches = options.filter(({ label, detail = '' }) =>
    `${label} ${detail}`.toLowerCase().includes(wanted),
  );
  const close = (): void => {
    setOpen(false);
    setQuery('');
  };

  return (
    <Field {...field}>
      <PickerBox
        label={field.label}
        error={field.error}
        value={options.find(option => option.value === value)?.label}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={field.label}
        onClose={close}
        tall={options.length >= FINDER_FROM}
      >
        {options.length >= FINDER_FROM && (
          <SearchBox value={query} onChangeText={setQuery} placeholder={t('kit.find')} />
        )}
        <RadioList
          label={field.label}
          options={matches.slice(0, MOST_ROWS)}
          value={value}
          onChange={chosen => {
            onChange(chosen);
            close();
          }}
        />
        {matches.length === 0 && <Text tone="muted">{t('kit.nothingFound')}</Text>}
        {matches.length > MOST_ROWS && (
          <Text tone="muted">{t('kit.moreOptions', { number: matches.length - MOST_ROWS })}</Text>
        )}
      </Sheet>
    </Field>
  );
}
