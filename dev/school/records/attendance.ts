import { getWeekday, type SchoolDate } from '@nextbell/contract';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { readFields, type SchoolApp, type SchoolContext } from '../module';
import { renderForm, renderPage, renderSelect, renderTable } from '../sis/markup';
import { fromRocDate, toRocDate } from './config';
import { getColumnPeriod, getLeaveSlips, GRID_LABELS } from './leaveSlips';

type RollRow = [date: SchoolDate, kindLabel: string, periods: number[]];

// prettier-ignore
const ROLL_BY_STUDENT: Record<string, RollRow[] | undefined> = {
  U00000001: [
    ['2024-11-06', '缺曠', [2, 3]], ['2025-03-12', '缺曠', [2, 3, 4]], ['2025-04-23', '缺曠', [2, 3, 4]],
    ['2025-10-14', '遲到', [6]], ['2026-05-06', '缺曠', [3, 4]],
    // Discrete Maths: 16 of 18.
    ['2026-09-09', '缺曠', [8]], ['2026-09-16', '缺曠', [6, 7, 8]], ['2026-09-23', '缺曠', [6, 7, 8]],
    ['2026-09-30', '缺曠', [6, 7, 8]], ['2026-10-07', '缺曠', [6, 7, 8]], ['2026-10-14', '缺曠', [6, 7, 8]],
    // Art and Society: 10 of 12.
    ['2026-09-15', '缺曠', [8, 9]], ['2026-09-22', '缺曠', [8, 9]], ['2026-09-29', '缺曠', [8, 9]],
    ['2026-10-06', '缺曠', [8, 9]], ['2026-10-13', '缺曠', [8, 9]],
    ['2026-10-06', '缺曠', [3, 4]], ['2026-10-12', '遲到', [2]],
  ],
  // A period of two clashing courses, a 0-credit course, an evening period, and a free period.
  U00000003: [
    ['2026-09-15', '缺曠', [3, 4]], ['2026-09-21', '缺曠', [6, 7]], ['2026-09-23', '缺曠', [11]],
    ['2026-10-02', '缺曠', [9]], ['2026-10-03', '早退', [4]],
  ],
};

const CONDUCT_BY_STUDENT: Record<string, [SchoolDate, ...string[]][] | undefined> = {
  U00000001: [
    ['2025-01-06', '嘉獎', '2', '擔任班級幹部認真負責'],
    ['2025-11-18', '申誡', '1', '逾期未歸還借用器材'],
    ['2026-10-12', '小功', '1', '代表學校參加程式競賽獲獎'],
  ],
};

async function renderRoll(context: SchoolContext): Promise<string> {
  const { state, student } = context.var;
  const { sdate, edate, yms = '' } = await readFields(context);
  const approvedLeave = getLeaveSlips(state)
    .filter(slip => slip.studentId === student.id && slip.stage === 'approved')
    .map((slip): RollRow => [slip.date, slip.kindLabel, slip.periods]);
  const roll = [...(ROLL_BY_STUDENT[student.id] ?? []), ...approvedLeave]
    .filter(([date]) => date >= fromRocDate(sdate) && date <= fromRocDate(edate))
    .filter(([date]) => getOfficialTermId(date) === yms.replace(',', '-'));
  if (roll.length === 0) return renderPage('查無缺曠請假資料');

  const findKindLabel = (date: SchoolDate, period: number): string =>
    roll.findLast(([rowDate, , periods]) => rowDate === date && periods.includes(period))?.[1] ??
    '';
  const dates = [...new Set(roll.map(([date]) => date))].sort();
  const rows = dates.map((date, index) => [
    String(index + 1),
    `${toRocDate(date, '/')}（${'一二三四五六日'.charAt(getWeekday(date) - 1)}）`,
    ...GRID_LABELS.map((_, column) => findKindLabel(date, getColumnPeriod(column))),
  ]);
  return renderPage(renderTable(['項次', '日期', ...GRID_LABELS], rows));
}

async function renderConduct(context: SchoolContext): Promise<string> {
  const { student } = context.var;
  const { yms = '' } = await readFields(context);
  const rows = (CONDUCT_BY_STUDENT[student.id] ?? [])
    .filter(([date]) => getOfficialTermId(date) === yms.replace(',', '-'))
    .map(([date, ...cells]) => [student.id, student.name, toRocDate(date), ...cells]);
  const headers = ['學號', '姓名', '獎懲日期', '獎懲類別', '次數', '獎懲事由'];
  const table = renderTable(headers, rows.length > 0 ? rows : [headers.map(() => '')]);
  return renderPage(`<table><tr><td>${table}</td></tr></table>`);
}

/** Assumed layout: only the menu label is known. */
function renderMilitaryService(studentId: string): string {
  if (studentId !== 'U00000001') return renderPage('查無兵役申辦資料');
  return renderPage(
    renderTable(
      ['申辦項目', '辦理狀態', '核准日期', '備註'],
      [['緩徵', '已核准', '113/10/15', '緩徵至117年6月30日']],
    ),
  );
}

export function registerAttendancePages(sis: SchoolApp): void {
  sis.post('/ak_pro/ak002_00.jsp', context =>
    context.html(
      renderPage(renderForm('ak002_01.jsp', {}, renderSelect('leave', [['00', '全部']]))),
    ),
  );
  sis.post('/ak_pro/ak002_01.jsp', async context => context.html(await renderRoll(context)));
  sis.post('/ak_pro/ak010.jsp', async context => context.html(await renderConduct(context)));
  sis.post('/ak_pro/ak030.jsp', context =>
    context.html(renderMilitaryService(context.var.student.id)),
  );
}
