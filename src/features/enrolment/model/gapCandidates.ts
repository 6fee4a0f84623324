import type { Offering } from '@nextbell/contract/offerings';
import { t } from 'i18next';
import { findFilledGap, type GraduationGaps } from '@/features/graduation';
import { localizeText } from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';

export interface OpenGap {
  title: string;
  /** What is still missing after the trial courses. */
  description: string;
  candidates: Offering[];
}

interface CreditGap {
  missing: number;
  trial: number;
}

function isUnfilled({ missing, trial }: CreditGap): boolean {
  return missing > trial;
}

function describeCreditGap({ missing, trial }: CreditGap): string {
  return t('enrolment.gaps.credits', { count: missing - trial });
}

/** The gaps that the trial courses leave, each with the `offerings` that would fill it. */
export function listOpenGaps(
  gaps: GraduationGaps,
  offerings: Offering[],
  departmentCourseIds: ReadonlySet<string>,
): OpenGap[] {
  const noGaps = { ...gaps, courses: [], fields: [] };
  const listFillingOfferings = (singleGap: GraduationGaps): Offering[] =>
    offerings.filter(
      ({ name, categoryName }) =>
        findFilledGap(singleGap, { name, category: categoryName }) !== null,
    );

  const courseGaps = gaps.courses
    .filter(course => course.standing === 'missing')
    .map(course => ({
      title: formatCourseName(course),
      description: t('offerings.category.required'),
      candidates: listFillingOfferings({ ...noGaps, courses: [course] }),
    }));
  const fieldGaps = gaps.fields.filter(isUnfilled).map(field => ({
    title: localizeText(field.name),
    description: describeCreditGap(field),
    candidates: listFillingOfferings({ ...noGaps, fields: [field] }),
  }));
  // Required and general credits are already listed, by course and by field.
  const electiveGaps = gaps.categories
    .filter(gap => isUnfilled(gap) && (gap.category === 'elective' || gap.category === 'free'))
    .map(gap => ({
      title: t(gap.category === 'elective' ? 'enrolment.gaps.elective' : 'enrolment.gaps.free'),
      description: describeCreditGap(gap),
      candidates: offerings.filter(
        ({ id, category, credits }) =>
          category === 'elective' &&
          credits > 0 &&
          (gap.category === 'free' || departmentCourseIds.has(id)),
      ),
    }));
  return [...courseGaps, ...fieldGaps, ...electiveGaps];
}
