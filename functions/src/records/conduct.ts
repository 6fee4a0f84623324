import type { ConductEntry, ConductReport } from '@nextbell/contract/attendance';
import type { HtmlDocument } from '../parsing/html';
import { parseRequiredNumber } from '../parsing/numbers';
import { parseRequiredRocDate } from '../parsing/rocDate';
import type { ParsedTable } from '../parsing/table';
import type { MenuTarget } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { openTermSelector } from '../sis/terms';
import { mapConcurrently } from './mapConcurrently';
import { parseRecordTable } from './recordTable';

const CONDUCT_TARGET: MenuTarget = { labels: ['獎懲'], id: 'AK010' };

export function parseConduct($: HtmlDocument): ParsedTable<ConductEntry> {
  return parseRecordTable($, {
    columns: {
      date: ['獎懲日期', '日期'],
      kind: ['獎懲類別', '獎懲種類', '類別'],
      count: ['次數', '獎懲次數', '數量'],
      reason: ['獎懲事由', '事由', '原因'],
    },
    requiredColumns: ['date', 'kind', 'count'],
    parseRow: row => ({
      date: parseRequiredRocDate(row.getText('date')),
      kindLabel: row.getText('kind'),
      count: parseRequiredNumber(row.getText('count').replace(/[次支]$/, ''), 'count'),
      reason: row.getText('reason'),
    }),
  });
}

export async function fetchConduct(session: SisSession, termIds: string[]): Promise<ConductReport> {
  const selector = await openTermSelector(session, CONDUCT_TARGET);
  const tables = await mapConcurrently(termIds, async termId =>
    parseConduct((await selector.fetchTermPage(termId)).$),
  );
  return {
    entries: tables.flatMap(table => table.items),
    skippedRowCount: tables.reduce((sum, table) => sum + table.skippedRowCount, 0),
  };
}
