import { calendar } from '@nextbell/contract/campus/calendar';
import type { SchoolApp } from '../module';
import { defineStateSlice } from '../state';
import { listCalendarNotes, MOCK_TERMS } from './calendarNotes';
import { renderCalendarPdf } from './calendarPdf';

export const CALENDAR_INDEX_PATH = '/adeva/p/412-1061-73.php';
const PDF_DIRECTORY = '/adeva/var/file/1061/img';

/** Set through `POST /control/calendar`. */
const getCalendarConfig = defineStateSlice(() => ({
  termIds: calendar.terms.map(term => term.id),
  /** These terms' PDFs have no text. */
  scannedTermIds: [] as string[],
}));

// Embedding the font takes longer than the rest of a request.
const pdfByTermId = new Map<string, Promise<Buffer>>();

function renderLink(termId: string): string {
  const [year = '', termNumber] = termId.split('-');
  const text = `本校 <span>${year}</span> 學年度${termNumber === '1' ? '上' : '下'}學期行事曆`;
  return `<p><a href="${PDF_DIRECTORY}/${termId}.pdf">${text}</a></p>`;
}

export function registerCalendarRoutes(app: SchoolApp): void {
  app.post('/control/calendar', async context =>
    context.json(
      Object.assign(getCalendarConfig(context.var.state), await context.req.json<object>()),
    ),
  );

  app.get(CALENDAR_INDEX_PATH, context => {
    const links = getCalendarConfig(context.var.state).termIds.map(renderLink);
    return context.html(`<html><body><div id="Dyn_2_2">${links.join('')}</div></body></html>`);
  });

  app.get(`${PDF_DIRECTORY}/:fileName`, async context => {
    const term = MOCK_TERMS.find(({ id }) => `${id}.pdf` === context.req.param('fileName'));
    if (!term) return context.notFound();
    const textPdf = pdfByTermId.get(term.id) ?? renderCalendarPdf(term.id, listCalendarNotes(term));
    pdfByTermId.set(term.id, textPdf);
    const isScanned = getCalendarConfig(context.var.state).scannedTermIds.includes(term.id);
    const pdf = await (isScanned ? renderCalendarPdf(term.id, []) : textPdf);
    return context.body(new Uint8Array(pdf), 200, { 'Content-Type': 'application/pdf' });
  });
}
