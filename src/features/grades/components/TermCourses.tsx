import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column } from '@/shared/design-system/Layout';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getTermAverage } from '../model/averages';
import { countEarnedCredits, type TranscriptTerm } from '../model/transcript';
import { GradeRow } from './GradeRow';
import type { GradesProps } from './TranscriptState';

function ReleaseBanner({ term }: { term: TranscriptTerm }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const openUrl = useOpenUrl();
  if (term.isWithheld) {
    return (
      <Banner
        tone="orange"
        icon="clipboard-outline"
        title={t('grades.survey.title')}
        message={t('grades.survey.message')}
        action={{ label: t('common.openSchoolSite'), onPress: () => openUrl(campusData.links.sis) }}
      />
    );
  }
  if (term.attempts.every(attempt => attempt.final.kind !== 'pending')) return null;
  return (
    <Banner
      tone="blue"
      icon="calendar-outline"
      title={
        term.releaseDate
          ? t('grades.release.date', { date: formatDate(term.releaseDate) })
          : t('grades.release.unknown')
      }
      message={t('grades.release.message')}
    />
  );
}

export function TermCourses({
  term,
  ...grades
}: GradesProps & { term: TranscriptTerm }): ReactNode {
  const { t } = useTranslation();
  const average = getTermAverage(term);
  return (
    <Column role="region" aria-label={t('grades.termCourses', { term: term.termId })} gap={12}>
      <ReleaseBanner term={term} />
      {term.attempts.length > 0 && (
        <RowGroup>
          {term.attempts.map((attempt, index) => (
            <GradeRow key={index} attempt={attempt} {...grades} />
          ))}
        </RowGroup>
      )}
      {average && !grades.settings.hidesMarks && (
        <Footnote>
          {joinDetails(
            t('grades.creditsEarned', { count: countEarnedCredits(term.attempts) }),
            t(average.isFromSchool ? 'grades.schoolAverage' : 'grades.computedAverage', {
              average: average.value.toFixed(2),
            }),
            term.conductMark !== null && t('grades.conduct', { mark: term.conductMark }),
          )}
        </Footnote>
      )}
    </Column>
  );
}
