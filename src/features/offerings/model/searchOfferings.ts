import type { CampusId, ClassSlot } from '@nextbell/contract';
import type { Offering } from '@nextbell/contract/offerings';
import type { PlannedCourse } from '@/features/trial';
import { hasClashingSlot, listClashingCourses } from '@/shared/schedule/clashes';
import { createSearcher } from '@/shared/search';
import { parseSlotQuery } from './slotQuery';

export interface OfferingFilters {
  campusId: CampusId | null;
  category: Offering['category'] | null;
  weekday: number | null;
  period: number | null;
  fitsFreePeriods: boolean;
}

export const NO_FILTERS: OfferingFilters = {
  campusId: null,
  category: null,
  weekday: null,
  period: null,
  fitsFreePeriods: false,
};

export const offeringSearcher = createSearcher(
  ({ name, nameEn, teachers, code, className, categoryName }: Offering) => ({
    names: [name, nameEn],
    details: [...teachers, code, className, categoryName],
  }),
);

/** A course with no fixed time is not known to fit. */
export function fitsFreePeriods(offering: Offering, plannedCourses: PlannedCourse[]): boolean {
  return (
    !offering.isCancelled &&
    offering.slots.length > 0 &&
    listClashingCourses(offering, plannedCourses).length === 0
  );
}

function matchesTime(slots: ClassSlot[], { weekday, period }: OfferingFilters): boolean {
  if (weekday === null && period === null) return true;
  return slots.some(
    slot =>
      (weekday === null || slot.weekday === weekday) &&
      (period === null || (slot.periodStart <= period && period <= slot.periodEnd)),
  );
}

export function searchOfferings(
  offerings: readonly Offering[],
  query: string,
  filters: OfferingFilters,
  plannedCourses: PlannedCourse[],
): Offering[] {
  const { slot, text } = parseSlotQuery(query);
  return offeringSearcher
    .search(offerings, text)
    .filter(
      offering =>
        (slot === null || hasClashingSlot(offering.slots, [slot])) &&
        (filters.campusId === null || offering.campusId === filters.campusId) &&
        (filters.category === null || offering.category === filters.category) &&
        matchesTime(offering.slots, filters) &&
        (!filters.fitsFreePeriods || fitsFreePeriods(offering, plannedCourses)),
    );
}
