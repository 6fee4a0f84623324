import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/design-system/Button';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { Reserved } from '@/shared/design-system/Reserved';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { formatTimeRange, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { useOpenNewNote } from '../data/notes';
import { listMeetingsNear, suggestCourse } from '../model/filing';
import { NoCoursesState } from './NoCoursesState';
import { TakeClassPhotoButton } from './TakeClassPhotoButton';

/** Starts a photo or a note, for the class in progress if there is one. */
export function CaptureCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openNewNote = useOpenNewNote();
  const now = useNow();
  const meetings = listMeetingsNear(schedule, now);
  const noteCourse = suggestCourse(schedule, now);
  if (!noteCourse) return <NoCoursesState />;

  return (
    <GradientCard>
      <Column gap={4}>
        <Text variant="title" color="onGradient">
          {joinList(meetings.map(({ course }) => formatCourseName(course))) ||
            t('folders.noClassNow')}
        </Text>
        <Text color="onGradientSoft">
          {meetings[0]
            ? t('folders.inClassHint', { time: formatTimeRange(meetings[0]) })
            : t('folders.filingHint')}
        </Text>
      </Column>
      <Reserved height={MIN_TOUCH_SIZE}>
        <Row wraps>
          <View style={styles.action}>
            <TakeClassPhotoButton />
          </View>
          <View style={styles.action}>
            <Button
              variant="secondary"
              icon="create-outline"
              label={t('folders.newNote')}
              onPress={() => openNewNote(noteCourse.id)}
            />
          </View>
        </Row>
      </Reserved>
    </GradientCard>
  );
}

const useStyles = createStyles(() => ({ action: { flexGrow: 1, maxWidth: '100%' } }));
