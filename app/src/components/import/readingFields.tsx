import type { ImportColumn, ImportReport } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionTitle } from '../SectionTitle';
import { SelectField } from '../SelectField';
import type { Source } from './useImport';

interface ReadingProps {
  source: Source;
  disabled: boolean;
  onChange: (source: Source) => void;
}

export function EncodingField({ source, disabled, onChange }: ReadingProps): ReactElement {
  const { t } = useTranslation();
  const encodings = Object.entries(t('imports.encodings', { returnObjects: true }));
  return (
    <SelectField
      label={t('imports.encoding')}
      hint={t('imports.encodingHint')}
      options={encodings.map(([value, label]) => ({ value, label }))}
      value={source.encoding}
      disabled={disabled}
      // The headers are spelled anew, so choices among the old ones no longer hold.
      onChange={encoding => onChange({ ...source, encoding, columns: {} })}
    />
  );
}

export function ColumnFields({
  source,
  disabled,
  onChange,
  report,
}: ReadingProps & { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: '', label: t('imports.leftOut') },
    ...report.headers.map((header, index) => ({
      value: header,
      label: header,
      detail: report.rows[0]?.cells[index],
    })),
  ];
  const mapping = { ...report.columns, ...source.columns };
  return (
    <>
      <SectionTitle title={t('imports.mapping')} />
      <View className="flex-row flex-wrap gap-3">
        {(Object.keys(mapping) as ImportColumn[]).map(column => (
          <SelectField
            key={column}
            label={t(`imports.columns.${column}`)}
            options={options}
            value={mapping[column] ?? ''}
            disabled={disabled}
            onChange={header =>
              onChange({ ...source, columns: { ...source.columns, [column]: header || null } })
            }
            className="grow basis-[220px]"
          />
        ))}
      </View>
    </>
  );
}
