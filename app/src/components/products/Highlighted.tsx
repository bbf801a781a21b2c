import { highlightRanges } from '@b2b/domain';
import type { ReactNode } from 'react';
import { Text } from '../Text';

/** Goes inside a `Text`, and marks the parts of `text` that the query's `words` match. */
export function Highlighted({ text, words }: { text: string; words: string }): ReactNode {
  if (words === '') return text;
  const parts: ReactNode[] = [];
  let from = 0;
  for (const { start, end } of highlightRanges(text, words)) {
    parts.push(
      text.slice(from, start),
      <Text key={parts.length} testID="match" tone="ink" className="rounded-sm bg-accent/20">
        {text.slice(start, end)}
      </Text>,
    );
    from = end;
  }
  return [...parts, text.slice(from)];
}
