import { toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { usePinnedScope } from '@/features/folders';
import { StatCard } from '@/shared/design-system/StatCard';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import type { Exam } from '../model/exams';
import { formatCountdown, formatExamDetails, isExamSoon } from '../model/format';

export function ExamTile({ exam, title }: { exam: Exam; title: string }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useNow();
  const scope = usePinnedScope(exam.course?.id);
  return (
    <StatCard
      {...formatCountdown(exam, now)}
      color={isExamSoon(exam, now) ? 'orange' : 'main'}
      title={title}
      caption={formatExamDetails(exam, toSchoolDate(now))}
      onPress={() => navigate('examForm', { id: exam.id })}
    >
      {scope && (
        <Text variant="label" color="accent" numberOfLines={2}>
          {t('exams.scope', { summary: scope.summary })}
        </Text>
      )}
    </StatCard>
  );
}
