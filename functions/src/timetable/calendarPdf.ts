import { AppError, buildSchoolDate, type SchoolDate } from '@nextbell/contract';
import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';

const MAX_PAGE_COUNT = 20;
/** In PDF points. Saturday's numbers sit about 2 points below the rest of their row. */
const POSITION_TOLERANCE = 4;

interface TextRun {
  text: string;
  x: number;
  y: number;
}

/** The runs of one printed line, from left to right. */
type Line = TextRun[];

/** The text that follows one `[07]` marker, with wrapped lines joined. */
export interface DayNote {
  date: SchoolDate;
  text: string;
}

function groupIntoLines(runs: TextRun[]): Line[] {
  const lines: Line[] = [];
  let lineY = Infinity;
  for (const run of runs.toSorted((first, second) => second.y - first.y)) {
    if (lineY - run.y > POSITION_TOLERANCE) {
      lines.push([]);
      lineY = run.y;
    }
    lines.at(-1)?.push(run);
  }
  return lines.map(line => line.toSorted((first, second) => first.x - second.x));
}

function joinRuns(runs: TextRun[]): string {
  return runs.map(run => run.text).join('');
}

async function extractPages(body: Buffer): Promise<Line[][]> {
  // Imported on first use, because PDF.js would slow every function's cold start.
  const { extractTextItems, getDocumentProxy } = await import('unpdf');
  try {
    const document = await getDocumentProxy(new Uint8Array(body), { verbosity: 0 });
    if (document.numPages > MAX_PAGE_COUNT) throw new Error(`more than ${MAX_PAGE_COUNT} pages`);
    const { items: pages } = await extractTextItems(document);
    await document.loadingTask.destroy();
    return pages.map(items =>
      groupIntoLines(
        items.map(({ str, x, y }) => ({ text: str.trim(), x, y })).filter(run => run.text !== ''),
      ),
    );
  } catch (error) {
    throw new AppError('page-unrecognized', `The file is not a calendar PDF: ${String(error)}`);
  }
}

/** Every page repeats the title and the header row above its part of the table. */
function listTableLines(page: Line[]): Line[] {
  return page.slice(page.findIndex(line => joinRuns(line).startsWith('月份')) + 1);
}

function parseDayNotes(lines: Line[]): DayNote[] {
  const markerXs = lines.flat().flatMap(run => (run.text.startsWith('[') ? [run.x] : []));
  const notesColumnX = Math.min(...markerXs) - POSITION_TOLERANCE;
  const notes: DayNote[] = [];
  let month = { year: 0, number: 0 };

  for (const line of lines) {
    const dateCells = joinRuns(line.filter(run => run.x < notesColumnX));
    const noteCell = joinRuns(line.filter(run => run.x >= notesColumnX));
    const isFootnote = /\p{Script=Han}{3}/u.test(dateCells);
    if (isFootnote) continue;

    const [, rocYear, monthNumber] = /^(\d{3})\/(\d{2})/.exec(dateCells) ?? [];
    if (rocYear) month = { year: Number(rocYear) + ROC_YEAR_OFFSET, number: Number(monthNumber) };

    const [, day, text = ''] = /^(?:\[(\d{1,2})\])?(.*)/.exec(noteCell) ?? [];
    if (day === undefined) {
      const previousNote = notes.at(-1);
      if (previousNote) previousNote.text += text;
      continue;
    }
    const date = buildSchoolDate(month.year, month.number, Number(day));
    if (!date) throw new AppError('page-unrecognized', `Note [${day}] has no valid date`);
    notes.push({ date, text });
  }
  return notes;
}

/** Reads the table by position, because the PDF's text order does not follow its rows. */
export async function readCalendarPdf(body: Buffer): Promise<{ termId: string; notes: DayNote[] }> {
  const pages = await extractPages(body);
  const text = joinRuns(pages.flat(2));
  if (!/\p{Script=Han}/u.test(text)) {
    throw new AppError('page-unrecognized', 'The PDF has no readable text; it may be a scan');
  }
  const [, year, termNumber] = /(\d{3})\s*學年度第\s*([12])\s*學期/.exec(text) ?? [];
  if (!year || !termNumber || !text.includes('行事曆')) {
    throw new AppError('page-unrecognized', 'The PDF has no calendar title with a term');
  }
  return { termId: `${year}-${termNumber}`, notes: parseDayNotes(pages.flatMap(listTableLines)) };
}
