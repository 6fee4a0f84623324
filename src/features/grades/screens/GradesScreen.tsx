import { useState, type ReactNode } from 'react';
import { countCreditsToGraduate, useAudit } from '@/features/graduation';
import { RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations } from '@/shared/navigation/destinations';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { sumCredits } from '@/shared/schedule/credits';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { AverageCard } from '../components/AverageCard';
import { GradeOptions } from '../components/GradeOptions';
import { HideMarksButton } from '../components/HideMarksButton';
import { TermCourses } from '../components/TermCourses';
import { TranscriptState, type GradesProps } from '../components/TranscriptState';
import { findLatestTerm, getOverallAverage } from '../model/averages';
import { solveTargetAverage } from '../model/calculators';
import { listCoursesToMakeUp } from '../model/transcript';

const TOOL_IDS = ['targetAverage', 'courseEstimate', 'gradeAnalysis'] as const;

function ToolRows({ transcript, settings }: GradesProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const audit = useAudit().data;
  const { targetAverage: target, retakeRule, hidesMarks } = settings;
  const average = getOverallAverage(transcript, retakeRule);
  const remainingCredits = audit && countCreditsToGraduate(audit);
  const requirement =
    remainingCredits === null ? null : solveTargetAverage(target, average, remainingCredits);
  const makeUpCredits = sumCredits(listCoursesToMakeUp(transcript));
  const subtitles = {
    targetAverage: requirement
      ? t(`grades.target.summary.${requirement.kind}`, { target, score: requirement.score })
      : undefined,
    courseEstimate: t('grades.estimate.summary'),
    gradeAnalysis:
      makeUpCredits > 0 ? t('grades.makeUp.summary', { count: makeUpCredits }) : undefined,
  };

  return (
    <RowGroup>
      {TOOL_IDS.map(id => {
        const { icon, tone, titleKey } = destinations[id];
        const subtitle = hidesMarks ? undefined : subtitles[id];
        return (
          <ListRow
            key={id}
            icon={icon}
            tone={tone}
            title={t(titleKey)}
            subtitle={subtitle}
            onPress={() => navigate(id)}
          />
        );
      })}
    </RowGroup>
  );
}

function TermGrades({
  initialTermId,
  ...grades
}: GradesProps & { initialTermId?: string }): ReactNode {
  const { t } = useTranslation();
  const { transcript, settings } = grades;
  const [selectedTermId, setSelectedTermId] = useState(initialTermId);
  const term =
    transcript.terms.find(({ termId }) => termId === selectedTermId) ??
    transcript.terms.find(({ isWithheld }) => isWithheld) ??
    findLatestTerm(transcript);
  if (!term) {
    return (
      <EmptyState
        icon="school-outline"
        title={t('grades.empty.title')}
        message={t('grades.empty.message')}
      />
    );
  }

  return (
    <>
      <AverageCard term={term} {...grades} />
      <Deferred>
        {transcript.terms.length > 1 && (
          <ChipGroup
            label={t('grades.term')}
            options={transcript.terms
              .map(({ termId }) => ({ value: termId, label: termId }))
              .reverse()}
            value={term.termId}
            onChange={setSelectedTermId}
          />
        )}
        <TranslationNotice />
        <TermCourses term={term} {...grades} />
        <ToolRows {...grades} />
        <GradeOptions settings={settings} />
      </Deferred>
    </>
  );
}

export function GradesScreen(): ReactNode {
  const { t } = useTranslation();
  const { term } = useDestinationParams();
  return (
    <Screen title={t('grades.title')} actions={<HideMarksButton />} isRefreshable>
      <TranscriptState>
        {grades => <TermGrades key={term} initialTermId={term} {...grades} />}
      </TranscriptState>
    </Screen>
  );
}
