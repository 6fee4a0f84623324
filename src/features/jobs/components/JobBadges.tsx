import { toSchoolDate, type Instant } from '@nextbell/contract';
import type { Job } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { getDeadlineTone } from '@/features/boards';
import { Badge } from '@/shared/design-system/Badge';
import { Row } from '@/shared/design-system/Layout';
import type { Tone } from '@/shared/design-system/tokens';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Schedule } from '@/shared/schedule/types';
import { getJobFit, type JobFit } from '../model/jobs';

const TONE_BY_FIT: Record<JobFit, Tone> = { fits: 'green', flexible: 'teal', clashes: 'red' };

export function JobBadges({
  job,
  schedule,
  now,
}: {
  job: Job;
  schedule: Schedule;
  now: Instant;
}): ReactNode {
  const { t } = useTranslation();
  const { deadline } = job;
  const fit = getJobFit(schedule, job);
  if (!fit && deadline === null) return null;
  return (
    <Row wraps gap={6}>
      {fit && <Badge label={t(`jobs.fit.${fit}`)} tone={TONE_BY_FIT[fit]} />}
      {deadline !== null && (
        <Badge
          label={
            deadline < now
              ? t('jobs.closed')
              : t('jobs.applyBy', { date: formatDate(toSchoolDate(deadline), 'monthDay') })
          }
          tone={getDeadlineTone(deadline, now)}
        />
      )}
    </Row>
  );
}
