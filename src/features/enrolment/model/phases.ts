import {
  areOverlapping,
  DAY_MS,
  toDayInterval,
  type AcademicCalendar,
  type Instant,
} from '@nextbell/contract';
import {
  ENROLMENT_TITLE_PATTERN,
  findPhaseKind,
  type EnrolmentPhase,
} from '@nextbell/contract/enrolment';
import { sortBy } from '@/shared/collections';
import type { SavedItem } from '@/shared/sync';

export interface Phase extends EnrolmentPhase {
  id: string;
  source: 'own' | 'notice' | 'calendar';
}

const MAX_LEAD_MS = 366 * DAY_MS;

export function validatePhase(
  { start, end }: EnrolmentPhase,
  now: Instant,
): 'endBeforeStart' | 'alreadyEnded' | 'tooFarAhead' | null {
  if (end <= start) return 'endBeforeStart';
  if (end <= now) return 'alreadyEnded';
  return end - now > MAX_LEAD_MS ? 'tooFarAhead' : null;
}

function toSchoolPhase(phase: EnrolmentPhase, source: Phase['source']): Phase {
  return { ...phase, id: `${phase.kind}/${phase.start}`, source };
}

function listCalendarPhases(calendar: AcademicCalendar): EnrolmentPhase[] {
  return calendar.events
    .filter(event => ENROLMENT_TITLE_PATTERN.test(event.title.zh))
    .map(event => ({
      kind: findPhaseKind(event.title.zh) ?? 'other',
      ...toDayInterval(event.startDate, event.endDate),
    }));
}

/** In start order. Where sources describe one phase, the student's entry wins, then the notice. */
export function listPhases(
  ownPhases: SavedItem<EnrolmentPhase>[],
  announcedPhases: EnrolmentPhase[],
  calendar: AcademicCalendar,
): Phase[] {
  const phases = ownPhases.map(({ itemId, snapshot }): Phase => ({
    ...snapshot,
    id: itemId,
    source: 'own',
  }));
  const schoolPhases = [
    ...announcedPhases.map(phase => toSchoolPhase(phase, 'notice')),
    ...listCalendarPhases(calendar).map(phase => toSchoolPhase(phase, 'calendar')),
  ];
  for (const phase of schoolPhases) {
    if (!phases.some(other => other.kind === phase.kind && areOverlapping(other, phase)))
      phases.push(phase);
  }
  return sortBy(phases, ({ start }) => start);
}
