import { renderPage, renderTable, type Cell } from '../sis/markup';
import { listTeacherNames, type CatalogCourse } from './catalog';

// prettier-ignore
const OFFERING_HEADERS = [
  '班 &nbsp;級<br>Class', '選課代號<br>Course Code', '類 &nbsp;別<br>Category', '科 &nbsp;目', 'Course Name',
  '學分數<br>Credit', '開課別', '必/選修', '授課時數', '人數<br>上限/下限/已選', '校區<br>Campus',
  '授課教師/上課時間/教室', '合班班級', '教學綱要<br>Syllabus', '備註',
];
// prettier-ignore
const CLASS_HEADERS = [
  '選課代碼', '科目', '分組', '學分', '時數', '必選修', '開課別', '校區', '上課教師/時間/教室', '領域類', '限制性別', '教學綱要',
];
/** Assumed. Only the first three columns, and those from index 8, are known on the room and teacher pages. */
const LOOKUP_HEADERS = ['選課代碼', '科目', '班級', '分組', '學分', '時數', '必選修', '開課別'];

function formatCredits({ credits }: CatalogCourse): string {
  return Number.isNaN(credits) ? '' : credits.toFixed(1);
}

function formatHours(course: CatalogCourse): string {
  return formatCredits({ ...course, credits: Math.max(course.credits, 2) });
}

export function renderOfferings(courses: CatalogCourse[]): string {
  const rows = courses.map(course => [
    course.className,
    course.code,
    course.category,
    course.name,
    course.nameEn,
    formatCredits(course),
    '學期',
    course.requirement,
    formatHours(course),
    course.seats.join('\u3000/\u3000'),
    course.campus,
    course.cell,
    '',
    { html: `<td onclick="go_next('${course.syllabusKey}')">教學綱要</a></td>` },
    course.note,
  ]);
  return renderPage(
    `<font color=darkred>(共${rows.length}筆)${renderTable(OFFERING_HEADERS, rows, 'id=list_table')}`,
  );
}

function listCreditCells(course: CatalogCourse): Cell[] {
  return [
    '01',
    formatCredits(course),
    formatHours(course),
    `【${course.requirement}】`,
    '【學期】',
  ];
}

export function renderClassTimetable(
  termId: string,
  className: string,
  courses: CatalogCourse[],
): string {
  const termArguments = `'${termId.replace('-', "','")}'`;
  const rows = courses.map(course => [
    course.code,
    course.name,
    ...listCreditCells(course),
    course.campus,
    course.cell,
    course.category,
    '不限',
    {
      html: `<td onclick="go_next(${termArguments},'${course.syllabusKey}')"><u>教學綱要</u></td>`,
    },
  ]);
  return renderPage(
    `班級：『<font color='blue'>${className}</font>』${renderTable(CLASS_HEADERS, rows)}`,
  );
}

function renderLookupTimetable(
  courses: CatalogCourse[],
  lastHeaders: string[],
  listLastCells: (course: CatalogCourse) => Cell[],
): string {
  const rows = courses.map(course => [
    course.code,
    course.name,
    course.className,
    ...listCreditCells(course),
    ...listLastCells(course),
  ]);
  return renderPage(`<form>${renderTable([...LOOKUP_HEADERS, ...lastHeaders], rows)}</form>`);
}

export function renderTeacherTimetable(courses: CatalogCourse[]): string {
  return renderLookupTimetable(courses, ['校區', '上課教師/時間/教室'], course => [
    course.campus,
    course.cell,
  ]);
}

export function renderRoomTimetable(courses: CatalogCourse[]): string {
  return renderLookupTimetable(courses, ['上課時間', '授課教師'], course => [
    [...new Set(course.cell.match(/\([一二三四五六日]\) ?\d[\d,-]*/g))].join(' '),
    listTeacherNames(course).join(','),
  ]);
}
