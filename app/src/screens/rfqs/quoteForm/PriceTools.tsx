import { type Money, percentOff, percentToRate, readPastedPrices, vatRateField } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useLanguage } from '../../../hooks/useLanguage';
import { useWording, type Wording } from '../wording';
import { type TypedLine, withPrice } from './typedLines';

/** A price or null for each line, or why the text gives none. */
type Outcome = { prices: (Money | null | undefined)[]; error?: undefined } | { error: string };

/** Undefined leaves a line as it is. */
function lessPercentage(typed: string, lines: TypedLine[], { t, format }: Wording): Outcome {
  const percent = format.readPercent(typed);
  if (percent === null || !vatRateField.safeParse(percentToRate(percent)).success)
    return { error: t('problems.vat_rate') };
  return {
    prices: lines.map(({ offered }) =>
      offered ? percentOff(offered.unitPrice, percent) : undefined,
    ),
  };
}

function pastedColumn(text: string, lines: TypedLine[], { t, format }: Wording): Outcome {
  const rows = readPastedPrices(text);
  if (rows.length > lines.length) {
    return {
      error: t('quotes.form.pasteTooLong', {
        rows: rows.length,
        lines: t('rfqs.lineCount', { count: lines.length }),
      }),
    };
  }
  for (const [index, reading] of rows.entries()) {
    if (reading.ok || reading.kind === 'empty') continue;
    if (reading.kind !== 'ambiguous')
      return { error: t('quotes.form.pasteUnreadable', { row: index + 1 }) };
    const [first, second] = reading.readings.map(format.money);
    return { error: t('quotes.form.pasteAmbiguous', { row: index + 1, first, second }) };
  }
  return { prices: lines.map((_, index) => (rows[index]?.ok ? rows[index].value : null)) };
}

/** A phone would let the box grow with all its rows. */
const pasteBox = { height: 160 };

interface PriceToolsProps {
  lines: TypedLine[];
  /** Says what a set of lines would come to. */
  summarise: (lines: TypedLine[]) => string;
  onApply: (lines: TypedLine[]) => void;
}

interface ToolSheetProps extends PriceToolsProps {
  title: string;
  field: TextFieldProps;
  read: (text: string, lines: TypedLine[], wording: Wording) => Outcome;
  onClose: () => void;
}

function ToolSheet({
  title,
  field,
  read,
  lines,
  summarise,
  onApply,
  onClose,
}: ToolSheetProps): ReactElement {
  const wording = useWording();
  const language = useLanguage();
  const [text, setText] = useState('');
  const outcome = text.trim() === '' ? undefined : read(text, lines, wording);
  const changed =
    outcome && outcome.error === undefined
      ? outcome.prices.map((price, index) =>
          price === undefined ? lines[index] : withPrice(lines[index], price, language),
        )
      : undefined;

  function apply(): void {
    if (changed) onApply(changed);
    onClose();
  }

  return (
    <Sheet
      visible
      {...{ title, onClose }}
      footer={<Button label={wording.t('quotes.form.apply')} disabled={!changed} onPress={apply} />}
    >
      <TextField autoFocus {...field} value={text} error={outcome?.error} onChangeText={setText} />
      {changed && <Notice>{summarise(changed)}</Notice>}
    </Sheet>
  );
}

/** Chips that change every price at once, after showing what the quote would come to. */
export function PriceTools(props: PriceToolsProps): ReactElement {
  const { t } = useWording();
  const [tool, setTool] = useState<'percent' | 'paste'>();
  const sheet = { ...props, onClose: () => setTool(undefined) };
  return (
    <>
      <Chip
        icon="percent-outline"
        label={t('quotes.form.percentOff')}
        onPress={() => setTool('percent')}
      />
      <Chip icon="content-paste" label={t('quotes.form.paste')} onPress={() => setTool('paste')} />
      {tool === 'percent' && (
        <ToolSheet
          {...sheet}
          title={t('quotes.form.percentOff')}
          read={lessPercentage}
          field={{
            label: t('quotes.form.percent'),
            hint: t('quotes.form.percentHint'),
            inputMode: 'decimal',
            suffix: '%',
            maxLength: 8,
          }}
        />
      )}
      {tool === 'paste' && (
        <ToolSheet
          {...sheet}
          title={t('quotes.form.paste')}
          read={pastedColumn}
          field={{
            label: t('quotes.form.pasteLabel'),
            hint: t('quotes.form.pasteHint', { count: props.lines.length }),
            multiline: true,
            autoCorrect: false,
            style: pasteBox,
          }}
        />
      )}
    </>
  );
}
