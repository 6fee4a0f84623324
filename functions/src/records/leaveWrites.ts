import { AppError, type DateRange } from '@nextbell/contract';
import {
  findNewRequest,
  type LeaveApplication,
  type LeaveRefusal,
  type LeaveRequest,
  type LeaveResult,
} from '@nextbell/contract/leave';
import { formatRocDate } from '../parsing/rocDate';
import { openMenuItem } from '../sis/menu';
import type { SisRequestBody, SisSession } from '../sis/session';
import { hasFileSignature } from './fileSignature';
import {
  fetchLeaveFormPage,
  fetchLeaveRows,
  LEAVE_TARGET,
  parseAlert,
  parseLeaveForm,
  type LeaveForm,
  type LeaveRow,
} from './leavePages';

const SUCCESS_PATTERN = /(?<![未不]|無法)(完成|成功)/;

interface Write {
  path: string;
  body: SisRequestBody;
  range: DateRange;
  /** The id of the affected request if `requests` shows that the write took effect. */
  findAffectedId: (requests: LeaveRequest[]) => string | undefined;
}

function createRefusal(cause: LeaveRefusal['cause'], message = ''): LeaveRefusal {
  return { outcome: 'refused', cause, message };
}

/** A skipped row could be the request in question, so a write needs every row. */
async function fetchAllRows(session: SisSession, range: DateRange): Promise<LeaveRow[]> {
  const { items, skippedRowCount } = await fetchLeaveRows(session, range);
  if (skippedRowCount > 0) {
    throw new AppError('page-unrecognized', `${skippedRowCount} leave rows are unparsable`);
  }
  return items;
}

/**
 * Sends `write` once. Only the list proves its result, so the list is fetched even if the response
 * is lost. Every failure becomes `result-unknown`, which the client never retries.
 */
async function sendAndConfirm(session: SisSession, write: Write): Promise<LeaveResult> {
  const message = await session.fetchPage(write.path, write.body).then(
    ({ $ }) => parseAlert($),
    () => '',
  );
  const rows = await fetchAllRows(session, write.range).catch(() => null);
  const requestId = rows && write.findAffectedId(rows.map(row => row.request));
  if (requestId) return { outcome: 'accepted', requestId };
  if (rows && message && !SUCCESS_PATTERN.test(message)) return createRefusal('school', message);
  throw new AppError('result-unknown', `The leave list does not confirm ${write.path}`);
}

function createUpload(attachment: LeaveApplication['attachment']): File {
  if (!attachment) return new File([], '');
  const { base64, mimeType } = attachment;
  const bytes = Buffer.from(base64, 'base64');
  if (!hasFileSignature(bytes, mimeType)) {
    throw new AppError('invalid-request', `The attachment's content is not ${mimeType}`);
  }
  const fileName = mimeType === 'image/jpeg' ? 'attachment.jpg' : 'attachment.pdf';
  return new File([bytes], fileName, { type: mimeType });
}

function buildApplicationBody(
  application: LeaveApplication,
  form: LeaveForm,
  kind: LeaveForm['kinds'][number],
): FormData {
  const rocDate = formatRocDate(application.date);
  const columnValues = form.columns.map(({ period }) =>
    period !== null && application.periods.includes(period) ? kind.code : '0',
  );
  const ground = form.officialGrounds.find(({ label }) => label === application.officialGround);
  const body = new FormData();
  body.set('rdo1', `${kind.code}#${kind.label}`);
  body.set('leaveid', kind.code);
  body.set('leavename', kind.label);
  body.set('std_reason', application.reason);
  if (ground) body.set('reson_23', ground.value);
  body.set('ls_date1', rocDate);
  body.set('lea_value', [rocDate, ...columnValues].map(value => `${value}%`).join(''));
  body.set('ls_chk', 'Y');
  body.set('todo', 'upload');
  body.set('uploadfile', createUpload(application.attachment));
  return body;
}

export async function applyForLeave(
  session: SisSession,
  application: LeaveApplication,
): Promise<LeaveResult> {
  const { date, periods, kindLabel } = application;
  const range = { startDate: date, endDate: date };
  await openMenuItem(session, LEAVE_TARGET);
  const knownIds = (await fetchAllRows(session, range)).map(row => row.request.id);

  const $ = await fetchLeaveFormPage(session, date);
  const formAlert = parseAlert($);
  if (formAlert && $('input[name="rdo1"]').length === 0) return createRefusal('school', formAlert);
  const form = parseLeaveForm($);
  const kind = form.kinds.find(({ label }) => label === kindLabel);
  if (!kind) return createRefusal('kindUnavailable');
  const classPeriods = form.columns.filter(column => column.hasClass).map(({ period }) => period);
  if (periods.some(period => !classPeriods.includes(period))) {
    return createRefusal('periodUnavailable');
  }

  return sendAndConfirm(session, {
    path: 'ck_pro/ck001_ins.jsp',
    body: buildApplicationBody(application, form, kind),
    range,
    findAffectedId: requests => findNewRequest(requests, date, knownIds)?.id,
  });
}

export async function withdrawLeave(
  session: SisSession,
  { id, ...range }: DateRange & { id: string },
): Promise<LeaveResult> {
  const isStanding = (request: LeaveRequest): boolean =>
    request.id === id && request.status !== 'withdrawn';

  await openMenuItem(session, LEAVE_TARGET);
  const row = (await fetchAllRows(session, range)).find(({ request }) => isStanding(request));
  if (!row) return { outcome: 'accepted', requestId: id };
  if (!row.request.canWithdraw) return createRefusal('notWithdrawable');

  const [stdkey = '', barcode = '', sdate = '', edate = ''] = row.withdrawalArguments;
  return sendAndConfirm(session, {
    path: 'ck_pro/ck001_del.jsp',
    body: { stdkey, barcode, sdate, edate, dvsid: '' },
    range,
    findAffectedId: requests => (requests.some(isStanding) ? undefined : id),
  });
}
