import { useState, type ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { patchCourseOverride } from '../data/customizations';
import { RoomCorrectionSheet } from './lazySheets';
import { TonePicker } from './TonePicker';

interface CourseSettingsProps {
  schedule: Schedule;
  course: ScheduledCourse;
}

export function CourseSettings({ schedule, course }: CourseSettingsProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const [isCorrectingRoom, setIsCorrectingRoom] = useState(false);

  return (
    <Section title={t('schedule.course.settings')}>
      <RowGroup>
        <TonePicker
          value={course.tone}
          onChange={tone => runAction(patchCourseOverride(records, course, { tone }))}
        />
        {course.slots.length > 0 && (
          <ListRow
            icon="create-outline"
            tone="neutral"
            title={t('schedule.course.correctRoom')}
            onPress={() => setIsCorrectingRoom(true)}
          />
        )}
        <SwitchRow
          icon="eye-off-outline"
          tone="neutral"
          title={t('schedule.course.hide')}
          subtitle={t('schedule.course.hideHint')}
          isChecked={course.isHidden ?? false}
          onChange={isHidden => runAction(patchCourseOverride(records, course, { isHidden }))}
        />
      </RowGroup>
      {isCorrectingRoom && (
        <RoomCorrectionSheet
          schedule={schedule}
          course={course}
          onClose={() => setIsCorrectingRoom(false)}
        />
      )}
    </Section>
  );
}
