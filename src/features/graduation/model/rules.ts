import type { Profile } from '@nextbell/contract';
import {
  getUniversityRules,
  LANGUAGE_FIELD_ID,
  SERVICE_LEARNING,
  type CourseList,
  type Curriculum,
  type GeneralField,
  type Threshold,
  type UniversityRules,
} from '@nextbell/contract/campus/curricula';
import { curricula } from '@nextbell/contract/campus/scienceCurricula';
import { getCourseKey } from '@nextbell/contract/grades';
import { uniqBy } from 'es-toolkit/array';
import { sumCredits } from '@/shared/schedule/credits';
import { OWN_CURRICULUM_ID, type AuditSettings } from './settings';

export const CREDIT_CATEGORIES = ['required', 'elective', 'genEd', 'free'] as const;
export type CreditCategory = (typeof CREDIT_CATEGORIES)[number];

const POSTGRADUATE_PATTERN = /碩|博士/;
/** The university-wide rules cover bachelor's degrees only. */
const NO_UNIVERSITY_RULES: UniversityRules = {
  totalCredits: 0,
  studyYears: 0,
  languageCourses: {},
  generalFields: [],
  flexibleGeneralCredits: 0,
  thresholds: [],
};

export interface RequiredCourse {
  /** Any one of these satisfies the requirement. */
  names: string[];
  keys: string[];
  /** Null for a course that the student entered. */
  credits: number | null;
  /** `required`, `elective` or a general-education field's id. */
  group: string;
}

export interface Rules {
  entryYear: number;
  /** Null if the student's own figures, or only the university-wide rules, apply. */
  curriculum: Curriculum | null;
  hasOwnRules: boolean;
  /** 0 if unknown. */
  studyYears: number;
  totalCredits: number;
  creditsByCategory: Record<CreditCategory, number>;
  generalFields: GeneralField[];
  flexibleGeneralCredits: number;
  requiredCourses: RequiredCourse[];
  thresholds: Threshold[];
}

export function listCurricula(entryYear: number): Curriculum[] {
  return curricula.filter(curriculum => curriculum.entryYears.includes(entryYear));
}

/** A department with several tracks has no curriculum until the student chooses one. */
function findCurriculum(
  entryYear: number,
  department: string,
  chosenId: string | null,
): Curriculum | null {
  if (chosenId === OWN_CURRICULUM_ID) return null;
  const candidates = listCurricula(entryYear);
  const matches = candidates.filter(({ departmentPattern }) => departmentPattern.test(department));
  const onlyMatch = matches.length === 1 ? matches[0] : undefined;
  return candidates.find(({ id }) => id === chosenId) ?? onlyMatch ?? null;
}

function toRequiredCourse(name: string, credits: number | null, group: string): RequiredCourse {
  const names = name.split('|');
  return { names, keys: names.map(getCourseKey), credits, group };
}

function toRequiredCourses(list: CourseList | undefined, group: string): RequiredCourse[] {
  return Object.entries(list ?? {}).map(([name, credits]) =>
    toRequiredCourse(name, credits, group),
  );
}

export function resolveRules(
  profile: Profile | null,
  inferredEntryYear: number,
  settings: AuditSettings,
): Rules {
  const entryYear = settings.entryYear ?? inferredEntryYear;
  const department = profile?.department ?? '';
  const isPostgraduate = POSTGRADUATE_PATTERN.test(profile?.program ?? '');
  const university = isPostgraduate
    ? NO_UNIVERSITY_RULES
    : getUniversityRules(entryYear, department);
  const curriculum = isPostgraduate
    ? null
    : findCurriculum(entryYear, department, settings.curriculumId);
  const ownRules = curriculum ? null : settings.ownRules;

  const { requiredCredits: required = 0, electiveCredits: elective = 0 } =
    curriculum ?? ownRules ?? {};
  const genEd = sumCredits(university.generalFields) + university.flexibleGeneralCredits;
  const assignedCredits = required + elective + genEd;
  const totalCredits = Math.max(ownRules?.totalCredits ?? university.totalCredits, assignedCredits);
  const needsServiceLearning =
    curriculum !== null && entryYear <= curriculum.lastServiceLearningYear;
  const requiredCourses = [
    ...toRequiredCourses(curriculum?.requiredCourses, 'required'),
    ...toRequiredCourses(curriculum?.compulsoryElectives, 'elective'),
    ...(ownRules?.requiredCourseNames ?? []).map(name => toRequiredCourse(name, null, 'required')),
    ...toRequiredCourses(university.languageCourses, LANGUAGE_FIELD_ID),
  ];

  return {
    entryYear,
    curriculum,
    hasOwnRules: ownRules !== null,
    studyYears: university.studyYears,
    totalCredits,
    creditsByCategory: { required, elective, genEd, free: totalCredits - assignedCredits },
    generalFields: university.generalFields,
    flexibleGeneralCredits: university.flexibleGeneralCredits,
    requiredCourses: uniqBy(requiredCourses, course => course.keys.join()),
    thresholds: [
      ...university.thresholds,
      ...(needsServiceLearning ? [SERVICE_LEARNING] : []),
      ...(curriculum?.thresholds ?? []),
    ],
  };
}
