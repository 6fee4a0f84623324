import { toClockTime, toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { usePinnedScope } from '@/features/folders';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDateRange, formatRelativeDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import type { Exam } from '../model/exams';
import { formatCountdownText, formatExamOrigin, formatExamTitle } from '../model/format';

export function NextExamSummary({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const navigate = useNavigate();
  const scope = usePinnedScope(exam.course?.id);
  const origin = formatExamOrigin(exam);
  const date = exam.week
    ? formatDateRange(exam.week)
    : formatRelativeDate(toSchoolDate(exam.start), toSchoolDate(now));

  return (
    <GradientCard>
      <Row wraps justify="space-between">
        <Text variant="strong" color="onGradientSoft">
          {t('exams.next')}
        </Text>
        {origin ? <Badge tone="onGradient" label={origin} /> : null}
      </Row>
      <Column gap={2}>
        <Text variant="display" color="onGradient" isTabular>
          {formatCountdownText(exam, now)}
        </Text>
        <Text variant="section" color="onGradient">
          {formatExamTitle(exam)}
        </Text>
      </Column>
      <GradientStats
        stats={[
          { label: t('exams.form.date'), value: date },
          { label: t('exams.form.starts'), value: exam.week ? null : toClockTime(exam.start) },
          { label: t('exams.form.room'), value: exam.room },
        ]}
      />
      {scope && (
        <Touchable onPress={() => navigate('note', { id: scope.noteId })}>
          <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
            <Column isFlexible gap={2}>
              <Text variant="strong" color="onGradient" numberOfLines={2}>
                {t('exams.scope', { summary: scope.summary })}
              </Text>
              {scope.progress ? (
                <Text variant="caption" color="onGradientSoft">
                  {scope.progress}
                </Text>
              ) : null}
            </Column>
            <Icon name="chevron-forward" size={16} color="onGradient" />
          </Row>
        </Touchable>
      )}
    </GradientCard>
  );
}
