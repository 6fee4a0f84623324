import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Card } from '@/shared/design-system/Card';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { listTermAverages } from '../model/averages';
import { formatAverage, formatChange, getDisplayedChange, HIDDEN_MARK } from '../model/format';
import type { TranscriptTerm } from '../model/transcript';
import type { GradesProps } from './TranscriptState';
import { TrendChart } from './TrendChart';

/** One term's average and rank, above the trend of all terms. */
export function AverageCard({
  transcript,
  settings,
  term,
}: GradesProps & { term: TranscriptTerm }): ReactNode {
  const { t } = useTranslation();
  const { hidesMarks } = settings;
  const averages = listTermAverages(transcript);
  const index = averages.findIndex(({ termId }) => termId === term.termId);
  const [average, previous] = [averages[index], averages[index - 1]];
  const change = average && previous ? getDisplayedChange(average.value, previous.value) : 0;

  return (
    <Card role="group" aria-label={t('grades.average', { term: term.termId })}>
      <Row wraps justify="space-between" align="flex-start">
        <Column>
          <Text variant="caption" color="quiet">
            {t('grades.average', { term: term.termId })}
          </Text>
          {average ? (
            <Row>
              <Text variant="display">
                {hidesMarks ? HIDDEN_MARK : formatAverage(average.value)}
              </Text>
              {!hidesMarks && change !== 0 && (
                <Badge tone={change > 0 ? 'accent' : 'orange'} label={formatChange(change)} />
              )}
            </Row>
          ) : (
            <Text variant="display" color="quiet">
              {t('grades.notOut')}
            </Text>
          )}
        </Column>
        {term.rank !== null && (
          <Column align="flex-end">
            <Text variant="caption" color="quiet">
              {t('grades.rank')}
            </Text>
            <Row gap={4} align="baseline">
              <Text variant="display">{hidesMarks ? HIDDEN_MARK : term.rank}</Text>
              {term.classSize !== null && <Text color="quiet">{`/ ${term.classSize}`}</Text>}
            </Row>
          </Column>
        )}
      </Row>
      {!hidesMarks && (
        <TrendChart
          title={t('grades.trend')}
          selectedLabel={term.termId}
          points={averages.map(({ termId, value }) => ({
            label: termId,
            value,
            valueLabel: formatAverage(value),
          }))}
        />
      )}
    </Card>
  );
}
