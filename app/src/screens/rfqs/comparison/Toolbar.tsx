import { type Quote, type QuoteSort, quoteSorts, type TradeOff } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { CheckRow } from '../../../components/CheckRow';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Sheet } from '../../../components/Sheet';
import { nameOf, useWording } from '../wording';

export interface Arrangement {
  sort: QuoteSort;
  /** Those left out are listed, so that a new quote is always shown. */
  hiddenIds: string[];
  differencesOnly: boolean;
  biggestGapsFirst: boolean;
}

interface ToolbarProps {
  /** All of them, in the order of the matrix. */
  quotes: Quote[];
  tradeOff: TradeOff;
  arrangement: Arrangement;
  onChange: (changes: Partial<Arrangement>) => void;
  /** What to do next with the RFQ as a whole. */
  action?: ButtonProps;
}

/** Shows just the two quotes that the verdict weighs, where others stand before or between them. */
function VersusChip({
  quotes,
  tradeOff,
  arrangement: { hiddenIds },
  onChange,
}: ToolbarProps): ReactElement | null {
  const { t } = useWording();
  if (!('alternative' in tradeOff) || !tradeOff.alternative) return null;
  const { quote, alternative } = tradeOff;
  const others = quotes.map(({ id }) => id).filter(id => id !== quote.id && id !== alternative.id);
  if (!quotes.slice(0, 2).some(({ id }) => others.includes(id))) return null;
  const isOn = hiddenIds.length === others.length && others.every(id => hiddenIds.includes(id));
  return (
    <Chip
      label={t('quotes.versus', { first: quote.number, second: alternative.number })}
      selected={isOn}
      onPress={() => onChange({ hiddenIds: isOn ? [] : others })}
    />
  );
}

export function Toolbar({
  quotes,
  tradeOff,
  arrangement,
  onChange,
  action,
}: ToolbarProps): ReactElement | null {
  const { t, format } = useWording();
  const [sheet, setSheet] = useState<'sort' | 'choose'>();
  const close = (): void => setSheet(undefined);
  const { sort, hiddenIds } = arrangement;
  const shown = quotes.length - hiddenIds.length;
  if (quotes.length < 2)
    return action ? <Button compact className="mx-2 self-start" {...action} /> : null;

  return (
    <>
      <ChipRow className="-my-1" contentClassName="px-2">
        {action && <Button compact className="my-0.5" {...action} />}
        <Chip
          icon="swap-vertical"
          label={t(`quotes.sorts.${sort}`)}
          aria-label={`${t('quotes.sortBy')}: ${t(`quotes.sorts.${sort}`)}`}
          onPress={() => setSheet('sort')}
        />
        <VersusChip {...{ quotes, tradeOff, arrangement, onChange }} />
        {(['biggestGapsFirst', 'differencesOnly'] as const).map(option => (
          <Chip
            key={option}
            label={t(`quotes.${option}`)}
            selected={arrangement[option] && shown > 1}
            disabled={shown < 2}
            onPress={() => onChange({ [option]: !arrangement[option] })}
          />
        ))}
        <Chip
          label={
            hiddenIds.length > 0
              ? t('quotes.chosen', { shown, all: quotes.length })
              : t('quotes.choose')
          }
          selected={hiddenIds.length > 0 || undefined}
          onPress={() => setSheet('choose')}
        />
      </ChipRow>
      <ChoiceSheet
        visible={sheet === 'sort'}
        label={t('quotes.sortBy')}
        options={quoteSorts.map(value => ({ value, label: t(`quotes.sorts.${value}`) }))}
        value={sort}
        onChange={chosen => onChange({ sort: chosen })}
        onClose={close}
      />
      <Sheet
        visible={sheet === 'choose'}
        title={t('quotes.choose')}
        action={{ label: t('common.all'), onPress: () => onChange({ hiddenIds: [] }) }}
        onClose={close}
      >
        <View>
          {quotes.map(quote => {
            const isShown = !hiddenIds.includes(quote.id);
            return (
              <CheckRow
                key={quote.id}
                label={nameOf(quote)}
                detail={quote.state === 'offered' ? undefined : t(`quotes.states.${quote.state}`)}
                trailing={format.money(quote.total)}
                checked={isShown}
                disabled={isShown && shown === 1}
                onChange={show =>
                  onChange({
                    hiddenIds: show
                      ? hiddenIds.filter(id => id !== quote.id)
                      : [...hiddenIds, quote.id],
                  })
                }
              />
            );
          })}
        </View>
      </Sheet>
    </>
  );
}
