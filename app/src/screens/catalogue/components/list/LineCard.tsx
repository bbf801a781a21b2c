import { type FoundItem, largestQuantity, lineTotalOf } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Stepper } from '../../../../components/Stepper';
import { Text } from '../../../../components/Text';
import {
  isReady,
  lineProductChosen,
  lineQtySet,
  linesRemoved,
  type ListLine,
  orderableQtyOf,
  qtyProblemOf,
} from '../../../../features/pastedList';
import { useErrorText } from '../../../../hooks/useErrorText';
import { useFormat } from '../../../../hooks/useFormat';
import { useAppDispatch } from '../../../../hooks/useStore';
import { QuantityProblem } from '../QuantityProblem';
import { LineProduct } from './LineProduct';

interface LineCardProps {
  line: ListLine;
  onSearch: (line: ListLine) => void;
}

/** One pasted line as it was written, with its product or the ones to choose from, and its quantity. */
export const LineCard = memo(({ line, onSearch }: LineCardProps): ReactElement => {
  const { t } = useTranslation();
  const format = useFormat();
  const { problemText } = useErrorText();
  const dispatch = useAppDispatch();
  const { number, product, candidates } = line;
  const packSize = product?.packSize ?? 1;
  const problem = qtyProblemOf(line);
  const ready = isReady(line);
  const searchLabel = t(product ? 'pastedList.change' : 'pastedList.searchFor');
  const setQty = (qty: number): void => void dispatch(lineQtySet({ number, qty }));
  const choose = (chosen: FoundItem): void =>
    void dispatch(lineProductChosen({ number, product: chosen }));

  return (
    <Card testID="list-line" className="gap-2 pt-0" frameClassName={ready ? '' : 'border-warning'}>
      <View className="-mb-2 -mr-2 flex-row items-center gap-1.5">
        <Icon name={ready ? 'check-circle' : 'alert'} size={16} tone={ready ? 'good' : 'warning'} />
        <Text variant="label">{t('pastedList.line', { number })}</Text>
        <Text variant="caption" tone="ink" numberOfLines={2} className="flex-1">
          {line.text}
        </Text>
        <IconButton
          icon="close"
          label={t('pastedList.removeLine', { number })}
          onPress={() => dispatch(linesRemoved([number]))}
        />
      </View>
      {product ? (
        <LineProduct item={product} />
      ) : (
        <Text variant="caption" tone="warning" className="font-semibold">
          {t(candidates.length > 0 ? 'pastedList.chooseOne' : 'pastedList.notFound')}
        </Text>
      )}
      {!product &&
        candidates.map(item => <LineProduct key={item.id} item={item} onChoose={choose} />)}
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Button
          variant="quiet"
          compact
          icon="magnify"
          label={searchLabel}
          aria-label={t('pastedList.inLine', { action: searchLabel, number })}
          onPress={() => onSearch(line)}
          className="-ml-2 mr-auto gap-1"
        />
        {ready && (
          <Text variant="heading">{format.money(lineTotalOf(line.qty, line.product.price))}</Text>
        )}
        <Stepper
          live
          label={t('pastedList.quantityOf', { number })}
          value={line.qty ?? 0}
          step={packSize}
          max={largestQuantity(packSize)}
          invalid={problem !== null}
          onChange={setQty}
        />
      </View>
      {problem && (
        <QuantityProblem
          message={line.qty === null ? t('pastedList.unreadable') : problemText(problem)}
          mended={orderableQtyOf(line)}
          onMend={setQty}
        />
      )}
      {!line.qtyGiven && <Text variant="caption">{t('pastedList.noQuantity')}</Text>}
    </Card>
  );
});
