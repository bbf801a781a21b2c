import { largestQuantity, quantityProblem } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProductImage } from '../../../components/ProductImage';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import {
  type AskedLine,
  askedLineRemoved,
  askedQtySet,
  keyOfLine,
  packSizeOf,
} from '../../../features/rfqDraft';
import { useErrorText } from '../../../hooks/useErrorText';
import { useAppDispatch } from '../../../hooks/useStore';
import { imageUrl } from '../../../services/imageUrl';
import { dotted } from '../../../utils/dotted';

interface DraftLineProps {
  line: AskedLine;
  /** What the server had against this line. */
  objection?: string;
}

export const DraftLine = memo(function DraftLineView({
  line,
  objection,
}: DraftLineProps): ReactElement {
  const { t } = useTranslation();
  const { problemText } = useErrorText();
  const dispatch = useAppDispatch();
  const key = keyOfLine(line);
  const product = 'product' in line ? line.product : undefined;
  const name = 'product' in line ? line.product.name : line.freeText;
  const packSize = packSizeOf(line);
  const problem = quantityProblem(line.qty, packSize);
  const error = problem ? problemText(problem) : objection;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        {product && <ProductImage uri={imageUrl(product.thumbnailUrl)} size={44} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption">
            {dotted(
              product?.sku ?? t('rfqs.freeText'),
              packSize > 1 && t('rfqs.draft.pack', { count: packSize }),
            )}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-2">
        <Stepper
          live
          label={t('rfqs.draft.quantityOf', { name })}
          value={line.qty}
          step={packSize}
          max={largestQuantity(packSize)}
          invalid={problem !== null}
          onChange={qty => dispatch(askedQtySet({ key, qty }))}
        />
        <Text tone="muted" className="flex-1">
          {product?.unit}
        </Text>
        <IconButton
          icon="trash-can-outline"
          label={t('kit.remove', { label: name })}
          onPress={() => dispatch(askedLineRemoved(key))}
        />
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="bad">
          {error}
        </Text>
      ) : null}
    </Card>
  );
});
