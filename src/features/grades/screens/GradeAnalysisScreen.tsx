import type { ReactNode } from 'react';
import { GeneralEducationSection, useAudit } from '@/features/graduation';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { sumCredits } from '@/shared/schedule/credits';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { GradeRow } from '../components/GradeRow';
import { MarkAnalysis } from '../components/MarkAnalysis';
import { HiddenMarksState, TranscriptState, type GradesProps } from '../components/TranscriptState';
import { TrendChart } from '../components/TrendChart';
import { useUpdateGradeSettings } from '../data/settings';
import { getOverallAverage, RETAKE_RULES } from '../model/averages';
import { formatAverage } from '../model/format';
import { countEarnedCredits, listCoursesToMakeUp } from '../model/transcript';

function RankSection({ transcript }: GradesProps): ReactNode {
  const { t } = useTranslation();
  // Negated, because a lower rank is better and is drawn higher.
  const points = transcript.terms.flatMap(({ termId, rank }) =>
    rank === null ? [] : [{ label: termId, value: -rank, valueLabel: String(rank) }],
  );
  if (points.length < 2) return null;
  return (
    <Section title={t('grades.rank')}>
      <Card>
        <TrendChart title={t('grades.rank')} tone="blue" points={points} />
      </Card>
    </Section>
  );
}

function MakeUpSection(grades: GradesProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateGradeSettings();
  const attempts = listCoursesToMakeUp(grades.transcript);
  return (
    <Section
      title={t('grades.makeUp.title')}
      detail={t('schedule.credits', { count: sumCredits(attempts) })}
    >
      <RowGroup>
        {attempts.length === 0 && (
          <ListRow icon="checkmark-done-outline" title={t('grades.makeUp.none')} />
        )}
        {attempts.map(attempt => (
          <GradeRow key={attempt.subjectId} attempt={attempt} {...grades} />
        ))}
        <ChoiceRow
          label={t('grades.retakeRule.label')}
          subtitle={t('grades.retakeRule.detail')}
          options={RETAKE_RULES.map(value => ({ value, label: t(`grades.retakeRule.${value}`) }))}
          value={grades.settings.retakeRule}
          onChange={retakeRule => updateSettings({ retakeRule })}
        />
      </RowGroup>
    </Section>
  );
}

function Analysis(grades: GradesProps): ReactNode {
  const { t } = useTranslation();
  const { transcript, settings } = grades;
  const average = getOverallAverage(transcript, settings.retakeRule);
  if (settings.hidesMarks) return <HiddenMarksState />;
  if (!average) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        tone="purple"
        title={t('grades.empty.title')}
        message={t('grades.analysis.empty')}
      />
    );
  }

  return (
    <>
      <GradientCard>
        <Column>
          <Text variant="label" color="onGradientSoft">
            {t('grades.overall')}
          </Text>
          <Text variant="display" color="onGradient">
            {formatAverage(average.value)}
          </Text>
        </Column>
        <GradientStats
          stats={[
            { label: t('grades.analysis.scoredCredits'), value: String(average.credits) },
            {
              label: t('grades.analysis.earnedCredits'),
              value: String(countEarnedCredits(transcript.attempts)),
            },
          ]}
        />
        <Text variant="caption" color="onGradientSoft">
          {t(average.isFromSchool ? 'grades.analysis.schoolMethod' : 'grades.analysis.method')}
        </Text>
      </GradientCard>
      <Deferred>
        <RankSection {...grades} />
        <TranslationNotice />
        <MarkAnalysis {...grades} />
        <MakeUpSection {...grades} />
      </Deferred>
    </>
  );
}

export function GradeAnalysisScreen(): ReactNode {
  const { t } = useTranslation();
  const audit = useAudit().data;
  return (
    <Screen title={t('grades.analysis.title')} isRefreshable>
      <TranscriptState>{grades => <Analysis {...grades} />}</TranscriptState>
      <Deferred>{audit && <GeneralEducationSection audit={audit} />}</Deferred>
    </Screen>
  );
}
