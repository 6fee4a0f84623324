import { buffer } from 'node:stream/consumers';
import { getWeekday } from '@nextbell/contract';
import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';
import { createPdfDocument } from '../pdfDocument';
import { formatTermName, type MockNote } from './calendarNotes';

const LINE_HEIGHT = 16;
const LINES_PER_PAGE = 24;
const NOTE_WRAP_PATTERN = /.{1,30}/g;

/** The x position of each cell, as in the school's PDFs. */
type Row = [x: number, text: string][];

function getWeekdayX(weekday: number): number {
  return 74.5 + weekday * 19.5;
}

function buildRows(notes: MockNote[]): Row[] {
  const dates = [...new Set(notes.map(([date]) => date))].sort();
  return dates.flatMap((date, index) => {
    const [year = '', month = '', day = ''] = date.split('-');
    const texts = notes.filter(([noteDate]) => noteDate === date).map(([, text]) => text);
    const [firstLine = '', ...wrappedLines] =
      `[${day}]${texts.join('；')}`.match(NOTE_WRAP_PATTERN) ?? [];
    const isNewMonth = dates[index - 1]?.slice(5, 7) !== month;
    const firstRow: Row = [
      [29, isNewMonth ? `${Number(year) - ROC_YEAR_OFFSET}/${month}` : ''],
      [getWeekdayX(getWeekday(date)) - 4, day],
      [228, firstLine],
    ];
    return [firstRow, ...wrappedLines.map((line): Row => [[248, line]])];
  });
}

/** With no `notes`, the PDF has only a drawing, as a scanned calendar has only a picture. */
export async function renderCalendarPdf(termId: string, notes: MockNote[]): Promise<Buffer> {
  const document = await createPdfDocument({ autoFirstPage: false });
  const headerRows: Row[] = [
    [[196, `${formatTermName(termId)}範例行事曆`]],
    [
      [34, '月份'],
      [67, '週次'],
      ...Array.from('一二三四五六日', (name, index): Row[0] => [getWeekdayX(index + 1), name]),
      [361, '記事事項'],
    ],
  ];

  const rows = buildRows(notes);
  if (rows.length === 0) document.addPage().rect(40, 40, 500, 700).fill('#DDDDDD');
  for (let offset = 0; offset < rows.length; offset += LINES_PER_PAGE) {
    document.addPage().fontSize(10);
    const pageRows = [...headerRows, ...rows.slice(offset, offset + LINES_PER_PAGE)];
    for (const [index, row] of pageRows.entries()) {
      for (const [x, text] of row) {
        document.text(text, x, 40 + index * LINE_HEIGHT, { lineBreak: false });
      }
    }
  }
  document.end();
  return buffer(document);
}
