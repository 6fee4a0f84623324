import type { MilitaryEntry } from '@nextbell/contract/attendance';
import type { HtmlDocument } from '../parsing/html';
import { parseRocDate } from '../parsing/rocDate';
import type { ParsedTable } from '../parsing/table';
import { openMenuItem, type MenuTarget } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { parseRecordTable } from './recordTable';

const MILITARY_TARGET: MenuTarget = { labels: ['兵役申辦紀錄', '兵役'] };

/** Only the menu label is known; the table's layout is assumed. */
export function parseMilitaryService($: HtmlDocument): ParsedTable<MilitaryEntry> {
  return parseRecordTable($, {
    columns: {
      subject: ['申辦項目', '申請類別', '兵役類別', '項目'],
      status: ['辦理狀態', '審核結果', '狀態'],
      date: ['核准日期', '申請日期', '日期'],
      note: ['備註'],
    },
    requiredColumns: ['subject', 'status'],
    parseRow: row => ({
      subject: row.getText('subject'),
      status: row.getText('status'),
      date: parseRocDate(row.getText('date')),
      note: row.getText('note'),
    }),
  });
}

export async function fetchMilitaryService(
  session: SisSession,
): Promise<ParsedTable<MilitaryEntry>> {
  return parseMilitaryService((await openMenuItem(session, MILITARY_TARGET)).$);
}
