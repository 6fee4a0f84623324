import { DAY_MS, HOUR_MS } from '@nextbell/contract';
import {
  enrolmentPhaseSchema,
  getCreditLimitsCall,
  getEnrolmentPhasesCall,
  type CreditLimits,
} from '@nextbell/contract/enrolment';
import { defineQuery, type Query } from '@/shared/api/query';
import { defineSavedKind } from '@/shared/sync';

/** The phases that the student entered. */
export const ownPhaseKind = defineSavedKind('enrolmentPhase', enrolmentPhaseSchema);

export const announcedPhasesQuery = defineQuery({
  key: 'enrolmentPhases',
  call: getEnrolmentPhasesCall,
  getInput: () => ({}),
  staleTimeMs: 6 * HOUR_MS,
  // A notice can leave the board's first page before its phases end.
  merge: (response, cached) => [
    ...response,
    ...cached.filter(phase => !response.some(({ kind }) => kind === phase.kind)),
  ],
});

export function getCreditLimitsQuery(termId: string): Query<{ limits: CreditLimits | null }> {
  return defineQuery({
    key: `creditLimits/${termId}`,
    call: getCreditLimitsCall,
    getInput: () => ({ termId }),
    staleTimeMs: DAY_MS,
  });
}
