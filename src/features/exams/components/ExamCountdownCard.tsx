import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useLastBoundary } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { removedExamIdsRecord } from '../data/removedExams';
import { listExpectedExams, type Exam } from '../model/expectedExams';
import { ExamSheet } from './ExamSheet';
import { ExamTile } from './ExamTile';

const TILE_COUNT = 2;

export function ExamCountdownCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const removedIds = useRecordEntry(removedExamIdsRecord)?.value;
  const allExams = useMemo(() => listExpectedExams(schedule), [schedule]);
  const now = useLastBoundary(allExams);
  const [sheetExams, setSheetExams] = useState<Exam[] | null>(null);

  const upcomingExams = allExams.filter(exam => exam.end > now);
  if (upcomingExams.length === 0 || !removedIds) return null;
  const nextExams = upcomingExams
    .filter(exam => !removedIds.includes(exam.id))
    .slice(0, TILE_COUNT);

  return (
    <Section
      title={t('exams.title')}
      action={{ label: t('common.seeAll'), onPress: () => setSheetExams(upcomingExams) }}
    >
      <Row wraps gap={12} align="stretch">
        {nextExams.map(exam => (
          <Column key={exam.id} isFlexible style={isStacked && { minWidth: '100%' }}>
            <ExamTile exam={exam} onPress={() => setSheetExams([exam])} />
          </Column>
        ))}
        {nextExams.length === 0 && <Text color="quiet">{t('exams.none')}</Text>}
      </Row>
      {sheetExams && <ExamSheet exams={sheetExams} onClose={() => setSheetExams(null)} />}
    </Section>
  );
}
