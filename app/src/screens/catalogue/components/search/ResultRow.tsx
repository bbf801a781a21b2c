import type { FoundItem } from '@b2b/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { ProductCard } from '../../../../components/products/ProductCard';
import { useMember } from '../../../../context/MemberContext';
import { useCartQty, useSetCartQty } from '../../../../hooks/useCart';
import { useFormat } from '../../../../hooks/useFormat';
import { CartStepper } from './CartStepper';

// In points: what a card's corner takes, what stands left of its price, and one figure of that.
const BUTTON_WIDTH = 48;
const STEPPER_WIDTH = 104;
const LEFT_OF_PRICE = 130;
const FIGURE_WIDTH = 11;

interface ResultRowProps {
  item: FoundItem;
  words: string;
  selected: boolean;
  listWidth: number;
  onOpen: (item: FoundItem) => void;
  onAdd: () => void;
}

export const ResultRow = memo(
  ({ listWidth, onOpen, onAdd, ...shown }: ResultRowProps): ReactElement => {
    const { item } = shown;
    const { t } = useTranslation();
    const format = useFormat();
    const { fontScale } = useWindowDimensions();
    const isStaff = useMember().role === 'staff';
    const qty = useCartQty(item.id);
    const setCartQty = useSetCartQty();
    const card = { ...shown, onPress: () => onOpen(item) };

    if (isStaff) return <ProductCard {...card} />;
    if (qty === 0) {
      const add = (): void => {
        setCartQty(item, item.packSize);
        onAdd();
      };
      const label = t('product.addNamed', { name: item.name });
      // The key ends a press that began on the product which stood here before.
      const button = (
        <IconButton key={item.id} variant="tinted" icon="plus" label={label} onPress={add} />
      );
      return <ProductCard {...card} corner={button} cornerWidth={BUTTON_WIDTH} />;
    }

    const widthOf = (figures: number): number => figures * FIGURE_WIDTH * fontScale;
    const cornerWidth = STEPPER_WIDTH + widthOf(Math.max(3, String(qty).length));
    const fits =
      LEFT_OF_PRICE + widthOf(format.money(item.price).length) + cornerWidth <= listWidth;
    const stepper = <CartStepper key={item.id} item={item} qty={qty} />;
    return (
      <ProductCard {...card} {...(fits ? { corner: stepper, cornerWidth } : { footer: stepper })} />
    );
  },
);
