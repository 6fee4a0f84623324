import { curricula } from '@nextbell/contract/campus/scienceCurricula';
import { expect, test } from 'vitest';
import { loadSampleJson } from './samples';

const handbooks = loadSampleJson('campus/curriculum-science.json').programmes.flatMap(programme =>
  programme.entryYears.map(entryYear => ({ ...programme, entryYear })),
);

test.each(handbooks)('$programme $entryYear has the handbook’s courses', handbook => {
  const { programme, entryYear, requiredCourses, compulsoryElectives = {} } = handbook;
  const expectedLists = Object.values(
    handbook.compulsoryElectivesByField ?? [compulsoryElectives],
  ).map(electives => [requiredCourses, electives]);

  const lists = curricula
    .filter(item => item.departmentPattern.test(programme) && item.entryYears.includes(entryYear))
    .map(item => [item.requiredCourses, item.compulsoryElectives]);

  expect(lists).toEqual(expect.arrayContaining(expectedLists));
});
