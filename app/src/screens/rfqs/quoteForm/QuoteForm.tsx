import { offerPricer, takesQuotes } from '@b2b/domain';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormList } from '../../../components/FormScroll';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { Form } from '../../../forms/Form';
import { LeaveGuard } from '../../../forms/LeaveGuard';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useLanguage } from '../../../hooks/useLanguage';
import { coverageOf, nameOf, useWording } from '../wording';
import { PriceRow } from './PriceRow';
import { PriceTools } from './PriceTools';
import { Terms } from './Terms';
import { type LineText, offeredLines, readLine, type TypedLine } from './typedLines';
import { type QuoteStart, useQuoteForm } from './useQuoteForm';

export function QuoteForm(start: QuoteStart): ReactElement {
  const { rfq, earlier, revises } = start;
  const wording = useWording();
  const { t, format } = wording;
  const language = useLanguage();
  const toast = useToast();
  const form = useQuoteForm(start);
  const { setFieldValue, values } = form;
  const { lines } = values;
  // A fixed choice of lines, so that one does not vanish while it is being mended.
  const [narrowedTo, setNarrowedTo] = useState<number[]>();

  const price = useMemo(() => offerPricer(rfq.lines), [rfq.lines]);
  const priced = useMemo(() => price(offeredLines(lines)), [price, lines]);
  const everyLine = useMemo(() => rfq.lines.map((_, index) => index), [rfq.lines]);
  const faulty = everyLine.filter(index => lines[index].problem);
  const unquoted = everyLine.filter(index => !lines[index].offered && !lines[index].problem);

  const changeLine = useCallback(
    (index: number, text: LineText) =>
      void setFieldValue(`lines.${index}`, readLine(text, language), false),
    [setFieldValue, language],
  );

  function summarise(changed: TypedLine[]): string {
    const outcome = price(offeredLines(changed));
    return t('quotes.form.outcome', {
      covered: coverageOf(outcome, rfq, wording),
      total: format.money(outcome.total),
    });
  }

  function replaceLines(changed: TypedLine[]): void {
    void setFieldValue('lines', changed);
    const undo = {
      label: t('quotes.form.undo'),
      onPress: () => void setFieldValue('lines', lines),
    };
    toast(t('quotes.form.applied'), { action: undo });
  }

  const header = (
    <View className="gap-3">
      {!takesQuotes(rfq.state) && <Notice tone="warning">{t('quotes.form.takesNone')}</Notice>}
      {earlier && (
        <Notice>
          {t(revises ? 'quotes.form.revises' : 'quotes.form.alternativeTo', {
            quote: nameOf(earlier),
          })}
        </Notice>
      )}
      <Terms rfq={rfq} leadDays={values.leadDays} />
      <View className="mt-1 gap-1">
        <SectionTitle title={t('quotes.form.prices')} />
        <Text variant="caption">
          {!earlier && `${t('quotes.form.fromOwnPrices')} `}
          {t('quotes.form.emptyIsUnquoted')}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <PriceTools {...{ lines, summarise }} onApply={replaceLines} />
          {narrowedTo && (
            <Chip
              selected
              trailingIcon="close"
              label={t('quotes.form.showAll')}
              onPress={() => setNarrowedTo(undefined)}
            />
          )}
          {!narrowedTo && unquoted.length > 0 && priced.linesCovered > 0 && (
            <Chip
              icon="filter-outline"
              label={t('quotes.form.unquoted', { count: unquoted.length })}
              onPress={() => setNarrowedTo(unquoted)}
            />
          )}
        </View>
      </View>
    </View>
  );

  const footer = (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="label">{t('quotes.totalExclVat')}</Text>
          <Text variant="caption" tone={priced.complete ? 'muted' : 'warning'}>
            {coverageOf(priced, rfq, wording)}
          </Text>
        </View>
        <View className="grow items-end">
          <Text variant="title" testID="running-total">
            {format.money(priced.total)}
          </Text>
          <Text variant="caption">{`${t('quotes.totalWithVat')} ${format.money(priced.totalWithVat)}`}</Text>
        </View>
      </View>
      {faulty.length > 0 ? (
        <Button
          danger
          variant="outlined"
          label={t('quotes.form.toCorrect', { count: faulty.length })}
          onPress={() => setNarrowedTo(faulty)}
        />
      ) : (
        <SubmitButton
          icon="send"
          label={t('quotes.form.send')}
          disabled={priced.linesCovered === 0}
        />
      )}
    </>
  );

  return (
    <Form form={form}>
      <FormList
        data={narrowedTo ?? everyLine}
        extraData={lines}
        keyExtractor={String}
        renderItem={({ item: index }) => (
          <PriceRow
            index={index}
            asked={rfq.lines[index]}
            typed={lines[index]}
            onChange={changeLine}
          />
        )}
        ListHeaderComponent={header}
        footer={footer}
      />
      <LeaveGuard />
    </Form>
  );
}
