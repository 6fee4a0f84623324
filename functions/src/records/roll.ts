import type { RollEntry, TermRoll } from '@nextbell/contract/attendance';
import { getOfficialTermRange } from '@nextbell/contract/campus/termRange';
import { getText, type HtmlDocument } from '../parsing/html';
import { formatRocDate, parseRequiredRocDate, toRocParts } from '../parsing/rocDate';
import type { ParsedTable } from '../parsing/table';
import { openMenuItem, type MenuTarget } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { splitTermId } from '../sis/terms';
import { mapConcurrently } from './mapConcurrently';
import { parsePeriodGrid } from './periodGrid';
import { isEmptyPage } from './recordTable';

const ROLL_TARGET: MenuTarget = { labels: ['缺曠'], id: 'AK002' };

function classifyKind(label: string): RollEntry['kind'] {
  if (/曠|缺/.test(label)) return 'absent';
  if (label.includes('遲')) return 'late';
  return label.includes('假') ? 'leave' : 'other';
}

export function parseRoll($: HtmlDocument): ParsedTable<RollEntry> {
  if (isEmptyPage($)) return { items: [], skippedRowCount: 0 };
  const { items, skippedRowCount } = parsePeriodGrid($, (dateText, cells) => {
    const date = parseRequiredRocDate(dateText);
    return cells.flatMap(({ label, period, cell }): RollEntry[] => {
      const kindLabel = getText(cell);
      if (!kindLabel) return [];
      return [{ date, period, periodLabel: label, kind: classifyKind(kindLabel), kindLabel }];
    });
  });
  return { items: items.flat(), skippedRowCount };
}

/** The form's default range is today only, so the whole term is requested explicitly. */
function buildRollFields(termId: string): Record<string, string> {
  const { year, termNumber } = splitTermId(termId);
  const { startDate, endDate } = getOfficialTermRange(termId);
  const [startYear, startMonth, startDay] = toRocParts(startDate);
  const [endYear, endMonth, endDay] = toRocParts(endDate);
  return {
    yms: `${year},${termNumber}`,
    arg01: year,
    arg02: termNumber,
    leave: '00',
    etxt_syear: startYear,
    etxt_smonth: startMonth,
    etxt_sday: startDay,
    etxt_eyear: endYear,
    etxt_emonth: endMonth,
    etxt_eday: endDay,
    sdate: formatRocDate(startDate),
    edate: formatRocDate(endDate),
    spath: '',
  };
}

async function fetchRollPage(session: SisSession, termId: string): Promise<TermRoll> {
  const { $ } = await session.fetchPage('ak_pro/ak002_01.jsp', buildRollFields(termId));
  const { items, skippedRowCount } = parseRoll($);
  return { termId, entries: items, skippedRowCount };
}

export async function fetchRoll(session: SisSession, termId: string): Promise<TermRoll> {
  await openMenuItem(session, ROLL_TARGET);
  return fetchRollPage(session, termId);
}

export async function fetchRolls(session: SisSession, termIds: string[]): Promise<TermRoll[]> {
  await openMenuItem(session, ROLL_TARGET);
  return mapConcurrently(termIds, termId => fetchRollPage(session, termId));
}
