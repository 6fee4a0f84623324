import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { getWeekday, type SchoolDate } from '@nextbell/contract';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { listEnrolledCourses, type Student } from '../data/students';
import { readFields, type SchoolApp, type SchoolContext } from '../module';
import {
  renderAlert,
  renderForm,
  renderPage,
  renderSelect,
  renderTable,
  type Cell,
} from '../sis/markup';
import { fromRocDate, getRecordsConfig, getToday, toRocDate } from './config';
import { getColumnPeriod, getLeaveSlips, GRID_LABELS, type LeaveSlip } from './leaveSlips';

const KINDS = ['21#事假', '22#病假', '23#公假', '24#喪假', '25#婚假', '29#生理假'];
const OFFICIAL_KIND_CODE = '23';
const MAX_UPLOAD_BYTES = 3 * 1024 * 1024;
const LIST_HEADERS =
  '項次 假單編號 請假事由 申請日期 起始日期 結束日期 附件 導師審核 導師意見 生輔組審核 生輔組意見 異動'.split(
    ' ',
  );
const STATES_BY_STAGE: Record<LeaveSlip['stage'], [teacher: string, office: string]> = {
  submitted: ['待審核', '/'],
  teacherApproved: ['已核准', '待審核'],
  approved: ['已核准', '核准'],
  rejected: ['退件', '/'],
  withdrawn: ['/', '/'],
};

function hasClass(student: Student, date: SchoolDate, period: number): boolean {
  const weekday = '一二三四五六日'.charAt(getWeekday(date) - 1);
  return listEnrolledCourses(student, getOfficialTermId(date))
    .flatMap(course => [...course.cell.matchAll(new RegExp(`\\(${weekday}\\)([\\d,-]+)`, 'g'))])
    .flatMap(([, ranges = '']) => ranges.split(','))
    .map(range => range.split('-').map(Number))
    .some(([start = 0, end = start]) => start <= period && period <= end);
}

function listOwnSlips({ var: { state, student } }: SchoolContext): LeaveSlip[] {
  return getLeaveSlips(state).filter(slip => slip.studentId === student.id);
}

function renderActionCell({ id, studentId, date, stage }: LeaveSlip): Cell {
  if (stage === 'withdrawn') return '作廢';
  if (stage === 'approved') return '無法異動(已核准)';
  const onclick = `go_del('${studentId}','${id}','${toRocDate(date)}','${toRocDate(date)}')`;
  return { html: `<td><input type=button value=刪除 onclick="${onclick}"></td>` };
}

async function renderList(context: SchoolContext): Promise<string> {
  const { sdate, edate } = await readFields(context);
  const rows = listOwnSlips(context)
    .filter(({ date }) => date >= fromRocDate(sdate) && date <= fromRocDate(edate))
    .map((slip, index) => [
      String(index + 1),
      slip.id,
      slip.reason,
      ...[slip.appliedDate, slip.date, slip.date].map(date => toRocDate(date)),
      slip.attachment ? '有' : '/',
      STATES_BY_STAGE[slip.stage][0],
      slip.note ?? '/',
      STATES_BY_STAGE[slip.stage][1],
      '/',
      renderActionCell(slip),
    ]);
  return renderPage(rows.length > 0 ? renderTable(LIST_HEADERS, rows) : '查無請假資料');
}

async function renderLeaveForm(context: SchoolContext): Promise<string> {
  const date = fromRocDate((await readFields(context)).sdate);
  const radios = KINDS.map(kind => `<input type=radio name=rdo1 value="${kind}">`);
  const grounds = renderSelect('reson_23', [
    ['', '請選擇'],
    ['1', '代表學校參加活動'],
    ['2', '兵役事宜'],
  ]);
  const dateInput = `<input type=hidden name=ls_date1 value=${toRocDate(date)}>`;
  const cells = GRID_LABELS.map((_, index): Cell =>
    hasClass(context.var.student, date, getColumnPeriod(index))
      ? { html: `<td><input type=hidden id=h_${index}></td>` }
      : '',
  );
  const grid = renderTable(
    ['日期', ...GRID_LABELS],
    [[{ html: `<td>${toRocDate(date, '/')}${dateInput}</td>` }, ...cells]],
  );
  return renderPage(renderForm('ck001_ins.jsp', {}, radios.join('') + grounds + grid));
}

