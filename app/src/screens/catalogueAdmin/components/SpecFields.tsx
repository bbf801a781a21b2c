import { limits, type SpecRow } from '@b2b/domain';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { FormText } from '../../../forms/fields';

export function SpecFields(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<{ specs: SpecRow[] }>();
  const { specs } = values;
  const splice = (start: number, count: number, ...rows: SpecRow[]): void =>
    void setFieldValue('specs', [...specs.slice(0, start), ...rows, ...specs.slice(start + count)]);
  return (
    <View className="gap-2.5">
      {specs.map((spec, index) => {
        const number = index + 1;
        return (
          <Card key={index} className="flex-row items-center gap-2 pr-1">
            <FormText
              name={`specs.${index}.name`}
              label={t('catalogueAdmin.specName', { number })}
              className="flex-1 self-start"
            />
            <FormText
              name={`specs.${index}.value`}
              label={t('catalogueAdmin.specValue', { number })}
              className="flex-1 self-start"
            />
            <View>
              <IconButton
                icon="arrow-up"
                label={t('catalogueAdmin.moveSpecUp', { number })}
                disabled={index === 0}
                onPress={() => splice(index - 1, 2, spec, specs[index - 1])}
              />
              <IconButton
                icon="trash-can-outline"
                label={t('catalogueAdmin.removeSpec', { number })}
                onPress={() => splice(index, 1)}
              />
            </View>
          </Card>
        );
      })}
      <Button
        variant="outlined"
        icon="plus"
        label={t('catalogueAdmin.addSpec')}
        disabled={specs.length >= limits.specsPerProduct}
        onPress={() => splice(specs.length, 0, { name: '', value: '' })}
      />
    </View>
  );
}
