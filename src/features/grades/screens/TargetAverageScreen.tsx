import { useState, type ReactNode } from 'react';
import { countCreditsToGraduate, useAudit } from '@/features/graduation';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { AnswerCard } from '../components/AnswerCard';
import { NumberField } from '../components/NumberField';
import { HiddenMarksState, TranscriptState, type GradesProps } from '../components/TranscriptState';
import { useUpdateGradeSettings } from '../data/settings';
import { getOverallAverage, type Average } from '../model/averages';
import { solveTargetAverage } from '../model/calculators';
import { MAX_SCORE } from '../model/marks';
import { parseNumberInput } from '../model/numberInput';

const MAX_REMAINING_CREDITS = 400;

interface CalculationProps {
  average: Average;
  target: number;
  remainingCredits: number;
}

function CalculationSection({ average, target, remainingCredits }: CalculationProps): ReactNode {
  const { t } = useTranslation();
  const points = Number((average.value * average.credits).toFixed(1));
  const totalCredits = Number((average.credits + remainingCredits).toFixed(2));
  return (
    <Section title={t('grades.target.calculation')}>
      <RowGroup>
        <ListRow title={t('grades.overall')} value={average.value.toFixed(2)} />
        <ListRow title={t('grades.analysis.scoredCredits')} value={String(average.credits)} />
        <ListRow
          title={`(${target} × ${totalCredits} − ${points}) ÷ ${remainingCredits}`}
          subtitle={t('grades.target.formula')}
        />
      </RowGroup>
    </Section>
  );
}

function Calculator({
  transcript,
  settings,
  creditsToGraduate,
}: GradesProps & { creditsToGraduate: number | null }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateGradeSettings();
  const [targetText, setTargetText] = useState(String(settings.targetAverage));
  const [creditsText, setCreditsText] = useState(String(creditsToGraduate ?? ''));
  const average = getOverallAverage(transcript, settings.retakeRule);
  const target = parseNumberInput(targetText, MAX_SCORE);
  const remainingCredits = parseNumberInput(creditsText, MAX_REMAINING_CREDITS);
  const hasInput = target !== null && remainingCredits !== null;
  const requirement = hasInput ? solveTargetAverage(target, average, remainingCredits) : null;

  function changeTarget(text: string): void {
    setTargetText(text);
    const targetAverage = parseNumberInput(text, MAX_SCORE);
    if (targetAverage !== null) updateSettings({ targetAverage });
  }

  function describeRequirement(): string {
    if (!requirement) return t('grades.target.prompt');
    const { kind, score } = requirement;
    if (!remainingCredits) return t('grades.target.noCredits', { score });
    if (kind === 'needed') return t('grades.target.needed', { count: remainingCredits });
    return t(`grades.answerDetail.${kind}`, { score });
  }

  return (
    <>
      <AnswerCard
        label={t('grades.target.label')}
        answer={
          requirement ? t(`grades.answer.${requirement.kind}`, { score: requirement.score }) : '–'
        }
        detail={describeRequirement()}
      />
      <Deferred>
        <Card>
          <NumberField
            icon="flag-outline"
            label={t('grades.target.title')}
            text={targetText}
            max={MAX_SCORE}
            onChangeText={changeTarget}
          />
          <NumberField
            icon="layers-outline"
            label={t('grades.target.credits')}
            text={creditsText}
            max={MAX_REMAINING_CREDITS}
            onChangeText={setCreditsText}
          />
          <Footnote>{t('grades.target.creditsHint')}</Footnote>
        </Card>
        {average && hasInput && remainingCredits > 0 && (
          <CalculationSection
            average={average}
            target={target}
            remainingCredits={remainingCredits}
          />
        )}
      </Deferred>
    </>
  );
}

export function TargetAverageScreen(): ReactNode {
  const { t } = useTranslation();
  const audit = useAudit().data;

  function renderCalculator(grades: GradesProps): ReactNode {
    if (grades.settings.hidesMarks) return <HiddenMarksState />;
    if (!audit) return <SkeletonRows />;
    return <Calculator {...grades} creditsToGraduate={countCreditsToGraduate(audit)} />;
  }

  return (
    <Screen title={t('grades.target.title')}>
      <TranscriptState>{renderCalculator}</TranscriptState>
    </Screen>
  );
}
