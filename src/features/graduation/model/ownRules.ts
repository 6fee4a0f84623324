import { getCourseKey } from '@nextbell/contract/grades';
import { uniqBy } from 'es-toolkit/array';
import { isInvalidNumberInput, parseNumberInput } from '@/features/grades';
import { MAX_NAME_LENGTH, MAX_TOTAL_CREDITS, type OwnRules } from './settings';

export const MAX_OWN_COURSE_COUNT = 150;
export const CREDIT_FIELDS = ['totalCredits', 'requiredCredits', 'electiveCredits'] as const;

export type OwnRulesInput = Record<(typeof CREDIT_FIELDS)[number] | 'courseNames', string>;
export type OwnRulesError = 'invalidCredits' | 'totalTooSmall' | 'listTooLong';

/** One course a line. Commas are not separators, because course names contain them. */
function parseCourseNames(text: string): string[] {
  const names = text
    .split(/[\r\n]+/)
    .map(line => line.replace(/^\s*([-*•]|\d+[.)、])\s*/, '').trim());
  return uniqBy(names.filter(Boolean), getCourseKey);
}

/** An empty credit field counts as 0. */
export function parseOwnRules(
  input: OwnRulesInput,
  generalCredits: number,
): OwnRules | OwnRulesError {
  if (CREDIT_FIELDS.some(field => isInvalidNumberInput(input[field], MAX_TOTAL_CREDITS)))
    return 'invalidCredits';
  const [totalCredits = 0, requiredCredits = 0, electiveCredits = 0] = CREDIT_FIELDS.map(
    field => parseNumberInput(input[field], MAX_TOTAL_CREDITS) ?? 0,
  );
  if (totalCredits === 0 || totalCredits < requiredCredits + electiveCredits + generalCredits)
    return 'totalTooSmall';

  const requiredCourseNames = parseCourseNames(input.courseNames);
  const isTooLong =
    requiredCourseNames.length > MAX_OWN_COURSE_COUNT ||
    requiredCourseNames.some(name => name.length > MAX_NAME_LENGTH);
  return isTooLong
    ? 'listTooLong'
    : { totalCredits, requiredCredits, electiveCredits, requiredCourseNames };
}
