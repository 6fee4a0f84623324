import { toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import {
  FactRows,
  NotificationsOffBanner,
  PostNotice,
  RemovedPost,
  SaveButton,
  useTopicPosts,
} from '@/features/boards';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { formatDateTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { JobBadges } from '../components/JobBadges';
import { JobHeading } from '../components/JobHeading';
import { ShiftRows } from '../components/Shifts';
import { jobsTopic } from '../data/jobsTopic';

export function JobScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useDestinationParams();
  const schedule = useSchedule();
  const now = useNow();
  const { result, posts, saved } = useTopicPosts(jobsTopic);
  const job = posts.find(post => post.id === id);

  if (!job) {
    return (
      <Screen title={t('jobs.detailTitle')}>
        <QueryState result={result}>{() => <RemovedPost listId="jobs" />}</QueryState>
      </Screen>
    );
  }

  const deadlineText =
    job.deadline === null ? null : formatDateTime(job.deadline, toSchoolDate(now));
  return (
    <Screen
      title={t('jobs.detailTitle')}
      isRefreshable
      actions={<SaveButton post={job} saved={saved} />}
    >
      <Column gap={12}>
        <JobHeading job={job} variant="title" />
        <JobBadges job={job} schedule={schedule} now={now} />
      </Column>
      <TranslationNotice />
      <FactRows
        facts={[
          { label: t('jobs.pay'), value: job.pay, icon: 'cash-outline', tone: 'yellow' },
          {
            label: t('jobs.deadline'),
            value: deadlineText,
            icon: 'hourglass-outline',
            tone: 'orange',
          },
        ]}
      />
      <Deferred>
        {saved.isSaved(job) && <NotificationsOffBanner />}
        {job.shifts.length > 0 && (
          <Section title={t('jobs.hours')}>
            <ShiftRows shifts={job.shifts} schedule={schedule} />
          </Section>
        )}
        <PostNotice post={job} />
      </Deferred>
    </Screen>
  );
}
