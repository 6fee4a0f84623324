import type { CreditLimits } from '@nextbell/contract/enrolment';

/** Applies when the SIS states no limits. */
export const DEFAULT_CREDIT_LIMITS: CreditLimits = { min: 9, max: 25 };

/** `difference` is the distance to the violated limit, or 0 within the limits. */
export function checkCredits(
  credits: number,
  { min, max }: CreditLimits,
): { status: 'under' | 'within' | 'over'; difference: number } {
  if (credits < min) return { status: 'under', difference: min - credits };
  if (credits > max) return { status: 'over', difference: credits - max };
  return { status: 'within', difference: 0 };
}
