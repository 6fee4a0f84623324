import { useCatalogEntries } from '@/features/grades';
import { useSchedule } from '@/features/schedule';
import { getNextTermId } from '@/shared/schedule/calendar';
import { isOutstanding, type Audit, type CourseRequirement } from '../model/audit';

/** Next term's offerings can be published at any time. */
const OFFERINGS_MAX_AGE_DAYS = 1;

interface OpenRequirement extends CourseRequirement {
  /** The name under which next term offers the course. */
  offeredName: string | undefined;
}

/** The outstanding and then the substituted courses, with what next term's offerings say of them. */
export function useOpenRequirements(audit: Audit): OpenRequirement[] {
  const nextTermId = getNextTermId(useSchedule().termId);
  const requirements = [
    ...audit.requirements.filter(isOutstanding),
    ...audit.requirements.filter(({ standing }) => standing === 'substituted'),
  ];
  const courseNames = requirements.flatMap(({ names }) =>
    names.map(name => ({ termId: nextTermId, name })),
  );
  const { entries } = useCatalogEntries(nextTermId, courseNames, OFFERINGS_MAX_AGE_DAYS);

  return requirements.map(course => {
    const offeredIndex = course.keys.findIndex(key => entries[key]);
    const nameEn = course.nameEn ?? entries[course.keys[offeredIndex] ?? '']?.nameEn ?? null;
    return { ...course, nameEn, offeredName: course.names[offeredIndex] };
  });
}
