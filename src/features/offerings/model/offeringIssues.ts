import type { Offering } from '@nextbell/contract/offerings';
import { t } from 'i18next';
import { findTightCampusChange, type Plan } from '@/features/trial';
import type { IconName } from '@/shared/design-system/Icon';
import { formatMinutes, joinList } from '@/shared/i18n/format';
import { listClashingCourses } from '@/shared/schedule/clashes';
import { formatCourseName } from '@/shared/schedule/format';

export interface OfferingIssue {
  icon: IconName;
  tone: 'red' | 'orange';
  text: string;
  details?: string;
}

/** What keeps `offering` from fitting into `plan`, most serious first. */
export function listOfferingIssues(plan: Plan, offering: Offering): OfferingIssue[] {
  if (offering.isCancelled)
    return [{ icon: 'close-circle-outline', tone: 'red', text: t('offerings.issue.cancelled') }];

  const issues: OfferingIssue[] = [];
  const clashingNames = listClashingCourses(offering, plan.courses).map(formatCourseName);
  if (clashingNames.length > 0) {
    issues.push({
      icon: 'warning-outline',
      tone: 'red',
      text: t('offerings.issue.clash', { courses: joinList(clashingNames) }),
    });
  }
  const campusChange = findTightCampusChange(plan, offering);
  if (campusChange) {
    const details = t('offerings.issue.campusChangeDetails', {
      course: formatCourseName(campusChange.otherCourse),
      gap: formatMinutes(campusChange.gapMinutes),
      duration: formatMinutes(campusChange.travelMinutes),
    });
    issues.push({
      icon: 'bus-outline',
      tone: 'orange',
      text: t('offerings.issue.campusChange'),
      details,
    });
  }
  return issues;
}
