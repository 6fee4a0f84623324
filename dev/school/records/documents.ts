import { arrayBuffer as readArrayBuffer } from 'node:stream/consumers';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { TERM_IDS } from '../data/courses';
import { listEnrolledCourses } from '../data/students';
import { getClassName } from '../data/units';
import type { SchoolApp, SchoolContext } from '../module';
import { createPdfDocument } from '../pdfDocument';
import { renderAlert, renderForm, renderPage } from '../sis/markup';
import { getToday } from './config';
import { listGrades } from './grades';

async function respondWithPdf(
  context: SchoolContext,
  title: string,
  lines: string[],
): Promise<Response> {
  const { id, name, classId } = context.var.student;
  const document = await createPdfDocument({ margin: 56 });
  document.fontSize(22).text(`範例大學 ${title}`, { align: 'center' }).moveDown();
  document
    .fontSize(12)
    .text(`姓名：${name}  學號：${id}  班級：${getClassName(classId)}`)
    .moveDown();
  document.text(lines.join('\n')).moveDown();
  document.fillColor('gray').text('本文件為虛構範例，不具任何效力。').end();
  return context.body(await readArrayBuffer(document), 200, { 'Content-Type': 'application/pdf' });
}

function getCurrentTermId(context: SchoolContext): string {
  return getOfficialTermId(getToday(context.var.state));
}

/** One document for each known way of serving a PDF: a link, an embedded object and the response. */
export function registerDocumentPages(sis: SchoolApp): void {
  sis.post('/ag_pro/ag102.jsp', context => {
    const confirmForm = renderForm(
      'ag102_confirm.jsp',
      {},
      '<input type=submit value=成績確認沒問題>',
    );
    return context.html(renderPage(`${confirmForm}<a href="/utaipei/pdf/transcript.pdf">下載</a>`));
  });
  sis.all('/ag_pro/ag102_confirm.jsp', context => context.html(renderAlert('成績已確認')));
  sis.get('/pdf/transcript.pdf', context => {
    const lines = TERM_IDS.flatMap(termId =>
      listGrades(context.var.state, context.var.student, termId)
        .filter(grade => grade.final !== '')
        .map(({ course, final }) => `${termId}  ${course.name}  ${course.credits} 學分  ${final}`),
    );
    return respondWithPdf(context, '歷年成績單', ['[WEB參考用]', ...lines]);
  });

  sis.post('/ag_pro/ag225.jsp', context =>
    context.html(renderPage('<object id="pdf1" data="../pdf/certificate.pdf"></object>')),
  );
  sis.get('/pdf/certificate.pdf', context =>
    respondWithPdf(context, '在學證明', [
      `該生於 ${getCurrentTermId(context)} 學期在學，特此證明。`,
    ]),
  );

  sis.post('/ag_pro/ag230.jsp', context => {
    const courses = listEnrolledCourses(context.var.student, getCurrentTermId(context));
    const lines = courses.map(({ code, name, credits }) => `${code}  ${name}  ${credits} 學分`);
    return respondWithPdf(context, '選課確認單', lines);
  });
}
