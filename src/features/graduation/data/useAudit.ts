import type { Course, Profile } from '@nextbell/contract';
import {
  getClassEntryYear,
  getTermRank,
  getTermYear,
  useCatalogEntries,
  useTranscript,
} from '@/features/grades';
import { profileQuery, useSchedule } from '@/features/schedule';
import { useTrialCourses } from '@/features/trial';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import { useRecord, useRecordEntry } from '@/shared/storage/useRecord';
import { auditGraduation, type Audit } from '../model/audit';
import { listTakenCourses, type CourseSources } from '../model/courses';
import { resolveRules } from '../model/rules';
import type { AuditSettings } from '../model/settings';
import { auditSettingsRecord } from './settings';

export interface AuditResult extends QueryResult<Audit> {
  /** Terms whose courses are missing from the audit, wholly or in part. */
  incompleteTermIds: string[];
  /** Some courses could not be looked up, so their categories may be wrong. */
  isProvisional: boolean;
}

interface AuditInputs extends Omit<CourseSources, 'trialCourses'> {
  profile: Profile | null;
  settings: AuditSettings;
  termId: string;
}

/** Shared by all screens. */
const getAudit = memoizeShallow(
  ({ profile, settings, termId, ...sources }: AuditInputs, trialCourses: readonly Course[]) => {
    const firstTermYear = getTermYear(sources.attempts[0]?.termId ?? termId);
    // A transfer student joins a class that entered earlier.
    const classEntryYear = getClassEntryYear(profile?.className ?? '', getTermYear(termId));
    const rules = resolveRules(
      profile,
      Math.min(firstTermYear, classEntryYear ?? Infinity),
      settings,
    );
    return auditGraduation(listTakenCourses({ ...sources, trialCourses }), rules, settings, termId);
  },
);

const listUngradedCourses = memoizeShallow(
  (attempts: CourseSources['attempts'] | undefined, ...courseLists: (readonly Course[])[]) =>
    courseLists
      .flat()
      .filter(course =>
        attempts?.every(({ termId, name }) => termId !== course.termId || name !== course.name),
      ),
);

export function useAudit(): AuditResult {
  const { data: transcript, catalogStatus, ...result } = useTranscript();
  const { courses: enrolledCourses, termId } = useSchedule();
  const profile = useRecord(profileQuery.record);
  const settings = useRecordEntry(auditSettingsRecord)?.value;
  const allTrialCourses = useTrialCourses();
  // A plan for a term that is over can no longer earn credits.
  const trialCourses = allTrialCourses.filter(
    course => getTermRank(course.termId) >= getTermRank(termId),
  );

  const ungradedCourses = listUngradedCourses(transcript?.attempts, enrolledCourses, trialCourses);
  const { entries: catalog, status } = useCatalogEntries('ungraded', ungradedCourses);
  // Without any category the first figures would be far off, so they wait for the lookup.
  const isAwaitingCatalog =
    catalogStatus === 'loading' && !transcript?.attempts.some(attempt => attempt.catalogEntry);

  const audit =
    transcript && settings && !isAwaitingCatalog
      ? getAudit(
          { attempts: transcript.attempts, enrolledCourses, catalog, profile, settings, termId },
          trialCourses,
        )
      : null;

  const withheldTerms =
    transcript?.terms.filter(term => term.isWithheld && term.termId !== termId) ?? [];
  return {
    ...result,
    data: audit,
    incompleteTermIds: [
      ...(transcript?.incompleteTermIds ?? []),
      ...withheldTerms.map(term => term.termId),
    ],
    isProvisional: catalogStatus === 'failed' || status === 'failed',
  };
}
