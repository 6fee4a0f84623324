import type { CampusId, ClassSlot } from '@nextbell/contract';
import type { Offering } from '@nextbell/contract/offerings';
import type { PlannedCourse } from '@/features/trial';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { hasClashingSlot, listClashingCourses } from '@/shared/schedule/clashes';
import { createSearchIndex, searchIndex, type SearchIndex } from '@/shared/search';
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

const indexOffering = memoizeByKey((offering: Offering) =>
  createSearchIndex([offering], ({ name, nameEn, teachers, code, className, categoryName }) => ({
    names: [name, nameEn],
    details: [...teachers, code, className, categoryName],
  })),
);

/** Reuses the entries of offerings that it has seen, so each arriving part costs only its own. */
export function indexOfferings(offerings: Offering[]): SearchIndex<Offering> {
  return offerings.flatMap(indexOffering);
}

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
  index: SearchIndex<Offering>,
  query: string,
  filters: OfferingFilters,
  plannedCourses: PlannedCourse[],
): Offering[] {
  const { slot, text } = parseSlotQuery(query);
  return searchIndex(index, text).filter(
    offering =>
      (slot === null || hasClashingSlot(offering.slots, [slot])) &&
      (filters.campusId === null || offering.campusId === filters.campusId) &&
      (filters.category === null || offering.category === filters.category) &&
      matchesTime(offering.slots, filters) &&
      (!filters.fitsFreePeriods || fitsFreePeriods(offering, plannedCourses)),
  );
}
