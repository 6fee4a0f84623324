const STUDY_YEAR_NUMERALS = '一二三四';
const MAX_SUSPENSION_YEARS = 2;
const MAX_EXTENSION_YEARS = 2;

/** The year in which a class such as 資科系三 entered. Null if its name has no year of study. */
export function getClassEntryYear(className: string, currentYear: number): number | null {
  const numeral = /([一二三四])[^一二三四]*$/.exec(className)?.[1];
  return numeral ? currentYear - STUDY_YEAR_NUMERALS.indexOf(numeral) : null;
}

/** The profile states no entry year, so this bounds the search for the student's first term. */
export function getEarliestEntryYear(className: string, currentYear: number): number {
  const finalYearEntry = currentYear - STUDY_YEAR_NUMERALS.length + 1;
  const classEntryYear = getClassEntryYear(className, currentYear) ?? finalYearEntry;
  const extensionYears = classEntryYear === finalYearEntry ? MAX_EXTENSION_YEARS : 0;
  return classEntryYear - MAX_SUSPENSION_YEARS - extensionYears;
}
