import { limits, quantityField, text } from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../../components/Button';
import { ProductPicker } from '../../../components/ProductPicker';
import { type AskedLine, keyOfLine, linesAsked } from '../../../features/rfqDraft';
import { FormText } from '../../../forms/fields';
import { FormSheet } from '../../../forms/FormSheet';
import { FormInteger } from '../../../forms/numberFields';
import { useForm } from '../../../forms/useForm';
import { useAppDispatch } from '../../../hooks/useStore';

const freeTextSchema = z.object({ freeText: text(limits.nameLength).min(1), qty: quantityField });

interface FreeTextSheetProps {
  onAdd: (line: AskedLine) => void;
  onClose: () => void;
}

function FreeTextSheet({ onAdd, onClose }: FreeTextSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: freeTextSchema,
    initialValues: { freeText: '', qty: 1 },
    onSubmit: onAdd,
  });
  return (
    <FormSheet
      {...{ form, onClose }}
      title={t('rfqs.draft.addFreeText')}
      submit={{ label: t('common.add'), worksOffline: true }}
    >
      <FormText
        autoFocus
        name="freeText"
        label={t('rfqs.draft.description')}
        hint={t('rfqs.draft.descriptionHint')}
      />
      <FormInteger selectTextOnFocus name="qty" label={t('rfqs.draft.quantity')} />
    </FormSheet>
  );
}

/** The two ways to add a line to the draft. */
export function AddLines({ lines }: { lines: AskedLine[] }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'product' | 'freeText'>();
  const close = (): void => setSheet(undefined);
  const button = {
    compact: true,
    variant: 'outlined',
    className: 'grow',
    disabled: lines.length >= limits.rfqLines,
  } as const;

  function add(line: AskedLine): void {
    const held = lines.find(other => keyOfLine(other) === keyOfLine(line));
    dispatch(linesAsked([{ ...line, qty: line.qty + (held?.qty ?? 0) }]));
    close();
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...button}
        icon="magnify"
        label={t('rfqs.draft.addProduct')}
        onPress={() => setSheet('product')}
      />
      <Button
        {...button}
        icon="text"
        label={t('rfqs.draft.addFreeText')}
        onPress={() => setSheet('freeText')}
      />
      <ProductPicker
        visible={sheet === 'product'}
        title={t('rfqs.draft.addProduct')}
        onPick={product => add({ product, qty: product.packSize })}
        onFreeText={freeText => add({ freeText, qty: 1 })}
        onClose={close}
      />
      {sheet === 'freeText' && <FreeTextSheet onAdd={add} onClose={close} />}
    </View>
  );
}
