import {
  CAMPUS_IDS,
  countDaysBetween,
  type CampusData,
  type CampusId,
  type SchoolDate,
} from '@nextbell/contract';
import type { Hold, Loan } from '@nextbell/contract/libraryAccount';
import { getLibraryDay, type LibraryCalendar } from './openingHours';

export const DUE_SOON_DAYS = 7;
export const URGENT_DAYS = 3;

export function sortByDueDate(loans: readonly Loan[]): Loan[] {
  return [...loans].sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** Includes overdue loans. */
export function listLoansDueWithin(loans: Loan[], dayCount: number, today: SchoolDate): Loan[] {
  return sortByDueDate(loans.filter(loan => countDaysBetween(today, loan.dueDate) <= dayCount));
}

export function groupByDueDate(loans: Loan[]): { dueDate: SchoolDate; loans: Loan[] }[] {
  const dueDates = [...new Set(loans.map(loan => loan.dueDate))].sort();
  return dueDates.map(dueDate => ({
    dueDate,
    loans: loans.filter(loan => loan.dueDate === dueDate),
  }));
}

/** The elapsed part of the loan period. Without a loan date, that of its last `DUE_SOON_DAYS`. */
export function getElapsedFraction({ loanDate, dueDate }: Loan, today: SchoolDate): number {
  const periodDays = loanDate ? Math.max(countDaysBetween(loanDate, dueDate), 1) : DUE_SOON_DAYS;
  return 1 - countDaysBetween(today, dueDate) / periodDays;
}

/** A cached hold can pass its last day before the next refresh. */
export function getHoldState({ state, collectByDate }: Hold, today: SchoolDate): Hold['state'] {
  return collectByDate !== null && collectByDate < today ? 'expired' : state;
}

export function listReadyHolds(holds: Hold[], today: SchoolDate): Hold[] {
  return holds.filter(hold => getHoldState(hold, today) === 'ready');
}

/** Null if `location` names no campus. */
export function findCampusId({ campuses }: CampusData, location: string): CampusId | null {
  return CAMPUS_IDS.find(id => location.includes(campuses[id].name.zh)) ?? null;
}

export function isDueOnClosedDay(calendar: LibraryCalendar, { location, dueDate }: Loan): boolean {
  const campusId = findCampusId(calendar.campusData, location) ?? calendar.homeCampusId;
  return getLibraryDay(calendar, campusId, dueDate).openIntervals?.length === 0;
}
