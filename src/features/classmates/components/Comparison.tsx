import { useState, type ReactNode } from 'react';
import { setMembership } from '@/shared/collections';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import type { Tone } from '@/shared/design-system/tokens';
import { WeekGrid, type WeekGridBlock } from '@/shared/design-system/WeekGrid';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { listBusyRuns, listSharedFreeSlots } from '../model/overlap';
import { listBusySlots } from '../model/ownTimetable';
import type { SharedTimetable } from '../model/timetableCode';
import { ClassmateRow } from './ClassmateRow';
import { SharedFreePeriods } from './SharedFreePeriods';

/** Green is left for the periods in which everyone is free. */
const PERSON_TONES: Tone[] = ['blue', 'purple', 'orange', 'pink', 'yellow'];

function getRunTone([personIndex = 0, ...otherIndexes]: number[]): Tone {
  return otherIndexes.length > 0
    ? 'neutral'
    : (PERSON_TONES[personIndex % PERSON_TONES.length] ?? 'neutral');
}

interface ComparisonProps {
  schedule: Schedule;
  classmates: SharedTimetable[];
  onScan: () => void;
}

export function Comparison({ schedule, classmates, onScan }: ComparisonProps): ReactNode {
  const { t } = useTranslation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  if (classmates.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        tone="pink"
        title={t('classmates.compare.emptyTitle')}
        message={t('classmates.compare.emptyMessage')}
        action={{ label: t('classmates.compare.scan'), onPress: onScan }}
      />
    );
  }

  const { termId } = schedule;
  const includedClassmates = classmates.filter(
    classmate => classmate.termId === termId && !excludedIds.includes(classmate.id),
  );
  const ownTimetable = {
    id: '',
    nickname: t('classmates.compare.me'),
    termId,
    slots: listBusySlots(schedule, true),
  };
  const people = [ownTimetable, ...includedClassmates];
  const freeSlots = listSharedFreeSlots(people);
  const bellTimes = getBellTimes(schedule, schedule.homeCampusId);
  const blocks = [
    ...freeSlots.map(slot => ({
      ...slot,
      title: t('classmates.compare.allFree'),
      tone: 'green' as const,
    })),
    ...listBusyRuns(people).map(run => ({
      ...run,
      title: joinList(
        run.personIndexes.map(index => people[index]?.nickname || t('classmates.unnamed')),
      ),
      caption: joinList(run.courseNames),
      tone: getRunTone(run.personIndexes),
    })),
  ].map((block): WeekGridBlock => ({ ...block, id: `${block.weekday}/${block.periodStart}` }));

  return (
    <>
      <SharedFreePeriods slots={freeSlots} bellTimes={bellTimes} />
      <Deferred>
        <Section title={t('classmates.compare.week')}>
          <WeekGrid blocks={blocks} bellTimes={bellTimes} />
        </Section>
        <Section
          title={t('classmates.compare.people')}
          action={{ label: t('common.add'), onPress: onScan }}
        >
          <RowGroup>
            {classmates.map(classmate => (
              <ClassmateRow
                key={classmate.id}
                classmate={classmate}
                isOutdated={classmate.termId !== termId}
                isIncluded={includedClassmates.includes(classmate)}
                onToggle={() =>
                  setExcludedIds(ids =>
                    setMembership(ids, classmate.id, !ids.includes(classmate.id)),
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      </Deferred>
    </>
  );
}
