import {
  fileProblemMessages,
  type ImportProblem,
  type ImportReport,
  type Problem,
} from '@b2b/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { spellValue } from './spellValue';

const SHOWN_AT_FIRST = 3;

function ProblemRow({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { problemText } = useErrorText();
  const { row, column, header, value, kind, limit = 0, otherRow, first, second } = problem;
  const place = [
    row === null ? t('imports.inFile') : t('imports.inRow', { row }),
    column && t('imports.inColumn', { name: header ?? t(`imports.columns.${column}`) }),
    value && t('imports.value', { value }),
  ];
  const cause =
    kind in fileProblemMessages
      ? t(`imports.problems.${kind as keyof typeof fileProblemMessages}`, {
          otherRow,
          limit: format.integer(limit),
          first: first && spellValue(column, first, format),
          second: second && spellValue(column, second, format),
        })
      : problemText(problem as Problem);
  return (
    <View>
      <Text variant="strong">{place.filter(Boolean).join(', ')}</Text>
      <Text variant="caption" tone="bad">
        {cause}
      </Text>
    </View>
  );
}

export function ProblemList({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const { problems, problemCount: count } = report;
  const shown = expanded ? problems : problems.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="gap-2.5">
      <Notice tone="bad" title={t('imports.problemCount', { count })}>
        {t('imports.allOrNothing')}
      </Notice>
      {shown.map((problem, index) => (
        <ProblemRow key={index} problem={problem} />
      ))}
      {shown.length < problems.length && (
        <Button
          compact
          variant="quiet"
          label={t(problems.length < count ? 'imports.showProblems' : 'imports.showAllProblems', {
            number: problems.length,
          })}
          onPress={() => setExpanded(true)}
          className="self-start"
        />
      )}
    </View>
  );
}
