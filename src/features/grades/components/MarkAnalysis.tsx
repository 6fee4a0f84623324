import { useState, type ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import { useTranslatedTexts } from '@/shared/translation/useTranslatedTexts';
import {
  computeAverage,
  countByBand,
  listCountedAttempts,
  listInfluences,
  listTermAverages,
  type ScoredAttempt,
} from '../model/averages';
import { formatAverage, formatChange } from '../model/format';
import { MAX_SCORE } from '../model/marks';
import { DistributionChart } from './DistributionChart';
import type { GradesProps } from './TranscriptState';

const CATEGORY_TONES = [
  ['required', 'blue'],
  ['elective', 'purple'],
  ['genEd', 'orange'],
] as const;
const INFLUENCES_PER_DIRECTION = 3;
const MIN_DISPLAYED_CHANGE = 0.005;

function CategoryAverages({ attempts }: { attempts: ScoredAttempt[] }): ReactNode {
  const { t } = useTranslation();
  return CATEGORY_TONES.map(([category, tone]) => {
    const average = computeAverage(attempts.filter(attempt => attempt.category === category));
    if (!average) return null;
    const name = t(`schedule.category.${category}`);
    return (
      <Column key={category} gap={6}>
        <Row justify="space-between">
          <Row isFlexible wraps align="baseline">
            <Text variant="strong">{name}</Text>
            <Footnote>{t('schedule.credits', { count: average.credits })}</Footnote>
          </Row>
          <Text variant="strong" isTabular>
            {formatAverage(average.value)}
          </Text>
        </Row>
        <ProgressBar label={name} tone={tone} fraction={average.value / MAX_SCORE} />
      </Column>
    );
  });
}

function InfluenceSection({ attempts }: { attempts: ScoredAttempt[] }): ReactNode {
  const { t } = useTranslation();
  const influences = listInfluences(attempts);
  const strongest = [
    ...influences
      .filter(({ change }) => change >= MIN_DISPLAYED_CHANGE)
      .slice(0, INFLUENCES_PER_DIRECTION),
    ...influences
      .filter(({ change }) => change <= -MIN_DISPLAYED_CHANGE)
      .slice(-INFLUENCES_PER_DIRECTION),
  ];
  const courseNames = useTranslatedTexts(strongest.map(({ attempt }) => formatCourseName(attempt)));
  if (strongest.length === 0) return null;
  return (
    <Section title={t('grades.analysis.influence')}>
      <RowGroup>
        {strongest.map(({ attempt, change }, index) => (
          <ListRow
            key={index}
            title={courseNames[index] ?? attempt.name}
            subtitle={joinDetails(
              attempt.termId,
              t('grades.analysis.mark', { mark: attempt.score }),
              t('schedule.credits', { count: attempt.credits }),
            )}
            trailing={
              <Badge tone={change > 0 ? 'accent' : 'orange'} label={formatChange(change, 2)} />
            }
          />
        ))}
      </RowGroup>
      <Footnote>{t('grades.analysis.influenceMethod')}</Footnote>
    </Section>
  );
}

/** The distribution, category averages and strongest influences of all terms or of one. */
export function MarkAnalysis({ transcript, settings }: GradesProps): ReactNode {
  const { t } = useTranslation();
  const [selectedTermId, setSelectedTermId] = useState<string | null>(null);
  const termOptions = listTermAverages(transcript).map(({ termId }) => ({
    value: termId,
    label: termId,
  }));
  // A fail always counts within its own term.
  const attempts = selectedTermId
    ? listCountedAttempts(transcript, 'countBoth').filter(({ termId }) => termId === selectedTermId)
    : listCountedAttempts(transcript, settings.retakeRule);

  return (
    <>
      <ChipGroup
        label={t('grades.term')}
        options={[{ value: null, label: t('common.all') }, ...termOptions.reverse()]}
        value={selectedTermId}
        onChange={setSelectedTermId}
      />
      <Section
        title={t('grades.analysis.distribution')}
        detail={t('schedule.courseCount', { count: attempts.length })}
      >
        <Card>
          <DistributionChart bands={countByBand(attempts)} />
        </Card>
      </Section>
      <Section title={t('grades.analysis.byCategory')}>
        <Card>
          <CategoryAverages attempts={attempts} />
        </Card>
      </Section>
      <InfluenceSection attempts={attempts} />
    </>
  );
}
