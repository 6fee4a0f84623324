import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import type { GradingItem } from '@/features/syllabus';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { isChineseActive } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import type { CourseEstimate } from '../data/settings';
import { solveCourseTarget, TOTAL_PERCENT } from '../model/calculators';
import { MAX_SCORE } from '../model/marks';
import { isInvalidNumberInput, parseNumberInput } from '../model/numberInput';
import { AnswerCard } from './AnswerCard';
import { NumberField } from './NumberField';

/** The parts whose weights the student enters if the syllabus gives none. */
const FALLBACK_PARTS = ['coursework', 'midterm', 'final'] as const;

interface EstimateFormProps {
  courseName: string;
  /** Empty if the syllabus gives no weights. */
  grading: GradingItem[];
  midtermScore: number | null;
  initialEstimate: CourseEstimate;
  onChange: (estimate: CourseEstimate) => void;
}

export function EstimateForm({
  courseName,
  grading,
  midtermScore,
  initialEstimate,
  onChange,
}: EstimateFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [estimate, setEstimate] = useState(initialEstimate);
  const labels = useTranslatedTexts(grading.map(item => item.label));
  const hasWeights = grading.length > 0;

  const parts = hasWeights
    ? grading.map((item, index) => ({
        ...item,
        id: `${index}:${item.label}`,
        label:
          item.examKind && !isChineseActive()
            ? t(`grades.estimate.part.${item.examKind}`)
            : (labels[index] ?? item.label),
        isMidterm: item.examKind === 'midterm',
      }))
    : FALLBACK_PARTS.map(id => ({
        id,
        label: t(`grades.estimate.part.${id}`),
        percent: parseNumberInput(estimate.percentByItem[id] ?? '', TOTAL_PERCENT) ?? 0,
        isMidterm: id === 'midterm',
      }));
  const assessments = parts.map(part => {
    const scoreText =
      estimate.scoreByItem[part.id] ?? String((part.isMidterm ? midtermScore : null) ?? '');
    return { ...part, scoreText, score: parseNumberInput(scoreText, MAX_SCORE) };
  });
  const target = parseNumberInput(estimate.target, MAX_SCORE);
  const isInputValid =
    target !== null &&
    !assessments.some(({ scoreText }) => isInvalidNumberInput(scoreText, MAX_SCORE));
  const requirement = isInputValid ? solveCourseTarget(target, assessments) : null;

  function updateEstimate(changes: Partial<CourseEstimate>): void {
    setEstimate({ ...estimate, ...changes });
    onChange({ ...estimate, ...changes });
  }

  function describeRequirement(): string {
    if (!isInputValid) return t('grades.numberRange', { max: MAX_SCORE });
    if (!requirement)
      return t('grades.estimate.weightSum', {
        sum: Math.round(sumBy(assessments, item => item.percent)),
      });
    if (requirement.kind !== 'needed')
      return t(`grades.answerDetail.${requirement.kind}`, { score: requirement.score });
    const remainingParts = assessments.filter(item => item.score === null && item.percent > 0);
    if (remainingParts.length === 1)
      return t('grades.estimate.needed', { part: remainingParts[0]?.label, target });
    const percent = Math.round(sumBy(remainingParts, item => item.percent));
    return t('grades.estimate.neededOnAverage', { percent, target });
  }

  return (
    <>
      <AnswerCard
        label={courseName}
        answer={
          requirement ? t(`grades.answer.${requirement.kind}`, { score: requirement.score }) : '–'
        }
        detail={describeRequirement()}
      />
      <Deferred>
        <NumberField
          icon="flag-outline"
          label={t('grades.estimate.target')}
          text={estimate.target}
          max={MAX_SCORE}
          onChangeText={text => updateEstimate({ target: text })}
        />
        <Section title={t('grades.estimate.marks')}>
          <Card>
            {assessments.map(({ id, label, percent, scoreText }) => (
              <Row key={id} wraps>
                <Column isFlexible style={styles.label}>
                  <Text variant="strong">{label}</Text>
                  {hasWeights && <Footnote>{`${percent}%`}</Footnote>}
                </Column>
                {!hasWeights && (
                  <Column style={styles.field}>
                    <NumberField
                      isLabelHidden
                      label={t('grades.estimate.weightOf', { part: label })}
                      placeholder="%"
                      text={estimate.percentByItem[id] ?? ''}
                      max={TOTAL_PERCENT}
                      onChangeText={text =>
                        updateEstimate({ percentByItem: { ...estimate.percentByItem, [id]: text } })
                      }
                    />
                  </Column>
                )}
                <Column style={styles.field}>
                  <NumberField
                    isLabelHidden
                    label={t('grades.estimate.markFor', { part: label })}
                    placeholder={t('grades.estimate.mark')}
                    text={scoreText}
                    max={MAX_SCORE}
                    onChangeText={text =>
                      updateEstimate({ scoreByItem: { ...estimate.scoreByItem, [id]: text } })
                    }
                  />
                </Column>
              </Row>
            ))}
          </Card>
          <Footnote>
            {t(hasWeights ? 'grades.estimate.hint' : 'grades.estimate.noWeights')}
          </Footnote>
        </Section>
      </Deferred>
    </>
  );
}

const useStyles = createStyles(() => ({ label: { minWidth: 80 }, field: { width: 78 } }));