/** Returns the text of the school's alert. */
async function insertSlip(context: SchoolContext): Promise<string> {
  const { state, student } = context.var;
  const fields = await readFields(context);
  const { leaveid, leavename = '', std_reason: reason = '', lea_value: grid = '' } = fields;
  const { uploadfile } = await context.req.parseBody();
  const file = uploadfile instanceof File && uploadfile.size > 0 ? uploadfile : undefined;
  const [rocDate, ...columns] = grid.split('%').slice(0, -1);
  const date = fromRocDate(rocDate);
  const periods = columns.flatMap((code, index) =>
    code === leaveid ? getColumnPeriod(index) : [],
  );
  const isOverlapping = listOwnSlips(context)
    .filter(slip => slip.date === date && slip.stage !== 'withdrawn' && slip.stage !== 'rejected')
    .some(slip => slip.periods.some(period => periods.includes(period)));

  if (uploadfile === undefined || columns.length !== GRID_LABELS.length) return '資料格式錯誤';
  if (periods.length === 0 || periods.some(period => !hasClass(student, date, period)))
    return '請假節次錯誤';
  if (reason.includes('http')) return '請假事由不得含有網址';
  if (leaveid === OFFICIAL_KIND_CODE && !(fields.reson_23 && file))
    return '公假須選擇事由並上傳證明';
  if (file && file.size > MAX_UPLOAD_BYTES) return '附件不得超過3MB';
  if (getRecordsConfig(state).refusesSameDayLeave && date <= getToday(state)) {
    return '當日及事後請假不得線上申請，請改用紙本假單';
  }
  if (isOverlapping) return '該節次已有請假紀錄，不得重複申請';

  const slips = getLeaveSlips(state);
  slips.push({
    id: `L${String(slips.length + 1).padStart(4, '0')}`,
    studentId: student.id,
    appliedDate: getToday(state),
    date,
    periods,
    kindLabel: leavename,
    reason,
    stage: 'submitted',
    attachment: file && { type: file.type, size: file.size },
  });
  return '假單存檔完成';
}

async function withdrawSlip(context: SchoolContext): Promise<string> {
  const { barcode, stdkey } = await readFields(context);
  const slip = listOwnSlips(context).find(
    ({ id, studentId }) => id === barcode && studentId === stdkey,
  );
  if (!slip || slip.stage === 'approved') return '假單刪除失敗';
  slip.stage = 'withdrawn';
  return '假單刪除成功';
}

async function respondToWrite(
  context: SchoolContext,
  write: (context: SchoolContext) => Promise<string>,
): Promise<Response> {
  const { state } = context.var;
  const fault = getRecordsConfig(state).writeFaults.shift() ?? 'none';
  if (fault === 'refuse') return context.html(renderAlert('該日不得請假'));
  const message = fault === 'expire-before-write' ? '' : await write(context);
  if (fault === 'none') return context.html(renderAlert(message));
  if (fault === 'hang-after-write') return RESPONSE_ALREADY_SENT;
  state.studentIdBySessionId.clear();
  return context.html(renderAlert('Please Logon From Homepage!!'));
}

export function registerLeavePages(sis: SchoolApp): void {
  sis.post('/ck_pro/ck001_00.jsp', context =>
    context.html(renderPage(renderForm('ck001_02.jsp', {}))),
  );
  sis.post('/ck_pro/ck001_view.jsp', async context => context.html(await renderList(context)));
  sis.post('/ck_pro/ck001_02.jsp', async context => context.html(await renderLeaveForm(context)));
  sis.post('/ck_pro/ck001_ins.jsp', context => respondToWrite(context, insertSlip));
  sis.post('/ck_pro/ck001_del.jsp', context => respondToWrite(context, withdrawSlip));
}
