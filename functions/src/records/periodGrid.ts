import { AppError, normalizeText, periodSchema } from '@nextbell/contract';
import { getText, type HtmlDocument, type HtmlSelection } from '../parsing/html';
import { parseTable, type ParsedTable } from '../parsing/table';

const DATE_HEADER = '日期';
const NON_PERIOD_HEADERS = ['星期', '合計', '小計', '備註'];
const EVENING_PERIOD_BY_LETTER = new Map(Object.entries({ a: 11, b: 12, c: 13, d: 14 }));

export interface PeriodCell {
  label: string;
  /** Null for a column that is not a teaching period. */
  period: number | null;
  cell: HtmlSelection;
}

function parsePeriodLabel(label: string): number | null {
  const text = normalizeText(label).replace(/[第節]/g, '');
  return EVENING_PERIOD_BY_LETTER.get(text) ?? periodSchema.safeParse(Number(text)).data ?? null;
}

function findPeriodLabels($: HtmlDocument): string[] {
  for (const row of $('tr').toArray()) {
    const cells = $(row).children('th, td').toArray();
    const texts = cells.map(cell => getText($(cell)));
    const dateIndex = texts.findIndex(text => normalizeText(text) === DATE_HEADER);
    const labels = texts
      .slice(dateIndex + 1)
      .filter(text => text !== '' && !NON_PERIOD_HEADERS.includes(normalizeText(text)));
    if (dateIndex >= 0 && labels.some(label => parsePeriodLabel(label) !== null)) return labels;
  }
  throw new AppError('page-unrecognized', 'No table has a date column and period columns');
}

/** Parses a table with a row per day and a column per period. The header defines the periods. */
export function parsePeriodGrid<Item>(
  $: HtmlDocument,
  parseDay: (dateText: string, cells: PeriodCell[]) => Item,
): ParsedTable<Item> {
  const labels = findPeriodLabels($);
  const headers = [DATE_HEADER, ...labels];
  return parseTable($, {
    columns: Object.fromEntries(headers.map(header => [header, [header]])),
    requiredColumns: headers,
    parseRow: row =>
      parseDay(
        row.getText(DATE_HEADER),
        labels.map(label => ({ label, period: parsePeriodLabel(label), cell: row.getCell(label) })),
      ),
  });
}
