import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { isChineseActive, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { HIDDEN_MARK } from '../model/format';
import { earnsCredits, isFailing, type Mark } from '../model/marks';
import { getMakeUpState, type Attempt } from '../model/transcript';
import type { GradesProps } from './TranscriptState';

function MarkValue({ mark }: { mark: Mark }): ReactNode {
  const { t } = useTranslation();
  if (mark.kind === 'pending')
    return (
      <Text variant="caption" color="quiet">
        {t('grades.notOut')}
      </Text>
    );
  if (mark.kind === 'score') {
    return (
      <Text variant="headline" color={isFailing(mark) ? 'red' : 'main'} isTabular>
        {mark.score}
      </Text>
    );
  }
  const translation =
    mark.kind !== 'unknown' && !isChineseActive() && t(`grades.mark.${mark.kind}`);
  const tone = earnsCredits(mark) ? 'accent' : 'neutral';
  return (
    <Badge tone={isFailing(mark) ? 'red' : tone} label={joinDetails(translation, mark.text)} />
  );
}

export function GradeRow({
  transcript,
  settings,
  attempt,
}: GradesProps & { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { midterm, final } = attempt;
  const showsMidterm = final.kind === 'pending' && midterm.kind !== 'pending';

  /** States a fail in words, so that color is not the only signal. */
  function describeFailure(): string | null {
    if (showsMidterm && isFailing(midterm)) return t('grades.belowPass');
    const state = getMakeUpState(transcript, attempt);
    if (state === 'outstanding' && attempt.isRequired) return t('grades.makeUp.retakeNeeded');
    return state && t(`grades.makeUp.${state}`);
  }

  return (
    <TranslatedRow
      title={formatCourseName(attempt)}
      subtitle={joinDetails(
        t(`schedule.category.${attempt.category}`),
        t('schedule.credits', { count: attempt.credits }),
        !settings.hidesMarks && describeFailure(),
      )}
      trailing={
        settings.hidesMarks ? (
          <Text variant="headline" color="quiet">
            {HIDDEN_MARK}
          </Text>
        ) : (
          <Row style={styles.mark}>
            {showsMidterm && <Badge tone="neutral" label={t('grades.midterm')} />}
            <MarkValue mark={showsMidterm ? midterm : final} />
          </Row>
        )
      }
    />
  );
}

const useStyles = createStyles(() => ({ mark: { maxWidth: '60%' } }));
