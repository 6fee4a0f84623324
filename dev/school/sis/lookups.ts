import type { LookupEntry } from '@nextbell/contract/lookups';
import { readFields, type SchoolModule } from '../module';
import {
  GENERAL_EDUCATION_CLASS_ID,
  type CatalogCourse,
  type CatalogUnit,
  type CourseList,
  type MockCatalog,
} from '../planning/catalog';
import { getCatalog } from '../planning/getCatalog';
import {
  renderClassTimetable,
  renderOfferings,
  renderRoomTimetable,
  renderTeacherTimetable,
} from '../planning/lookupPages';
import { renderAlert, renderForm, renderPage, renderSelect } from './markup';

interface LookupRequest {
  termId: string;
  catalog: MockCatalog;
  studentId: string;
  fields: Record<string, string | undefined>;
}

function toOptions(entries: LookupEntry[]): [string, string][] {
  return entries.map(({ id, name }) => [id, name]);
}

function findCourses(lists: CourseList[], id: string | undefined): CatalogCourse[] {
  return lists.find(list => list.id === id)?.courses ?? [];
}

function renderSelectPage({ studentId }: LookupRequest, ...selects: string[]): string {
  return renderPage(renderForm('', { uid: studentId }, selects.join('')));
}

function renderUnitSelector(request: LookupRequest, units: CatalogUnit[]): string {
  const collegeId = request.fields.dpt_id;
  const colleges = Object.entries(request.catalog.collegeNames).filter(([id]) =>
    units.some(unit => unit.collegeId === id),
  );
  return renderSelectPage(
    request,
    renderSelect('dpt_id', [['%', '所有學院'], ...colleges], collegeId),
    renderSelect('unt_id', [
      ['%', '所有系所'],
      ...toOptions(units.filter(unit => unit.collegeId === collegeId)),
    ]),
  );
}

const PAGES: Record<string, (request: LookupRequest) => string> = {
  ag203: request =>
    renderUnitSelector(
      request,
      request.catalog.units.filter(unit => unit.offerings !== null),
    ),
  ag203_1({ catalog, fields }) {
    const offerings = catalog.units.find(({ id }) => id === fields.unt_id)?.offerings;
    return offerings ? renderOfferings(offerings) : renderAlert('您所篩選的條件過大');
  },

  ag304_01: request => renderUnitSelector(request, request.catalog.units),
  ag304_02({ catalog, fields }) {
    const classes = catalog.units.find(({ id }) => id === fields.unt_id)?.classes ?? [];
    const cells = classes.map(
      ({ id, name }) => `<td><div onclick="go_next('${id}')">${name}</div></td>`,
    );
    return renderPage(`<table><tr>${cells.join('')}</tr><tr><td>&nbsp;</td></tr></table>`);
  },
  ag304_03({ termId, catalog, fields }) {
    if (fields.arg === GENERAL_EDUCATION_CLASS_ID)
      return renderClassTimetable(termId, '通識', catalog.generalEducation);
    const schoolClass = catalog.units
      .flatMap(unit => unit.classes)
      .find(({ id }) => id === fields.arg);
    return renderClassTimetable(termId, schoolClass?.name ?? '', schoolClass?.courses ?? []);
  },

  ag300_01(request) {
    const { teacherUnits } = request.catalog;
    const teachers = teacherUnits.find(({ id }) => id === request.fields.unit)?.teachers ?? [];
    return renderSelectPage(
      request,
      renderSelect('unit', toOptions(teacherUnits)),
      renderSelect('tea_str1', toOptions(teachers)),
    );
  },
  ag300_02: ({ catalog, fields }) =>
    renderTeacherTimetable(
      findCourses(
        catalog.teacherUnits.flatMap(unit => unit.teachers),
        fields.tea_str1,
      ),
    ),

  ag302_01: request =>
    renderSelectPage(request, renderSelect('room_id', toOptions(request.catalog.rooms))),
  ag302_02: ({ catalog, fields }) =>
    renderRoomTimetable(findCourses(catalog.rooms, fields.room_id)),
};

export const lookupModule: SchoolModule = {
  menu: [
    { id: 'AG203', label: '科目與教師開課班級查詢', path: 'ag_pro/ag203.jsp' },
    { id: 'AG304', label: '班級課表查詢', path: 'ag_pro/ag304_01.jsp' },
    { id: 'AG300', label: '教師課表查詢', path: 'ag_pro/ag300_01.jsp' },
    { id: 'AG302', label: '教室課表查詢', path: 'ag_pro/ag302_01.jsp' },
  ],
  registerSisPages(sis) {
    for (const [name, renderLookupPage] of Object.entries(PAGES)) {
      sis.on(['GET', 'POST'], `/ag_pro/${name}.jsp`, async context => {
        const { state, student } = context.var;
        const fields = await readFields(context);
        const termId = fields.yms_yms?.replace('#', '-') ?? [fields.arg01, fields.arg02].join('-');
        return context.html(
          renderLookupPage({
            termId,
            fields,
            studentId: student.id,
            catalog: getCatalog(state, termId),
          }),
        );
      });
    }
  },
};
