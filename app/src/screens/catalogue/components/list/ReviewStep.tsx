import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/Chip';
import { ChipRow } from '../../../../components/ChipRow';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { EmptyState } from '../../../../components/EmptyState';
import { FormList } from '../../../../components/FormScroll';
import { ProductPicker } from '../../../../components/ProductPicker';
import {
  isOffPack,
  isReady,
  lineProductChosen,
  linesRoundedUp,
  listDiscarded,
  type ListLine,
} from '../../../../features/pastedList';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { skuOf } from '../../lineText';
import { LineCard } from './LineCard';
import { ListActions } from './ListActions';

export function ReviewStep(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lines = useAppSelector(state => state.pastedList.lines);
  /** The lines that needed checking when that chip was pressed: a mended one stays in view. */
  const [singledOut, setSingledOut] = useState<Set<number>>();
  const [searched, setSearched] = useState<ListLine>();
  const [discarding, setDiscarding] = useState(false);
  const toCheck = lines.filter(line => !isReady(line));
  const offPack = toCheck.filter(isOffPack).length;

  return (
    <>
      <ChipRow className="w-full max-w-[680px] self-center pt-1.5">
        <Chip
          label={t('pastedList.all', { count: lines.length })}
          selected={!singledOut}
          onPress={() => setSingledOut(undefined)}
        />
        <Chip
          label={t('pastedList.toCheck', { count: toCheck.length })}
          selected={singledOut !== undefined}
          onPress={() => setSingledOut(new Set(toCheck.map(line => line.number)))}
        />
        {offPack > 0 && (
          <Chip
            icon="arrow-collapse-up"
            label={t('pastedList.roundAll', { count: offPack })}
            onPress={() => dispatch(linesRoundedUp())}
          />
        )}
        <Chip
          icon="restart"
          label={t('pastedList.startOver')}
          onPress={() => setDiscarding(true)}
        />
      </ChipRow>
      <FormList
        key={String(!singledOut)}
        data={singledOut ? lines.filter(line => singledOut.has(line.number)) : lines}
        keyExtractor={line => String(line.number)}
        renderItem={({ item }) => <LineCard line={item} onSearch={setSearched} />}
        ListEmptyComponent={
          <EmptyState icon="check-all" tone="good" title={t('pastedList.allChecked')} />
        }
        initialNumToRender={6}
        footer={<ListActions lines={lines} />}
      />
      {searched && (
        <ProductPicker
          visible
          title={t('pastedList.line', { number: searched.number })}
          initialText={skuOf(searched)}
          onClose={() => setSearched(undefined)}
          onPick={product => {
            dispatch(lineProductChosen({ number: searched.number, product }));
            setSearched(undefined);
          }}
        />
      )}
      <ConfirmSheet
        danger
        visible={discarding}
        title={t('pastedList.startOverTitle')}
        confirmLabel={t('shell.discard')}
        onConfirm={() => dispatch(listDiscarded())}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
