import {
  type Cart,
  type CartChange,
  cartChanges,
  type CartLine,
  type ComparedField,
  isOrderable,
} from '@b2b/domain';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { SubmitButton } from '../../../forms/SubmitButton';
import { useFormat } from '../../../hooks/useFormat';
import { ApprovalHint } from './checkoutParts';

function ChangedLine({ change }: { change: CartChange }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { line } = change;

  function valueOf(field: Exclude<ComparedField, 'archived'>, of: CartLine): string {
    if (field === 'unitPrice') return format.money(of.unitPrice);
    return field === 'vatRate' ? format.percent(of.vatRate) : format.integer(of[field]);
  }

  function differences(): string[] {
    if (change.kind !== 'changed') {
      const price = format.money(line.unitPrice);
      return [t(`cart.changes.${change.kind}`, { qty: line.qty, price })];
    }
    return change.fields.map(field => {
      if (field === 'archived')
        return t(line.archived ? 'problems.archived' : 'cart.changes.restored');
      const [before, after] = [valueOf(field, change.before), valueOf(field, line)];
      return t('cart.changes.fromTo', { what: t(`cart.changes.${field}`), before, after });
    });
  }

  return (
    <View className="gap-0.5 rounded-2xl border border-line p-3">
      <Text variant="heading">{line.name}</Text>
      {line.sku ? <Text variant="label">{line.sku}</Text> : null}
      {differences().map(difference => (
        <Text key={difference}>{difference}</Text>
      ))}
    </View>
  );
}

interface ChangesSheetProps {
  seen: Cart;
  current: Cart;
  onClose: () => void;
}

/** What has changed since the buyer looked, line by line. Confirming submits the form around it. */
export function ChangesSheet({ seen, current, onClose }: ChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const changes = useMemo(() => cartChanges(seen, current), [seen, current]);
  const mayOrder = current.lines.length > 0 && current.lines.every(isOrderable);
  const [before, after] = [format.money(seen.total), format.money(current.total)];
  return (
    <Sheet
      visible
      title={t('cart.changes.title')}
      onClose={onClose}
      footer={
        <>
          <Text variant="heading">
            {before === after
              ? `${t('orders.total')}: ${after}`
              : t('cart.changes.fromTo', { what: t('orders.total'), before, after })}
          </Text>
          <ApprovalHint cart={current} />
          {mayOrder && <SubmitButton label={t('cart.changes.confirm')} />}
          <Button variant="outlined" label={t('cart.changes.back')} onPress={onClose} />
        </>
      }
    >
      <Text>{t(current.lines.length > 0 ? 'cart.changes.hint' : 'cart.changes.emptied')}</Text>
      {changes.map((change, index) => (
        <ChangedLine key={index} change={change} />
      ))}
    </Sheet>
  );
}
