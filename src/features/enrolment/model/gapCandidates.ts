import { getCourseKey } from '@nextbell/contract/grades';
import type { Offering } from '@nextbell/contract/offerings';
import { t } from 'i18next';
import type { CreditGap, GraduationGaps } from '@/features/graduation';
import { localizeText } from '@/shared/i18n/format';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { formatCourseName } from '@/shared/schedule/format';

export interface OpenGap {
  title: string;
  /** Whether `title` is a course's name rather than the app's own text. */
  isCourse?: boolean;
  /** What is still missing after the trial courses. */
  description: string;
  candidates: Offering[];
}

/** Memoized, because the gaps are listed again for each part of the catalog that arrives. */
const getOfferingKey = memoizeByKey((offering: Offering) => getCourseKey(offering.name));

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
  const eligibleOfferings = offerings.filter(
    offering => !offering.isCancelled && !gaps.countedSubjectIds.has(getOfferingKey(offering)),
  );

  const courseGaps = gaps.courses
    .filter(course => course.standing === 'missing')
    .map(course => {
      const candidates = eligibleOfferings.filter(offering =>
        course.keys.includes(getOfferingKey(offering)),
      );
      // The curriculum has only Chinese names.
      const namesake = candidates.find(
        offering => getOfferingKey(offering) === getCourseKey(course.name),
      );
      return {
        title: formatCourseName(namesake ?? course),
        isCourse: true,
        description: t('offerings.category.required'),
        candidates,
      };
    });
  const fieldGaps = gaps.fields.filter(isUnfilled).map(field => ({
    title: localizeText(field.name),
    description: describeCreditGap(field),
    candidates: eligibleOfferings.filter(({ categoryName }) =>
      categoryName.includes(field.name.zh),
    ),
  }));
  // Required and general credits are already listed, by course and by field.
  const electiveGaps = gaps.categories
    .filter(gap => isUnfilled(gap) && (gap.category === 'elective' || gap.category === 'free'))
    .map(gap => ({
      title: t(gap.category === 'elective' ? 'enrolment.gaps.elective' : 'enrolment.gaps.free'),
      description: describeCreditGap(gap),
      candidates: eligibleOfferings.filter(
        ({ id, category, credits }) =>
          category === 'elective' &&
          credits > 0 &&
          (gap.category === 'free' || departmentCourseIds.has(id)),
      ),
    }));
  return [...courseGaps, ...fieldGaps, ...electiveGaps];
}
