import { AppError, type DateRange, type SchoolDate } from '@nextbell/contract';
import type { ApprovalStep, LeaveList, LeaveRequest } from '@nextbell/contract/leave';
import { findAlertMessage, getClickArguments, getText, type HtmlDocument } from '../parsing/html';
import { formatRocDate, parseRequiredRocDate, parseRocDate } from '../parsing/rocDate';
import type { ParsedTable } from '../parsing/table';
import { findMenuItem, openMenuItem, type MenuTarget } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { parsePeriodGrid } from './periodGrid';
import { parseRecordTable } from './recordTable';

export const LEAVE_TARGET: MenuTarget = { labels: ['請假作業', '線上請假'], id: 'CK001' };

export interface LeaveRow {
  request: LeaveRequest;
  /** The arguments of the row's `go_del` button. They can hold the student's ID. */
  withdrawalArguments: string[];
}

export interface LeaveForm {
  kinds: { code: string; label: string }[];
  officialGrounds: { value: string; label: string }[];
  /** In grid order, because `lea_value` has one item per column. */
  columns: { period: number | null; hasClass: boolean }[];
}

/** The school writes a lone slash in an empty cell. */
function removePlaceholder(text: string): string {
  return text === '/' ? '' : text;
}

function classifyState(label: string): ApprovalStep['state'] {
  if (/退件|退回|駁回|不核?准|不同意/.test(label)) return 'rejected';
  if (label === '' || /待|送出|未審|審核中/.test(label)) return 'waiting';
  return /^已?(核准|同意)/.test(label) ? 'approved' : 'unknown';
}

function toStep(approver: ApprovalStep['approver'], stateText: string, note: string): ApprovalStep {
  const stateLabel = removePlaceholder(stateText);
  return { approver, state: classifyState(stateLabel), stateLabel, note: removePlaceholder(note) };
}

function getStatus(steps: ApprovalStep[], actionText: string): LeaveRequest['status'] {
  if (actionText.includes('作廢')) return 'withdrawn';
  if (steps.some(step => step.state === 'rejected')) return 'rejected';
  const isApproved = actionText.includes('已核准') || steps.at(-1)?.state === 'approved';
  return isApproved ? 'approved' : 'submitted';
}

export function parseLeaveRows($: HtmlDocument): ParsedTable<LeaveRow> {
  return parseRecordTable($, {
    columns: {
      id: ['假單編號'],
      reason: ['請假事由', '事由', '請假原因'],
      appliedDate: ['申請日期', '申請日'],
      startDate: ['起始日期', '開始日期', '請假起', '起'],
      endDate: ['結束日期', '請假迄', '迄'],
      teacherState: ['導師審核', '教師審核', '導師簽核'],
      teacherNote: ['導師意見', '教師意見', '導師備註'],
      officeState: ['生輔組審核', '教官審核', '學務處審核'],
      officeNote: ['生輔組意見', '教官意見', '學務處意見'],
      action: ['異動', '功能', '刪除'],
    },
    requiredColumns: ['id', 'startDate', 'endDate', 'teacherState', 'action'],
    parseRow(row) {
      const id = row.getText('id');
      if (!id) throw new AppError('page-unrecognized', 'A leave row has no slip number');
      const button = row.getCell('action').find('[onclick*="go_del("]');
      const canWithdraw = button.length > 0;
      const steps = [
        toStep('teacher', row.getText('teacherState'), row.getText('teacherNote')),
        toStep('office', row.getText('officeState'), row.getText('officeNote')),
      ];
      const request = {
        id,
        reason: removePlaceholder(row.getText('reason')),
        appliedDate: parseRocDate(row.getText('appliedDate')),
        startDate: parseRequiredRocDate(row.getText('startDate')),
        endDate: parseRequiredRocDate(row.getText('endDate')),
        // The button's own caption can read 作廢 too.
        status: getStatus(steps, canWithdraw ? '' : row.getText('action')),
        steps,
        canWithdraw,
      };
      return { request, withdrawalArguments: getClickArguments(button, 'go_del') };
    },
  });
}

function parseLeaveOptions($: HtmlDocument): Omit<LeaveForm, 'columns'> {
  const kinds = $('input[name="rdo1"]')
    .toArray()
    .flatMap(({ attribs }) => {
      const [code, label] = (attribs.value ?? '').split('#').map(part => part.trim());
      return code && label ? [{ code, label }] : [];
    });
  if (kinds.length === 0) throw new AppError('page-unrecognized', 'The form has no rdo1 options');
  const officialGrounds = $('select[name="reson_23"] option')
    .toArray()
    .map(option => ({ value: option.attribs.value ?? '', label: getText($(option)) }))
    .filter(option => option.value !== '');
  return { kinds, officialGrounds };
}

export function parseLeaveForm($: HtmlDocument): LeaveForm {
  const [columns = []] = parsePeriodGrid($, (_, cells) =>
    cells.map(({ period, cell }) => ({ period, hasClass: cell.find('[id^="h_"]').length > 0 })),
  ).items;
  return { ...parseLeaveOptions($), columns };
}

/** The text of the page's `alert`, ignoring alerts inside functions such as the idle check. */
export function parseAlert($: HtmlDocument): string {
  const scripts = $('script')
    .toArray()
    .map(script => $(script).text());
  return findAlertMessage(scripts.map(script => script.split(/\bfunction\b/)[0]).join('\n'));
}

function buildRangeFields({ startDate, endDate }: DateRange): Record<string, string> {
  return {
    sdate: formatRocDate(startDate),
    edate: formatRocDate(endDate),
    etxt_sdate: formatRocDate(startDate, '/'),
    etxt_edate: formatRocDate(endDate, '/'),
    sms_bdate: '',
    sms_edate: '',
  };
}

export async function fetchLeaveRows(
  session: SisSession,
  range: DateRange,
): Promise<ParsedTable<LeaveRow>> {
  const { $ } = await session.fetchPage('ck_pro/ck001_view.jsp', buildRangeFields(range));
  return parseLeaveRows($);
}

export async function fetchLeaveFormPage(
  session: SisSession,
  date: SchoolDate,
): Promise<HtmlDocument> {
  const fields = buildRangeFields({ startDate: date, endDate: date });
  return (await session.fetchPage('ck_pro/ck001_02.jsp', fields)).$;
}

export async function fetchLeaveList(session: SisSession, range: DateRange): Promise<LeaveList> {
  if (!findMenuItem(session.menu, LEAVE_TARGET)) {
    return { isInMenu: false, requests: [], skippedRowCount: 0 };
  }
  await openMenuItem(session, LEAVE_TARGET);
  const { items, skippedRowCount } = await fetchLeaveRows(session, range);
  return { isInMenu: true, requests: items.map(row => row.request), skippedRowCount };
}

export async function fetchLeaveOptions(
  session: SisSession,
  date: SchoolDate,
): Promise<{ kindLabels: string[]; officialGrounds: string[] }> {
  await openMenuItem(session, LEAVE_TARGET);
  const { kinds, officialGrounds } = parseLeaveOptions(await fetchLeaveFormPage(session, date));
  return {
    kindLabels: kinds.map(kind => kind.label),
    officialGrounds: officialGrounds.map(ground => ground.label),
  };
}
