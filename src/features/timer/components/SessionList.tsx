import type { SchoolDate } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { formatDateTime, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { removeMember, setMember } from '@/shared/storage/mapMembers';
import { studySessionsRecord } from '../data/records';
import type { StudySession } from '../model/history';
import { formatSubject, getCourseTone } from '../model/presentation';

const COLLAPSED_ROW_COUNT = 4;

interface SessionListProps {
  sessions: StudySession[];
  today: SchoolDate;
}

export function SessionList({ sessions, today }: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const schedule = useSchedule();
  const [isExpanded, setIsExpanded] = useState(false);
  if (sessions.length === 0) return null;
  const visibleSessions = isExpanded ? sessions : sessions.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };

  function deleteSession(session: StudySession): void {
    runAction(removeMember(records, studySessionsRecord, session.id), {
      message: t('timer.sessionDeleted'),
      undo: () => setMember(records, studySessionsRecord, session),
    });
  }

  return (
    <Section
      title={t('timer.sessions')}
      action={visibleSessions.length < sessions.length ? expandAction : undefined}
    >
      <RowGroup>
        {visibleSessions.map(session => (
          <ListRow
            key={session.id}
            icon={session.mode === 'pomodoro' ? 'timer-outline' : 'stopwatch-outline'}
            tone={getCourseTone(schedule, session.subject.course)}
            title={formatSubject(session.subject)}
            subtitle={joinDetails(
              formatMinutes(Math.floor(session.seconds / 60)),
              formatDateTime(session.start, today),
            )}
            accessory={
              <IconButton
                icon="trash-outline"
                color="quiet"
                label={t('timer.deleteSession')}
                onPress={() => deleteSession(session)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
