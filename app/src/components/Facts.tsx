import type { ReactElement } from 'react';
import { KeyValueTable } from './KeyValueTable';

interface Fact {
  label: string;
  value: string | ReactElement | false | null | undefined;
}

/** A table of those facts that have a value. */
export function Facts({ rows }: { rows: readonly Fact[] }): ReactElement {
  return (
    <KeyValueTable rows={rows.flatMap(({ label, value }) => (value ? { label, value } : []))} />
  );
}
