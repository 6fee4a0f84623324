import {
  getCampusName,
  getRequirement,
  getSyllabusKey,
  listEnrollableCourses,
  type MockCourse,
} from '../data/courses';
import { buildClassId, COLLEGE_NAMES, getClassName, STUDY_YEARS, UNITS } from '../data/units';
import { readFields, type SchoolModule } from '../module';
import { renderAlert, renderForm, renderPage, renderSelect, renderTable } from './markup';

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

function renderOfferings(courses: MockCourse[]): string {
  const rows = courses.map(course => [
    getClassName(course.classId),
    course.code,
    course.category,
    course.name,
    course.nameEn,
    course.credits.toFixed(1),
    '學期',
    getRequirement(course),
    Math.max(course.credits, 2).toFixed(1),
    '55\u3000/\u300015\u3000/\u300033',
    getCampusName(course),
    course.cell,
    '',
    { html: `<td onclick="go_next('${getSyllabusKey(course)}')">教學綱要</a></td>` },
    '',
  ]);
  return renderPage(
    `<font color=darkred>(共${rows.length}筆)${renderTable(OFFERING_HEADERS, rows, 'id=list_table')}`,
  );
}

function renderClassTimetable(termId: string, classId: string): string {
  const termArguments = `'${termId.replace('-', "','")}'`;
  const rows = listEnrollableCourses(termId)
    // Class XS001400 stands for the general education courses of all years.
    .filter(course => course.classId.startsWith(classId.replace(/00$/, '')))
    .map(course => [
      course.code,
      course.name,
      '01',
      course.credits.toFixed(1),
      Math.max(course.credits, 2).toFixed(1),
      `【${getRequirement(course)}】`,
      '【學期】',
      getCampusName(course),
      course.cell,
      course.category,
      '不限',
      {
        html: `<td onclick="go_next(${termArguments},'${getSyllabusKey(course)}')"><u>教學綱要</u></td>`,
      },
    ]);
  return renderPage(
    `班級：『<font color='blue'>${getClassName(classId)}</font>』${renderTable(CLASS_HEADERS, rows)}`,
  );
}

export const lookupModule: SchoolModule = {
  menu: [
    { id: 'AG203', label: '科目與教師開課班級查詢', path: 'ag_pro/ag203.jsp' },
    { id: 'AG304', label: '班級課表查詢', path: 'ag_pro/ag304_01.jsp' },
  ],
  registerSisPages(sis) {
    sis.on('POST', ['/ag_pro/ag203.jsp', '/ag_pro/ag304_01.jsp'], async context => {
      const { dpt_id: collegeId } = await readFields(context);
      const units = UNITS.filter(unit => unit.collegeId === collegeId);
      const selects = [
        renderSelect('dpt_id', [['%', '所有學院'], ...Object.entries(COLLEGE_NAMES)], collegeId),
        renderSelect('unt_id', [
          ['%', '所有系所'],
          ...units.map((unit): [string, string] => [unit.id, unit.name]),
        ]),
      ];
      return context.html(
        renderPage(renderForm('', { uid: context.var.student.id }, selects.join(''))),
      );
    });

    sis.post('/ag_pro/ag203_1.jsp', async context => {
      const { yms_yms: term = '', unt_id: unitId = '%' } = await readFields(context);
      if (unitId === '%') return context.html(renderAlert('您所篩選的條件過大'));
      const courses = listEnrollableCourses(term.replace('#', '-'));
      return context.html(
        renderOfferings(courses.filter(course => course.classId.startsWith(unitId))),
      );
    });

    sis.post('/ag_pro/ag304_02.jsp', async context => {
      const { unt_id: unitId = '' } = await readFields(context);
      const cells = STUDY_YEARS.map(year => buildClassId(unitId, year)).map(
        classId => `<td><div onclick="go_next('${classId}')">${getClassName(classId)}</div></td>`,
      );
      return context.html(
        renderPage(`<table><tr>${cells.join('')}</tr><tr><td>&nbsp;</td></tr></table>`),
      );
    });

    sis.on(['GET', 'POST'], '/ag_pro/ag304_03.jsp', async context => {
      const { arg01 = '', arg02 = '', arg = '' } = await readFields(context);
      return context.html(renderClassTimetable(`${arg01}-${arg02}`, arg));
    });
  },
};
