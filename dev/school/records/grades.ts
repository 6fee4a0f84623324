import { getRequirement, type MockCourse } from '../data/courses';
import { listEnrolledCourses, type Student } from '../data/students';
import { renderPage, renderTable } from '../sis/markup';
import type { SchoolState } from '../state';
import { getRecordsConfig, getToday, type GradeStage } from './config';

const OPEN_TERM_ID = '115-1';
const CLASS_SIZE = 46;
const HEADERS = [
  '項次',
  '科目名稱',
  '學分數',
  '授課時數',
  '必選修',
  '開課別',
  '期中成績',
  '學期成績',
  '備註',
];

/** By term, then by selection code. */
// prettier-ignore
const FINAL_MARKS: Record<string, Record<string, string> | undefined> = {
  '113-1': { '0101': '82', '0102': '80', '0103': '68', '0104': '78', '0105': '80', '0106': '85', '0107': '81', '0108': '84', '0109': '通過' },
  '113-2': { '0101': '92', '0102': '84', '0103': '45', '0104': '86', '0105': '88', '0106': '90', '0107': '84', '0108': '91', '0109': '90' },
  '114-1': { '0101': '78', '0102': '84', '0103': '75', '0104': '80', '0105': '86', '0106': '83', '0107': '82', '0108': '79', '0109': '85' },
  '114-2': { '0101': '95', '0102': '88', '0103': '54', '0104': '通過', '0105': '84', '0106': '82', '0107': '86', '0108': '87', '0109': '88' },
  '115-1': {
    '0101': '90', '0102': '83', '0103': '71', '0104': '86', '0105': '64', '0106': '88', '0107': '74', '0108': '93', '0109': '92',
    '0201': '88', '0202': '91', '0203': '72', '0204': '80', '0205': '84', '0206': '86',
    '0301': '87.5', '0302': '停修', '0303': '59', '0304': '60', '0305': '抵免', '0306': 'P', '0307': '免', '0308': '100', '0309': '緩考', '': '0',
  },
};
// prettier-ignore
const MIDTERM_MARKS: Record<string, string> = {
  '0101': '86', '0102': '78', '0104': '81', '0105': '52', '0107': '56', '0108': '92',
  '0201': '84', '0202': '90', '0203': '58', '0303': '48', '0304': '66',
};
/** Teachers of these courses examine before the midterm week. */
const EARLY_MIDTERM_CODES = ['0107', '0108'];
const RANK_BY_TERM: Record<string, number> = {
  '113-1': 19,
  '113-2': 12,
  '114-1': 14,
  '114-2': 7,
  '115-1': 11,
};

export interface MockGrade {
  course: MockCourse;
  midterm: string;
  final: string;
}

function getStage(state: SchoolState, termId: string): GradeStage {
  if (termId !== OPEN_TERM_ID) return termId < OPEN_TERM_ID ? 'final' : 'early';
  const { gradeStage } = getRecordsConfig(state);
  if (gradeStage) return gradeStage;
  const today = getToday(state);
  if (today >= '2027-01-18') return 'final';
  return today >= '2026-11-09' ? 'midterm' : 'early';
}

export function listGrades(state: SchoolState, student: Student, termId: string): MockGrade[] {
  const stage = getStage(state, termId);
  return listEnrolledCourses(student, termId).map(course => {
    const hasMidterm =
      termId === OPEN_TERM_ID && (stage !== 'early' || EARLY_MIDTERM_CODES.includes(course.code));
    return {
      course,
      midterm: hasMidterm ? (MIDTERM_MARKS[course.code] ?? '') : '',
      final: stage === 'final' ? (FINAL_MARKS[termId]?.[course.code] ?? '') : '',
    };
  });
}

function renderSummary(termId: string, grades: MockGrade[]): string {
  const scored = grades.filter(({ final }) => /^[\d.]+$/.test(final));
  const credits = scored.reduce((sum, { course }) => sum + course.credits, 0);
  const points = scored.reduce((sum, { course, final }) => sum + course.credits * Number(final), 0);
  const items =
    credits === 0
      ? ['操行成績：0', '總平均：', '班名次/班人數：/']
      : [
          '操行成績：87',
          `總平均：${(points / credits).toFixed(2)}`,
          `班名次/班人數：${RANK_BY_TERM[termId] ?? 1}/${CLASS_SIZE}`,
        ];
  // Assumed: no capture shows where, or whether, the school states a release date.
  if (termId === OPEN_TERM_ID) items.push('成績公布日期：116/01/18');
  return `<caption><div>${items.join('\u3000'.repeat(4))}\u3000</div></caption>`;
}

export function renderGradeTable(termId: string, grades: MockGrade[]): string {
  const rows = grades.map(({ course, midterm, final }, index) => [
    String(index + 1),
    course.name,
    course.credits.toFixed(1),
    (course.credits || 2).toFixed(1),
    `【${getRequirement(course)}】`,
    '【學期】',
    midterm || '*',
    final,
    '',
  ]);
  return renderPage(
    renderTable(HEADERS, rows).replace('<tr', `${renderSummary(termId, grades)}<tr`),
  );
}

export function renderGrades(state: SchoolState, student: Student, termId: string): string {
  const grades = listGrades(state, student, termId);
  if (grades.length === 0) return renderPage('<font color=red>目前無學生個人成績資料');
  if (getStage(state, termId) === 'survey') return renderPage('請先完成教學評量，始可查詢成績。');
  return renderGradeTable(termId, grades);
}
