import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import { useRecord } from '@/shared/storage/useRecord';
import { removedExamIdsRecord, setExamRemoved } from '../data/removedExams';
import type { Exam } from '../model/expectedExams';
import { formatExamTime } from './ExamTile';

export function ExamSheet({ exams, onClose }: { exams: Exam[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const today = useToday();
  const removedIds = useRecord(removedExamIdsRecord);

  return (
    <Sheet title={t('exams.sheetTitle', { count: exams.length })} onClose={onClose}>
      <Text color="soft">{t('exams.explanation')}</Text>
      <RowGroup>
        {exams.map(exam => {
          const isRemoved = removedIds.includes(exam.id);
          const title = t(`exams.named.${exam.kind}`, { course: formatCourseName(exam.course) });
          return (
            <ListRow
              key={exam.id}
              title={title}
              subtitle={formatExamTime(exam, today)}
              accessory={
                <Row style={{ paddingHorizontal: 8 }}>
                  <Chip
                    role="checkbox"
                    icon={isRemoved ? 'checkmark' : undefined}
                    label={t('exams.noExam')}
                    accessibilityLabel={`${t('exams.noExam')}, ${title}`}
                    isSelected={isRemoved}
                    onPress={() => runAction(setExamRemoved(records, exam.id, !isRemoved))}
                  />
                </Row>
              }
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
