import { t } from 'i18next';
import { joinList } from '@/shared/i18n/format';

/** `[2, 3, 4, 7]` becomes "Periods 2–4, 7". Empty for no periods. */
export function formatPeriods(periods: number[]): string {
  if (periods.length === 0) return '';
  const sorted = [...new Set(periods)].sort((first, second) => first - second);
  const starts = sorted.filter(period => !sorted.includes(period - 1));
  const ends = sorted.filter(period => !sorted.includes(period + 1));
  const ranges = starts.map((start, index) => [...new Set([start, ends[index]])].join('–'));
  return t('attendance.periods', { count: sorted.length, periods: joinList(ranges) });
}

export function formatAbsencesLeft(leftCount: number): string {
  return leftCount < 0
    ? t('attendance.overLimit', { count: -leftCount })
    : t('attendance.absencesLeft', { count: leftCount });
}
