import { t } from 'i18next';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import type { ThresholdStatus } from './audit';
import { FIXED_GROUPS } from './courses';
import type { CreditCategory, Rules } from './rules';

/** Until the programme's credits are split, the free category holds all of them. */
export function formatCategory(category: CreditCategory, { creditsByCategory }: Rules): string {
  const isUnsplit = creditsByCategory.required + creditsByCategory.elective === 0;
  return t(`graduation.category.${category === 'free' && isUnsplit ? 'other' : category}`);
}

export function formatGroup(group: string, rules: Rules): string {
  const field = rules.generalFields.find(({ id }) => id === group);
  if (field) return localizeText(field.name);
  return t(
    `graduation.category.${FIXED_GROUPS.find(fixedGroup => fixedGroup === group) ?? 'uncounted'}`,
  );
}

export function formatRules({ curriculum, hasOwnRules, entryYear }: Rules): string {
  const fallbackName = t(hasOwnRules ? 'graduation.rules.own' : 'graduation.rules.university');
  return joinDetails(
    curriculum ? localizeText(curriculum.name) : fallbackName,
    t('graduation.rules.entry', { year: entryYear }),
  );
}

export function formatThresholdProgress({ progress }: ThresholdStatus): string {
  return progress
    ? t('graduation.thresholds.progress', { passed: progress.count, total: progress.requiredCount })
    : '';
}
