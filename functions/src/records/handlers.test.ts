import { getConductCall, getMilitaryServiceCall } from '@nextbell/contract/attendance';
import { getDocumentCall } from '@nextbell/contract/documents';
import { findCatalogEntriesCall, getGradesCall } from '@nextbell/contract/grades';
import { applyForLeaveCall, withdrawLeaveCall } from '@nextbell/contract/leave';
import { extractText } from 'unpdf';
import { expect } from 'vitest';
import { test as backendTest } from '../../../test/support/backendTest';
import { thirdYearLogin } from '../../../test/support/logins';
import { LEAVE_APPLICATION } from '../../../test/support/writeScenarios';

const test = backendTest.extend({
  callAsStudent: async ({ backend }, provide) => {
    const identity = await backend.signIn(thirdYearLogin);
    await provide((call, input) => backend.call(call, input, identity));
  },
});

const GRADES_REQUEST = { firstYear: 113, today: '2026-10-20', closedTermIds: [] };

test('getGrades leaves only the current term open', async ({ callAsStudent }) => {
  const { terms } = await callAsStudent(getGradesCall, GRADES_REQUEST);

  expect(terms.filter(term => !term.isClosed).map(term => term.termId)).toEqual(['115-1']);
});

test('getGrades keeps a past term open while a mark is missing', async ({ callAsStudent }) => {
  const { terms } = await callAsStudent(getGradesCall, { ...GRADES_REQUEST, today: '2027-06-01' });

  expect(terms.find(term => term.termId === '115-1').isClosed).toBe(false);
});

test('getGrades fails if no page is recognized', async ({ backend, callAsStudent }) => {
  await backend.school.configure({ fault: 'garbage', faultPath: 'ag008.jsp' });

  await expect(callAsStudent(getGradesCall, GRADES_REQUEST)).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});

test('findCatalogEntries tells own, general and unlisted courses apart', async ({
  callAsStudent,
}) => {
  const terms = [{ termId: '114-2', names: ['演算法', '媒體識讀', '不存在'] }];

  expect(
    await callAsStudent(findCatalogEntriesCall, { department: '資訊科學系', terms }),
  ).toMatchObject({
    演算法: { nameEn: 'Algorithms', isOwnDepartment: true },
    媒體識讀: { category: '公民素養與社會探索領域', isOwnDepartment: false },
    不存在: null,
  });
});

test('getConduct accepts a term with only blank cells', async ({ callAsStudent }) => {
  const { entries } = await callAsStudent(getConductCall, { termIds: ['113-1', '113-2'] });

  expect(entries).toMatchObject([{ date: '2025-01-06', kindLabel: '嘉獎', count: 2 }]);
});

test('getMilitaryService returns the status', async ({ callAsStudent }) => {
  expect((await callAsStudent(getMilitaryServiceCall, {})).items).toMatchObject([
    { subject: '緩徵', status: '已核准' },
  ]);
});

test.for([
  ['certificate', '在學證明'],
  ['transcript', '歷年成績單'],
  ['confirmation', '選課確認單'],
])('getDocument returns the %s PDF', async ([kind, title], { callAsStudent }) => {
  const { base64 } = await callAsStudent(getDocumentCall, { kind });

  const { text } = await extractText(new Uint8Array(Buffer.from(base64, 'base64')), {
    mergePages: true,
  });
  expect(text).toContain(title);
});

test('getDocument never confirms the transcript', async ({ backend, callAsStudent }) => {
  await callAsStudent(getDocumentCall, { kind: 'transcript' });

  expect(await backend.school.countRequests('ag102_confirm')).toBe(0);
});

test('getDocument rejects a download that is not a PDF', async ({ backend, callAsStudent }) => {
  await backend.school.configure({ responseOverrides: { 'certificate.pdf': '<p>Error</p>' } });

  await expect(callAsStudent(getDocumentCall, { kind: 'certificate' })).rejects.toMatchObject({
    code: 'page-unrecognized',
  });
});

test('applyForLeave uploads official leave with its ground and attachment', async ({
  backend,
  callAsStudent,
}) => {
  const attachment = { mimeType: 'application/pdf', base64: btoa('%PDF-1.4') };

  await callAsStudent(applyForLeaveCall, {
    ...LEAVE_APPLICATION,
    kindLabel: '公假',
    officialGround: '兵役事宜',
    attachment,
  });

  expect((await backend.school.sendCommand('leave-slips')).at(-1)).toMatchObject({
    kindLabel: '公假',
    periods: [6, 7],
    attachment: { type: 'application/pdf', size: 8 },
  });
});

test.for([
  [{ periods: [5, 6] }, 'periodUnavailable'],
  [{ kindLabel: '颱風假' }, 'kindUnavailable'],
])(
  'applyForLeave refuses %j without writing',
  async ([fields, cause], { backend, callAsStudent }) => {
    expect(
      await callAsStudent(applyForLeaveCall, { ...LEAVE_APPLICATION, ...fields }),
    ).toMatchObject({
      outcome: 'refused',
      cause,
    });
    expect(await backend.school.countRequests('ck001_ins')).toBe(0);
  },
);

test('applyForLeave rejects an attachment whose content has another type', async ({
  callAsStudent,
}) => {
  const attachment = { mimeType: 'image/jpeg', base64: btoa('GIF89a') };

  await expect(
    callAsStudent(applyForLeaveCall, { ...LEAVE_APPLICATION, attachment }),
  ).rejects.toMatchObject({ code: 'invalid-request' });
});

test('applyForLeave does not trust a success alert that the list contradicts', async ({
  backend,
  callAsStudent,
}) => {
  await backend.school.configure({
    responseOverrides: { 'ck001_ins.jsp': "<script>alert('存檔完成')</script>" },
  });

  await expect(callAsStudent(applyForLeaveCall, LEAVE_APPLICATION)).rejects.toMatchObject({
    code: 'result-unknown',
  });
});

test('withdrawLeave refuses an approved request', async ({ callAsStudent }) => {
  const request = { id: 'L0002', startDate: '2026-09-21', endDate: '2026-09-21' };

  expect(await callAsStudent(withdrawLeaveCall, request)).toMatchObject({
    cause: 'notWithdrawable',
  });
});
