import { foldText } from '@b2b/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SearchResults } from '../../hooks/useProductSearch';
import { Text } from '../Text';

/** "38 results for hex bolt", and below it the typed text if the server has corrected that. */
export function ResultCount({ results }: { results: SearchResults }): ReactElement {
  const { t } = useTranslation();
  const { reply, params, words } = results;
  const typed = foldText(params.q ?? '').split(/\s+/);
  const isCorrected = (word: string): boolean =>
    reply.correctedQuery !== null && !typed.includes(foldText(word));
  return (
    <View testID="result-count" className="shrink grow">
      <Text role="status" aria-live="polite" variant="caption" numberOfLines={2}>
        {t(words ? 'search.resultsFor' : 'search.products', { count: reply.total })}
        {words.match(/\S+/g)?.map((word, index) => (
          <Text key={index} tone={isCorrected(word) ? 'accent' : 'ink'} className="font-bold">
            {` ${word}`}
          </Text>
        ))}
      </Text>
      {reply.correctedQuery !== null && (
        <Text variant="caption" numberOfLines={1}>
          {t('search.correctedFrom', { typed: params.q })}
        </Text>
      )}
    </View>
  );
}
