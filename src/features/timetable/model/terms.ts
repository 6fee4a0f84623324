import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';
import { t } from 'i18next';
import { listRecentTermIds } from '@/shared/schedule/calendar';

/** Newest first. The SIS also lists terms from decades ago and far ahead. */
export function listSelectableTermIds(knownTermIds: string[], currentTermId: string): string[] {
  return listRecentTermIds(currentTermId).filter(
    termId => termId === currentTermId || knownTermIds.includes(termId),
  );
}

/** `Autumn 2026` for `115-1`. */
export function formatTermSeason(termId: string): string {
  const [rocYear = 0, termNumber] = termId.split('-').map(Number);
  const startYear = rocYear + ROC_YEAR_OFFSET;
  if (termNumber === 1) return t('timetable.season.autumn', { year: startYear });
  return t(`timetable.season.${termNumber === 2 ? 'spring' : 'summer'}`, { year: startYear + 1 });
}
