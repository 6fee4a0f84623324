import type { DateRange } from '../schoolTime';
import { ROC_YEAR_OFFSET } from './calendar';

/** The administrative dates of a term. A summer or winter session gets the span of both. */
export function getOfficialTermRange(termId: string): DateRange {
  const [year, termNumber] = termId.split('-');
  const startYear = Number(year) + ROC_YEAR_OFFSET;
  const endYear = startYear + 1;
  if (termNumber === '1') return { startDate: `${startYear}-08-01`, endDate: `${endYear}-01-31` };
  if (termNumber === '2') return { startDate: `${endYear}-02-01`, endDate: `${endYear}-07-31` };
  return { startDate: `${endYear}-01-01`, endDate: `${endYear}-08-31` };
}
