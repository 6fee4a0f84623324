import { escapeText } from 'entities';
import { renderPage, renderTable } from '../sis/markup';
import { findSyllabus, type MockTextbook } from './syllabuses';

function formatCitations(books: MockTextbook[]): string {
  return books
    .map(
      ({ author, title, isbn }, index) =>
        `${index + 1}. ${author}，《${title}》，範例出版社，ISBN ${isbn}`,
    )
    .join('\n');
}

/** Assumed layout: label and value pairs, followed by a table of weeks. */
export function renderSyllabus(courseName: string): string {
  const syllabus = findSyllabus(courseName);
  if (!syllabus) return renderPage('<font color=red>查無教學綱要資料!');
  const fields = {
    科目名稱: courseName,
    '教學目標<br>Objectives': syllabus.objectives,
    '請益時間<br>Office Hours': syllabus.officeHours,
    '評量方式<br>Grading': syllabus.grading,
    '教科書<br>Textbooks': formatCitations(syllabus.textbooks) || '自編講義',
    '參考書目<br>References': formatCitations(syllabus.references) || '無',
  };
  const fieldRows = Object.entries(fields).map(
    ([label, value]) =>
      `<tr><td>${label}</td><td>${escapeText(value).replaceAll('\n', '<br>')}</td></tr>`,
  );
  const weekRows = syllabus.topics.split('|').map((topic, index) => [`第${index + 1}週`, topic]);
  return renderPage(
    `<table border=1>${fieldRows.join('')}</table>${renderTable(['週次', '教學進度'], weekRows)}`,
  );
}
