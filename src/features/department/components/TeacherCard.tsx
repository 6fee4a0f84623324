import type { ReactNode } from 'react';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column, Row } from '@/shared/design-system/Layout';
import { Monogram } from '@/shared/design-system/Monogram';
import { Text } from '@/shared/design-system/Text';
import { formatDateTime, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow, useToday } from '@/shared/runtime/useNow';
import { formatRoomLabels } from '@/shared/schedule/format';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import type { Teacher } from '../model/teachers';

export function TeacherCard({
  teacher,
  schedule,
}: {
  teacher: Teacher;
  schedule: Schedule;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { name, courses, facultyMember } = teacher;
  const meeting = findNextMeeting({ ...schedule, courses, ownEntries: [] }, useNow());
  const details = joinDetails(facultyMember?.rank, facultyMember?.expertise);
  return (
    <GradientCard>
      <Row gap={16}>
        <Monogram name={name} tone={courses[0]?.tone} isLarge />
        <Column isFlexible gap={2}>
          <Text role="heading" variant="title" color="onGradient">
            {name}
          </Text>
          {details !== '' && <TranslatedText color="onGradientSoft">{details}</TranslatedText>}
        </Column>
      </Row>
      {meeting && (
        <GradientStats
          stats={[
            { label: t('today.card.nextClass'), value: formatDateTime(meeting.start, today) },
            { label: t('today.card.room'), value: formatRoomLabels(meeting.rooms) },
          ]}
        />
      )}
    </GradientCard>
  );
}
