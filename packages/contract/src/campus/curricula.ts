import type { LocalizedText } from '../text';

// The figures are a student project's reading of the school's yearly handbooks.

/** Course name to credits. `a|b` means either course. */
export type CourseList = Record<string, number>;

/** A requirement without credits. It is counted from passed courses if it has a `pattern`. */
export interface Threshold {
  id: string;
  name: LocalizedText;
  counter?: {
    /** Tested against a course's name and its category in the offerings. */
    pattern: RegExp;
    requiredCount: number;
    /** Whether passing one course in several terms counts several times. */
    countsRepeats: boolean;
  };
}

export interface GeneralField {
  id: string;
  /** `zh` is part of the field's category in the offerings. */
  name: LocalizedText;
  credits: number;
}

/** The rules that apply to every bachelor's programme. */
export interface UniversityRules {
  totalCredits: number;
  studyYears: number;
  languageCourses: CourseList;
  generalFields: GeneralField[];
  /** General-education credits that can come from any field but the languages. */
  flexibleGeneralCredits: number;
  thresholds: Threshold[];
}

export interface Curriculum {
  /** Stable across entry years, because the student's choice refers to it. */
  id: string;
  /** Matches the department's name on the profile page. */
  departmentPattern: RegExp;
  name: LocalizedText;
  entryYears: number[];
  requiredCredits: number;
  electiveCredits: number;
  requiredCourses: CourseList;
  /** Must be passed, but count as electives. */
  compulsoryElectives: CourseList;
  /** The last entry year that must complete service learning. */
  lastServiceLearningYear: number;
  thresholds: Threshold[];
}

export const LANGUAGE_FIELD_ID = 'language';
/** The entry years whose university-wide rules are known. */
export const KNOWN_ENTRY_YEARS = [111, 112, 113, 114, 115];

export const SERVICE_LEARNING: Threshold = {
  id: 'serviceLearning',
  name: { zh: '服務學習', en: 'Service learning' },
  counter: { pattern: /服務學習/, requiredCount: 2, countsRepeats: true },
};
const PHYSICAL_EDUCATION: Threshold = {
  id: 'physicalEducation',
  name: { zh: '四門不同的體育課', en: 'Four different PE courses' },
  counter: { pattern: /^體育(類|[(（:：]|$)/, requiredCount: 4, countsRepeats: false },
};
const GUIDANCE: Threshold = {
  id: 'guidance',
  name: { zh: '大學生活學習與輔導', en: 'University Life and Guidance' },
  counter: { pattern: /大學生活學習與輔導/, requiredCount: 8, countsRepeats: true },
};
const IT_COURSE: Threshold = {
  id: 'itCourse',
  name: { zh: '一門資訊應用與設計課程', en: 'One listed IT course' },
};
const PE_EXEMPT_DEPARTMENT_PATTERN = /運動|體育|舞蹈/;
const IT_EXEMPT_DEPARTMENT_PATTERN = /資訊科學/;

export function getUniversityRules(entryYear: number, department: string): UniversityRules {
  const hasThirdEnglish = entryYear >= 112;
  return {
    totalCredits: 128,
    studyYears: 4,
    languageCourses: {
      '國文(一)': 2,
      '國文(二)': 2,
      '英文(一)': 2,
      '英文(二)': 2,
      ...(hasThirdEnglish && { '英文(三)': 2 }),
    },
    generalFields: [
      {
        id: LANGUAGE_FIELD_ID,
        name: { zh: '國文與英文', en: 'Chinese and English' },
        credits: hasThirdEnglish ? 10 : 8,
      },
      { id: 'arts', name: { zh: '藝術與美感', en: 'Arts and aesthetics' }, credits: 4 },
      {
        id: 'humanities',
        name: { zh: '人文與文化思考', en: 'Humanities and culture' },
        credits: 4,
      },
      {
        id: 'society',
        name: { zh: '公民素養與社會探索', en: 'Citizenship and society' },
        credits: 4,
      },
      {
        id: 'science',
        name: { zh: '自然、生命與科技', en: 'Nature, life and technology' },
        credits: 4,
      },
      { id: 'common', name: { zh: '共同選修', en: 'Common elective' }, credits: 2 },
    ],
    flexibleGeneralCredits: hasThirdEnglish ? 0 : 2,
    thresholds: [
      ...(PE_EXEMPT_DEPARTMENT_PATTERN.test(department) ? [] : [PHYSICAL_EDUCATION]),
      GUIDANCE,
      ...(IT_EXEMPT_DEPARTMENT_PATTERN.test(department) ? [] : [IT_COURSE]),
    ],
  };
}
