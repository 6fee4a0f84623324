import { JOB_KINDS, type Job } from '@nextbell/contract/boards';
import { useMemo, useState, type ReactNode } from 'react';
import {
  FallbackNote,
  FeedStatus,
  KeywordAlertsButton,
  NoMatches,
  NotificationsOffBanner,
  PostCard,
  SaveButton,
  useTopicPosts,
} from '@/features/boards';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column } from '@/shared/design-system/Layout';
import { ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Text } from '@/shared/design-system/Text';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow } from '@/shared/runtime/useNow';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { JobBadges } from '../components/JobBadges';
import { JobHeading } from '../components/JobHeading';
import { WorkdayStrip } from '../components/Shifts';
import { jobsTopic } from '../data/jobsTopic';
import { fitsFreePeriods, isJobOpen, sortJobs } from '../model/jobs';

type KindFilter = (typeof JOB_KINDS)[number] | 'all' | 'saved';

const jobSearcher = createSearcher(({ title, employer }: Job) => ({
  names: [title],
  details: [employer],
}));

export function JobsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const now = useNow();
  const { result, posts, saved } = useTopicPosts(jobsTopic);
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<KindFilter>('all');
  const [requiresFit, setRequiresFit] = useState(false);

  const openJobs = useMemo(
    () =>
      sortJobs(
        posts.filter(job => isJobOpen(job, now)),
        now,
      ),
    [posts, now],
  );
  const savedJobs = useMemo(() => sortJobs(saved.posts, now), [saved.posts, now]);
  const fittingCount = useMemo(
    () => openJobs.filter(job => fitsFreePeriods(schedule, job)).length,
    [openJobs, schedule],
  );
  const jobs = useSearchResults(jobSearcher, kindFilter === 'saved' ? savedJobs : openJobs, query)
    .filter(job => kindFilter === 'all' || kindFilter === 'saved' || job.kind === kindFilter)
    .filter(job => !requiresFit || fitsFreePeriods(schedule, job));
  const hasJobs = openJobs.length + savedJobs.length > 0;

  return (
    <ListScreen
      title={t('jobs.title')}
      isRefreshable
      actions={
        <KeywordAlertsButton
          record={jobsTopic.keywordsRecord}
          placeholder={t('jobs.keywordExample')}
        />
      }
      header={
        <>
          <FeedStatus result={result} />
          {hasJobs && (
            <>
              <Text variant="title">{t('jobs.openCount', { count: openJobs.length })}</Text>
              <RowGroup>
                <SwitchRow
                  icon="calendar-clear-outline"
                  title={t('jobs.fitFilter')}
                  subtitle={t('jobs.fittingCount', { count: fittingCount })}
                  isChecked={requiresFit}
                  onChange={setRequiresFit}
                />
              </RowGroup>
              <Deferred>
                {savedJobs.length > 0 && <NotificationsOffBanner />}
                <Column gap={8}>
                  <SearchField label={t('jobs.search')} onChange={setQuery} />
                  <ChipGroup<KindFilter>
                    label={t('jobs.kindLabel')}
                    options={[
                      { value: 'all', label: t('common.all') },
                      { value: 'saved', label: t('news.saved') },
                      ...JOB_KINDS.map(value => ({ value, label: t(`jobs.kind.${value}`) })),
                    ]}
                    value={kindFilter}
                    onChange={setKindFilter}
                  />
                </Column>
                {jobs.length === 0 && <NoMatches />}
              </Deferred>
            </>
          )}
          {!hasJobs && result.data && (
            <EmptyState
              icon="briefcase-outline"
              tone="yellow"
              title={t('jobs.empty')}
              message={t('jobs.emptyHint')}
              action={{ label: t('news.browse'), onPress: () => navigate('news') }}
            />
          )}
          <FallbackNote feed={result.data} topic="jobs" />
        </>
      }
      data={jobs}
      firstFrameRowCount={0}
      renderItem={({ item: job }) => (
        <PostCard
          link={{ id: 'job', params: { id: job.id } }}
          header={<JobHeading job={job} variant="section" />}
          accessory={<SaveButton post={job} saved={saved} />}
          onPress={() => navigate('job', { id: job.id })}
        >
          {job.pay !== null && (
            <TranslatedText variant="strong" numberOfLines={2}>
              {job.pay}
            </TranslatedText>
          )}
          {job.shifts.length > 0 && <WorkdayStrip shifts={job.shifts} schedule={schedule} />}
          <JobBadges job={job} schedule={schedule} now={now} />
        </PostCard>
      )}
    />
  );
}
