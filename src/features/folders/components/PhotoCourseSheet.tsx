import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { RADIUS } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';

interface PhotoCourseSheetProps {
  uri: string;
  /** The sheet stays open if this rejects. */
  onSave: (courseId: string) => Promise<void>;
  onClose: (result: 'saved' | 'discarded') => void;
}

/** Asks which course a new photo belongs to. */
export function PhotoCourseSheet({ uri, onSave, onClose }: PhotoCourseSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { courses } = useSchedule();
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitCourse(courseId: string, closeSheet: () => void): Promise<void> {
    if (isSubmitted) return;
    setIsSubmitted(true);
    try {
      await onSave(courseId);
    } catch (error) {
      setIsSubmitted(false);
      throw error;
    }
    closeSheet();
  }

  return (
    <Sheet
      title={t('folders.camera.chooseCourse')}
      hasUnsavedInput
      onClose={() => onClose(isSubmitted ? 'saved' : 'discarded')}
    >
      {closeSheet => (
        <>
          <Image source={{ uri }} style={styles.preview} />
          <RowGroup>
            {courses.map(course => (
              <ListRow
                key={course.id}
                icon="folder-outline"
                tone={course.tone}
                title={formatCourseName(course)}
                onPress={() => runAction(submitCourse(course.id, closeSheet))}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ preview: { height: 140, borderRadius: RADIUS.card } }));
