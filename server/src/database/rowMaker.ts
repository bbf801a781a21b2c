export type Row = Record<string, unknown>;
type RowMaker = (cells: unknown[]) => Row;

const makers = new Map<string, RowMaker>();

/**
 * Turns the cells of a query with these columns into a row. Filling objects name by name is
 * slow for wide rows, so each list of columns gets a function that is one object literal.
 */
export function rowMaker(columnNames: readonly string[]): RowMaker {
  const key = columnNames.join('\0');
  let make = makers.get(key);
  if (!make) {
    const fields = columnNames.map((name, at) => `${JSON.stringify(name)}: cells[${at}]`);
    // eslint-disable-next-line no-new-func -- the names come from our own SQL, and are quoted
    make = new Function('cells', `return { ${fields.join(', ')} };`) as RowMaker;
    makers.set(key, make);
  }
  return make;
}
