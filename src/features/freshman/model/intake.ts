import {
  isDateInRange,
  toInstant,
  type CampusData,
  type DateRange,
  type SchoolDate,
} from '@nextbell/contract';
import type { CampusLifeData } from '@nextbell/contract/campus/campusLife';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import { localizeText } from '@/shared/i18n/format';

export interface KeyDate extends DateRange {
  title: string;
}

/** The last numeral of a class name is its year: 資科系一, 幼教系一 A, 音樂碩一. */
const FIRST_YEAR_CLASS_PATTERN = /一[^二三四五六七]*$/;

function getIntakeRange({ intakeWindow }: CampusLifeData, today: SchoolDate): DateRange {
  const year = today.slice(0, 4);
  return {
    startDate: `${year}-${intakeWindow.firstDay}`,
    endDate: `${year}-${intakeWindow.lastDay}`,
  };
}

export function isFreshman(
  campusLife: CampusLifeData,
  className: string,
  today: SchoolDate,
): boolean {
  return (
    FIRST_YEAR_CLASS_PATTERN.test(className) &&
    isDateInRange(today, getIntakeRange(campusLife, today))
  );
}

/** The orientation, term and deadline dates that start within this year's intake window. */
export function listKeyDates({ calendar, campusLife }: CampusData, today: SchoolDate): KeyDate[] {
  const keyDates = [
    ...campusLife.orientations.map(range => ({ ...range, title: t('freshman.dates.orientation') })),
    ...calendar.terms.map(({ startDate }) => ({
      startDate,
      endDate: startDate,
      title: t('freshman.dates.classesStart'),
    })),
    ...calendar.terms.flatMap(({ midterms }) =>
      midterms ? [{ ...midterms, title: t('freshman.dates.midterms') }] : [],
    ),
    ...calendar.events
      .filter(event => event.kind === 'deadline')
      .map(({ startDate, endDate, title }) => ({ startDate, endDate, title: localizeText(title) })),
  ];
  const intakeRange = getIntakeRange(campusLife, today);
  return sortBy(
    keyDates.filter(({ startDate }) => isDateInRange(startDate, intakeRange)),
    ({ startDate }) => toInstant(startDate),
  );
}
