import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { renderPage, renderTable } from '../../../dev/school/sis/markup';
import { parseHtml } from '../parsing/html';
import { formatRocDate, parseRocDate } from '../parsing/rocDate';
import { findPdfPath } from './documents';
import { parseGradePage } from './grades';
import { parseAlert, parseLeaveRows } from './leavePages';
import { parseRoll } from './roll';

const createPage = (headers, rows, extraHtml = '') =>
  parseHtml(renderPage(extraHtml + renderTable(headers, rows)));

describe('parseRocDate', () => {
  test.each([
    ['115/05/21(四)', '2026-05-21'],
    ['１１５/５/２１（四）', '2026-05-21'],
    ['2026-05-21', '2026-05-21'],
    ['1150230', null],
    ['/', null],
  ])('parses %s as %s', (text, expected) => {
    expect(parseRocDate(text)).toBe(expected);
  });

  test('inverts formatRocDate', () => {
    const dates = fc
      .date({ min: new Date('2005-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
      .map(date => date.toISOString().slice(0, 10));

    fc.assert(
      fc.property(
        dates,
        fc.constantFrom('', '/'),
        (date, separator) => parseRocDate(formatRocDate(date, separator)) === date,
      ),
    );
  });
});

describe('parseGradePage', () => {
  const headers = ['學期成績', '學分數', '科目名稱'];
  const rows = [['88', '3.0', '微積分']];

  test('reads the summary', () => {
    const $ = createPage(
      headers,
      rows,
      '<div>操行成績：87\u3000總平均：84.18\u3000班名次/班人數：7/46</div>',
    );

    expect(parseGradePage($)).toMatchObject({
      conductMark: 87,
      average: 84.18,
      rank: 7,
      classSize: 46,
    });
  });

  test('reads an unreleased summary as unknown', () => {
    const $ = createPage(
      headers,
      rows,
      '<div>操行成績：0\u3000總平均：\u3000班名次/班人數：/</div>',
    );

    expect(parseGradePage($)).toMatchObject({ conductMark: null, average: null, rank: null });
  });

  test('does not treat a survey reminder beside the marks as withholding', () => {
    expect(parseGradePage(createPage(headers, rows, '請填寫教學評量')).isWithheld).toBe(false);
  });

  test('skips and counts a row without credits', () => {
    const page = parseGradePage(createPage(headers, [...rows, ['70', '?', '機率']]));

    expect(page).toMatchObject({
      courses: [{ name: '微積分', credits: 3, final: '88' }],
      skippedRowCount: 1,
    });
  });

  test('rejects an unknown page', () => {
    expect(() => parseGradePage(parseHtml('<p>維護中</p>'))).toThrow('No table has the headers');
  });
});

test('parseRoll takes the periods from the header', () => {
  const $ = createPage(
    ['項次', '日期', '朝會', '10', '1', 'A'],
    [['1', '115/10/06（二）', '缺曠', '遲到', '', '病假']],
  );

  expect(parseRoll($).items.map(({ period, kind }) => [period, kind])).toEqual([
    [null, 'absent'],
    [10, 'late'],
    [11, 'leave'],
  ]);
});

describe('parseLeaveRows', () => {
  const headers = [
    '假單編號',
    '請假事由',
    '起始日期',
    '結束日期',
    '導師審核',
    '生輔組審核',
    '異動',
  ];
  const parseRequest = (reason, ...cells) =>
    parseLeaveRows(createPage(headers, [['L1', reason, '1151020', '1151020', ...cells]])).items[0]
      .request;

  test.each([
    ['送出', '/', '', 'submitted'],
    ['已核准', '待審核', '', 'submitted'],
    ['已核准', '不核准', '', 'rejected'],
    ['已核准', '未核准', '', 'submitted'],
    ['核准', '/', '無法異動(已核准)', 'approved'],
    ['/', '/', '作廢', 'withdrawn'],
  ])('maps teacher %s, office %s and action "%s" to %s', (teacher, office, action, expected) => {
    expect(parseRequest('感冒', teacher, office, action).status).toBe(expected);
  });

  test('does not mistake a reason for the empty-list sentence', () => {
    expect(parseRequest('查無病因需回診', '/', '/', '').reason).toBe('查無病因需回診');
  });
});

test('parseAlert ignores the idle script', () => {
  expect(parseAlert(parseHtml(renderPage('')))).toBe('');
});

test('findPdfPath reads the download button', () => {
  const $ = parseHtml(`<button id="download_btn" onclick="download_file('../pdf/a1.pdf')">`);

  expect(findPdfPath($)).toBe('../pdf/a1.pdf');
});
