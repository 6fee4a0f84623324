import type { LocalizedText } from '@nextbell/contract';
import type { Threshold } from '@nextbell/contract/campus/curricula';
import { getCourseKey } from '@nextbell/contract/grades';
import { sumBy } from 'es-toolkit/math';
import { sumCredits } from '@/shared/schedule/credits';
import { assignGroups, type AuditCourse, type Standing, type TakenCourse } from './courses';
import { summarizeCredits, type CreditSummary } from './credits';
import { projectGraduation, type Projection } from './projection';
import type { RequiredCourse, Rules } from './rules';
import type { AuditSettings } from './settings';

export interface CourseRequirement extends RequiredCourse {
  /** `names`, joined. */
  name: string;
  nameEn: string | null;
  standing: Standing | 'substituted' | 'missing';
}

export interface ThresholdStatus {
  id: string;
  name: LocalizedText;
  isOwn: boolean;
  isChecked: boolean;
  progress: { count: number; requiredCount: number } | null;
}

export interface Audit extends CreditSummary {
  rules: Rules;
  courses: AuditCourse[];
  /** Earned credits that fill no requirement. */
  surplusCredits: number;
  requirements: CourseRequirement[];
  thresholds: ThresholdStatus[];
  projection: Projection;
}

type KeyedCourse = AuditCourse & { key: string };

/** Neither passed nor being taken. */
export function isOutstanding({ standing }: CourseRequirement): boolean {
  return standing === 'missing' || standing === 'trial';
}

/** Includes the credits in progress. Null if the programme's total is unknown. */
export function countCreditsToGraduate({ total }: Audit): number | null {
  return total.target > 0 ? total.target - total.earned : null;
}

/** `matches` is sorted by certainty. A year-long course is as certain as its less certain half. */
function getMatchedStanding(
  matches: KeyedCourse[],
  requiredCredits: number | null,
): Standing | undefined {
  const [first] = matches;
  if (!first || first.subjectId === first.key) return first?.standing;
  const halves = matches.filter(({ key }) => key === first.key);
  const lacksOtherHalf = halves.length === 1 && first.credits < (requiredCredits ?? 0);
  return lacksOtherHalf ? undefined : halves.at(-1)?.standing;
}

function checkRequirements(
  courses: AuditCourse[],
  rules: Rules,
  settings: AuditSettings,
): CourseRequirement[] {
  const keyedCourses = courses.map(course => ({ ...course, key: getCourseKey(course.name) }));
  return rules.requiredCourses.map(requiredCourse => {
    const name = requiredCourse.names.join(' / ');
    const matches = keyedCourses.filter(({ key }) => requiredCourse.keys.includes(key));
    const unmatchedStanding = settings.substitutedNames.includes(name) ? 'substituted' : 'missing';
    return {
      ...requiredCourse,
      name,
      nameEn: matches[0]?.nameEn ?? null,
      standing: getMatchedStanding(matches, requiredCourse.credits) ?? unmatchedStanding,
    };
  });
}

function countProgress(
  { counter }: Threshold,
  courses: TakenCourse[],
): ThresholdStatus['progress'] {
  if (!counter) return null;
  const { pattern, requiredCount, countsRepeats } = counter;
  const subjectIds = courses
    .filter(course => course.standing === 'earned')
    .filter(
      course => pattern.test(course.name) || pattern.test(course.catalogEntry?.category ?? ''),
    )
    .map(course => course.subjectId);
  return { count: countsRepeats ? subjectIds.length : new Set(subjectIds).size, requiredCount };
}

function checkThresholds(
  courses: TakenCourse[],
  rules: Rules,
  settings: AuditSettings,
): ThresholdStatus[] {
  const ownThresholds = settings.ownThresholds.map(({ id, name }): Threshold => ({
    id,
    name: { zh: name },
  }));
  return [...rules.thresholds, ...ownThresholds].map(threshold => {
    const { id, name } = threshold;
    const progress = countProgress(threshold, courses);
    const isMet = progress !== null && progress.count >= progress.requiredCount;
    const isChecked = settings.isCheckedByThresholdId[id] ?? isMet;
    return { id, name, isOwn: ownThresholds.includes(threshold), isChecked, progress };
  });
}

export function auditGraduation(
  takenCourses: TakenCourse[],
  rules: Rules,
  settings: AuditSettings,
  currentTermId: string,
): Audit {
  const courses = assignGroups(takenCourses, rules, settings);
  const summary = summarizeCredits(courses, rules);
  const requirements = checkRequirements(courses, rules, settings);
  // A missing course takes time even if every credit target is met.
  const outstandingCredits = sumBy(
    requirements.filter(isOutstanding),
    course => course.credits ?? 1,
  );
  const creditsToTake = Math.max(summary.total.missing, outstandingCredits);
  const earnedCredits = sumCredits(courses.filter(course => course.standing === 'earned'));

  return {
    ...summary,
    rules,
    courses,
    surplusCredits: earnedCredits - summary.total.earned,
    requirements,
    thresholds: checkThresholds(takenCourses, rules, settings),
    projection: projectGraduation(courses, rules, creditsToTake, currentTermId),
  };
}
