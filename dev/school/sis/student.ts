import { getCampusName, getRequirement } from '../data/courses';
import { listEnrolledCourses, type Student } from '../data/students';
import { getClassName, UNITS } from '../data/units';
import { readFields, type SchoolModule } from '../module';
import { renderPage, renderTable } from './markup';

function renderProfile(student: Student): string {
  const department = UNITS.find(({ id }) => student.classId.startsWith(id))?.name ?? '';
  const values = {
    學制: '學士班',
    科系: department,
    班級: getClassName(student.classId),
    學號: student.id,
    姓名: student.name,
  };
  const cells = Object.entries(values).map(
    ([label, value]) => `<td>${label.charAt(0)}\u3000\u3000${label.charAt(1)}：${value}</td>`,
  );
  return renderPage(`<table><tr><td><table><tr>${cells.join('')}</tr></table></td></tr></table>`);
}

/** Assumed layout: the vendor's course list with this school's merged teacher/time/room cell. */
function renderTimetable(student: Student, termId: string): string {
  const courses = listEnrolledCourses(student, termId);
  if (courses.length === 0) return renderPage('<font color=red>學生目前無選課資料!');
  const headers = [
    '選課代碼',
    '科目名稱',
    '班級',
    '分組',
    '學分',
    '必選修',
    '校區',
    '上課教師/時間/教室',
  ];
  const rows = courses.map(course => [
    course.code,
    course.name,
    getClassName(course.classId),
    '01',
    course.credits.toFixed(1),
    `【${getRequirement(course)}】`,
    getCampusName(course),
    course.cell,
  ]);
  return renderPage(renderTable(headers, rows));
}

export const studentModule: SchoolModule = {
  menu: [
    { id: 'AG003', label: '學籍資料查詢', path: 'ag_pro/ag003.jsp' },
    { id: 'AG222', label: '個人課表查詢', path: 'ag_pro/ag222.jsp', isPerTerm: true },
  ],
  registerSisPages(sis) {
    sis.post('/ag_pro/ag003.jsp', context => context.html(renderProfile(context.var.student)));
    sis.post('/ag_pro/ag222.jsp', async context => {
      const { yms = '' } = await readFields(context);
      return context.html(renderTimetable(context.var.student, yms.replace(',', '-')));
    });
  },
};
