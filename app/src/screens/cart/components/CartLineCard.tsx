import { type CartLine, largestQuantity, quantityProblem, roundUpToPack } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { BackorderBadge } from '../../../components/orders/badges';
import { ProductImage } from '../../../components/ProductImage';
import { PriceSourceBadge } from '../../../components/products/badges';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useToast } from '../../../context/ToastContext';
import { useSetCartQty } from '../../../hooks/useCart';
import { useErrorText } from '../../../hooks/useErrorText';
import { useFormat } from '../../../hooks/useFormat';
import { useOpen } from '../../../navigation/useOpen';
import { imageUrl } from '../../../services/imageUrl';
import { shortened } from '../../../utils/shortened';
import { type EditableLine, isEditable, type TypedQuantities } from '../useTypedQuantities';

interface LineProps<Line> {
  line: Line;
  /** What its box shows. */
  qty: number;
  onType: TypedQuantities['type'];
}

function QuantityControl({ line, qty, onType }: LineProps<EditableLine>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const setCartQty = useSetCartQty();
  const { name, packSize } = line;

  function remove(): void {
    const restore = (): void => setCartQty(line, roundUpToPack(line.qty, packSize));
    // Forgets a typo, which would otherwise come back with the line.
    onType(line, line.qty);
    setCartQty(line, 0);
    const action = line.archived ? undefined : { label: t('cart.undo'), onPress: restore };
    toast(t('cart.removed', { name: shortened(name) }), { action });
  }

  return (
    <View className="flex-row items-center gap-1">
      <Stepper
        live
        label={t('cart.quantityOf', { name })}
        value={qty}
        step={packSize}
        max={largestQuantity(packSize)}
        invalid={quantityProblem(qty, packSize) !== null}
        disabled={line.archived}
        onChange={typed => onType(line, typed)}
      />
      <IconButton
        icon="trash-can-outline"
        tone={line.archived ? 'bad' : 'muted'}
        label={t('kit.remove', { label: name })}
        onPress={remove}
      />
    </View>
  );
}

function PackProblem({ line, qty, onType }: LineProps<EditableLine>): ReactElement | null {
  const { t } = useTranslation();
  const { problemText } = useErrorText();
  const problem = quantityProblem(qty, line.packSize);
  if (!problem || line.archived) return null;
  const mended = roundUpToPack(qty, line.packSize);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text role="alert" variant="caption" tone="bad">
        {problemText(problem)}
      </Text>
      <Button
        variant="quiet"
        compact
        label={t('cart.changeTo', { qty: mended })}
        onPress={() => onType(line, mended)}
      />
    </View>
  );
}

/** Memoised, so that a tap on one line draws no other. */
export const CartLineCard = memo(function Line({
  line,
  ...editing
}: LineProps<CartLine>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const { productId } = line;
  const controls = (
    <>
      <View className="flex-row flex-wrap items-center gap-2">
        {isEditable(line) ? (
          <QuantityControl line={line} {...editing} />
        ) : (
          <Text tone="muted">{`${t('cart.fixedQty')}: ${format.integer(line.qty)}`}</Text>
        )}
        <Text variant="price" className="grow text-right">
          {format.money(line.lineTotal)}
        </Text>
      </View>
      {isEditable(line) && <PackProblem line={line} {...editing} />}
    </>
  );
  return (
    <Card
      className="flex-row gap-3 pb-2"
      frameClassName={line.quoteId ? 'border-l-4 border-l-accent' : ''}
      footer={controls}
      onPress={productId && !line.archived ? () => open.product(productId) : undefined}
    >
      <ProductImage uri={imageUrl(line.thumbnailUrl)} size={56} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={3}>
          {line.name}
        </Text>
        {line.sku ? <Text variant="label">{line.sku}</Text> : null}
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text variant="caption">
            {[format.money(line.unitPrice), line.unit].filter(Boolean).join(' / ')}
          </Text>
          {line.priceSource === 'contract' && <PriceSourceBadge source="contract" />}
          {line.quoteId && <Badge tone="accent" icon="lock" label={t('cart.lockedPrice')} />}
          {line.archived && <Badge tone="bad" label={t('problems.archived')} />}
          <BackorderBadge line={line} />
        </View>
      </View>
    </Card>
  );
});
