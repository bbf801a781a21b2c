import type { ImportColumn, ImportReport } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { Field } from '../Field';
import { Text, type TextTone } from '../Text';
import { spellValue } from './spellValue';

const ROW_NUMBER = 'w-14 px-2.5 py-1.5';
const CELL = 'w-32 px-2.5 py-1.5';
/** A file can have any number of headers. Those that are imported always show. */
const OTHER_HEADERS_SHOWN = 30;

/** Cells that are imported show as they were understood, and the rest as they were written. */
export function PreviewTable({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ours = Object.keys(report.columns) as ImportColumn[];
  const heads = report.headers
    .map((header, at) => ({ header, at, column: ours.find(c => report.columns[c] === header) }))
    .filter(({ at, column }) => column || at < OTHER_HEADERS_SHOWN);

  function cellOf(
    { row, cells, values }: ImportReport['rows'][number],
    { at, column }: (typeof heads)[number],
  ): { children: string; tone: TextTone } {
    if (!column) return { children: cells[at], tone: 'muted' };
    return report.problems.some(problem => problem.row === row && problem.column === column)
      ? { children: cells[at], tone: 'bad' }
      : { children: spellValue(column, values[column] ?? '', format), tone: 'ink' };
  }

  return (
    <Field label={t('imports.preview')}>
      <ScrollView horizontal tabIndex={0} className="rounded-2xl border border-line">
        <View role="table" aria-label={t('imports.preview')}>
          <View role="row" className="flex-row bg-accent-tint">
            <View role="columnheader" className={ROW_NUMBER}>
              <Text variant="label" tone="ink">
                {t('imports.row')}
              </Text>
            </View>
            {heads.map(({ header, column }) => (
              <View key={header} role="columnheader" className={CELL}>
                <Text variant="label" tone="ink">
                  {column ? t(`imports.columns.${column}`) : t('imports.leftOut')}
                </Text>
                <Text variant="caption" tone="ink" numberOfLines={1}>
                  {header}
                </Text>
              </View>
            ))}
          </View>
          {report.rows.map(row => (
            <View key={row.row} role="row" className="flex-row border-t border-line">
              <View role="rowheader" className={ROW_NUMBER}>
                <Text variant="caption">{row.row}</Text>
              </View>
              {heads.map(head => (
                <View key={head.header} role="cell" className={CELL}>
                  <Text variant="caption" numberOfLines={2} {...cellOf(row, head)} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Field>
  );
}
