import { lineTotalOf, type RfqLine } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { Card } from '../../../components/Card';
import { fieldFrame } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { Input, type InputProps } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { useFocused } from '../../../hooks/useFocused';
import { useLanguage } from '../../../hooks/useLanguage';
import { dotted } from '../../../utils/dotted';
import { knownPricesOf, quantityOf, useWording } from '../wording';
import { type LineText, textOf, type TypedLine } from './typedLines';

function NumberBox({
  error,
  suffix,
  className,
  ...input
}: InputProps & { error: string | null; suffix?: string }): ReactElement {
  const [focused, focusHandlers] = useFocused(input);
  return (
    <View
      className={twMerge(
        fieldFrame({ error: error ?? undefined, focused }),
        'min-h-11 pr-2.5',
        className,
      )}
    >
      <Input
        selectTextOnFocus
        inputMode="decimal"
        maxLength={16}
        aria-invalid={Boolean(error)}
        className="flex-1 pl-2 text-right"
        {...input}
        {...focusHandlers}
      />
      {suffix ? (
        <Text variant="caption" className="pl-1">
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

interface PriceRowProps {
  index: number;
  asked: RfqLine;
  typed: TypedLine;
  onChange: (index: number, text: LineText) => void;
}

export const PriceRow = memo(function PriceRowView({
  index,
  asked,
  typed,
  onChange,
}: PriceRowProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const language = useLanguage();
  const { name } = asked;
  const { priceText, vatText, offered, problem } = typed;
  const error =
    problem === 'unreadable'
      ? t('shell.unreadableNumber', { example: textOf('1234.50', language) })
      : problem && t(`problems.${problem}`);
  return (
    <Card className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <View className="grow basis-60">
        <Text variant="strong">
          <Text tone="muted">{index + 1}. </Text>
          {name}
        </Text>
        <Text variant="caption">
          {dotted(quantityOf(asked, wording), asked.sku, ...knownPricesOf(asked, wording))}
        </Text>
      </View>
      <View className="max-w-full grow basis-80 flex-row flex-wrap items-center justify-end gap-2">
        <NumberBox
          aria-label={t('quotes.form.priceOf', { name })}
          placeholder={t('quotes.form.price')}
          className="w-28"
          value={priceText}
          error={problem === 'vat_rate' ? null : error}
          onChangeText={text => onChange(index, { priceText: text, vatText })}
        />
        {vatText !== null && (
          <NumberBox
            aria-label={t('quotes.form.vatOf', { name })}
            suffix={`% ${t('quotes.vat')}`}
            className="w-[104px]"
            value={vatText}
            error={problem === 'vat_rate' ? error : null}
            onChangeText={text => onChange(index, { priceText, vatText: text })}
          />
        )}
        <View className="grow flex-row items-center justify-end">
          <Text variant={offered ? 'heading' : 'caption'} tone={offered ? 'ink' : 'warning'}>
            {offered
              ? format.money(lineTotalOf(asked.qty, offered.unitPrice))
              : !problem && t('quotes.notQuoted')}
          </Text>
          {priceText !== '' && (
            <IconButton
              icon="close"
              className="-mr-2"
              label={t('quotes.form.leaveOut', { name })}
              onPress={() => onChange(index, { priceText: '', vatText })}
            />
          )}
        </View>
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="bad" className="w-full">
          {error}
        </Text>
      ) : null}
    </Card>
  );
});
