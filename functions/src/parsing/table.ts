import { AppError, normalizeText } from '@nextbell/contract';
import { getText, type HtmlDocument, type HtmlSelection } from './html';

/** Maps each column key to the header texts that can identify it. */
type ColumnHeaders<Key extends string> = Record<Key, readonly string[]>;

export interface TableRow<Key extends string> {
  /** An empty selection if the table lacks the column. */
  getCell(key: Key): HtmlSelection;
  getText(key: Key): string;
}

export interface TableDefinition<Key extends string, Item> {
  columns: ColumnHeaders<Key>;
  requiredColumns: readonly NoInfer<Key>[];
  /** Throws an `AppError` to skip the row. */
  parseRow: (row: TableRow<NoInfer<Key>>) => Item;
}

export interface ParsedTable<Item> {
  items: Item[];
  skippedRowCount: number;
}

/** Prefers an exact match, then a prefix, because headers can continue in English. */
function findColumnIndex(headerTexts: string[], candidates: readonly string[]): number {
  const names = candidates.map(normalizeText);
  const exactIndex = headerTexts.findIndex(text => names.includes(text));
  if (exactIndex >= 0) return exactIndex;
  return headerTexts.findIndex(text => names.some(name => text.startsWith(name)));
}

function parseRows<Key extends string, Item>(
  rows: HtmlSelection[],
  headerTexts: string[],
  { columns, parseRow }: TableDefinition<Key, Item>,
): ParsedTable<Item> {
  const indexByKey = new Map(
    Object.entries<readonly string[]>(columns).map(([key, candidates]) => [
      key,
      findColumnIndex(headerTexts, candidates),
    ]),
  );
  const items: Item[] = [];
  // A row with missing or extra cells would shift values into the wrong columns.
  for (const cells of rows.filter(row => row.length === headerTexts.length)) {
    const getCell = (key: Key): HtmlSelection =>
      cells.filter(index => index === indexByKey.get(key));
    try {
      items.push(parseRow({ getCell, getText: key => getText(getCell(key)) }));
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
  }
  if (items.length === 0 && rows.length > 0) {
    throw new AppError('page-unrecognized', `None of the ${rows.length} table rows is parsable`);
  }
  return { items, skippedRowCount: rows.length - items.length };
}

/** Parses the first table whose header row has all required columns, in any order. */
export function parseTable<Key extends string, Item>(
  $: HtmlDocument,
  definition: TableDefinition<Key, Item>,
): ParsedTable<Item> {
  const { columns, requiredColumns } = definition;
  for (const candidateRow of $('tr').toArray()) {
    const headerCells = $(candidateRow).children('th, td');
    if (headerCells.length < requiredColumns.length) continue;
    const headerTexts = headerCells.toArray().map(cell => normalizeText($(cell).text()));
    if (requiredColumns.some(key => findColumnIndex(headerTexts, columns[key]) < 0)) continue;

    const tableRows = $(candidateRow).closest('table').children().children('tr').toArray();
    const ignoredRowTexts = ['', headerTexts.join('')];
    const dataRows = tableRows
      .slice(tableRows.indexOf(candidateRow) + 1)
      .map(row => $(row).children('th, td'))
      .filter(cells => !ignoredRowTexts.includes(normalizeText(cells.text())));
    return parseRows(dataRows, headerTexts, definition);
  }
  const expectedHeaders = requiredColumns.map(key => columns[key][0]).join(', ');
  throw new AppError('page-unrecognized', `No table has the headers ${expectedHeaders}`);
}
